import type { ReactElement } from 'react';
import { formatDateRange } from '../../../model/availability';
import type { Service } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectAwayPeriod } from '../../../store/schedule/selectors';
import { Secondary } from '../../../theme';

type Props = { service: Service; userId: string };

/** Renders nothing unless the user is away on the day of `service`. */
export function AwayText({ service, userId }: Props): ReactElement | null {
  const period = useAppSelector(state =>
    selectAwayPeriod(state, service, userId),
  );
  return period ? (
    <Secondary $color="warning">Away {formatDateRange(period)}</Secondary>
  ) : null;
}
