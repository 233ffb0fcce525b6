import { useNavigation } from '@react-navigation/native';
import { useContext, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/sheet/MenuSheet';
import { canManageTeam } from '../../model/permissions';
import type { SongSummary } from '../../model/types';
import { useAppSelector } from '../../store/hooks';
import { selectSongs } from '../../store/songs/selectors';
import { selectActiveTeam } from '../../store/teams/selectors';
import { Row } from '../../theme';
import { SongBrowser } from '../common/songBrowser/SongBrowser';
import { TabScreen } from '../common/TabScreen';
import { ExportLibrarySheet } from './export/ExportLibrarySheet';
import { useFileImport } from './import/useFileImport';
import { AddSongSheet } from './list/AddSongSheet';
import { LibraryQueryContext } from './list/LibraryQueryProvider';
import { SongRow } from './list/SongRow';
import { useStartPdfImport } from './pdfImport/useStartPdfImport';

type SheetName = 'add' | 'menu' | 'export';

function renderSong(song: SongSummary): ReactElement {
  return <SongRow song={song} />;
}

export function LibraryScreen(): ReactElement {
  const navigation = useNavigation();
  const isLeader = canManageTeam(useAppSelector(selectActiveTeam));
  const startPdfImport = useStartPdfImport();
  const { startFileImport, progressSheet } = useFileImport();
  const hasSongs = useAppSelector(state => selectSongs(state).length > 0);
  const queryRef = useContext(LibraryQueryContext);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <TabScreen
      title="Library"
      action={
        <Row $gap={4}>
          {hasSongs && (
            <IconButton
              icon="dots-vertical"
              label="Library options"
              onPress={() => setOpenSheet('menu')}
            />
          )}
          <Button label="+ Song" onPress={() => setOpenSheet('add')} />
        </Row>
      }
    >
      <SongBrowser
        queryRef={queryRef}
        renderSong={renderSong}
        onAddSong={() => setOpenSheet('add')}
        importButton={
          <Button
            label="Import PDF"
            variant="neutral"
            onPress={() => startPdfImport()}
          />
        }
      />
      {openSheet === 'add' && (
        <AddSongSheet
          onImportPdf={startPdfImport}
          onImportFiles={startFileImport}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'menu' && (
        <MenuSheet
          title="Library"
          actions={[
            {
              label: 'Export library',
              icon: 'file-export-outline',
              description: 'Every song in one ChordPro file',
              onPress: () => setOpenSheet('export'),
            },
            isLeader && {
              label: 'Export song usage',
              icon: 'chart-bar',
              description: 'How often each song was sung, for licence reports',
              onPress: () => navigation.navigate('SongUsage'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'export' && <ExportLibrarySheet onClose={closeSheet} />}
      {progressSheet}
    </TabScreen>
  );
}
