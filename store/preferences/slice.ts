import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Settings } from '../../model/settings';
import type { ThemeName } from '../../model/types';
import { sessionEnded, sessionStarted } from '../session/slice';

interface PreferencesState {
  themeName: ThemeName;
  /** Only the settings that the user has changed. */
  settings: Partial<Settings>;
}

const initialState: PreferencesState = { themeName: 'dark', settings: {} };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeChanged(state, { payload }: PayloadAction<ThemeName>) {
      state.themeName = payload;
    },
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state.settings, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, { payload }) => {
        state.settings = payload.settings;
      })
      .addCase(sessionEnded, state => {
        state.settings = {};
      }),
});

export const { themeChanged, settingsChanged } = preferencesSlice.actions;
