import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  MAX_FONT_SIZE,
  MIN_FONT_SIZE,
} from '../../../components/chart/chartMetrics';
import { ChordDiagrams } from '../../../components/chart/ChordDiagrams';
import {
  SegmentedControl,
  type Option,
} from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/sheet/Sheet';
import { SliderField } from '../../../components/SliderField';
import { SwitchRow } from '../../../components/SwitchRow';
import { MAX_SCROLL_SPEED, MIN_SCROLL_SPEED } from '../../../model/autoScroll';
import type { ChartMode } from '../../../model/settings';
import type { Song } from '../../../model/types';
import type { Chart } from '../../../music';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectChartPrefs,
  selectSettings,
} from '../../../store/preferences/selectors';
import {
  updateChartPrefs,
  updateSettings,
} from '../../../store/preferences/thunks';

const PREVIEW_DIAGRAM_COUNT = 4;

const MODE_OPTIONS: Option<ChartMode>[] = [
  { value: 'chords', label: 'Chords' },
  { value: 'numbers', label: 'Numbers' },
  { value: 'lyrics', label: 'Lyrics only' },
];

type Props = { song: Song; chart: Chart; onClose: () => void };

export function DisplaySheet({ song, chart, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const prefs = useAppSelector(state => selectChartPrefs(state, song.id));
  const settings = useAppSelector(selectSettings);
  const showsChords = settings.chartMode === 'chords';

  function changeFontSize(fontSize: number): void {
    dispatch(updateChartPrefs(song.id, { fontSize }));
    dispatch(updateSettings({ lastFontSize: fontSize, fitToScreen: false }));
  }

  const speedSlider = (
    <SliderField
      label="Auto-scroll speed"
      value={prefs.scrollSpeed}
      valueText={String(prefs.scrollSpeed)}
      minimum={MIN_SCROLL_SPEED}
      maximum={MAX_SCROLL_SPEED}
      onChange={scrollSpeed =>
        dispatch(updateChartPrefs(song.id, { scrollSpeed }))
      }
    />
  );

  if (song.chartType === 'pdf') {
    return (
      <Sheet
        title="Display"
        subtitle="Pinch the page to zoom."
        onClose={onClose}
      >
        {speedSlider}
      </Sheet>
    );
  }
  return (
    <Sheet title="Display" onClose={onClose}>
      <SegmentedControl
        label="Show"
        options={MODE_OPTIONS}
        value={settings.chartMode}
        onChange={chartMode => dispatch(updateSettings({ chartMode }))}
      />
      <View>
        <SliderField
          label="Text size"
          value={prefs.fontSize}
          valueText={`${prefs.fontSize} pt`}
          minimum={MIN_FONT_SIZE}
          maximum={MAX_FONT_SIZE}
          onChange={changeFontSize}
        />
        {speedSlider}
        <SwitchRow
          label="Fit song to screen"
          description={
            settings.fitToScreen
              ? 'A song too long to fit keeps your text size.'
              : undefined
          }
          value={settings.fitToScreen}
          onChange={fitToScreen => dispatch(updateSettings({ fitToScreen }))}
        />
        <SwitchRow
          label="Show chord diagrams"
          value={settings.showDiagrams && showsChords}
          disabled={!showsChords}
          onChange={showDiagrams => dispatch(updateSettings({ showDiagrams }))}
        />
      </View>
      {settings.showDiagrams && showsChords && (
        <ChordDiagrams chart={chart} maxCount={PREVIEW_DIAGRAM_COUNT} />
      )}
    </Sheet>
  );
}
