import { selectSessionStatus } from '../../store/session/selectors';
import { deleteAccount } from '../../store/session/thunks';
import { selectSongs } from '../../store/songs/selectors';
import { saveSong } from '../../store/songs/thunks';
import {
  selectRevokedTeamName,
  selectRevokedUnsentCount,
} from '../../store/sync/selectors';
import { leaveTeam, setMemberRole } from '../../store/teams/rosterThunks';
import {
  selectActiveTeam,
  selectMemberName,
  selectMembersById,
  selectTeams,
} from '../../store/teams/selectors';
import {
  createTeam,
  dismissRevocation,
  switchTeam,
} from '../../store/teams/thunks';
import { buildSongFields } from '../support/factories';
import { startStore } from '../support/startStore';
import { flushPromises } from '../support/TestDevice';
import { TestTeam } from '../support/TestTeam';

let team: TestTeam;

beforeEach(() => {
  team = new TestTeam();
});

it('creates a team in the device’s time zone, led by the user', async () => {
  const store = await startStore(team, team.db.addUser());

  await store.dispatch(createTeam({ name: 'Youth' }));

  expect(store.select(selectActiveTeam)).toMatchObject({
    name: 'Youth',
    role: 'leader',
    timeZone: store.device.getTimeZone(),
  });
});

it('switches offline to a team that was joined on another device', async () => {
  const store = await startStore(team, team.member);
  const youthTeam = new TestTeam({ name: 'Youth' }, team.server);
  youthTeam.addSong({ title: 'Youth Song' });
  team.db.putMember(youthTeam.id, team.member.id);
  await store.sync();
  await store.setConnected(false);

  await store.dispatch(switchTeam(youthTeam.id));

  expect(store.select(selectSongs)).toMatchObject([{ title: 'Youth Song' }]);
});

it('shows a role change when its thunk resolves', async () => {
  const store = await startStore(team, team.leader);

  await store.dispatch(setMemberRole(team.member.id, 'leader'));

  expect(store.select(selectMembersById)[team.member.id]?.role).toBe('leader');
});

it('names a departed author "former member"', async () => {
  const store = await startStore(team, team.leader);

  expect(store.select(selectMemberName, null)).toBe('former member');
});

describe('leaveTeam', () => {
  it('sends the queued edits first', async () => {
    const store = await startStore(team, team.member);
    await store.setConnected(false);
    await store.dispatch(saveSong({ version: 0, fields: buildSongFields() }));
    await flushPromises();
    store.device.network.isConnected = true;

    await store.dispatch(leaveTeam());

    expect(team.songs).toHaveLength(1);
  });

  it('removes the team without a revocation notice', async () => {
    const store = await startStore(team, team.member);

    await store.dispatch(leaveTeam());
    await store.sync();

    expect(store.select(selectTeams)).toEqual([]);
    expect(store.select(selectRevokedTeamName)).toBeNull();
  });
});

describe('a revoked membership', () => {
  it('clears that team’s cache on the next sync, and says why', async () => {
    team.addSong();
    const store = await startStore(team, team.member);
    team.db.removeMember(team.id, team.member.id);

    await store.sync();

    expect(store.select(selectActiveTeam)).toBeNull();
    expect(store.select(selectRevokedTeamName)).toBe('Sunday Band');
    expect([...store.device.storage.entries].join()).not.toContain(team.id);
  });

  it('says after a restart how many unsent edits it deleted', async () => {
    const firstStore = await startStore(team, team.member);
    team.db.removeMember(team.id, team.member.id);
    await firstStore.dispatch(
      saveSong({ version: 0, fields: buildSongFields() }),
    );
    await firstStore.sync();

    const store = await firstStore.restart();

    expect(store.select(selectRevokedUnsentCount)).toBe(1);
  });

  it('is not announced again once dismissed', async () => {
    const firstStore = await startStore(team, team.member);
    team.db.removeMember(team.id, team.member.id);
    await firstStore.sync();
    await firstStore.dispatch(dismissRevocation());

    const store = await firstStore.restart();

    expect(store.select(selectRevokedTeamName)).toBeNull();
  });

  it('leaves the user’s other team', async () => {
    const youthTeam = new TestTeam({ name: 'Youth' }, team.server);
    team.db.putMember(youthTeam.id, team.member.id);
    const store = await startStore(team, team.member);
    team.db.removeMember(team.id, team.member.id);

    await store.sync();

    expect(store.select(selectTeams)).toMatchObject([{ name: 'Youth' }]);
  });
});

it('signs out and clears the device when the account is deleted', async () => {
  const store = await startStore(team, team.member);

  await store.dispatch(deleteAccount());

  expect(store.select(selectSessionStatus)).toBe('signedOut');
  expect(await store.device.storage.getAllKeys()).toEqual(['v1/device']);
});
