import type { ReactElement, ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import type { SetlistItem, Song } from '../../model/types';
import { useAppSelector } from '../../store/hooks';
import { selectSong } from '../../store/songs/selectors';
import { useChart } from '../../store/songs/useChart';
import { Column } from '../../theme';
import { ChartUnavailable } from '../shared/ChartUnavailable';
import { ChartFooter } from './ChartFooter';
import { ChartHeader } from './ChartHeader';
import { ChartPlayer } from './ChartPlayer';
import { usePinnedValue } from './hooks/usePinnedValue';
import { SwipeArea } from './setlist/SwipeArea';
import type { SetlistRow } from './setlist/types';

type Props = {
  songId: string;
  row?: SetlistRow;
  setlistBar?: ReactNode;
  headerActions?: ReactNode;
  onBack?: () => void;
};

function hasSameChart(first: Song, second: Song): boolean {
  return (
    first.chartType === second.chartType &&
    first.chartText === second.chartText &&
    first.originalKey === second.originalKey &&
    first.pdfFileKey === second.pdfFileKey
  );
}

function hasSameArrangement(first: SetlistItem, second: SetlistItem): boolean {
  return first.key === second.key;
}

/** Chart view for one song, in any state. Give it a `key` per song or setlist row. */
export function ChartPane({ songId, row, ...frameProps }: Props): ReactElement {
  const { song: latestSong, status, retry } = useChart(songId);
  const title = useAppSelector(state => selectSong(state, songId)?.title);
  const song = usePinnedValue(latestSong, hasSameChart);
  const item = usePinnedValue(
    row?.item,
    (pinnedItem, latestItem) =>
      row?.isOwnEdit || hasSameArrangement(pinnedItem, latestItem),
  );

  function showLatestVersion(): void {
    song.update();
    item.update();
  }

  if (!song.value) {
    const { onBack, headerActions, setlistBar } = frameProps;
    return (
      <Column $fill>
        <ChartHeader title={title ?? 'Chart'} onBack={onBack}>
          {headerActions}
        </ChartHeader>
        <SwipeArea onPrevious={row?.onPrevious} onNext={row?.onNext}>
          <ChartUnavailable status={status} onRetry={retry} />
        </SwipeArea>
        {setlistBar ? <ChartFooter>{setlistBar}</ChartFooter> : null}
      </Column>
    );
  }
  return (
    <Column $fill>
      {(song.isOutdated || item.isOutdated) && (
        <Banner
          icon="refresh"
          tone="accent"
          message="Chart updated · Show new version"
          onPress={showLatestVersion}
        />
      )}
      <ChartPlayer
        song={song.value}
        row={row && { ...row, item: item.value ?? row.item }}
        {...frameProps}
      />
    </Column>
  );
}
