import { selectNextService } from '../services/selectors';
import type { AppThunk } from '../types';
import { selectIsChartOnDevice } from './selectors';
import { loadChart } from './thunks';

/** Chart view opens with the current song and the next one. */
const PRELOADED_CHART_COUNT = 2;

/** Brings the next service's first stored charts into memory. Chart view reports a failed read. */
export function preloadNextCharts(): AppThunk {
  return async (dispatch, getState) => {
    const items = selectNextService(getState())?.items ?? [];
    await Promise.allSettled(
      items
        .slice(0, PRELOADED_CHART_COUNT)
        .filter(({ songId }) => selectIsChartOnDevice(getState(), songId))
        .map(({ songId }) => dispatch(loadChart(songId))),
    );
  };
}
