import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressControl } from '../../support/controls';
import { buildSetlistItem, getInstantInDays } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { TestTeam } from '../../support/TestTeam';

async function renderProfile(team = new TestTeam()) {
  const app = await renderApp(team, team.member);
  await openTab('Profile');
  return app;
}

const openSettings = () => pressButton('Notifications and calendar');

test('turning reminders off removes the scheduled one', async () => {
  const team = new TestTeam();
  const assignments = [{ userId: team.member.id, role: 'keys' as const }];
  team.addService({
    status: 'published',
    startsAt: getInstantInDays(4),
    items: [buildSetlistItem(team.addSong(), { assignments })],
  });
  const { device } = await renderProfile(team);
  expect(device.notifications.reminders).toHaveLength(1);

  await openSettings();
  await pressControl('switch', /Remind me/);

  expect(device.notifications.reminders).toEqual([]);
});

test('Add to calendar subscribes by a webcal address', async () => {
  const { device } = await renderProfile();
  await openSettings();

  await pressButton('Make my link');
  await pressButton('Add to calendar');

  expect(device.links.openedUrls).toEqual([
    expect.stringMatching(/^webcal:\/\/api\.example\.org\//),
  ]);
});

test('opening the screen keeps an existing link', async () => {
  const team = new TestTeam();
  const url = 'https://api.example.org/calendar.ics?token=existing';
  team.db.calendarFeedUrls.set(team.member.id, url);
  await renderProfile(team);

  await openSettings();

  expect(screen.getByText(url)).toBeOnTheScreen();
});

test('a link that failed to load offline loads on reconnect', async () => {
  const app = await renderProfile();
  await app.setConnected(false);
  await openSettings();
  expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);

  await app.setConnected(true);

  expect(screen.getByText('Make my link')).toBeOnTheScreen();
});
