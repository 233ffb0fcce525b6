import { createFakeDevice, type FakeDevice } from '../../dev/fakes';
import { FakeConnection, type FakeServer } from '../../dev/fakeServer';
import type { User } from '../../model/types';
import { CacheStorage } from '../../services/sync/CacheStorage';
import { putRow } from '../../services/sync/tables';
import { TOKEN_KEY } from '../../store/session/thunks';

export const API_URL = 'https://api.example.org';

export interface TestDevice {
  device: FakeDevice;
  connection: FakeConnection;
}

export function createTestDevice(
  server: FakeServer,
  overrides: Partial<FakeDevice> = {},
): TestDevice {
  const device = createFakeDevice(overrides);
  const connection = new FakeConnection(server, device.network);
  device.files.respondToDownload = connection.respondToDownload;
  return { device, connection };
}

/** Stores what a sign-in leaves on `device`, with the user's first team active. */
export async function seedSession(
  device: FakeDevice,
  { db }: FakeServer,
  user: User,
): Promise<void> {
  const cacheStorage = new CacheStorage(device.storage);
  const teams = db.listTeams(user.id);
  const activeTeamId = teams[0]?.id ?? null;
  await device.keychain.setSecret(TOKEN_KEY, db.createToken(user.id));
  await cacheStorage.writeDevice({ userId: user.id, themeName: 'dark' });
  await cacheStorage.writeAccount({ user, activeTeamId, settings: {} });
  for (const team of teams) {
    const change = putRow('teams', team.id, team);
    await cacheStorage.writeChanges(user.id, team.id, [change]);
  }
}

const { setImmediate: setRealImmediate } =
  jest.requireActual<typeof import('node:timers')>('node:timers');

/** Resolves once the fakes, which use no timers, have nothing left to do. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setRealImmediate(resolve));
}
