import { useCallback, useEffect, useState } from 'react';
import { toAppError } from '../../model/errors';
import type { Song } from '../../model/types';
import { selectTables } from '../cache/selectors';
import { useAppDispatch, useAppSelector } from '../hooks';
import { selectIsOffline } from '../sync/selectors';
import type { RootState } from '../types';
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
  if (!songId || errorCode === 'not_found') {
    return 'missing';
  }
  if (selectTables(state).tombstones[songId]) {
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
  const dispatch = useAppDispatch();
  const [errorCode, setErrorCode] = useState<string | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const song = useAppSelector(state => selectChart(state, songId));
  const status = useAppSelector(state =>
    selectChartStatus(state, songId, errorCode),
  );
  const version = useAppSelector(state => selectSong(state, songId)?.version);
  const isOffline = useAppSelector(selectIsOffline);
  const isInMemory = song !== undefined;

  useEffect(() => {
    if (!songId) {
      return undefined;
    }
    let isCurrent = true;
    setErrorCode(null);
    dispatch(loadChart(songId)).catch(error => {
      if (isCurrent) {
        setErrorCode(toAppError(error).code);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, songId, version, isOffline, isInMemory, retryCount]);

  const retry = useCallback(() => setRetryCount(count => count + 1), []);
  return { song, status, retry };
}
