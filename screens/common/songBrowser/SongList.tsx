import { memo, useEffect, useRef, type ReactElement } from 'react';
import {
  FlatList,
  RefreshControl,
  type ListRenderItemInfo,
} from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { getIndexLetter } from '../../../model/songFilters';
import type { SongSummary } from '../../../model/types';
import { useRefresh } from '../../../store/sync/useRefresh';
import { contentContainerStyle, Label } from '../../../theme';
import { NoMatches } from './NoMatches';

const IndexLetter = styled(Label)`
  padding-top: 10px;
`;

type Props = {
  songs: SongSummary[];
  renderSong: (song: SongSummary) => ReactElement;
  isAlphabetical: boolean;
  onClearQuery: () => void;
};

export const SongList = memo(function SongListContent({
  songs,
  renderSong,
  isAlphabetical,
  onClearQuery,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { isRefreshing, refresh } = useRefresh();
  const listRef = useRef<FlatList<SongSummary>>(null);
  const firstSongId = songs[0]?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstSongId, isAlphabetical]);

  function renderItem({
    item,
    index,
  }: ListRenderItemInfo<SongSummary>): ReactElement {
    const letter = getIndexLetter(item.title);
    const isFirstOfLetter =
      index === 0 || getIndexLetter(songs[index - 1].title) !== letter;
    return (
      <>
        {isAlphabetical && isFirstOfLetter && (
          <IndexLetter role="heading">{letter}</IndexLetter>
        )}
        {renderSong(item)}
      </>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={songs}
      renderItem={renderItem}
      // A new query then updates the mounted rows, which costs less than replacing them.
      keyExtractor={(_song, index) => String(index)}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentContainerStyle}
      ListEmptyComponent={<NoMatches onClear={onClearQuery} />}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colors.accent}
        />
      }
    />
  );
});
