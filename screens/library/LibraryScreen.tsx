import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import type { SongSummary } from '../../model/types';
import { SongBrowser } from '../shared/songBrowser/SongBrowser';
import { TabScreen } from '../shared/TabScreen';
import { SongRow } from './list/SongRow';

function renderSong(song: SongSummary): ReactElement {
  return <SongRow song={song} />;
}

export function LibraryScreen(): ReactElement {
  const navigation = useNavigation();
  const addSong = (): void => navigation.navigate('SongEditor', {});

  return (
    <TabScreen
      title="Library"
      action={<Button label="+ Song" onPress={addSong} />}
    >
      <SongBrowser renderSong={renderSong} onAddSong={addSong} />
    </TabScreen>
  );
}
