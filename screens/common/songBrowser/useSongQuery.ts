import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
  type RefObject,
} from 'react';
import {
  filterSongs,
  NO_SONG_FILTERS,
  type SongFilters,
} from '../../../model/songFilters';
import type { SongSummary } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectSongSearch } from '../../../store/library/selectors';

export const EMPTY_SONG_QUERY = { query: '', filters: NO_SONG_FILTERS };

export type SongQueryRef = RefObject<typeof EMPTY_SONG_QUERY>;

type SongQuery = {
  query: string;
  setQuery: (query: string) => void;
  filters: SongFilters;
  setFilters: (filters: SongFilters) => void;
  clearQuery: () => void;
  songs: SongSummary[];
  /** False while `songs` is ordered by relevance. */
  isAlphabetical: boolean;
};

/** The state of a search over the library. `songs` lags `query`, so that it never delays a keystroke. */
export function useSongQuery(queryRef?: SongQueryRef): SongQuery {
  const searchSongs = useAppSelector(selectSongSearch);
  const initialQuery = queryRef?.current ?? EMPTY_SONG_QUERY;
  const [query, setQuery] = useState(initialQuery.query);
  const [filters, setFilters] = useState(initialQuery.filters);
  useEffect(() => {
    if (queryRef) {
      queryRef.current = { query, filters };
    }
  }, [queryRef, query, filters]);
  const deferredQuery = useDeferredValue(query.trim());
  const songs = useMemo(
    () => filterSongs(searchSongs(deferredQuery), filters),
    [searchSongs, deferredQuery, filters],
  );
  const clearQuery = useCallback(() => {
    setQuery('');
    setFilters(NO_SONG_FILTERS);
  }, []);
  return {
    query,
    setQuery,
    filters,
    setFilters,
    clearQuery,
    songs,
    isAlphabetical: deferredQuery === '',
  };
}
