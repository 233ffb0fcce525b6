import {
  dropRequest,
  limitFault,
  neverRespond,
  SIGN_IN_CODE,
} from '../../dev/fakeServer';
import type { User } from '../../model/types';
import { selectSettings } from '../../store/preferences/selectors';
import { updateSettings } from '../../store/preferences/thunks';
import {
  selectExpiredEmail,
  selectSessionStatus,
  selectUser,
} from '../../store/session/selectors';
import {
  signOut,
  TOKEN_KEY,
  updateProfile,
  verifyCode,
} from '../../store/session/thunks';
import { selectSongs } from '../../store/songs/selectors';
import { saveSong } from '../../store/songs/thunks';
import { selectUnsentCount } from '../../store/sync/selectors';
import { selectActiveTeam, selectTeams } from '../../store/teams/selectors';
import { buildSongFields } from '../support/factories';
import { startStore, type TestStore } from '../support/startStore';
import { flushPromises } from '../support/TestDevice';
import { TestTeam } from '../support/TestTeam';

let team: TestTeam;

beforeEach(() => {
  team = new TestTeam();
});

async function signIn(store: TestStore, { email }: User) {
  await store.dispatch(verifyCode({ email, code: SIGN_IN_CODE }));
  await flushPromises();
}

async function expireWithUnsentSong() {
  const store = await startStore(team, team.leader);
  team.db.userIdsByToken.clear();
  await store.dispatch(saveSong({ version: 0, fields: buildSongFields() }));
  await flushPromises();
  return store;
}

describe('verifyCode', () => {
  it('activates the only team', async () => {
    const store = await startStore(team, null);

    await signIn(store, team.member);

    expect(store.select(selectActiveTeam)?.id).toBe(team.id);
  });

  it('activates no team when the user has two', async () => {
    const youthTeam = new TestTeam({ name: 'Youth' }, team.server);
    team.db.putMember(youthTeam.id, team.member.id);
    const store = await startStore(team, null);

    await signIn(store, team.member);

    expect(store.select(selectTeams)).toHaveLength(2);
    expect(store.select(selectActiveTeam)).toBeNull();
  });

  it('rejects a wrong code and stays signed out', async () => {
    const store = await startStore(team, null);

    await expect(
      store.dispatch(verifyCode({ email: team.member.email, code: '000000' })),
    ).rejects.toMatchObject({ code: 'invalid_code' });

    expect(store.select(selectSessionStatus)).toBe('signedOut');
  });

  it('signs in when only the team list fails', async () => {
    const store = await startStore(team, null);
    store.connection.fault = limitFault('GET /teams', dropRequest);

    await signIn(store, team.member);

    expect(store.select(selectSessionStatus)).toBe('signedIn');
  });

  it('keeps the token out of the cache storage', async () => {
    const store = await startStore(team, null);

    await signIn(store, team.member);

    const token = await store.device.keychain.getSecret(TOKEN_KEY);
    expect(token).not.toBeNull();
    expect([...store.device.storage.entries].join()).not.toContain(token);
  });
});

describe('restoreSession', () => {
  it('shows the cached songs while no request has been answered', async () => {
    team.addSong();
    const firstStore = await startStore(team, team.member);
    firstStore.connection.fault = neverRespond;

    const store = await firstStore.restart();

    expect(store.select(selectSongs)).toHaveLength(1);
  });

  it('ignores a token that outlived an uninstall', async () => {
    const firstStore = await startStore(team, team.member);
    firstStore.device.storage.entries.clear();

    const store = await firstStore.restart();

    expect(store.select(selectSessionStatus)).toBe('signedOut');
  });

  it('restores an updated profile offline', async () => {
    const firstStore = await startStore(team, team.member);
    await firstStore.dispatch(updateProfile({ accidentalPref: 'flat' }));
    await firstStore.setConnected(false);

    const store = await firstStore.restart();

    expect(store.select(selectUser)?.accidentalPref).toBe('flat');
  });
});

it('renews the token once per start', async () => {
  const store = await startStore(team, team.member);

  await store.sync();

  const { requestLog } = store.connection;
  expect(requestLog.filter(line => line.includes('refresh'))).toHaveLength(1);
});

describe('an expired session', () => {
  it('returns to sign-in with the email', async () => {
    const store = await expireWithUnsentSong();

    expect(store.select(selectSessionStatus)).toBe('signedOut');
    expect(store.select(selectExpiredEmail)).toBe(team.leader.email);
  });

  it('sends its queue after the same user signs in again', async () => {
    const store = await (await expireWithUnsentSong()).restart();

    await signIn(store, team.leader);

    expect(team.songs).toHaveLength(1);
  });

  it('neither shows nor sends its queue for another user', async () => {
    const store = await expireWithUnsentSong();

    await signIn(store, team.member);

    expect(store.select(selectSongs)).toEqual([]);
    expect(store.select(selectUnsentCount)).toBe(0);
    expect(team.songs).toEqual([]);
  });
});

describe('signOut', () => {
  it('deletes the cache and the token, offline too', async () => {
    team.addSong();
    const store = await startStore(team, team.leader);
    await store.setConnected(false);

    await store.dispatch(signOut());

    expect(await store.device.storage.getAllKeys()).toEqual(['v1/device']);
    expect(await store.device.keychain.getSecret(TOKEN_KEY)).toBeNull();
  });

  it('revokes the token on the server', async () => {
    const store = await startStore(team, team.leader);
    const token = await store.device.keychain.getSecret(TOKEN_KEY);

    await store.dispatch(signOut());
    await flushPromises();

    expect([...team.db.userIdsByToken.keys()]).not.toContain(token);
  });

  it('leaves no setting to the next user', async () => {
    const store = await startStore(team, team.leader);
    await store.dispatch(updateSettings({ keepLibraryOffline: true }));

    await store.dispatch(signOut());
    await signIn(store, team.member);

    expect(store.select(selectSettings).keepLibraryOffline).toBe(false);
  });
});
