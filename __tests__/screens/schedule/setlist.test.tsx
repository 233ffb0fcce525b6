import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, pressButton, pressControl } from '../../support/controls';
import { buildSetlistItem, getInstantInDays } from '../../support/factories';
import { actAndFlush } from '../../support/renderApp';
import {
  addSetlist,
  chooseRowAction,
  getRowTitles,
  renderServiceDetail,
} from '../../support/serviceScreens';
import { TestTeam } from '../../support/TestTeam';

let team: TestTeam;

beforeEach(() => {
  team = new TestTeam();
});

async function addSongs(titles: string[]) {
  await pressButton('Add song');
  for (const title of titles) {
    await pressControl('checkbox', new RegExp(title));
  }
  await pressButton(/^Add \d+ song/);
}

it('adds several songs in the order of selection', async () => {
  team.addSong({ title: 'Dawn' });
  team.addSong({ title: 'Noon' });
  team.addService();
  await renderServiceDetail(team, team.leader);

  await addSongs(['Noon', 'Dawn']);

  expect(getRowTitles()).toEqual(['1. Noon', '2. Dawn']);
});

it('adds a song in the key that it last had', async () => {
  const song = team.addSong({ title: 'Dawn', originalKey: 'G' });
  team.addService({
    startsAt: getInstantInDays(-7),
    items: [buildSetlistItem(song, { key: 'Bb' })],
  });
  team.addService();
  await renderServiceDetail(team, team.leader);

  await addSongs(['Dawn']);

  expect(
    screen.getByRole('button', { name: /^1\. Dawn, key Bb/ }),
  ).toBeVisible();
});

it('refuses a 51st song', async () => {
  const song = team.addSong({ title: 'Dawn' });
  team.addService({
    items: Array.from({ length: 50 }, () => buildSetlistItem(song)),
  });
  await renderServiceDetail(team, team.leader);

  await addSongs(['Dawn']);

  expect(screen.getByText('A setlist holds up to 50 songs.')).toBeVisible();
});

it("changes a row's key and leaves the song's original key", async () => {
  addSetlist(team, ['Dawn']);
  await renderServiceDetail(team, team.leader);

  await pressButton('Change key of Dawn');
  await pressControl('radio', 'E');

  expect(team.services[0].items[0].key).toBe('E');
  expect(team.songs[0].originalKey).toBe('G');
});

it('offers only minor keys for a minor song', async () => {
  team.addService({
    items: [
      buildSetlistItem(team.addSong({ title: 'Dawn', originalKey: 'Em' })),
    ],
  });
  await renderServiceDetail(team, team.leader);

  await pressButton('Change key of Dawn');

  expect(
    screen.getAllByRole('radio', { name: /^[A-G][#b]?m(,|$)/ }),
  ).toHaveLength(12);
});

it("shows a row's note after it is saved", async () => {
  addSetlist(team, ['Dawn']);
  await renderServiceDetail(team, team.leader);
  await chooseRowAction('Dawn', 'Add note');
  await enterText('Note', 'Piano intro');

  await pressButton('Save note');

  expect(screen.getByText('Piano intro')).toBeVisible();
  expect(team.services[0].items[0].notes).toBe('Piano intro');
});

it('moves a row from its menu', async () => {
  addSetlist(team, ['Dawn', 'Noon', 'Dusk']);
  await renderServiceDetail(team, team.leader);

  await chooseRowAction('Dawn', 'Move down');

  expect(getRowTitles()).toEqual(['1. Noon', '2. Dawn', '3. Dusk']);
});

it('moves a row with a screen reader action', async () => {
  addSetlist(team, ['Dawn', 'Noon', 'Dusk']);
  await renderServiceDetail(team, team.leader);
  const handle = screen.getByRole('button', { name: 'Reorder Dusk' });

  await actAndFlush(() =>
    fireEvent(handle, 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    }),
  );

  expect(getRowTitles()).toEqual(['1. Dawn', '2. Dusk', '3. Noon']);
});

it('removes a row and renumbers the rest', async () => {
  addSetlist(team, ['Dawn', 'Noon', 'Dusk']);
  await renderServiceDetail(team, team.leader);

  await chooseRowAction('Noon', 'Remove from set');

  expect(getRowTitles()).toEqual(['1. Dawn', '2. Dusk']);
});

it('restores a removed row at its index with Undo', async () => {
  const { items } = addSetlist(
    team,
    ['Dawn', 'Noon', 'Dusk'],
    {},
    { key: 'E', notes: 'Slow' },
  );
  await renderServiceDetail(team, team.leader);
  await chooseRowAction('Noon', 'Remove from set');

  await pressButton('Undo');

  expect(team.services[0].items).toEqual(items);
});

it('opens a row in its service key', async () => {
  addSetlist(team, ['Dawn'], {}, { key: 'E' });
  await renderServiceDetail(team, team.member);

  await pressButton(/^1\. Dawn/);

  expect(screen.getByText(/Key of E/)).toBeVisible();
});

it("shows a row's section order", async () => {
  addSetlist(
    team,
    ['Dawn'],
    {},
    { sectionOrder: ['Verse 1', 'Chorus', 'Chorus'] },
  );

  await renderServiceDetail(team, team.member);

  expect(screen.getByText('V1 Ch ×2')).toBeVisible();
});

describe('a PDF chart', () => {
  beforeEach(() => {
    team.addService({
      items: [
        buildSetlistItem(team.addPdfSong({ title: 'Dawn', originalKey: 'D' })),
      ],
    });
  });

  it('is marked on its row', async () => {
    await renderServiceDetail(team, team.member);

    expect(screen.getByText('PDF chart')).toBeVisible();
  });

  it('names its own key when the service key differs', async () => {
    await renderServiceDetail(team, team.leader);

    await pressButton('Change key of Dawn');
    await pressControl('radio', 'E');

    expect(screen.getByText('PDF chart is in D')).toBeVisible();
  });

  it('has no section order', async () => {
    await renderServiceDetail(team, team.leader);

    await pressButton('Options for Dawn');

    expect(screen.queryByRole('button', { name: 'Section order' })).toBeNull();
  });
});
