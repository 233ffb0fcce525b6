import { useMemo } from 'react';
import type { KeySetting } from '../../../model/chartKey';
import type { Song } from '../../../model/types';
import {
  applySectionOrder,
  convertToNashville,
  getCapoShapeKey,
  parseChart,
  removeChords,
  transposeChart,
  type Chart,
  type ChartSection,
} from '../../../music';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/preferences/selectors';
import { useAccidentalPref } from './useAccidentalPref';

type DisplayedChart = {
  /** In playing order and the original key, so a key change keeps their identity. */
  sections: ChartSection[];
  /** The same sections in the player's display mode, key and capo. */
  chart: Chart;
};

export function useDisplayedChart(
  song: Song,
  sectionOrder: string[] | null,
  { key, capo }: KeySetting,
): DisplayedChart {
  const { originalKey } = song;
  const chartText = song.chartType === 'text' ? song.chartText : null;
  const accidentalPref = useAccidentalPref();
  const chartMode = useAppSelector(state => selectSettings(state).chartMode);
  const orderedChart = useMemo(
    () => applySectionOrder(parseChart(chartText ?? ''), sectionOrder),
    [chartText, sectionOrder],
  );
  const shapeKey = getCapoShapeKey(key, capo, accidentalPref);
  const chart = useMemo(() => {
    switch (chartMode) {
      case 'numbers':
        return convertToNashville(orderedChart, originalKey);
      case 'lyrics':
        return removeChords(orderedChart);
      case 'chords':
        return transposeChart(orderedChart, {
          sourceKey: originalKey,
          targetKey: shapeKey,
          accidentalPref,
        });
    }
  }, [orderedChart, chartMode, originalKey, shapeKey, accidentalPref]);
  return { sections: orderedChart.sections, chart };
}
