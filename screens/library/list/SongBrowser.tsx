import type { ReactElement } from 'react';
import { SearchField } from '../../../components/SearchField';
import { Content, Row } from '../../../theme';
import { SongFilterBar } from './SongFilterBar';
import { SongList } from './SongList';
import { useSongQuery } from './useSongQuery';

export function SongBrowser(): ReactElement {
  const songQuery = useSongQuery();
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
        isAlphabetical={songQuery.isAlphabetical}
        onClearQuery={songQuery.clearQuery}
      />
    </>
  );
}
