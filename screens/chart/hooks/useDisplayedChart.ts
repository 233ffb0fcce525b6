import { useMemo } from 'react';
import type { KeySetting } from '../../../model/chartKey';
import type { Song } from '../../../model/types';
import {
  getCapoShapeKey,
  parseChart,
  transposeChart,
  type AccidentalPref,
  type Chart,
} from '../../../music';

/** The song's chart in the shapes that the player fingers. */
export function useDisplayedChart(
  { chartText, originalKey }: Song,
  { key, capo }: KeySetting,
  accidentalPref: AccidentalPref,
): Chart {
  const chart = useMemo(() => parseChart(chartText ?? ''), [chartText]);
  const shapeKey = getCapoShapeKey(key, capo, accidentalPref);
  return useMemo(
    () =>
      transposeChart(chart, {
        sourceKey: originalKey,
        targetKey: shapeKey,
        accidentalPref,
      }),
    [chart, originalKey, shapeKey, accidentalPref],
  );
}
