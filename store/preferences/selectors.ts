import { createSelector } from '@reduxjs/toolkit';
import {
  DEFAULT_CHART_PREFS,
  DEFAULT_SETTINGS,
  type Settings,
} from '../../model/settings';
import type { ChartPrefs, ThemeName } from '../../model/types';
import { selectTables } from '../cache/selectors';
import type { RootState } from '../types';

export const selectThemeName = (state: RootState): ThemeName =>
  state.preferences.themeName;

export const selectSettings = createSelector(
  [(state: RootState) => state.preferences.settings],
  (settings): Settings => ({ ...DEFAULT_SETTINGS, ...settings }),
);

const selectDefaultChartPrefs = createSelector(
  [(state: RootState) => selectSettings(state).lastFontSize],
  (fontSize): ChartPrefs => ({ ...DEFAULT_CHART_PREFS, fontSize }),
);

export const selectChartPrefs = (
  state: RootState,
  songId: string,
): ChartPrefs =>
  selectTables(state).chartPrefs[songId] ?? selectDefaultChartPrefs(state);
