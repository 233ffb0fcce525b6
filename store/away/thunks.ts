import type { AwayPeriod } from '../../model/types';
import { requireTeamId, requireUserId } from '../session/selectors';
import { queueEdits } from '../sync/thunks';
import type { AppThunk } from '../types';
import { selectAwayPeriodsById } from './selectors';

/** `id` is omitted and `version` is 0 for a new period. */
export type AwayPeriodEdit = Omit<AwayPeriod, 'id' | 'teamId' | 'userId'> & {
  id?: string;
};

export function saveAwayPeriod(edit: AwayPeriodEdit): AppThunk {
  return async (dispatch, getState, { device }) => {
    const record: AwayPeriod = {
      ...edit,
      id: edit.id ?? device.generateUuid(),
      teamId: requireTeamId(getState()),
      userId: requireUserId(getState()),
    };
    await dispatch(
      queueEdits(() => [{ action: 'save', collection: 'awayPeriods', record }]),
    );
  };
}

export function deleteAwayPeriod(periodId: string): AppThunk {
  return queueEdits(state => {
    const record = selectAwayPeriodsById(state)[periodId];
    return record
      ? [{ action: 'delete', collection: 'awayPeriods', record }]
      : [];
  });
}
