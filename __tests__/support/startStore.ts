import type { FakeServer } from '../../dev/fakeServer';
import type { User } from '../../model/types';
import {
  type AppDispatch,
  type AppStore,
  createAppStore,
  type RootState,
} from '../../store';
import { startApp } from '../../store/lifecycle';
import { syncAll } from '../../store/sync/thunks';
import {
  API_URL,
  createTestDevice,
  flushPromises,
  seedSession,
  type TestDevice,
} from './TestDevice';

export interface TestStore extends TestDevice {
  appStore: AppStore;
  dispatch: AppDispatch;
  select<Args extends unknown[], Result>(
    selector: (state: RootState, ...args: Args) => Result,
    ...args: Args
  ): Result;
  stop(): void;
  sync(): Promise<void>;
  setConnected(isConnected: boolean): Promise<void>;
  /** Starts a new store on the same storage, keychain and connection. */
  restart(): Promise<TestStore>;
}

const stopFunctions: (() => void)[] = [];

export function stopStores(): void {
  stopFunctions.splice(0).forEach(stop => stop());
}

afterEach(stopStores);

export async function startStoreOn(testDevice: TestDevice): Promise<TestStore> {
  const { device, connection } = testDevice;
  const appStore = createAppStore({
    device,
    apiUrl: API_URL,
    adapter: connection.adapter,
    createSocket: connection.createSocket,
  });
  const { dispatch, getState } = appStore;
  const stop = dispatch(startApp());
  stopFunctions.push(stop);
  await flushPromises();

  return {
    ...testDevice,
    appStore,
    dispatch,
    stop,
    select: (selector, ...args) => selector(getState(), ...args),
    async sync() {
      await dispatch(syncAll());
      await flushPromises();
    },
    async setConnected(isConnected) {
      device.network.setConnected(isConnected);
      await flushPromises();
    },
    async restart() {
      stop();
      await flushPromises();
      return startStoreOn(testDevice);
    },
  };
}

/** Starts the real store without screens, signed in as `user` and synced. */
export async function startStore(
  { server }: { server: FakeServer },
  user: User | null,
): Promise<TestStore> {
  const testDevice = createTestDevice(server);
  if (user) {
    await seedSession(testDevice.device, server, user);
  }
  return startStoreOn(testDevice);
}
