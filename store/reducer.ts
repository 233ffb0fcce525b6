import { combineReducers } from '@reduxjs/toolkit';
import { cacheReducer } from './cache/reducer';
import { clockSlice } from './clock';
import { liveSetSlice } from './liveSet/slice';
import { notificationsSlice } from './notifications/slice';
import { activeUploadSlice } from './pdf/slice';
import { preferencesSlice } from './preferences/slice';
import { sessionSlice } from './session/slice';
import { syncSlice } from './sync/slice';

export const rootReducer = combineReducers({
  session: sessionSlice.reducer,
  preferences: preferencesSlice.reducer,
  clock: clockSlice.reducer,
  notifications: notificationsSlice.reducer,
  activeUpload: activeUploadSlice.reducer,
  liveSet: liveSetSlice.reducer,
  cache: cacheReducer,
  sync: syncSlice.reducer,
});
