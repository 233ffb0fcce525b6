import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import type { Service } from '../../../model/types';
import { openTab, pressButton } from '../../support/controls';
import { renderApp } from '../../support/renderApp';
import {
  pickDateTime,
  renderServiceDetail,
} from '../../support/serviceScreens';
import { TestTeam } from '../../support/TestTeam';

let team: TestTeam;

beforeEach(() => {
  team = new TestTeam();
});

function addAwayPeriod(startDate = '2090-01-15', endDate = '2090-01-18') {
  team.db.putRecord('awayPeriods', team.id, {
    id: randomUUID(),
    teamId: team.id,
    userId: team.member.id,
    startDate,
    endDate,
    version: 1,
  });
}

function addServiceWithDaniel(fields: Partial<Service> = {}) {
  team.addService({
    startsAt: '2090-01-15T16:00:00Z',
    bandAssignments: [{ userId: team.member.id, role: 'drums' }],
    ...fields,
  });
}

function getStoredPeriods() {
  return [...team.db.records.awayPeriods.values()];
}

async function renderAwayDates() {
  await renderApp(team, team.member);
  await openTab('Profile');
  await pressButton(/Dates I'm away/);
}

async function enterNewPeriod(startDate: string, endDate: string) {
  await pressButton('Add away dates');
  await pickDateTime('First day', startDate);
  await pickDateTime('Last day', endDate);
}

describe("a member's list", () => {
  it('shows a period after it is saved', async () => {
    await renderAwayDates();
    await enterNewPeriod('2090-01-15', '2090-01-18');

    await pressButton('Save');

    expect(screen.getByText('Jan 15–18')).toBeVisible();
    expect(getStoredPeriods()).toMatchObject([
      { startDate: '2090-01-15', endDate: '2090-01-18' },
    ]);
  });

  it('refuses a last day before the first', async () => {
    await renderAwayDates();
    await enterNewPeriod('2090-01-15', '2090-01-14');

    await pressButton('Save');

    expect(
      screen.getByText('Choose a day on or after the first day.'),
    ).toBeVisible();
    expect(getStoredPeriods()).toEqual([]);
  });

  it('names a service that the member is assigned to on those days', async () => {
    addServiceWithDaniel();
    await renderAwayDates();

    await enterNewPeriod('2090-01-15', '2090-01-18');

    expect(screen.getByText('Sun, Jan 15 · Sunday Morning')).toBeVisible();
  });

  it('changes a period', async () => {
    addAwayPeriod();
    await renderAwayDates();
    await pressButton(/4 days/);
    await pickDateTime('Last day', '2090-01-20');

    await pressButton('Save');

    expect(getStoredPeriods()).toMatchObject([{ endDate: '2090-01-20' }]);
  });

  it('restores a removed period with Undo', async () => {
    addAwayPeriod();
    await renderAwayDates();
    await pressButton('Remove Jan 15–18');
    expect(getStoredPeriods()).toEqual([]);

    await pressButton('Undo');

    expect(getStoredPeriods()).toMatchObject([
      { startDate: '2090-01-15', endDate: '2090-01-18' },
    ]);
  });

  it('omits a period that has ended', async () => {
    addAwayPeriod('2020-01-15', '2020-01-18');

    await renderAwayDates();

    expect(screen.getByText('No away dates')).toBeVisible();
  });
});

describe('a leader', () => {
  it('sees who is away in the Assign sheet', async () => {
    addAwayPeriod();
    addServiceWithDaniel();
    await renderServiceDetail(team, team.leader);

    await pressButton('Assign band');

    expect(
      screen.getByRole('checkbox', { name: /Daniel Kim/ }),
    ).toHaveTextContent(/Away Jan 15–18/);
  });

  it('sees when each member last served', async () => {
    addServiceWithDaniel({ startsAt: '2025-12-21T16:00:00Z' });
    team.addService();
    await renderServiceDetail(team, team.leader);

    await pressButton('Assign band');

    expect(
      screen.getByRole('checkbox', { name: /Daniel Kim/ }),
    ).toHaveTextContent(/Last served Dec 21, 2025/);
  });

  it("is warned at Publish by the service's date in the team's time zone", async () => {
    addAwayPeriod();
    addServiceWithDaniel({ status: 'draft', startsAt: '2090-01-19T01:00:00Z' });
    await renderServiceDetail(team, team.leader);

    await pressButton('Publish');

    expect(screen.getByText('Assigned but away that day')).toBeVisible();
  });

  it('is not warned about a member who is away and not assigned', async () => {
    addAwayPeriod();
    addServiceWithDaniel({ status: 'draft', bandAssignments: [] });
    await renderServiceDetail(team, team.leader);

    await pressButton('Publish');

    expect(screen.getByRole('button', { name: 'Publish now' })).toBeVisible();
  });
});

it("does not show a member a teammate's away dates", async () => {
  addAwayPeriod();
  addServiceWithDaniel();

  await renderServiceDetail(
    team,
    team.addMember({ displayName: 'Ruth Torres' }),
  );

  expect(screen.getByText('Daniel Kim')).toBeVisible();
  expect(screen.queryByText(/Away/)).toBeNull();
});
