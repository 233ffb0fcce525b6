import { fireEvent, screen } from '@testing-library/react-native';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
} from '../../support/controls';
import { actAndFlush, renderApp } from '../../support/renderApp';
import { failWritesContaining } from '../../support/storageFaults';
import { TestTeam } from '../../support/TestTeam';

const DAWN = {
  name: 'dawn.cho',
  content:
    '{title: Dawn}\n{key: G}\n{copyright: Public domain}\n{ccli: 22025}\n[G]Morning [C]light',
};
const DUSK = {
  name: 'dusk.txt',
  content: '{title: Dusk}\n[D]Evening [G]comes [A]down [D]',
};
const TOO_FAST = {
  name: 'noon.cho',
  content: '{title: Noon}\n{tempo: 300}\n[G]Midday',
};

async function importFiles(team: TestTeam, files) {
  const app = await renderApp(team, team.leader);
  app.device.documentPicker.selection = files;
  await openTab('Library');
  await pressButton('+ Song');
  await pressButton(/Import song files/);
  await screen.findByRole('button', {
    name: /^(Import \d+ songs?|Done|Save)$/,
  });
  return app;
}

function getTitles(team: TestTeam) {
  return team.songs.map(song => song.title);
}

test('one song opens in the editor before it is saved', async () => {
  const team = new TestTeam();

  await importFiles(team, [DAWN]);

  expect(screen.getByDisplayValue('Dawn')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('22025')).toBeOnTheScreen();
  expect(team.songs).toEqual([]);
});

test('the editor says that the key of an imported song is a guess', async () => {
  await importFiles(new TestTeam(), [DUSK]);

  expect(screen.getByText(/The key, D, is a guess/)).toBeOnTheScreen();
});

test('one bad file does not stop the rest', async () => {
  const team = new TestTeam();
  const latin1File = {
    name: 'senor.txt',
    content: Uint8Array.from(Buffer.from('Señor', 'latin1')),
  };
  await importFiles(team, [DAWN, latin1File, DUSK]);
  expect(screen.getByText(/isn't UTF-8/)).toBeOnTheScreen();

  await pressButton('Import 2 songs');

  expect(getTitles(team)).toEqual(['Dawn', 'Dusk']);
});

test('a song that is already in the library is skipped', async () => {
  const team = new TestTeam();
  team.addSong({ title: 'Dawn' });
  await importFiles(team, [DAWN, DUSK]);

  await pressButton('Import 1 song');

  expect(getTitles(team)).toEqual(['Dawn', 'Dusk']);
});

test('an unchecked song is left out', async () => {
  const team = new TestTeam();
  await importFiles(team, [DAWN, DUSK]);

  await pressControl('checkbox', /Dawn/);
  await pressButton('Import 1 song');

  expect(getTitles(team)).toEqual(['Dusk']);
});

test('only a guessed key is marked', async () => {
  await importFiles(new TestTeam(), [DAWN, DUSK]);

  expect(screen.getAllByText('Key guessed')).toHaveLength(1);
});

test('a changed key is saved', async () => {
  const team = new TestTeam();
  await importFiles(team, [DAWN, DUSK]);
  await pressButton('Key of Dusk');
  const picker = screen.getAllByLabelText('Key of Dusk').at(-1);
  await actAndFlush(() => fireEvent(picker, 'valueChange', 'Bm'));
  await pressButton('Done');

  await pressButton('Import 2 songs');

  expect(team.songs[1]).toMatchObject({ title: 'Dusk', originalKey: 'Bm' });
});

test('an invalid song is fixed in the editor, which returns to the review', async () => {
  const team = new TestTeam();
  await importFiles(team, [DAWN, TOO_FAST]);
  await pressButton(/Use a tempo from 30 to 250/);
  await enterText('Tempo (BPM)', '150');

  await pressButton('Save');

  expect(getTitles(team)).toEqual(['Noon']);
  expect(
    screen.getByRole('button', { name: 'Import 1 song' }),
  ).toBeOnTheScreen();
});

test('an invalid song keeps its reason when the library has its title', async () => {
  const team = new TestTeam();
  team.addSong({ title: 'Noon' });

  await importFiles(team, [DAWN, TOO_FAST]);

  expect(screen.getByText('Use a tempo from 30 to 250.')).toBeOnTheScreen();
});

describe('a storage failure after the first 400 songs', () => {
  const songTexts = Array.from(
    { length: 402 },
    (_, index) => `{title: Song ${index}}\n{key: G}\n[G]Morning`,
  );
  const file = { name: 'all.cho', content: songTexts.join('\n{new_song}\n') };

  async function importUntilFailure(team: TestTeam) {
    const app = await importFiles(team, [file]);
    const fault = failWritesContaining(app.device.storage, 'Song 401');
    await pressButton('Import 402 songs');
    fault.mockRestore();
  }

  test('says how many were imported', async () => {
    await importUntilFailure(new TestTeam());

    expect(
      screen.getByText(/^Imported 400 of 402 songs\. Couldn’t save/),
    ).toBeOnTheScreen();
  });

  test('is retried without duplicates', async () => {
    const team = new TestTeam();
    await importUntilFailure(team);

    await pressButton('Import 2 songs');

    expect(getTitles(team)).toEqual(
      songTexts.map((_, index) => `Song ${index}`),
    );
  });
});

test('the copying of picked files shows progress', async () => {
  const team = new TestTeam();
  const app = await renderApp(team, team.leader);
  jest
    .spyOn(app.device.documentPicker, 'pickFiles')
    .mockImplementation(onProgress => {
      onProgress(3, 500);
      return new Promise(() => {});
    });
  await openTab('Library');
  await pressButton('+ Song');

  await pressButton(/Import song files/);

  expect(screen.getByText('3 of 500')).toBeOnTheScreen();
});
