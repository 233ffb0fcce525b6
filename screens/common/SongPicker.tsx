import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CheckRow } from '../../components/CheckRow';
import { ErrorText } from '../../components/ErrorText';
import { FooterBar } from '../../components/FooterBar';
import { Header } from '../../components/Header';
import { KeyBadge } from '../../components/KeyBadge';
import { formatCount } from '../../model/formatCount';
import type { SongSummary } from '../../model/types';
import { useAsyncAction } from '../../store/hooks';
import { Column } from '../../theme';
import { AppScreen } from './AppScreen';
import { SongBrowser } from './songBrowser/SongBrowser';

type Props = {
  /** Songs that the setlist already has. They are marked, and can be added again. */
  includedSongIds: string[];
  /** Receives the ids in the order of selection. The screen closes when it resolves. */
  onAdd: (songIds: string[]) => Promise<unknown>;
};

/** A whole modal screen that selects several songs from the library. */
export function SongPicker({ includedSongIds, onAdd }: Props): ReactElement {
  const navigation = useNavigation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const adding = useAsyncAction(async () => {
    await onAdd(selectedIds);
    navigation.goBack();
  });

  const renderSong = useCallback(
    ({ id, title, author, originalKey }: SongSummary) => (
      <CheckRow
        title={title}
        subtitle={includedSongIds.includes(id) ? 'Already in this set' : author}
        trailing={<KeyBadge musicalKey={originalKey} />}
        isChecked={selectedIds.includes(id)}
        onPress={() =>
          setSelectedIds(ids =>
            ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
          )
        }
      />
    ),
    [includedSongIds, selectedIds],
  );

  return (
    <AppScreen
      header={<Header title="Add songs" onClose={navigation.goBack} />}
      footer={
        <FooterBar>
          <Column $fill $gap={8}>
            <ErrorText message={adding.error?.message} />
            <Button
              label={
                selectedIds.length > 0
                  ? `Add ${formatCount(selectedIds.length, 'song')}`
                  : 'Add songs'
              }
              variant="filled"
              disabled={selectedIds.length === 0}
              isBusy={adding.isPending}
              onPress={() => adding.run()}
            />
          </Column>
        </FooterBar>
      }
    >
      <SongBrowser
        renderSong={renderSong}
        onAddSong={() =>
          navigation.navigate('SongEditor', { shouldReturn: true })
        }
      />
    </AppScreen>
  );
}
