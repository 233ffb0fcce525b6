import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { teamNameSchema } from '../../model/accountValidation';
import { canManageTeam } from '../../model/permissions';
import { parseTimeZone } from '../../model/timeZones';
import type { Team } from '../../model/types';
import { useAppDispatch } from '../../store/hooks';
import {
  regenerateInviteCode,
  updateTeam,
} from '../../store/teams/rosterThunks';
import { Body, Column, Row, Title } from '../../theme';
import { ConfirmActionSheet } from '../common/ConfirmActionSheet';
import { PromptSheet } from '../common/PromptSheet';
import { InviteCodeCard } from './InviteCodeCard';
import { TEAM_NAME_FIELD } from './teamNameField';

/** The part of Team settings above the roster. */
export function TeamDetails({ team }: { team: Team }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [openSheet, setOpenSheet] = useState<'rename' | 'newCode' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  if (!canManageTeam(team)) {
    return <Title>{team.name}</Title>;
  }
  return (
    <Column $gap={8}>
      <Row $spread>
        <Title>{team.name}</Title>
        <IconButton
          icon="pencil-outline"
          label="Rename team"
          color="textSecondary"
          onPress={() => setOpenSheet('rename')}
        />
      </Row>
      {team.inviteCode && (
        <InviteCodeCard teamName={team.name} inviteCode={team.inviteCode}>
          <Button
            label="New code"
            icon="refresh"
            fill
            onPress={() => setOpenSheet('newCode')}
          />
        </InviteCodeCard>
      )}
      <View>
        <ListRow
          size="setting"
          title="Time zone"
          trailing={
            <Body $color="textSecondary">
              {parseTimeZone(team.timeZone).city}
            </Body>
          }
          hasChevron
          onPress={() => navigation.navigate('TimeZone')}
        />
        <ListRow
          size="setting"
          title="Export song usage"
          hasChevron
          onPress={() => navigation.navigate('SongUsage')}
        />
      </View>
      {openSheet === 'rename' && (
        <PromptSheet
          title="Rename team"
          field={TEAM_NAME_FIELD}
          initialValue={team.name}
          schema={teamNameSchema}
          submitLabel="Save"
          onSubmit={name => dispatch(updateTeam({ name }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'newCode' && (
        <ConfirmActionSheet
          title="Make a new code?"
          message="The current code stops working. Everyone who has already joined stays on the team."
          confirmLabel="Make a new code"
          onConfirm={() => dispatch(regenerateInviteCode())}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}
