import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { ScrollContent } from '../../../components/ScrollContent';
import { SearchField } from '../../../components/SearchField';
import type { SongSummary } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectSongs } from '../../../store/songs/selectors';
import { Content, Row } from '../../../theme';
import { EmptyLibrary } from './EmptyLibrary';
import { SongFilterBar } from './SongFilterBar';
import { SongList } from './SongList';
import { useSongQuery, type SongQueryRef } from './useSongQuery';

const MIN_WIDTH_FOR_IMPORT_BUTTON = 360;

type Props = {
  /** Keep its identity stable: a new function renders every visible row again. */
  renderSong: (song: SongSummary) => ReactElement;
  /** The next step in an empty library. */
  onAddSong: () => void;
  /** Shown beside the search box where it fits, and in an empty library. */
  importButton?: ReactElement;
  /** Holds the search text and filters between mounts. */
  queryRef?: SongQueryRef;
};

/** The team's songs with search and filters. */
export function SongBrowser({
  renderSong,
  onAddSong,
  importButton,
  queryRef,
}: Props): ReactElement {
  const hasSongs = useAppSelector(state => selectSongs(state).length > 0);
  const { width, fontScale } = useWindowDimensions();
  const songQuery = useSongQuery(queryRef);

  if (!hasSongs) {
    return (
      <ScrollContent>
        <EmptyLibrary onAddSong={onAddSong} importButton={importButton} />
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
          {width / fontScale >= MIN_WIDTH_FOR_IMPORT_BUTTON && importButton}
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
