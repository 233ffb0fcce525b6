import type { ReactElement } from 'react';
import { Avatar } from '../../../components/Avatar';
import { CheckRow } from '../../../components/CheckRow';
import { getReply } from '../../../model/replies';
import { formatRoles } from '../../../model/roles';
import { formatLastServed } from '../../../model/serviceText';
import type { Member, Service } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectLastServedByUserId } from '../../../store/schedule/selectors';
import { selectToday } from '../../../store/services/selectors';
import { selectTimeZone } from '../../../store/teams/selectors';
import { Secondary } from '../../../theme';
import { AwayText } from '../away/AwayText';

type Props = {
  service: Service;
  member: Member;
  isChecked: boolean;
  onToggle: () => void;
};

export function CandidateRow({
  service,
  member,
  isChecked,
  onToggle,
}: Props): ReactElement {
  const { userId, displayName, instruments } = member;
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);
  const lastServedAt = useAppSelector(
    state => selectLastServedByUserId(state, service)[userId],
  );
  const lastServedText =
    lastServedAt && formatLastServed(lastServedAt, timeZone, today);
  return (
    <CheckRow
      title={displayName}
      subtitle={[formatRoles(instruments), lastServedText]
        .filter(Boolean)
        .join(' · ')}
      leading={<Avatar name={displayName} />}
      isChecked={isChecked}
      onPress={onToggle}
    >
      <AwayText service={service} userId={userId} />
      {getReply(service, userId) === 'declined' && (
        <Secondary $color="error">Can't make it</Secondary>
      )}
    </CheckRow>
  );
}
