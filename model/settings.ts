import { DEFAULT_REFERENCE_HZ, type Meter } from '../music';
import type { ChartPrefs } from './types';

/** What stands above the lyrics: chord names, Nashville numbers or nothing. */
export type ChartMode = 'chords' | 'numbers' | 'lyrics';

/** Per-user settings that stay on the device. */
export interface Settings {
  keepLibraryOffline: boolean;
  /** The text size of a chart that has no saved preferences. */
  lastFontSize: number;
  showNotes: boolean;
  chartMode: ChartMode;
  fitToScreen: boolean;
  showDiagrams: boolean;
  areRemindersOn: boolean;
  lastTool: 'tuner' | 'metronome';
  /** The tuner's frequency for A4. */
  referenceHz: number;
  metronome: MetronomeSettings;
}

export interface MetronomeSettings extends Meter {
  isSoundOn: boolean;
  isFlashOn: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  areRemindersOn: true,
  lastTool: 'tuner',
  referenceHz: DEFAULT_REFERENCE_HZ,
  metronome: { bpm: 72, beatsPerBar: 4, isSoundOn: true, isFlashOn: true },
  keepLibraryOffline: false,
  lastFontSize: 20,
  showNotes: true,
  chartMode: 'chords',
  fitToScreen: false,
  showDiagrams: false,
};

export const DEFAULT_CHART_PREFS: ChartPrefs = {
  fontSize: 20,
  capo: 0,
  scrollSpeed: 3,
  lastKey: null,
};
