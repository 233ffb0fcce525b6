import { useMemo, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { SectionHeader } from '../../../components/SectionHeader';
import {
  getServiceAssignments,
  getUserRoles,
} from '../../../model/assignments';
import type { Member, Role, Service } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectMembers } from '../../../store/teams/selectors';
import { Content } from '../../../theme';
import { RosterRow } from './RosterRow';

const Container = styled(Content)`
  padding-top: 8px;
`;

type RosterEntry = { member: Member; roles: Role[] };

/** Returns every member with their roles in `service`, the assigned ones first. */
function getRosterEntries(service: Service, members: Member[]): RosterEntry[] {
  const assignments = getServiceAssignments(service);
  const entries = members.map(member => ({
    member,
    roles: getUserRoles(assignments, member.userId),
  }));
  return [
    ...entries.filter(({ roles }) => roles.length > 0),
    ...entries.filter(({ roles }) => roles.length === 0),
  ];
}

type Props = {
  service: Service;
  /** Undefined for a member. */
  onAssignBand?: () => void;
};

/** The whole team. It is virtualized by the list that contains it. */
export function Roster({ service, onAssignBand }: Props): ReactElement {
  const members = useAppSelector(selectMembers);
  const entries = useMemo(
    () => getRosterEntries(service, members),
    [service, members],
  );
  return (
    <Container>
      <SectionHeader
        title="Team"
        action={
          onAssignBand && (
            <Button
              label="Assign band"
              icon="account-multiple-plus-outline"
              variant="text"
              onPress={onAssignBand}
            />
          )
        }
      />
      <FlatList
        data={entries}
        keyExtractor={({ member }) => member.userId}
        renderItem={({ item }) => <RosterRow service={service} {...item} />}
      />
    </Container>
  );
}
