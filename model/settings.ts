import type { ChartPrefs } from './types';

/** Per-user settings that stay on the device. */
export interface Settings {
  keepLibraryOffline: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  keepLibraryOffline: false,
};

export const DEFAULT_CHART_PREFS: ChartPrefs = {
  fontSize: 20,
  capo: 0,
  scrollSpeed: 3,
  lastKey: null,
};
