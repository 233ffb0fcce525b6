import { screen } from '@testing-library/react-native';
import { openTab } from '../support/controls';
import { actAndFlush, renderApp } from '../support/renderApp';
import { addSetlist } from '../support/serviceScreens';
import { pauseKeyListing } from '../support/storageFaults';
import { TestTeam } from '../support/TestTeam';

let resume: () => void;

beforeEach(async () => {
  const team = new TestTeam();
  addSetlist(team, ['Scheduled']);
  team.addSong({ title: 'Unscheduled' });
  const app = await renderApp(team, team.member);
  resume = pauseKeyListing(app.device.storage);
  await app.restart();
});

it('shows the next service before the whole cache is loaded', () => {
  expect(screen.getByRole('button', { name: 'Play set' })).toBeVisible();
});

it('shows a skeleton instead of a partial library', async () => {
  await openTab('Library');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  expect(screen.queryByText('Scheduled')).toBeNull();
});

it('shows the requested screen once the whole cache is loaded', async () => {
  await openTab('Library');

  await actAndFlush(resume);

  expect(screen.getByText('Unscheduled')).toBeVisible();
});

it('does not call the past empty before the whole cache is loaded', async () => {
  await openTab('Past');

  expect(screen.queryByText('No past services')).toBeNull();
});
