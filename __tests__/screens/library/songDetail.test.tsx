import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { pressButton } from '../../support/controls';
import { buildSetlistItem } from '../../support/factories';
import { renderSongDetail } from '../../support/songScreens';
import { TestTeam } from '../../support/TestTeam';

function createTeamWithSong(fields = {}) {
  const team = new TestTeam();
  const song = team.addSong({ title: 'Dawn', ...fields });
  return { team, song };
}

function addService(team: TestTeam, dayOffset: number, item) {
  return team.addService({
    title: 'Sunday Morning',
    status: 'published',
    startsAt: addDays(new Date(), dayOffset).toISOString(),
    items: [item],
  });
}

test('a link button opens its address', async () => {
  const { team } = createTeamWithSong({ youtubeUrl: 'https://youtu.be/1' });
  const app = await renderSongDetail(team, 'Dawn');

  await pressButton('YouTube');

  expect(app.device.links.openedUrls).toEqual(['https://youtu.be/1']);
});

test('a leader deletes a song after confirming', async () => {
  const { team } = createTeamWithSong();
  await renderSongDetail(team, 'Dawn');

  await pressButton('More');
  await pressButton('Delete song');
  await pressButton('Delete song');

  expect(team.songs).toEqual([]);
  expect(screen.getByText(/library is empty/)).toBeOnTheScreen();
});

test('a member cannot delete a song', async () => {
  const { team } = createTeamWithSong();

  await renderSongDetail(team, 'Dawn', team.member);

  expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
});

test('a song in upcoming services cannot be deleted', async () => {
  const { team, song } = createTeamWithSong();
  addService(team, 3, buildSetlistItem(song));
  addService(team, 10, buildSetlistItem(song));
  await renderSongDetail(team, 'Dawn');

  await pressButton('More');
  await pressButton('Delete song');

  expect(screen.getByText('Used in 2 upcoming services')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete song' })).toBeNull();
});

test('a song that someone else deletes says so', async () => {
  const { team, song } = createTeamWithSong();
  const app = await renderSongDetail(team, 'Dawn');

  team.deleteSong(song.id);
  await app.sync();

  expect(screen.getByText('This song was deleted')).toBeOnTheScreen();
});

test('each service shows who leads the song', async () => {
  const { team, song } = createTeamWithSong();
  const assignments = [{ userId: team.member.id, role: 'lead' as const }];
  addService(team, 3, buildSetlistItem(song, { assignments }));

  await renderSongDetail(team, 'Dawn');

  expect(screen.getByText('Upcoming · Daniel leads')).toBeOnTheScreen();
});

test('an editor who left the team reads as a former member', async () => {
  const { team } = createTeamWithSong({ updatedBy: null });

  await renderSongDetail(team, 'Dawn');

  expect(screen.getByText(/^Edited by former member/)).toBeOnTheScreen();
});
