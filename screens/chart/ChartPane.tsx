import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectSong } from '../../store/songs/selectors';
import { useChart } from '../../store/songs/useChart';
import { Column } from '../../theme';
import { ChartUnavailable } from '../shared/ChartUnavailable';
import { ChartHeader } from './ChartHeader';
import { ChartPlayer } from './ChartPlayer';
import { useKeepAwake } from './hooks/useKeepAwake';
import { usePinnedSong } from './hooks/usePinnedSong';

type Props = { songId: string; onBack: () => void };

/** Chart view for one song, in any state. Give it a `key` per song. */
export function ChartPane({ songId, onBack }: Props): ReactElement {
  const { song: latestSong, status, retry } = useChart(songId);
  const song = usePinnedSong(latestSong);
  const title = useAppSelector(state => selectSong(state, songId)?.title);
  useKeepAwake();

  if (song) {
    return <ChartPlayer song={song} onBack={onBack} />;
  }
  return (
    <Column $fill>
      <ChartHeader title={title ?? 'Chart'} onBack={onBack} />
      <ChartUnavailable status={status} onRetry={retry} />
    </Column>
  );
}
