import type { ReactElement } from 'react';
import { isAssigned } from '../../../model/assignments';
import { formatDay, getLocalDate } from '../../../model/dates';
import { getReply } from '../../../model/replies';
import { useAppSelector } from '../../../store/hooks';
import { selectOwnUserId } from '../../../store/schedule/selectors';
import { selectUpcomingServices } from '../../../store/services/selectors';
import { selectTimeZone } from '../../../store/teams/selectors';
import { Body, Card, Secondary } from '../../../theme';

type Props = { startDate: string; endDate: string };

/** Names the published services within the dates that still count on the user. */
export function AssignedServicesNotice({
  startDate,
  endDate,
}: Props): ReactElement | null {
  const userId = useAppSelector(selectOwnUserId);
  const timeZone = useAppSelector(selectTimeZone);
  const services = useAppSelector(selectUpcomingServices).filter(service => {
    const date = getLocalDate(service.startsAt, timeZone);
    return (
      service.status === 'published' &&
      startDate <= date &&
      date <= endDate &&
      isAssigned(service, userId) &&
      getReply(service, userId) !== 'declined'
    );
  });
  if (services.length === 0) {
    return null;
  }
  return (
    <Card $gap={6}>
      <Body $font="semiBold" $color="warning">
        You're scheduled on these days
      </Body>
      {services.map(({ id, title, startsAt }) => (
        <Body key={id}>
          {formatDay(startsAt, timeZone)} · {title}
        </Body>
      ))}
      <Secondary>
        Answer "Can't make it" on the service to notify your leaders.
      </Secondary>
    </Card>
  );
}
