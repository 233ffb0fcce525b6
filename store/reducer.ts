import { combineReducers } from '@reduxjs/toolkit';
import { cacheReducer } from './cache/reducer';
import { preferencesSlice } from './preferences/slice';
import { sessionSlice } from './session/slice';
import { syncSlice } from './sync/slice';

export const rootReducer = combineReducers({
  session: sessionSlice.reducer,
  preferences: preferencesSlice.reducer,
  cache: cacheReducer,
  sync: syncSlice.reducer,
});
