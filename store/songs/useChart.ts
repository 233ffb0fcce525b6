import { useMemo } from 'react';
import type { Song } from '../../model/types';
import { selectTables } from '../cache/selectors';
import { useAppSelector } from '../hooks';
import { selectIsOffline } from '../sync/selectors';
import type { RootState } from '../types';
import { useLoader } from '../useLoader';
import { selectChart, selectIsChartOnDevice, selectSong } from './selectors';
import { loadChart } from './thunks';

export type ChartStatus =
  'reading' | 'downloading' | 'ready' | 'offline' | 'missing' | 'failed';

export interface ChartResult {
  song: Song | undefined;
  status: ChartStatus;
  retry: () => void;
}

function selectChartStatus(
  state: RootState,
  songId: string,
  errorCode: string | null,
): ChartStatus {
  if (selectChart(state, songId)) {
    return 'ready';
  }
  const isDeleted = selectTables(state).tombstones[songId];
  if (!songId || isDeleted || errorCode === 'not_found') {
    return 'missing';
  }
  if (selectIsChartOnDevice(state, songId)) {
    return errorCode ? 'failed' : 'reading';
  }
  if (selectIsOffline(state)) {
    return 'offline';
  }
  return errorCode && errorCode !== 'offline' ? 'failed' : 'downloading';
}

/** Loads a chart, and again on reconnect or when sync finds a newer version. */
export function useChart(songId: string = ''): ChartResult {
  const song = useAppSelector(state => selectChart(state, songId));
  const version = useAppSelector(state => selectSong(state, songId)?.version);
  const load = useMemo(() => (songId ? loadChart(songId) : null), [songId]);
  // Discarding a queued edit takes its chart out of memory at the same version.
  const { errorCode, retry } = useLoader(load, `${version}:${Boolean(song)}`);
  const status = useAppSelector(state =>
    selectChartStatus(state, songId, errorCode),
  );
  return { song, status, retry };
}
