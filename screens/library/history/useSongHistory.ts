import { useCallback, useEffect, useState } from 'react';
import { toAppError, type AppError } from '../../../model/errors';
import type { SongRevision } from '../../../model/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { fetchSongHistory } from '../../../store/songs/historyThunks';
import { selectSong } from '../../../store/songs/selectors';
import { selectIsOffline } from '../../../store/sync/selectors';

type History = { revisions: SongRevision[]; hasMore: boolean };

type SongHistory = History & {
  isLoading: boolean;
  error: AppError | null;
  /** Requests the page after `revisions`; also the retry after an error. */
  loadMore: () => void;
};

/** Loads a song's revisions, newest first, and starts over on a new version or a reconnect. */
export function useSongHistory(songId: string): SongHistory {
  const dispatch = useAppDispatch();
  const version = useAppSelector(state => selectSong(state, songId)?.version);
  const isOffline = useAppSelector(selectIsOffline);
  const [history, setHistory] = useState<History>({
    revisions: [],
    hasMore: false,
  });
  const [isLoading, setIsLoading] = useState(true);
  const [error, setError] = useState<AppError | null>(null);

  const loadPage = useCallback(
    async (newerRevisions: SongRevision[]): Promise<void> => {
      setIsLoading(true);
      setError(null);
      try {
        const page = await dispatch(
          fetchSongHistory(songId, newerRevisions.at(-1)?.id),
        );
        setHistory({
          ...page,
          revisions: [...newerRevisions, ...page.revisions],
        });
      } catch (caughtError) {
        setError(toAppError(caughtError));
      } finally {
        setIsLoading(false);
      }
    },
    [dispatch, songId],
  );

  useEffect(() => {
    loadPage([]);
  }, [loadPage, version, isOffline]);

  return {
    ...history,
    isLoading,
    error,
    loadMore: () => loadPage(history.revisions),
  };
}
