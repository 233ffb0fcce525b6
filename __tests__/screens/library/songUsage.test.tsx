import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../../support/controls';
import { buildSetlistItem, getInstantInDays } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { TestTeam } from '../../support/TestTeam';

async function openLibrary(role: 'leader' | 'member' = 'leader') {
  const team = new TestTeam();
  const song = team.addSong({ title: 'Dawn', author: 'Ruth Torres' });
  team.addSong({ title: 'Dusk', author: 'Daniel Kim' });
  for (const dayCount of [-38, -17]) {
    team.addService({
      status: 'published',
      startsAt: getInstantInDays(dayCount),
      items: [buildSetlistItem(song), buildSetlistItem(song)],
    });
  }
  await renderApp(team, team[role]);
  await openTab('Library');
}

test('a song that is twice in a set counts once for that service', async () => {
  await openLibrary();

  expect(screen.getByText('Sung 2 times, last 2 weeks ago')).toBeOnTheScreen();
});

test('a song in no service is marked as not sung', async () => {
  await openLibrary();

  expect(screen.getByText('Daniel Kim · not sung yet')).toBeOnTheScreen();
});

test('a member is not offered the report', async () => {
  await openLibrary('member');

  await pressButton('Library options');

  expect(screen.queryByText('Export song usage')).toBeNull();
});
