import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import type { SetlistItem, Song } from '../../model/types';
import { useChart } from '../../store/songs/useChart';
import { Column } from '../../theme';
import { ChartPlayer } from './ChartPlayer';
import { FailedEditBanner } from './FailedEditBanner';
import { usePinnedValue } from './hooks/usePinnedValue';
import type { ChartFrameProps } from './types';
import { UnloadedChart } from './UnloadedChart';

type Props = ChartFrameProps & { songId: string };

function hasSameChart(first: Song, second: Song): boolean {
  return (
    first.chartType === second.chartType &&
    first.chartText === second.chartText &&
    first.originalKey === second.originalKey &&
    first.pdfFileKey === second.pdfFileKey
  );
}

function hasSameArrangement(first: SetlistItem, second: SetlistItem): boolean {
  return (
    first.key === second.key &&
    JSON.stringify(first.sectionOrder) === JSON.stringify(second.sectionOrder)
  );
}

/** Chart view for one song, in any state. Give it a `key` per song or setlist row. */
export function ChartPane({ songId, row, ...frameProps }: Props): ReactElement {
  const { song: latestSong, status, retry } = useChart(songId);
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
    return (
      <UnloadedChart
        songId={songId}
        status={status}
        onRetry={retry}
        row={row}
        {...frameProps}
      />
    );
  }
  return (
    <Column $fill>
      <FailedEditBanner recordId={songId} />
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
