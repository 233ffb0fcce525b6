import { configureStore } from '@reduxjs/toolkit';
import type { AxiosAdapter } from 'axios';
import { ApiClient } from '../services/api/ApiClient';
import { getSocketUrl } from '../services/api/socketMessages';
import type { Device } from '../services/device/types';
import { CacheStorage } from '../services/sync/CacheStorage';
import { LiveSocket, type Socket } from '../services/sync/LiveSocket';
import { Mutex } from '../services/sync/Mutex';
import { RetryingTask } from '../services/sync/RetryingTask';
import { runDownloads } from './offline/thunks';
import { runUploads } from './pdf/uploads';
import { rootReducer } from './reducer';
import { refreshAccount } from './session/refreshAccount';
import { expireSession } from './session/thunks';
import { runSync } from './sync/runSync';
import { handleConnectionLoss, handleSocketMessage } from './sync/socketThunks';
import { reportReachability } from './sync/thunks';
import type { AppStore, Dependencies } from './types';

export type { AppDispatch, AppStore, AppThunk, RootState } from './types';

export interface AppStoreOptions {
  device: Device;
  apiUrl: string;
  /** Replaces the HTTP transport. */
  adapter?: AxiosAdapter;
  /** Replaces the WebSocket transport. */
  createSocket?: (url: string) => Socket;
}

export function createAppStore({
  device,
  apiUrl,
  adapter,
  createSocket = url => new WebSocket(url) as Socket,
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
    socket: new LiveSocket({
      url: getSocketUrl(apiUrl),
      createSocket,
      getToken: () => dependencies.api.getToken(),
      onMessage: message => store.dispatch(handleSocketMessage(message)),
      onConnectionLost: () => store.dispatch(handleConnectionLoss()),
    }),
    cacheStorage: new CacheStorage(device.storage),
    cacheMutex: new Mutex(),
    tasks: {
      sync: new RetryingTask(() => store.dispatch(runSync())),
      account: new RetryingTask(() => store.dispatch(refreshAccount())),
      downloads: new RetryingTask(() => store.dispatch(runDownloads())),
      uploads: new RetryingTask(() => store.dispatch(runUploads())),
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
