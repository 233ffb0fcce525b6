import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectSong } from '../../store/songs/selectors';
import type { ChartStatus } from '../../store/songs/useChart';
import { Column } from '../../theme';
import { ChartUnavailable } from '../common/ChartUnavailable';
import { ChartFooter } from './ChartFooter';
import { ChartHeader } from './ChartHeader';
import { useReportPosition } from './live/useLivePosition';
import { changeSong } from './setlist/changeSong';
import { SwipeArea } from './setlist/SwipeArea';
import { usePedal } from './stage/stageContext';
import type { ChartFrameProps } from './types';

type Props = ChartFrameProps & {
  songId: string;
  status: ChartStatus;
  onRetry: () => void;
};

/** A chart that is loading or cannot load. The rest of the set stays reachable. */
export function UnloadedChart({
  songId,
  status,
  onRetry,
  row,
  setlistBar,
  headerActions,
  onBack,
}: Props): ReactElement {
  const title = useAppSelector(state => selectSong(state, songId)?.title);
  useReportPosition(row, { sections: [], sectionIndex: 0, key: row?.item.key });
  // A press that comes just before the chart does must not skip the song.
  const isLoading = status === 'reading' || status === 'downloading';
  usePedal(direction => changeSong(isLoading ? undefined : row, direction));
  return (
    <Column $fill>
      <ChartHeader title={title ?? 'Chart'} onBack={onBack}>
        {headerActions}
      </ChartHeader>
      <SwipeArea onPrevious={row?.onPrevious} onNext={row?.onNext}>
        <ChartUnavailable status={status} onRetry={onRetry} />
      </SwipeArea>
      {setlistBar ? <ChartFooter>{setlistBar}</ChartFooter> : null}
    </Column>
  );
}
