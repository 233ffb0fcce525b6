import { combineReducers } from '@reduxjs/toolkit';
import { cacheReducer } from './cache/reducer';
import { clockSlice } from './clock';
import { notificationsSlice } from './notifications/slice';
import { preferencesSlice } from './preferences/slice';
import { sessionSlice } from './session/slice';
import { syncSlice } from './sync/slice';

export const rootReducer = combineReducers({
  session: sessionSlice.reducer,
  preferences: preferencesSlice.reducer,
  clock: clockSlice.reducer,
  notifications: notificationsSlice.reducer,
  cache: cacheReducer,
  sync: syncSlice.reducer,
});
