import type { ReactElement } from 'react';
import { Sheet } from '../../../components/sheet/Sheet';
import { SliderField } from '../../../components/SliderField';
import {
  MAX_FONT_SIZE,
  MIN_FONT_SIZE,
} from '../../../components/chart/chartMetrics';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectChartPrefs } from '../../../store/preferences/selectors';
import {
  updateChartPrefs,
  updateSettings,
} from '../../../store/preferences/thunks';

type Props = { songId: string; onClose: () => void };

export function DisplaySheet({ songId, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const prefs = useAppSelector(state => selectChartPrefs(state, songId));

  function changeFontSize(fontSize: number): void {
    dispatch(updateChartPrefs(songId, { fontSize }));
    dispatch(updateSettings({ lastFontSize: fontSize }));
  }

  return (
    <Sheet title="Display" onClose={onClose}>
      <SliderField
        label="Text size"
        value={prefs.fontSize}
        valueText={`${prefs.fontSize} pt`}
        minimum={MIN_FONT_SIZE}
        maximum={MAX_FONT_SIZE}
        onChange={changeFontSize}
      />
    </Sheet>
  );
}
