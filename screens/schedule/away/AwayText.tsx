import type { ReactElement } from 'react';
import { formatDateRange } from '../../../model/availability';
import type { Service } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import {
  selectAwayPeriod,
  selectCanManageServices,
  selectOwnUserId,
} from '../../../store/schedule/selectors';
import { Secondary } from '../../../theme';

type Props = { service: Service; userId: string };

/** Tells leaders, and the user `userId`, that this user is away on the day of `service`. */
export function AwayText({ service, userId }: Props): ReactElement | null {
  const period = useAppSelector(state =>
    selectAwayPeriod(state, service, userId),
  );
  const canSee = useAppSelector(
    state =>
      selectCanManageServices(state) || selectOwnUserId(state) === userId,
  );
  return period && canSee ? (
    <Secondary $color="warning">Away {formatDateRange(period)}</Secondary>
  ) : null;
}
