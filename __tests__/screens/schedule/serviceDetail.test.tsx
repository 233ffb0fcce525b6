import { screen } from '@testing-library/react-native';
import { pressButton } from '../../support/controls';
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
});

it("shows each row's position, title, key and people", async () => {
  const assignments = [
    { userId: team.leader.id, role: 'lead' as const },
    { userId: team.member.id, role: 'keys' as const },
  ];
  addSetlist(team, ['Dawn'], {}, { key: 'E', assignments });

  await renderServiceDetail(team, team.member);

  expect(
    screen.getByRole('button', {
      name: '1. Dawn, key E, Maya leads, You: Keys',
    }),
  ).toBeVisible();
});

it('lists the whole roster, assigned members first', async () => {
  addSetlist(
    team,
    ['Dawn'],
    {},
    { assignments: [{ userId: team.leader.id, role: 'keys' }] },
  );

  await renderServiceDetail(team, team.member);

  expect(
    screen
      .getAllByText(/^(Maya Okafor|Daniel Kim)$/)
      .map(text => text.props.children),
  ).toEqual(['Maya Okafor', 'Daniel Kim']);
});

it('shows a member a draft with no leader controls', async () => {
  addSetlist(team, ['Dawn'], { status: 'draft' });

  await renderServiceDetail(team, team.member);

  expect(screen.getByText('Draft')).toBeVisible();
  expect(
    screen.queryByRole('button', {
      name: /Reorder|Options|Change key|Add song|Assign|Publish|Edit|More/,
    }),
  ).toBeNull();
});

it('publishes a draft', async () => {
  addSetlist(team, ['Dawn'], { status: 'draft' });
  await renderServiceDetail(team, team.leader);
  await pressButton('Publish');

  await pressButton('Publish now');

  expect(team.services[0].status).toBe('published');
  expect(screen.queryByText('Draft')).toBeNull();
});

it('says that publishing needs a connection', async () => {
  addSetlist(team, ['Dawn'], { status: 'draft' });
  const app = await renderServiceDetail(team, team.leader);
  await app.setConnected(false);
  await pressButton('Publish');

  await pressButton('Publish now');

  expect(screen.getByText(/needs a connection/)).toBeVisible();
});

it('cancels a published service after a confirmation', async () => {
  addSetlist(team, ['Dawn']);
  await renderServiceDetail(team, team.leader);
  await chooseServiceAction('Cancel service');
  expect(team.services[0].status).toBe('published');

  await pressButton('Cancel service');

  expect(team.services[0].status).toBe('cancelled');
});

it('publishes a cancelled service again', async () => {
  addSetlist(team, ['Dawn'], { status: 'cancelled' });
  await renderServiceDetail(team, team.leader);
  await chooseServiceAction('Publish again');

  await pressButton('Publish now');

  expect(team.services[0].status).toBe('published');
});

it('deletes a draft and returns to Home', async () => {
  team.addService({ status: 'draft' });
  await renderServiceDetail(team, team.leader);
  await chooseServiceAction('Delete draft');

  await pressButton('Delete draft');

  expect(team.services).toEqual([]);
  expect(screen.getByText('No services scheduled')).toBeVisible();
});

it('shares the setlist as text', async () => {
  addSetlist(team, ['Dawn'], {}, { key: 'E' });
  const { device } = await renderServiceDetail(team, team.member);

  await pressButton('Share setlist');

  expect(device.shareSheet.sharedTexts).toEqual([
    expect.stringContaining('1. Dawn (E)'),
  ]);
});

it('follows a reorder on another device', async () => {
  const { id, items } = addSetlist(team, ['Dawn', 'Noon']);
  const app = await renderServiceDetail(team, team.member);

  team.editService(id, { items: [items[1], items[0]] });
  await app.sync();

  expect(getRowTitles()).toEqual(['1. Noon', '2. Dawn']);
});

it('says so when the open service is deleted', async () => {
  const { id } = team.addService({ status: 'draft' });
  const app = await renderServiceDetail(team, team.member);

  team.db.deleteRecord('services', team.id, id);
  await app.sync();

  expect(screen.getByText('Service not found')).toBeVisible();
});

it('does not publish a setlist that has a deleted song', async () => {
  const { items } = addSetlist(team, ['Dawn', 'Noon'], { status: 'cancelled' });
  team.deleteSong(items[1].songId);
  await renderServiceDetail(team, team.leader);

  await chooseServiceAction('Publish again');

  expect(screen.getByText(/^Song 2 is no longer in the library/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Publish now' })).toBeNull();
});
