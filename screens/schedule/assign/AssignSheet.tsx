import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/sheet/Sheet';
import {
  hasAssignment,
  sortCandidates,
  toggleAssignment,
} from '../../../model/assignments';
import { ROLE_LABELS, ROLES } from '../../../model/roles';
import { normalizeText } from '../../../model/text';
import type { Assignment, Role, Service } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import {
  selectMembers,
  selectMembersById,
} from '../../../store/teams/selectors';
import { Column, Row, Secondary } from '../../../theme';
import { CandidateRow } from './CandidateRow';

/** A larger team gets a search field, and the rest of its members on request. */
const PAGE_SIZE = 15;

export type AssignmentChange = { before: Assignment[]; after: Assignment[] };

type Props = {
  service: Service;
  title: string;
  subtitle: string;
  /** Read once, at mount. */
  initialAssignments: Assignment[];
  /** Pinned above the Done button. */
  option?: ReactNode;
  /** Called for Done and for a dismissal alike, so that no choice is lost. */
  onDone: (change: AssignmentChange) => void;
};

/** Picks members for each of the eight roles. */
export function AssignSheet({
  service,
  title,
  subtitle,
  initialAssignments,
  option,
  onDone,
}: Props): ReactElement {
  const members = useAppSelector(selectMembers);
  const membersById = useAppSelector(selectMembersById);
  const [before] = useState(initialAssignments);
  const [assignments, setAssignments] = useState(before);
  const [role, setRole] = useState<Role>('lead');
  const [query, setQuery] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  const after = assignments.filter(({ userId }) => membersById[userId]);
  const searchText = normalizeText(query.trim());
  // Sorted by `before`, so that a row stays under the finger that checks it.
  const candidates = sortCandidates(members, role, before).filter(
    ({ displayName }) => normalizeText(displayName).includes(searchText),
  );
  const finish = (): void => onDone({ before, after });

  function formatRoleLabel(chipRole: Role): string {
    const count = after.filter(
      assignment => assignment.role === chipRole,
    ).length;
    return count > 0
      ? `${ROLE_LABELS[chipRole]} · ${count}`
      : ROLE_LABELS[chipRole];
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      footer={
        <Column $fill $gap={8}>
          {option}
          <Button label="Done" variant="filled" onPress={finish} />
        </Column>
      }
      onClose={finish}
    >
      <Row $wrap role="radiogroup" aria-label="Role">
        {ROLES.map(chipRole => (
          <Chip
            key={chipRole}
            role="radio"
            label={formatRoleLabel(chipRole)}
            isSelected={chipRole === role}
            onPress={() => setRole(chipRole)}
          />
        ))}
      </Row>
      {members.length > PAGE_SIZE && (
        <SearchField
          label="Search people"
          placeholder="Name"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <View>
        {candidates.slice(0, visibleCount).map(member => {
          const assignment = { userId: member.userId, role };
          return (
            <CandidateRow
              key={member.userId}
              service={service}
              member={member}
              isChecked={hasAssignment(assignments, assignment)}
              onToggle={() =>
                setAssignments(current => toggleAssignment(current, assignment))
              }
            />
          );
        })}
      </View>
      {candidates.length === 0 && (
        <Secondary $centered>No one on the team has that name.</Secondary>
      )}
      {candidates.length > visibleCount && (
        <Button
          label="Show more people"
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
