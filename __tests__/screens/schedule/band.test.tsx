import { pressButton, pressControl } from '../../support/controls';
import {
  addSetlist,
  chooseRowAction,
  renderServiceDetail,
  toggleRole,
} from '../../support/serviceScreens';
import { TestTeam } from '../../support/TestTeam';
import type { Assignment } from '../../../model/types';

let team: TestTeam;
let danielDrums: Assignment;
let mayaLead: Assignment;

beforeEach(() => {
  team = new TestTeam();
  danielDrums = { userId: team.member.id, role: 'drums' };
  mayaLead = { userId: team.leader.id, role: 'lead' };
});

async function toggleDanielInBand() {
  await pressButton('Assign band');
  await toggleRole('Drums', 'Daniel Kim');
  await pressButton('Done');
}

it("adds the band to every row and keeps the row's own people", async () => {
  addSetlist(team, ['Dawn', 'Noon'], {}, { assignments: [mayaLead] });
  await renderServiceDetail(team, team.leader);

  await toggleDanielInBand();

  const expectedItem = { assignments: [mayaLead, danielDrums] };
  expect(team.services).toMatchObject([
    { bandAssignments: [danielDrums], items: [expectedItem, expectedItem] },
  ]);
});

it('takes a member who leaves the band off every row', async () => {
  addSetlist(
    team,
    ['Dawn'],
    { bandAssignments: [danielDrums] },
    { assignments: [danielDrums, mayaLead] },
  );
  await renderServiceDetail(team, team.leader);

  await toggleDanielInBand();

  expect(team.services).toMatchObject([
    { bandAssignments: [], items: [{ assignments: [mayaLead] }] },
  ]);
});

it('gives the band to a song that is added later', async () => {
  team.addSong({ title: 'Dawn' });
  team.addService({ bandAssignments: [danielDrums] });
  await renderServiceDetail(team, team.leader);

  await pressButton('Add song');
  await pressControl('checkbox', /Dawn/);
  await pressButton('Add 1 song');

  expect(team.services[0].items).toMatchObject([
    { assignments: [danielDrums] },
  ]);
});

it('takes a member who is removed from every song out of the band', async () => {
  addSetlist(
    team,
    ['Dawn', 'Noon'],
    { bandAssignments: [danielDrums] },
    { assignments: [danielDrums] },
  );
  await renderServiceDetail(team, team.leader);
  await chooseRowAction('Dawn', 'Assign people');
  await toggleRole('Drums', 'Daniel Kim');
  await pressControl('switch', 'Use for every song in this service');

  await pressButton('Done');

  expect(team.services[0].bandAssignments).toEqual([]);
});
