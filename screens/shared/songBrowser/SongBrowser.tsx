import type { ReactElement } from 'react';
import { ScrollContent } from '../../../components/ScrollContent';
import { SearchField } from '../../../components/SearchField';
import type { SongSummary } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectSongs } from '../../../store/songs/selectors';
import { Content, Row } from '../../../theme';
import { EmptyLibrary } from './EmptyLibrary';
import { SongFilterBar } from './SongFilterBar';
import { SongList } from './SongList';
import { useSongQuery } from './useSongQuery';

type Props = {
  /** Keep its identity stable: a new function renders every visible row again. */
  renderSong: (song: SongSummary) => ReactElement;
  /** The next step in an empty library. */
  onAddSong: () => void;
};

/** The team's songs with search and filters. */
export function SongBrowser({ renderSong, onAddSong }: Props): ReactElement {
  const hasSongs = useAppSelector(state => selectSongs(state).length > 0);
  const songQuery = useSongQuery();

  if (!hasSongs) {
    return (
      <ScrollContent>
        <EmptyLibrary onAddSong={onAddSong} />
      </ScrollContent>
    );
  }

  return (
    <>
      <Content $gap={8}>
        <Row>
          <SearchField
            label="Search songs"
            placeholder="Title, author or tag"
            value={songQuery.query}
            onChangeText={songQuery.setQuery}
            fill
          />
        </Row>
        <SongFilterBar
          filters={songQuery.filters}
          onChange={songQuery.setFilters}
        />
      </Content>
      <SongList
        songs={songQuery.songs}
        renderSong={renderSong}
        isAlphabetical={songQuery.isAlphabetical}
        onClearQuery={songQuery.clearQuery}
      />
    </>
  );
}
