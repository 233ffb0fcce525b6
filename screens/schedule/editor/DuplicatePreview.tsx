import type { ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { getStartTime } from '../../../model/services';
import { formatServiceStart } from '../../../model/serviceText';
import { useAppSelector } from '../../../store/hooks';
import {
  selectToday,
  selectUpcomingServices,
} from '../../../store/services/selectors';
import { selectTimeZone } from '../../../store/teams/selectors';
import { Body, Card, Row, Secondary } from '../../../theme';

type Props = { title: string; startInstants: string[] };

/** Lists the drafts to be created, and marks those that start with an existing service. */
export function DuplicatePreview({
  title,
  startInstants,
}: Props): ReactElement {
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);
  const plannedStartTimes = useAppSelector(selectUpcomingServices)
    .filter(({ status }) => status !== 'cancelled')
    .map(getStartTime);
  return (
    <Card $gap={8}>
      <Body $font="semiBold">{title}</Body>
      {startInstants.map(startsAt => (
        <Row key={startsAt} $spread $wrap>
          <Secondary>{formatServiceStart(startsAt, timeZone, today)}</Secondary>
          {plannedStartTimes.includes(Date.parse(startsAt)) && (
            <Badge label="Already planned" tone="warning" />
          )}
        </Row>
      ))}
    </Card>
  );
}
