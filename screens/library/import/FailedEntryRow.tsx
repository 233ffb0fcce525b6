import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import type { FailedEntry } from '../../../model/songImport';
import { useAppSelector } from '../../../store/hooks';
import { selectHasSongTitle } from '../../../store/library/selectors';
import { Body, Secondary } from '../../../theme';

export function FailedEntryRow({
  entry,
}: {
  entry: FailedEntry;
}): ReactElement {
  const navigation = useNavigation();
  const song = entry.status === 'invalid' ? entry.song : undefined;
  const isInLibrary = useAppSelector(
    state => song !== undefined && selectHasSongTitle(state, song.title),
  );
  const [wasInLibrary] = useState(isInLibrary);
  const isFixed = isInLibrary && !wasInLibrary;
  return (
    <ListRow
      size="medium"
      title={song?.title ?? entry.fileName}
      leading={
        isFixed ? (
          <Icon name="check-circle-outline" size={28} color="success" />
        ) : (
          <Icon name="alert-circle-outline" size={28} color="error" />
        )
      }
      trailing={
        song &&
        !isFixed && (
          <Body $font="semiBold" $color="accentText">
            Fix
          </Body>
        )
      }
      onPress={
        song && !isFixed
          ? () =>
              navigation.navigate('SongEditor', {
                imported: song,
                shouldReturn: true,
              })
          : undefined
      }
    >
      <Secondary>
        {isFixed ? 'Fixed and added to the library.' : entry.reason}
      </Secondary>
    </ListRow>
  );
}
