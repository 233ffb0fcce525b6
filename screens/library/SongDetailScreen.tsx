import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FooterBar } from '../../components/FooterBar';
import { Header } from '../../components/Header';
import { useAppSelector } from '../../store/hooks';
import { selectSong } from '../../store/songs/selectors';
import { AppScreen } from '../common/AppScreen';
import { ChartUnavailable } from '../common/ChartUnavailable';
import { SyncBanner } from '../common/SyncBanner';
import { SongActions } from './detail/SongActions';
import { SongOverview } from './detail/SongOverview';

export function SongDetailScreen({
  route,
}: StaticScreenProps<{ songId: string }>): ReactElement {
  const { songId } = route.params;
  const navigation = useNavigation();
  const song = useAppSelector(state => selectSong(state, songId));

  if (!song) {
    return (
      <AppScreen header={<Header onBack={navigation.goBack} />}>
        <ChartUnavailable status="missing" />
      </AppScreen>
    );
  }
  return (
    <AppScreen
      banner={<SyncBanner recordId={songId} />}
      header={
        <Header onBack={navigation.goBack}>
          <SongActions song={song} />
        </Header>
      }
      footer={
        <FooterBar>
          <Button
            label="Edit"
            icon="pencil-outline"
            fill
            onPress={() => navigation.navigate('SongEditor', { songId })}
          />
          <Button
            label="Open chart"
            variant="filled"
            fill
            onPress={() => navigation.navigate('Chart', { songId })}
          />
        </FooterBar>
      }
    >
      <SongOverview song={song} />
    </AppScreen>
  );
}
