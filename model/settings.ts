import type { ChartPrefs } from './types';

/** Per-user settings that stay on the device. */
export interface Settings {
  keepLibraryOffline: boolean;
  /** The text size of a chart that has no saved preferences. */
  lastFontSize: number;
  showNotes: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  keepLibraryOffline: false,
  lastFontSize: 20,
  showNotes: true,
};

export const DEFAULT_CHART_PREFS: ChartPrefs = {
  fontSize: 20,
  capo: 0,
  scrollSpeed: 3,
  lastKey: null,
};
