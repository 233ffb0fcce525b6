import {
  createContext,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  EMPTY_SONG_QUERY,
  type SongQueryRef,
} from '../../common/songBrowser/useSongQuery';

export const LibraryQueryContext = createContext<SongQueryRef | undefined>(
  undefined,
);

/** Keeps Library's search text and filters, because a tab switch unmounts the screen. */
export function LibraryQueryProvider({
  children,
}: PropsWithChildren): ReactElement {
  const queryRef = useRef(EMPTY_SONG_QUERY);
  return <LibraryQueryContext value={queryRef}>{children}</LibraryQueryContext>;
}
