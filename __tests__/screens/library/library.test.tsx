import { fireEvent, screen } from '@testing-library/react-native';
import { dropRequest, limitFault, neverRespond } from '../../../dev/fakeServer';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
} from '../../support/controls';
import { actAndFlush, renderApp } from '../../support/renderApp';
import { TestTeam } from '../../support/TestTeam';

async function openLibrary(team: TestTeam, options = {}) {
  const app = await renderApp(team, team.leader, options);
  await openTab('Library');
  return app;
}

function createTeamWithSongs() {
  const team = new TestTeam();
  team.addSong({ title: 'Noon', originalKey: 'D', tags: ['Hymn'] });
  team.addSong({ title: 'Dusk', originalKey: 'G', author: 'Ruth Torres' });
  team.addSong({ title: 'Dawn', originalKey: 'G', tags: ['Hymn'] });
  return team;
}

function getListedTitles() {
  return screen
    .queryAllByText(/^(Dawn|Dusk|Noon)$/)
    .map(title => title.props.children);
}

test('an empty library offers to add the first song', async () => {
  await openLibrary(new TestTeam());

  expect(
    screen.getByText("Your team's library is empty — add your first song"),
  ).toBeOnTheScreen();
});

test('the library shows a skeleton until the first sync ends', async () => {
  const fault = limitFault('GET /teams/', neverRespond);

  await openLibrary(createTeamWithSongs(), { fault });

  expect(screen.getByLabelText('Loading songs')).toBeOnTheScreen();
});

test('a failed first sync can be retried', async () => {
  const fault = limitFault('GET /teams/', dropRequest);
  const app = await openLibrary(createTeamWithSongs(), { fault });
  app.connection.fault = null;

  await pressButton('Try again');

  expect(getListedTitles()).toHaveLength(3);
});

test('songs are listed alphabetically', async () => {
  await openLibrary(createTeamWithSongs());

  expect(getListedTitles()).toEqual(['Dawn', 'Dusk', 'Noon']);
});

test('a search narrows the list', async () => {
  await openLibrary(createTeamWithSongs());

  await enterText('Search songs', 'torres');

  expect(getListedTitles()).toEqual(['Dusk']);
});

test('a tag chip narrows the list', async () => {
  await openLibrary(createTeamWithSongs());

  await pressControl('checkbox', 'Hymn');

  expect(getListedTitles()).toEqual(['Dawn', 'Noon']);
});

test('the search text and filters remain after a tab switch', async () => {
  await openLibrary(createTeamWithSongs());
  await enterText('Search songs', 'd');
  await pressControl('checkbox', 'Hymn');

  await openTab('Services');
  await openTab('Library');

  expect(screen.getByLabelText('Search songs')).toHaveDisplayValue('d');
  expect(getListedTitles()).toEqual(['Dawn']);
});

test('the key filter narrows the list', async () => {
  await openLibrary(createTeamWithSongs());
  await pressButton('Filter by key');

  const picker = screen.getAllByLabelText('Filter by key').at(-1);
  await actAndFlush(() => fireEvent(picker, 'valueChange', 'D'));
  await pressButton('Done');

  expect(getListedTitles()).toEqual(['Noon']);
});

test('a search without results offers to show all songs', async () => {
  await openLibrary(createTeamWithSongs());
  await enterText('Search songs', 'xylophone');

  await pressButton('Show all songs');

  expect(getListedTitles()).toHaveLength(3);
});
