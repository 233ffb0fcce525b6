import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import {
  filterSongs,
  NO_SONG_FILTERS,
  type SongFilters,
} from '../../../model/songFilters';
import type { SongSummary } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectSongSearch } from '../../../store/library/selectors';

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
export function useSongQuery(): SongQuery {
  const searchSongs = useAppSelector(selectSongSearch);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_SONG_FILTERS);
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
