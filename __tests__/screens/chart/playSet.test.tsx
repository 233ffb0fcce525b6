import { screen } from '@testing-library/react-native';
import { chooseKey } from '../../support/chart';
import { pressButton } from '../../support/controls';
import { buildSetlistItem } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import {
  chooseRowAction,
  renderServiceDetail,
} from '../../support/serviceScreens';
import { createSetlist } from '../../support/setlist';
import { TestTeam } from '../../support/TestTeam';

async function renderPlaySet(setlist = createSetlist()) {
  const app = await renderApp(setlist.team, setlist.team.member);
  await pressButton('Play set');
  return { ...setlist, app };
}

test('a song opens in its service key', async () => {
  await renderPlaySet();

  expect(screen.getByText('E B/D#')).toBeOnTheScreen();
});

test('shows the role of the player', async () => {
  const team = new TestTeam();
  const assignments = [{ userId: team.member.id, role: 'keys' as const }];

  await renderPlaySet(createSetlist({ assignments }, {}, team));

  expect(screen.getByText('You: Keys')).toBeOnTheScreen();
});

test('shows the note of the row', async () => {
  await renderPlaySet(createSetlist({ notes: 'Piano starts alone' }));

  expect(screen.getByText('Piano starts alone')).toBeOnTheScreen();
});

test('names the next song and its key, and opens it', async () => {
  await renderPlaySet();

  await pressButton('Next: Dusk in C');

  expect(screen.getByText('Evening song')).toBeOnTheScreen();
  expect(screen.getByText('Last song in the set')).toBeOnTheScreen();
});

test('reset returns to the service key', async () => {
  await renderPlaySet();
  await chooseKey('A');

  await pressButton('Reset to service key');

  expect(screen.getByText('Key of E')).toBeOnTheScreen();
});

test('transposing leaves the service unchanged', async () => {
  const { app, team, service } = await renderPlaySet();

  await chooseKey('A');
  await app.sync();

  expect(team.services).toEqual([service]);
});

test('the key that the player chose holds after moving through the set', async () => {
  await renderPlaySet();
  await chooseKey('A');

  await pressButton(/^Next:/);
  await pressButton('Previous song');

  expect(screen.getByText('Key of A')).toBeOnTheScreen();
});

test('one song twice in a set keeps the key of each row', async () => {
  const team = new TestTeam();
  const song = team.addSong();
  team.addService({
    items: ['G', 'A'].map(key => buildSetlistItem(song, { key })),
  });
  await renderApp(team, team.member);
  await pressButton('Play set');

  await pressButton(/^Next:/);
  expect(screen.getByText('A E/G#')).toBeOnTheScreen();
  await pressButton('Previous song');
  expect(screen.getByText('G D/F#')).toBeOnTheScreen();
});

test('warns when the setlist on this device is an edit that conflicts', async () => {
  const { team, service, items } = createSetlist();
  const app = await renderServiceDetail(team, team.leader);
  await app.setConnected(false);
  await chooseRowAction('Dusk', 'Move up');
  team.editService(service.id, { items: [{ ...items[0], key: 'A' }] });
  await pressButton('Play set');

  await app.setConnected(true);

  expect(screen.getByText(/Changed by someone else too/)).toBeOnTheScreen();
});

describe('changes by others while a chart is open', () => {
  test('a new service key waits for the player', async () => {
    const { app, team, service, items } = await renderPlaySet();

    team.editService(service.id, {
      items: [{ ...items[0], key: 'D' }],
      updatedBy: team.leader.id,
    });
    await app.sync();

    expect(screen.getByText('Key of E')).toBeOnTheScreen();
  });

  test('"Chart updated" applies the new service key over the key that the player chose', async () => {
    const { app, team, service, items } = await renderPlaySet();
    await chooseKey('A');
    team.editService(service.id, {
      items: [{ ...items[0], key: 'D' }],
      updatedBy: team.leader.id,
    });
    await app.sync();

    await pressButton(/Chart updated/);

    expect(screen.getByText('Key of D')).toBeOnTheScreen();
  });

  test('a removed row stays open and leads on to the next song', async () => {
    const { app, team, service, items } = await renderPlaySet();

    team.editService(service.id, { items: [items[1]] });
    await app.sync();

    expect(
      screen.getByText('This song was removed from the set'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Hello world')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Next: Dusk in C' }),
    ).toBeEnabled();
  });

  test('new chart text waits for the player', async () => {
    const { app, team, dawn } = await renderPlaySet();

    team.editSong(dawn.id, { chartText: '[G]New words' });
    await app.sync();

    expect(screen.getByText('Hello world')).toBeOnTheScreen();
  });

  test('"Chart updated" shows the new chart text', async () => {
    const { app, team, dawn } = await renderPlaySet();
    team.editSong(dawn.id, { chartText: '[G]New words' });
    await app.sync();

    await pressButton(/Chart updated/);

    expect(screen.getByText('New words')).toBeOnTheScreen();
  });

  test('an edit that leaves the chart as it is needs no action', async () => {
    const { app, team, dawn } = await renderPlaySet();

    team.editSong(dawn.id, { tags: ['Hymn'] });
    await app.sync();

    expect(screen.queryByText(/Chart updated/)).toBeNull();
  });
});
