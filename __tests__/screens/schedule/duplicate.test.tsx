import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../support/controls';
import {
  addSetlist,
  chooseServiceAction,
  getRowTitles,
  renderServiceDetail,
} from '../../support/serviceScreens';
import { TestTeam } from '../../support/TestTeam';

let team: TestTeam;

beforeEach(() => {
  team = new TestTeam();
  addSetlist(team, ['Dawn', 'Noon'], { startsAt: '2090-01-15T16:00:00Z' });
});

async function renderDuplicateForm() {
  await renderServiceDetail(team, team.leader);
  await chooseServiceAction(/^Duplicate/);
}

it('opens the copy, a draft one week later', async () => {
  await renderDuplicateForm();

  await pressButton('Create 1 draft');

  expect(screen.getByText('Sun, Jan 22, 2090 · 10:00 AM')).toBeVisible();
  expect(screen.getByText('Draft')).toBeVisible();
  expect(getRowTitles()).toEqual(['1. Dawn', '2. Noon']);
});

it('creates up to 12 weekly drafts whose rows have distinct ids', async () => {
  await renderDuplicateForm();
  for (let pressCount = 0; pressCount < 13; pressCount += 1) {
    await pressButton('Increase weeks');
  }

  await pressButton('Create 12 drafts');

  const itemIds = team.services.flatMap(({ items }) =>
    items.map(item => item.id),
  );
  expect(new Set(itemIds).size).toBe(13 * 2);
});

it('leaves the songs out on request', async () => {
  await renderDuplicateForm();
  await pressControl('switch', /Include songs/);

  await pressButton('Create 1 draft');

  expect(team.services[1].items).toEqual([]);
});

it('leaves a deleted song out', async () => {
  team.deleteSong(team.songs[0].id);
  await renderDuplicateForm();

  await pressButton('Create 1 draft');

  expect(getRowTitles()).toEqual(['1. Noon']);
});

it('marks a time that already has a service', async () => {
  team.addService({ title: 'Baptism', startsAt: '2090-01-22T16:00:00Z' });

  await renderDuplicateForm();

  expect(screen.getByText('Already planned')).toBeVisible();
});
