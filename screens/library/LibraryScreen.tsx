import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppSelector } from '../../store/hooks';
import { selectSongs } from '../../store/songs/selectors';
import { TabScreen } from '../shared/TabScreen';
import { EmptyLibrary } from './list/EmptyLibrary';
import { SongBrowser } from './list/SongBrowser';

export function LibraryScreen(): ReactElement {
  const navigation = useNavigation();
  const hasSongs = useAppSelector(state => selectSongs(state).length > 0);
  const addSong = (): void => navigation.navigate('SongEditor', {});

  return (
    <TabScreen
      title="Library"
      action={<Button label="+ Song" onPress={addSong} />}
    >
      {hasSongs ? (
        <SongBrowser />
      ) : (
        <ScrollContent>
          <EmptyLibrary onAddSong={addSong} />
        </ScrollContent>
      )}
    </TabScreen>
  );
}
