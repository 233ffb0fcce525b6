import type { Settings } from '../../model/settings';
import type { ChartPrefs, ThemeName } from '../../model/types';
import { putRow } from '../../services/sync/tables';
import {
  applyLocalChange,
  persistAccount,
  persistDevice,
} from '../cache/thunks';
import type { AppThunk } from '../types';
import { selectChartPrefs } from './selectors';
import { settingsChanged, themeChanged } from './slice';

export function setThemeName(themeName: ThemeName): AppThunk {
  return dispatch => {
    dispatch(themeChanged(themeName));
    return dispatch(persistDevice());
  };
}

export function updateSettings(settings: Partial<Settings>): AppThunk {
  return (dispatch, _getState, { tasks }) => {
    dispatch(settingsChanged(settings));
    if (settings.keepLibraryOffline) {
      tasks.downloads.run();
    }
    return dispatch(persistAccount());
  };
}

export function updateChartPrefs(
  songId: string,
  changedPrefs: Partial<ChartPrefs>,
): AppThunk {
  return (dispatch, getState) => {
    const prefs = { ...selectChartPrefs(getState(), songId), ...changedPrefs };
    return dispatch(applyLocalChange(putRow('chartPrefs', songId, prefs)));
  };
}
