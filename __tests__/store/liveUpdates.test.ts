import { MAX_RETRY_DELAY_MS } from '../../services/sync/backoff';
import {
  PING_INTERVAL_MS,
  REPLY_TIMEOUT_MS,
} from '../../services/sync/LiveSocket';
import { selectSessionStatus } from '../../store/session/selectors';
import { selectSongs } from '../../store/songs/selectors';
import { selectIsOffline } from '../../store/sync/selectors';
import { startStore, type TestStore } from '../support/startStore';
import { flushPromises } from '../support/TestDevice';
import { TestTeam } from '../support/TestTeam';

let team: TestTeam;
let store: TestStore;

beforeEach(async () => {
  jest.useFakeTimers();
  team = new TestTeam();
  store = await startStore(team, team.member);
});

it('syncs on a socket signal', async () => {
  team.addSong();

  team.notifyDevices();
  await flushPromises();

  expect(store.select(selectSongs)).toHaveLength(1);
});

it('reconnects after the server closes the socket', async () => {
  team.server.sockets.closeAll();
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
  team.addSong();

  team.notifyDevices();
  await flushPromises();

  expect(store.select(selectSongs)).toHaveLength(1);
});

it('makes no request while the socket answers its pings', async () => {
  const requestCount = store.connection.requestLog.length;

  await jest.advanceTimersByTimeAsync(10 * PING_INTERVAL_MS);

  expect(store.connection.requestLog).toHaveLength(requestCount);
});

it('detects Wi-Fi without internet from an unanswered ping', async () => {
  store.device.network.isConnected = false;

  await jest.advanceTimersByTimeAsync(
    PING_INTERVAL_MS + REPLY_TIMEOUT_MS + MAX_RETRY_DELAY_MS,
  );

  expect(store.select(selectIsOffline)).toBe(true);
});

it('returns to sign-in when the socket closes for a revoked token', async () => {
  team.db.userIdsByToken.clear();

  team.server.sockets.closeAll();
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(store.select(selectSessionStatus)).toBe('signedOut');
});
