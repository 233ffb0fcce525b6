import { useCallback, useEffect, useState } from 'react';
import {
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
  type AsyncAction,
} from '../../store/hooks';
import {
  createCalendarFeed,
  fetchCalendarFeed,
  revokeCalendarFeed,
} from '../../store/session/calendarThunks';
import { selectIsOffline } from '../../store/sync/selectors';

type CalendarFeed = {
  /** `undefined` until loaded, and `null` while the user has no feed. */
  url: string | null | undefined;
  loading: AsyncAction<[]>;
  createFeed: () => Promise<void>;
  revokeFeed: () => Promise<void>;
};

/** The address is a secret, so it is fetched for the screen and never cached. */
export function useCalendarFeed(): CalendarFeed {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [url, setUrl] = useState<string | null>();
  const loading = useAsyncAction(
    useCallback(() => dispatch(fetchCalendarFeed()).then(setUrl), [dispatch]),
  );
  const loadFeed = loading.run;

  // isOffline is a dependency so that a failed load is retried on reconnect.
  useEffect(() => {
    if (url === undefined) {
      loadFeed();
    }
  }, [isOffline, loadFeed, url]);

  return {
    url,
    loading,
    createFeed: () => dispatch(createCalendarFeed()).then(setUrl),
    revokeFeed: () => dispatch(revokeCalendarFeed()).then(setUrl),
  };
}
