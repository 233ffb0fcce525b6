import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { KeyBadge } from '../../../components/KeyBadge';
import { ListRow } from '../../../components/ListRow';
import type { SongSummary } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectIsSongReadyOffline } from '../../../store/offline/selectors';
import { Row } from '../../../theme';
import { SyncMark } from '../../shared/SyncMark';

export const SongRow = memo(function SongRowContent({
  song,
}: {
  song: SongSummary;
}): ReactElement {
  const navigation = useNavigation();
  const isReadyOffline = useAppSelector(state =>
    selectIsSongReadyOffline(state, song.id),
  );
  return (
    <ListRow
      title={song.title}
      subtitle={song.author}
      trailing={
        <>
          {isReadyOffline && (
            <Icon
              name="check-circle-outline"
              size={18}
              color="textSecondary"
              label="Saved for offline"
            />
          )}
          <KeyBadge musicalKey={song.originalKey} />
        </>
      }
      onPress={() => navigation.navigate('SongDetail', { songId: song.id })}
    >
      <Row>
        <SyncMark recordId={song.id} />
      </Row>
    </ListRow>
  );
});
