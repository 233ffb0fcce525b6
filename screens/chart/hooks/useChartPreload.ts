import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsCachePartial } from '../../../store/session/selectors';
import { preloadNextCharts } from '../../../store/songs/preloadNextCharts';

// React Native has this global, and its type definitions omit it.
declare const requestIdleCallback:
  ((callback: () => void) => number) | undefined;

/**
 * Metro evaluates a module at its first use, which for these would be the
 * first tap on a chart, a service or a sheet. They are the slowest to evaluate.
 */
const MODULE_LOADERS = [
  () => require('react-native-reanimated'),
  () => require('../setlist/SwipeArea'),
  () => require('../../../music'),
  () => require('../body/ChartBody'),
  () => require('../body/TextChart'),
  () => require('../../../components/chart/ChartCanvas'),
  () => require('../toolbar/ChartToolbar'),
  () => require('react-native-draggable-flatlist'),
  () => require('@gorhom/bottom-sheet'),
];

/** Runs one of `tasks` per idle period, so that a touch waits for one at most. Returns the function that cancels. */
function runWhenIdle(tasks: (() => unknown)[]): () => void {
  let isCancelled = false;
  function scheduleTask(index: number): void {
    // The tasks are optional, so a runtime without idle callbacks skips them.
    if (index === tasks.length || typeof requestIdleCallback === 'undefined') {
      return;
    }
    requestIdleCallback(() => {
      if (!isCancelled) {
        tasks[index]();
        scheduleTask(index + 1);
      }
    });
  }
  scheduleTask(0);
  return () => {
    isCancelled = true;
  };
}

/** Prepares the first chart of the next service once the screens of `teamId` are shown. */
export function useChartPreload(teamId: string | undefined): void {
  const dispatch = useAppDispatch();
  const isCachePartial = useAppSelector(selectIsCachePartial);
  useEffect(
    () =>
      teamId && !isCachePartial
        ? runWhenIdle([() => dispatch(preloadNextCharts()), ...MODULE_LOADERS])
        : undefined,
    [dispatch, isCachePartial, teamId],
  );
}
