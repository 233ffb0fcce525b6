import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { dropRequest, limitFault, neverRespond } from '../../../dev/fakeServer';
import { getLocalDate, toInstant } from '../../../model/dates';
import { openTab, pressButton } from '../../support/controls';
import { getInstantInDays } from '../../support/factories';
import { actAndFlush, renderApp } from '../../support/renderApp';
import { addSetlist } from '../../support/serviceScreens';
import { TestTeam } from '../../support/TestTeam';

let team: TestTeam;

beforeEach(() => {
  team = new TestTeam();
});

it('offers a leader to plan the first service', async () => {
  await renderApp(team, team.leader);

  expect(screen.getByText('No services scheduled')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Plan a service' })).toBeVisible();
});

it('offers a member no way to add a service', async () => {
  await renderApp(team, team.member);

  expect(screen.getByText('No services scheduled')).toBeVisible();
  expect(screen.queryByRole('button', { name: /service$/i })).toBeNull();
});

it('shows a skeleton during the first sync', async () => {
  await renderApp(team, team.leader, {
    fault: limitFault('/sync', neverRespond),
  });

  expect(
    screen.getByRole('progressbar', { name: 'Loading services' }),
  ).toBeVisible();
});

it('loads the services on retry after a failed first sync', async () => {
  team.addService();
  const app = await renderApp(team, team.leader, {
    fault: limitFault('/sync', dropRequest),
  });
  app.connection.fault = null;

  await pressButton('Try again');

  expect(screen.getByText('Sunday Morning')).toBeVisible();
});

it("shows the user's roles across the songs of a service", async () => {
  const userId = team.member.id;
  addSetlist(
    team,
    ['Dawn'],
    {},
    {
      assignments: [
        { userId, role: 'lead' },
        { userId, role: 'keys' },
      ],
    },
  );

  await renderApp(team, team.member);

  expect(screen.getByText('You: Keys, Lead vocal')).toBeVisible();
});

it('lists upcoming services by date', async () => {
  team.addService({ title: 'Service C', startsAt: getInstantInDays(30) });
  team.addService({ title: 'Service A', startsAt: getInstantInDays(2) });
  team.addService({ title: 'Service B', startsAt: getInstantInDays(9) });

  await renderApp(team, team.member);

  expect(
    screen.getAllByText(/^Service [A-C]$/).map(text => text.props.children),
  ).toEqual(['Service A', 'Service B', 'Service C']);
});

it('keeps a service upcoming for the whole of its day', async () => {
  const today = getLocalDate(Date.now(), 'America/Chicago');
  team.addService({ startsAt: toInstant(today, '00:00', 'America/Chicago') });

  await renderApp(team, team.member);

  expect(screen.getByText('Next · Today')).toBeVisible();
});

it('lists an earlier service under Past only', async () => {
  team.addService({ startsAt: getInstantInDays(-2) });
  await renderApp(team, team.member);
  expect(screen.queryByText('Sunday Morning')).toBeNull();

  await openTab('Past');

  expect(screen.getByText('Sunday Morning')).toBeVisible();
});

it('marks a cancelled service and does not make it the next one', async () => {
  addSetlist(team, ['Dawn'], { status: 'cancelled' });

  await renderApp(team, team.member);

  expect(screen.getByText('Cancelled')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Play set' })).toBeNull();
});

it("opens the next service's first chart with Play set", async () => {
  addSetlist(team, ['Dawn', 'Noon'], {}, { key: 'E' });
  await renderApp(team, team.member);

  await pressButton('Play set');

  expect(screen.getByRole('heading', { name: 'Dawn' })).toBeVisible();
});

it('shows a new service after pull-to-refresh', async () => {
  await renderApp(team, team.member);
  team.addService();
  const refreshControl = screen.UNSAFE_getByType(RefreshControl);

  await actAndFlush(refreshControl.props.onRefresh);

  expect(screen.getByText('Sunday Morning')).toBeVisible();
});

it('shows Sunday 09:00 in Auckland on a device in another time zone', async () => {
  team = new TestTeam({ timeZone: 'Pacific/Auckland' });
  team.addService({ startsAt: '2090-01-14T20:00:00Z' });

  await renderApp(team, team.member, {
    device: { getTimeZone: () => 'America/Los_Angeles' },
  });

  expect(screen.getByText(/^Sun, Jan 15, 2090 · 9:00 AM/)).toBeVisible();
});
