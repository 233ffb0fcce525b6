import { createSelector } from '@reduxjs/toolkit';
import { getValues, groupBy } from '../../model/byId';
import { compareStrings } from '../../model/text';
import type { AwayPeriod, ById } from '../../model/types';
import { createRecordsSelector } from '../cache/selectors';
import type { RootState } from '../types';

const NO_PERIODS: AwayPeriod[] = [];

export const selectAwayPeriodsById = createRecordsSelector('awayPeriods');

/** Returns the away periods by start date: the team's for a leader, otherwise the user's own. */
const selectAwayPeriods = createSelector(
  [selectAwayPeriodsById],
  (periodsById): AwayPeriod[] =>
    getValues(periodsById).sort((left, right) =>
      compareStrings(left.startDate, right.startDate),
    ),
);

export const selectAwayPeriodsByUserId = createSelector(
  [selectAwayPeriods],
  (periods): ById<AwayPeriod[]> => groupBy(periods, period => period.userId),
);

export const selectOwnAwayPeriods = (state: RootState): AwayPeriod[] =>
  selectAwayPeriodsByUserId(state)[state.session.user?.id ?? ''] ?? NO_PERIODS;
