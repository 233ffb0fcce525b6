import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { neverRespond, respondWithError } from '../../dev/fakeServer';
import type { Song } from '../../model/types';
import { loadChart } from '../../store/songs/thunks';
import { useChart } from '../../store/songs/useChart';
import { actAndFlush } from '../support/renderApp';
import { startStore, type TestStore } from '../support/startStore';
import { TestTeam } from '../support/TestTeam';

let team: TestTeam;
let song: Song;
let store: TestStore;

beforeEach(async () => {
  team = new TestTeam();
  song = team.addSong();
  store = await startStore(team, team.member);
});

async function renderStatuses() {
  const statuses = new Set<string>();
  const wrapper = ({ children }: PropsWithChildren) => (
    <Provider store={store.appStore}>{children}</Provider>
  );
  const { result } = renderHook(
    () => {
      const chart = useChart(song.id);
      statuses.add(chart.status);
      return chart;
    },
    { wrapper },
  );
  await actAndFlush();
  return { statuses, result };
}

it('never waits for the network for a stored chart', async () => {
  await store.dispatch(loadChart(song.id));
  team.editSong(song.id, { title: 'Newer' });
  store.connection.fault = (request, deliver) =>
    request.path.endsWith('/sync') ? deliver() : neverRespond(request, deliver);
  store = await store.restart();

  const { statuses } = await renderStatuses();

  expect([...statuses]).toEqual(['reading', 'ready']);
});

it('loads an unavailable chart by itself on reconnect', async () => {
  await store.setConnected(false);
  const { result } = await renderStatuses();
  expect(result.current.status).toBe('offline');

  await actAndFlush(() => store.device.network.setConnected(true));

  expect(result.current.song).toEqual(song);
});

it('loads the chart on retry after a server error', async () => {
  store.connection.fault = respondWithError(500, {
    code: 'server_error',
    message: 'Try again.',
  });
  const { result } = await renderStatuses();
  expect(result.current.status).toBe('failed');
  store.connection.fault = null;

  await actAndFlush(() => result.current.retry());

  expect(result.current.status).toBe('ready');
});

it('reports a song that was deleted before the next sync', async () => {
  team.deleteSong(song.id);

  const { result } = await renderStatuses();

  expect(result.current.status).toBe('missing');
});
