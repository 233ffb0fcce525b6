import { screen } from '@testing-library/react-native';
import { neverRespond } from '../../../dev/fakeServer';
import { enterText, pressButton } from '../../support/controls';
import { renderApp } from '../../support/renderApp';
import {
  addSetlist,
  getRowTitles,
  pickDateTime,
  renderServiceDetail,
} from '../../support/serviceScreens';
import { TestTeam } from '../../support/TestTeam';

let team: TestTeam;

beforeEach(() => {
  team = new TestTeam();
});

async function renderNewServiceEditor() {
  const app = await renderApp(team, team.leader);
  await pressButton('+ Service');
  return app;
}

it("saves a draft at the picked time in the team's time zone", async () => {
  await renderNewServiceEditor();
  await enterText('Title', ' Prayer Night ');
  await pickDateTime('Date', '2099-01-21');
  await pickDateTime('Start time', '19:00');
  await enterText('Notes', 'Acoustic set');

  await pressButton('Save');

  expect(team.services).toMatchObject([
    {
      title: 'Prayer Night',
      startsAt: '2099-01-22T01:00:00.000Z',
      notes: 'Acoustic set',
      status: 'draft',
    },
  ]);
});

it('opens Service detail after the save', async () => {
  await renderNewServiceEditor();

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Add song' })).toBeVisible();
});

it.each([
  ['Title', '  ', 'Enter a title.'],
  ['Title', 'x'.repeat(81), 'Use 80 characters or fewer.'],
  ['Notes', 'x'.repeat(2001), 'Use 2000 characters or fewer.'],
])('refuses an invalid %s (case %#)', async (label, text, expectedMessage) => {
  await renderNewServiceEditor();
  await enterText(label, text);

  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(team.services).toEqual([]);
});

it('refuses a year that the server refuses', async () => {
  await renderNewServiceEditor();
  await pickDateTime('Date', '2207-01-18');

  await pressButton('Save');

  expect(screen.getByText('Choose a year from 2000 to 2100.')).toBeVisible();
  expect(team.services).toEqual([]);
});

it('keeps the setlist when the title changes', async () => {
  const { items } = addSetlist(team, ['Dawn']);
  await renderServiceDetail(team, team.leader);
  await pressButton('Edit service');
  await enterText('Title', 'Easter');

  await pressButton('Save');

  expect(team.services).toMatchObject([{ title: 'Easter', items }]);
});

it('sends nothing when nothing changed', async () => {
  const service = team.addService();
  await renderServiceDetail(team, team.leader);
  await pressButton('Edit service');

  await pressButton('Save');

  expect(team.services).toEqual([service]);
});

it('asks before discarding changes', async () => {
  await renderNewServiceEditor();
  await enterText('Title', 'Easter');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeVisible();
});

it('restores unsaved changes after a restart', async () => {
  const app = await renderNewServiceEditor();
  await enterText('Title', 'Easter');

  await app.restart();
  await pressButton('+ Service');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Easter');
});

it('saves as a new draft when the service was deleted during editing', async () => {
  const { id } = addSetlist(team, ['Dawn'], { status: 'draft' });
  const app = await renderServiceDetail(team, team.leader);
  await pressButton('Edit service');
  await enterText('Title', 'Easter');
  team.db.deleteRecord('services', team.id, id);
  await app.sync();

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Easter' })).toBeVisible();
  expect(getRowTitles()).toEqual(['1. Dawn']);
});

it('keeps the typed text and explains when a deletion syncs', async () => {
  const { id } = team.addService({ status: 'draft' });
  const app = await renderServiceDetail(team, team.leader);
  await pressButton('Edit service');
  await enterText('Notes', 'Acoustic set');
  team.db.deleteRecord('services', team.id, id);

  await app.sync();

  expect(screen.getByText(/Save keeps it as a new draft/)).toBeVisible();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Acoustic set');
});

it('closes without a question while a stored save waits for the server', async () => {
  team.addService();
  const app = await renderServiceDetail(team, team.leader);
  await pressButton('Edit service');
  await enterText('Title', 'Easter');
  app.connection.fault = neverRespond;
  await pressButton('Save');

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Easter' })).toBeVisible();
});
