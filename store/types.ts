import type {
  EnhancedStore,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { ApiClient } from '../services/api/ApiClient';
import type { Device } from '../services/device/types';
import type { CacheStorage } from '../services/sync/CacheStorage';
import type { LiveSocket } from '../services/sync/LiveSocket';
import type { Mutex } from '../services/sync/Mutex';
import type { RetryingTask } from '../services/sync/RetryingTask';
import type { rootReducer } from './reducer';

export type RootState = ReturnType<typeof rootReducer>;

/** The thunks' extra argument. */
export interface Dependencies {
  device: Device;
  api: ApiClient;
  socket: LiveSocket;
  cacheStorage: CacheStorage;
  /** Held from reading the cache until its changes are stored and dispatched. */
  cacheMutex: Mutex;
  tasks: {
    /** Sends the mutation queue, then pulls changes. */
    sync: RetryingTask;
    /** Refreshes the token, the user and the list of teams. */
    account: RetryingTask;
    /** Downloads the charts that belong on the device. */
    downloads: RetryingTask;
    /** Uploads PDFs, which are too slow for the mutation queue. */
    uploads: RetryingTask;
  };
}

export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Dependencies,
  UnknownAction
>;

export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };
