import { act, render, screen } from '@testing-library/react-native';
import App from '../../App';
import type { FakeDevice } from '../../dev/fakes';
import type { FakeServer, Fault } from '../../dev/fakeServer';
import type { User } from '../../model/types';
import {
  API_URL,
  createTestDevice,
  flushPromises,
  seedSession,
  type TestDevice,
} from './TestDevice';

export interface RenderAppOptions {
  device?: Partial<FakeDevice>;
  /** Applies from the first request on. */
  fault?: Fault;
}

export interface RenderedApp extends TestDevice {
  /** Brings the app to the foreground, which syncs it. */
  sync(): Promise<void>;
  setConnected(isConnected: boolean): Promise<void>;
  /** Mounts a new app on the same storage, keychain and connection. */
  restart(): Promise<void>;
}

/** Runs `action` and waits for the storage, requests and renders it causes. */
export function actAndFlush(action: () => void = () => {}): Promise<void> {
  return act(async () => {
    action();
    await flushPromises();
  });
}

/** Renders the whole app, signed in as `user` (null: signed out) and synced. */
export async function renderApp(
  { server }: { server: FakeServer },
  user: User | null,
  options: RenderAppOptions = {},
): Promise<RenderedApp> {
  const { device, connection } = createTestDevice(server, options.device);
  connection.fault = options.fault ?? null;
  if (user) {
    await seedSession(device, server, user);
  }
  const mount = async () => {
    render(
      <App
        device={device}
        apiUrl={API_URL}
        adapter={connection.adapter}
        createSocket={connection.createSocket}
      />,
    );
    await actAndFlush();
  };
  await mount();

  return {
    device,
    connection,
    sync: () =>
      actAndFlush(() => {
        device.appLifecycle.setForeground(false);
        device.appLifecycle.setForeground(true);
      }),
    setConnected: isConnected =>
      actAndFlush(() => device.network.setConnected(isConnected)),
    async restart() {
      await actAndFlush();
      screen.unmount();
      await mount();
    },
  };
}
