import type { ReactElement } from 'react';
import { Avatar } from '../../../components/Avatar';
import { CheckRow } from '../../../components/CheckRow';
import { formatRoles } from '../../../model/roles';
import type { Member } from '../../../model/types';

type Props = { member: Member; isChecked: boolean; onToggle: () => void };

export function CandidateRow({
  member,
  isChecked,
  onToggle,
}: Props): ReactElement {
  return (
    <CheckRow
      title={member.displayName}
      subtitle={formatRoles(member.instruments)}
      leading={<Avatar name={member.displayName} />}
      isChecked={isChecked}
      onPress={onToggle}
    />
  );
}
