import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { KeyBadge } from '../../../components/KeyBadge';
import { ListRow } from '../../../components/ListRow';
import type { SongSummary } from '../../../model/types';

export const SongRow = memo(function SongRowContent({
  song,
}: {
  song: SongSummary;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={song.title}
      subtitle={song.author}
      trailing={<KeyBadge musicalKey={song.originalKey} />}
      onPress={() => navigation.navigate('SongDetail', { songId: song.id })}
    />
  );
});
