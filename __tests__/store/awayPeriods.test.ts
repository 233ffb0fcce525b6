import { randomUUID } from 'node:crypto';
import type { AwayPeriod, TeamRole, User } from '../../model/types';
import { selectAwayPeriodsById } from '../../store/away/selectors';
import { startStore, type TestStore } from '../support/startStore';
import { TestTeam } from '../support/TestTeam';

let team: TestTeam;
let store: TestStore;
let ownPeriod: AwayPeriod;
let teammatePeriod: AwayPeriod;

function addAwayPeriod(user: User): AwayPeriod {
  return team.db.putRecord('awayPeriods', team.id, {
    id: randomUUID(),
    teamId: team.id,
    userId: user.id,
    startDate: '2090-01-15',
    endDate: '2090-01-18',
    version: 1,
  });
}

async function syncAs(role: TeamRole) {
  team.db.putMember(team.id, team.leader.id, role);
  await store.sync();
}

beforeEach(async () => {
  team = new TestTeam();
  ownPeriod = addAwayPeriod(team.leader);
  teammatePeriod = addAwayPeriod(team.member);
  store = await startStore(team, team.leader);
});

it("removes teammates' periods from a demoted leader's storage", async () => {
  await syncAs('member');

  store = await store.restart();

  expect(store.select(selectAwayPeriodsById)).toEqual({
    [ownPeriod.id]: ownPeriod,
  });
});

it("receives teammates' periods again after a promotion", async () => {
  await syncAs('member');

  await syncAs('leader');

  expect(store.select(selectAwayPeriodsById)).toEqual({
    [ownPeriod.id]: ownPeriod,
    [teammatePeriod.id]: teammatePeriod,
  });
});
