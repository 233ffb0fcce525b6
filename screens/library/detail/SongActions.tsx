import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { MenuSheet } from '../../../components/sheet/MenuSheet';
import { canDeleteSongs } from '../../../model/permissions';
import type { SongSummary } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectActiveTeam } from '../../../store/teams/selectors';
import { ShareSongSheet } from '../export/ShareSongSheet';
import { DeleteSongSheet } from './DeleteSongSheet';

/** The buttons in Song detail's header, and the sheets that they open. */
export function SongActions({ song }: { song: SongSummary }): ReactElement {
  const navigation = useNavigation();
  const canDelete = canDeleteSongs(useAppSelector(selectActiveTeam));
  const [openSheet, setOpenSheet] = useState<
    'share' | 'menu' | 'delete' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      {song.chartType === 'text' && (
        <IconButton
          icon="export-variant"
          label="Share"
          onPress={() => setOpenSheet('share')}
        />
      )}
      <IconButton
        icon="history"
        label="History"
        onPress={() => navigation.navigate('SongHistory', { songId: song.id })}
      />
      {canDelete && (
        <IconButton
          icon="dots-vertical"
          label="More"
          onPress={() => setOpenSheet('menu')}
        />
      )}
      {openSheet === 'share' && (
        <ShareSongSheet song={song} onClose={closeSheet} />
      )}
      {openSheet === 'menu' && (
        <MenuSheet
          title={song.title}
          actions={[
            {
              label: 'Delete song',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => setOpenSheet('delete'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <DeleteSongSheet song={song} onClose={closeSheet} />
      )}
    </>
  );
}
