import { screen } from '@testing-library/react-native';
import type { Service } from '../../../model/types';
import { openTab, pressButton, pressControl } from '../../support/controls';
import { getInstantInDays } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { renderServiceDetail } from '../../support/serviceScreens';
import { TestTeam } from '../../support/TestTeam';

let team: TestTeam;

beforeEach(() => {
  team = new TestTeam();
});

function addServiceWithDaniel(fields: Partial<Service> = {}) {
  team.addService({
    bandAssignments: [{ userId: team.member.id, role: 'drums' }],
    ...fields,
  });
}

it('asks an assigned member for a reply on Home', async () => {
  addServiceWithDaniel();

  await renderApp(team, team.member);

  expect(screen.getByText('Reply needed')).toBeVisible();
});

it('sends the reply and marks the choice', async () => {
  addServiceWithDaniel();
  await renderServiceDetail(team, team.member);

  await pressControl('radio', "I'm in");

  expect(screen.getByRole('radio', { name: "I'm in" })).toBeChecked();
  expect(team.services[0].rsvps).toEqual([
    { userId: team.member.id, status: 'accepted' },
  ]);
});

it('sends the last of two offline replies on reconnect', async () => {
  addServiceWithDaniel();
  const app = await renderServiceDetail(team, team.member);
  await app.setConnected(false);
  await pressControl('radio', "I'm in");
  await pressControl('radio', "Can't make it");

  await app.setConnected(true);

  expect(team.services[0].rsvps).toEqual([
    { userId: team.member.id, status: 'declined' },
  ]);
});

it('does not ask someone who is not assigned', async () => {
  addServiceWithDaniel();

  await renderServiceDetail(team, team.leader);

  expect(screen.queryByText('Can you make it?')).toBeNull();
});

it.each(['draft', 'cancelled'] as const)(
  'does not ask about a %s service',
  async status => {
    addServiceWithDaniel({ status });

    await renderServiceDetail(team, team.member);

    expect(screen.queryByText('Can you make it?')).toBeNull();
  },
);

it('does not ask about a past service', async () => {
  addServiceWithDaniel({ startsAt: getInstantInDays(-2) });
  await renderApp(team, team.member);
  await openTab('Past');

  await pressButton(/Sunday Morning/);

  expect(screen.queryByText('Can you make it?')).toBeNull();
});

it('shows a leader who is coming', async () => {
  addServiceWithDaniel({
    rsvps: [{ userId: team.member.id, status: 'accepted' }],
  });

  await renderServiceDetail(team, team.leader);

  expect(screen.getByText('Coming')).toBeVisible();
});

it('counts only the declines of assigned members on Home', async () => {
  addServiceWithDaniel({
    rsvps: [
      { userId: team.member.id, status: 'declined' },
      { userId: team.leader.id, status: 'declined' },
    ],
  });

  await renderApp(team, team.leader);

  expect(screen.getByText("1 can't make it")).toBeVisible();
});
