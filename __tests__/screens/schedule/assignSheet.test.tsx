import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressControl } from '../../support/controls';
import {
  addSetlist,
  chooseRowAction,
  renderServiceDetail,
  toggleRole,
} from '../../support/serviceScreens';
import { TestTeam } from '../../support/TestTeam';

let team: TestTeam;

beforeEach(() => {
  team = new TestTeam();
  addSetlist(team, ['Dawn', 'Noon']);
});

async function renderAssignSheet() {
  const app = await renderServiceDetail(team, team.leader);
  await chooseRowAction('Dawn', 'Assign people');
  return app;
}

function getRowAssignments() {
  return team.services[0].items.map(item => item.assignments);
}

it('offers the eight roles', async () => {
  await renderAssignSheet();

  expect(
    screen.getAllByRole('radio').map(chip => chip.props.accessibilityLabel),
  ).toEqual([
    'Lead vocal',
    'Vocals',
    'Keys',
    'Acoustic',
    'Electric',
    'Bass',
    'Drums',
    'Other',
  ]);
});

it('assigns several members to one role of one row', async () => {
  await renderAssignSheet();
  await toggleRole('Vocals', 'Daniel Kim');
  await toggleRole('Vocals', 'Maya Okafor');

  await pressButton('Done');

  expect(getRowAssignments()).toEqual([
    [
      { userId: team.member.id, role: 'vocals' },
      { userId: team.leader.id, role: 'vocals' },
    ],
    [],
  ]);
});

it('lists those who play the instrument first', async () => {
  team.addMember({ displayName: 'Sam Bello', instruments: ['bass'] });
  await renderAssignSheet();

  await pressControl('radio', 'Bass');

  expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/Sam Bello/);
});

it('uses the choice for every song', async () => {
  await renderAssignSheet();
  await toggleRole('Keys', 'Daniel Kim');
  await pressControl('switch', 'Use for every song in this service');

  await pressButton('Done');

  const expected = [{ userId: team.member.id, role: 'keys' }];
  expect(getRowAssignments()).toEqual([expected, expected]);
});

it('undoes the choice for every song', async () => {
  await renderAssignSheet();
  await toggleRole('Keys', 'Daniel Kim');
  await pressControl('switch', 'Use for every song in this service');
  await pressButton('Done');

  await pressButton('Undo');

  expect(getRowAssignments()).toEqual([[], []]);
});

it('sends nothing when nothing changed', async () => {
  await renderAssignSheet();

  await pressButton('Done');

  expect(team.services[0].version).toBe(1);
});

it('keeps an assignment that another leader made while the sheet was open', async () => {
  const app = await renderAssignSheet();
  const [service] = team.services;
  const theirAssignment = { userId: team.leader.id, role: 'bass' } as const;
  team.editService(service.id, {
    items: [{ ...service.items[0], assignments: [theirAssignment] }],
  });
  await app.sync();
  await toggleRole('Keys', 'Daniel Kim');

  await pressButton('Done');

  expect(getRowAssignments()).toEqual([
    [theirAssignment, { userId: team.member.id, role: 'keys' }],
  ]);
});

it('finds a member of a large team by name', async () => {
  Array.from({ length: 20 }, (_, index) =>
    team.addMember({ displayName: `Alto ${index}` }),
  );
  team.addMember({ displayName: 'Zoë Núñez' });
  await renderAssignSheet();

  await enterText('Search people', 'zoe');

  expect(screen.getByRole('checkbox')).toHaveTextContent(/Zoë Núñez/);
});
