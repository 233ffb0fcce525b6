import { configureStore } from '@reduxjs/toolkit';
import type { AxiosAdapter } from 'axios';
import { ApiClient } from '../services/api/ApiClient';
import type { Device } from '../services/device/types';
import { CacheStorage } from '../services/sync/CacheStorage';
import { Mutex } from '../services/sync/Mutex';
import { RetryingTask } from '../services/sync/RetryingTask';
import { rootReducer } from './reducer';
import { refreshAccount } from './session/refreshAccount';
import { expireSession } from './session/thunks';
import { runSync } from './sync/runSync';
import { reportReachability } from './sync/thunks';
import type { AppStore, Dependencies } from './types';

export type { AppDispatch, AppStore, AppThunk, RootState } from './types';

export interface AppStoreOptions {
  device: Device;
  apiUrl: string;
  /** Replaces the HTTP transport. */
  adapter?: AxiosAdapter;
}

export function createAppStore({
  device,
  apiUrl,
  adapter,
}: AppStoreOptions): AppStore {
  const dependencies: Dependencies = {
    device,
    api: new ApiClient({
      apiUrl,
      adapter,
      onReachability: isReachable =>
        store.dispatch(reportReachability(isReachable)),
      onSessionExpired: () => store.dispatch(expireSession()),
    }),
    cacheStorage: new CacheStorage(device.storage),
    cacheMutex: new Mutex(),
    tasks: {
      sync: new RetryingTask(() => store.dispatch(runSync())),
      account: new RetryingTask(() => store.dispatch(refreshAccount())),
    },
  };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
