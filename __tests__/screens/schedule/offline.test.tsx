import { screen } from '@testing-library/react-native';
import {
  limitFault,
  neverRespond,
  respondWithError,
} from '../../../dev/fakeServer';
import { enterText, pressButton } from '../../support/controls';
import { buildSetlistItem } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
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

it("shows Ready offline once the next service's charts are stored", async () => {
  addSetlist(team, ['Dawn', 'Noon']);

  await renderApp(team, team.member);

  expect(screen.getByText('Ready offline')).toBeVisible();
});

it('shows progress while a chart is not stored', async () => {
  const { id, items } = addSetlist(team, ['Dawn']);
  const app = await renderApp(team, team.member);
  app.connection.fault = limitFault('/charts', neverRespond);

  team.editService(id, { items: [...items, buildSetlistItem(team.addSong())] });
  await app.sync();

  expect(screen.getByText('1 of 2 saved')).toBeVisible();
  expect(screen.queryByText('Ready offline')).toBeNull();
});

it('does not call an empty setlist ready', async () => {
  team.addService();

  await renderApp(team, team.member);

  expect(screen.queryByText('Ready offline')).toBeNull();
});

it('marks a service that was edited offline', async () => {
  addSetlist(team, ['Dawn', 'Noon']);
  const app = await renderServiceDetail(team, team.leader);
  await app.setConnected(false);

  await chooseRowAction('Noon', 'Move up');
  await pressButton('Back');

  expect(screen.getByText('Waiting to send')).toBeVisible();
});

it('sends several offline edits on reconnect', async () => {
  const { items } = addSetlist(team, ['Dawn', 'Noon', 'Dusk']);
  const app = await renderServiceDetail(team, team.leader);
  await app.setConnected(false);
  await chooseRowAction('Noon', 'Move up');
  await chooseRowAction('Dusk', 'Remove from set');

  await app.setConnected(true);

  expect(team.services[0].items).toEqual([items[1], items[0]]);
});

it('keeps a refused edit on screen and marks it', async () => {
  addSetlist(team, ['Dawn', 'Noon']);
  const app = await renderServiceDetail(team, team.leader);
  app.connection.fault = limitFault(
    'PUT /services',
    respondWithError(400, {
      code: 'invalid',
      message: 'That song was deleted.',
    }),
  );

  await chooseRowAction('Noon', 'Move up');

  expect(getRowTitles()).toEqual(['1. Noon', '2. Dawn']);
  expect(screen.getByRole('button', { name: /wasn't accepted/ })).toBeVisible();
});

it('offers the conflict choice when the service changed during editing', async () => {
  const { id } = team.addService();
  const app = await renderServiceDetail(team, team.leader);
  await pressButton('Edit service');
  await enterText('Title', 'Easter');
  team.editService(id, { title: 'Palm Sunday' });
  await app.sync();

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Keep mine' })).toBeVisible();
});

it('reports a failed storage write and does not show the edit', async () => {
  addSetlist(team, ['Dawn', 'Noon']);
  const app = await renderServiceDetail(team, team.leader);
  jest
    .spyOn(app.device.storage, 'setMany')
    .mockRejectedValue(new Error('Disk full'));

  await chooseRowAction('Noon', 'Move up');

  expect(getRowTitles()).toEqual(['1. Dawn', '2. Noon']);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});
