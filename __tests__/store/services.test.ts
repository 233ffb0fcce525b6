import {
  dropResponse,
  limitFault,
  respondWithError,
} from '../../dev/fakeServer';
import { MINUTE_MS } from '../../model/dates';
import {
  selectNextService,
  selectPastServices,
  selectService,
  selectUpcomingServices,
} from '../../store/services/selectors';
import {
  createService,
  publishService,
  updateService,
} from '../../store/services/thunks';
import { deleteSong, saveSong } from '../../store/songs/thunks';
import { selectSyncState } from '../../store/sync/selectors';
import {
  buildServiceFields,
  buildSetlistItem,
  buildSongFields,
  getInstantInDays,
} from '../support/factories';
import { startStore } from '../support/startStore';
import { flushPromises } from '../support/TestDevice';
import { TestTeam } from '../support/TestTeam';

let team: TestTeam;

beforeEach(() => {
  team = new TestTeam();
});

afterEach(() => jest.useRealTimers());

describe('upcoming services', () => {
  it('keep a service until its day ends in the team’s time zone', async () => {
    jest.useFakeTimers({ now: Date.parse('2027-01-17T23:58:30-06:00') });
    team.addService({ startsAt: '2027-01-17T10:00:00-06:00' });
    const store = await startStore(team, team.member);

    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(store.select(selectUpcomingServices)).toHaveLength(1);

    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(store.select(selectUpcomingServices)).toHaveLength(0);
    expect(store.select(selectPastServices)).toHaveLength(1);
  });

  it('skip a cancelled service for the next one', async () => {
    team.addService({ startsAt: getInstantInDays(9) });
    const { id } = team.addService({ startsAt: getInstantInDays(2) });
    team.addService({ startsAt: getInstantInDays(1), status: 'cancelled' });

    const store = await startStore(team, team.member);

    expect(store.select(selectNextService)?.id).toBe(id);
  });
});

describe('updateService', () => {
  it('keeps both of two edits made in the same instant', async () => {
    const { id } = team.addService();
    const store = await startStore(team, team.leader);

    await Promise.all([
      store.dispatch(updateService(id, () => ({ title: 'Easter' }))),
      store.dispatch(updateService(id, () => ({ notes: 'Arrive at 8' }))),
    ]);
    await store.sync();

    expect(team.services).toMatchObject([
      { title: 'Easter', notes: 'Arrive at 8' },
    ]);
  });

  it('conflicts with a live update that arrived while the editor was open', async () => {
    const { id, version } = team.addService();
    const store = await startStore(team, team.leader);
    team.editService(id, { title: 'Theirs' });
    await store.sync();

    await store.dispatch(updateService(id, () => ({ title: 'Mine' }), version));
    await store.sync();

    expect(store.select(selectSyncState, id)).toBe('conflict');
  });
});

it('holds a service back until its new song has been created', async () => {
  const store = await startStore(team, team.leader);
  store.connection.fault = limitFault(
    'PUT /songs',
    respondWithError(500, { code: 'server_error', message: 'Try again.' }),
  );
  const fields = buildSongFields();
  const songId = await store.dispatch(saveSong({ version: 0, fields }));
  const items = [buildSetlistItem({ id: songId, originalKey: 'G' })];
  await store.dispatch(createService(buildServiceFields({ items })));
  await store.sync();
  store.connection.fault = null;

  await store.sync();

  expect(team.services).toMatchObject([{ items }]);
});

describe('publishService', () => {
  it('sends the queued edits first', async () => {
    const store = await startStore(team, team.leader);
    await store.setConnected(false);
    const id = await store.dispatch(createService(buildServiceFields()));
    await flushPromises();
    store.device.network.isConnected = true;

    await store.dispatch(publishService(id));

    expect(team.services).toMatchObject([{ id, status: 'published' }]);
    expect(store.select(selectService, id)?.status).toBe('published');
  });

  it('rejects offline', async () => {
    const { id } = team.addService({ status: 'draft' });
    const store = await startStore(team, team.leader);
    await store.setConnected(false);

    await expect(store.dispatch(publishService(id))).rejects.toMatchObject({
      code: 'offline',
    });
  });

  it('does not publish a version that the leader has not seen', async () => {
    const { id } = team.addService({ status: 'draft' });
    const store = await startStore(team, team.leader);
    team.editService(id, { title: 'Theirs' });

    await expect(store.dispatch(publishService(id))).rejects.toMatchObject({
      code: 'version_conflict',
    });

    expect(team.services).toMatchObject([{ status: 'draft' }]);
  });

  it('does not conflict with a later edit when its response was lost', async () => {
    const { id } = team.addService({ status: 'draft' });
    const store = await startStore(team, team.leader);
    store.connection.fault = dropResponse;
    await expect(store.dispatch(publishService(id))).rejects.toThrow();
    await store.setConnected(false);
    store.connection.fault = null;
    await store.dispatch(updateService(id, () => ({ title: 'Easter' })));

    await store.setConnected(true);

    expect(team.services).toMatchObject([
      { title: 'Easter', status: 'published' },
    ]);
  });

  it('does not conflict with an edit made during the request', async () => {
    const { id } = team.addService({ status: 'draft' });
    const store = await startStore(team, team.leader);
    store.connection.fault = limitFault(
      '/publish',
      async (_request, deliver) => {
        const response = deliver();
        await store.dispatch(updateService(id, () => ({ title: 'Easter' })));
        await flushPromises();
        return response;
      },
    );

    await store.dispatch(publishService(id));
    await store.sync();

    expect(team.services).toMatchObject([
      { title: 'Easter', status: 'published' },
    ]);
  });
});

it('refuses to delete a song that upcoming services use', async () => {
  const song = team.addSong();
  const items = [buildSetlistItem(song), buildSetlistItem(song)];
  team.addService({ items });
  team.addService({ items, status: 'draft' });
  team.addService({ items, status: 'cancelled' });
  team.addService({ items, startsAt: getInstantInDays(-7) });
  const store = await startStore(team, team.leader);

  await expect(store.dispatch(deleteSong(song.id))).rejects.toThrow(
    'Used in 2 upcoming services',
  );
});

it('sends a song’s deletion after the earlier edits of its service', async () => {
  const song = team.addSong();
  const { id } = team.addService({ items: [buildSetlistItem(song)] });
  const store = await startStore(team, team.leader);
  await store.setConnected(false);
  await store.dispatch(updateService(id, () => ({ title: 'Easter' })));
  await store.dispatch(updateService(id, () => ({ items: [] })));
  await store.dispatch(deleteSong(song.id));
  await flushPromises();
  store.connection.requestLog.length = 0;

  await store.setConnected(true);

  expect(
    store.connection.requestLog.filter(line => /^(PUT|DELETE)/.test(line)),
  ).toEqual([
    `PUT /services/${id}`,
    `PUT /services/${id}`,
    `DELETE /songs/${song.id}`,
  ]);
});

it('shows a cancellation while the user’s edit is in conflict', async () => {
  const { id } = team.addService();
  const store = await startStore(team, team.leader);
  team.editService(id, { title: 'Theirs', status: 'cancelled' });

  await store.dispatch(updateService(id, () => ({ title: 'Mine' })));
  await store.sync();

  expect(store.select(selectService, id)).toMatchObject({
    title: 'Mine',
    status: 'cancelled',
  });
});
