import * as accountApi from '../../services/api/account';
import type { AppThunk } from '../types';

/** Resolves with the feed's address, or null if the user has none. */
type FeedThunk = AppThunk<Promise<string | null>>;

export function fetchCalendarFeed(): FeedThunk {
  return async (_dispatch, _getState, { api }) =>
    (await accountApi.getCalendarFeed(api)).url;
}

/** The previous address stops working. */
export function createCalendarFeed(): FeedThunk {
  return async (_dispatch, _getState, { api }) =>
    (await accountApi.createCalendarFeed(api)).url;
}

export function revokeCalendarFeed(): FeedThunk {
  return async (_dispatch, _getState, { api }) => {
    await accountApi.deleteCalendarFeed(api);
    return null;
  };
}
