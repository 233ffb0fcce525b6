import type { PersonalNote, Song } from '../../model/types';
import { selectSongNotes } from '../../store/notes/selectors';
import { deleteNote, saveNote } from '../../store/notes/thunks';
import { startStore, type TestStore } from '../support/startStore';
import { TestTeam } from '../support/TestTeam';

let song: Song;
let note: PersonalNote;
let phone: TestStore;
let tablet: TestStore;

const getTexts = (store: TestStore) =>
  store
    .select(selectSongNotes, song.id)
    .map(({ text }) => text)
    .sort();

beforeEach(async () => {
  const team = new TestTeam();
  song = team.addSong();
  phone = await startStore(team, team.member);
  await phone.dispatch(
    saveNote({
      songId: song.id,
      sectionLabel: 'Verse 1',
      text: 'Softly',
      version: 0,
    }),
  );
  await phone.sync();
  [note] = phone.select(selectSongNotes, song.id);
  tablet = await startStore(team, team.member);
});

it('reaches the author’s other device', () => {
  expect(getTexts(tablet)).toEqual(['Softly']);
});

it('keeps both notes after a conflict', async () => {
  await tablet.dispatch(saveNote({ ...note, text: 'Tablet' }));
  await tablet.sync();

  await phone.dispatch(saveNote({ ...note, text: 'Phone' }));
  await phone.sync();

  expect(getTexts(phone)).toEqual(['Phone', 'Tablet']);
});

it('keeps an edit of a note that another device deleted', async () => {
  await tablet.dispatch(deleteNote(note.id));
  await tablet.sync();

  await phone.dispatch(saveNote({ ...note, text: 'Phone' }));
  await phone.sync();

  expect(getTexts(phone)).toEqual(['Phone']);
});

it('does not delete a note that another device has edited since', async () => {
  await tablet.dispatch(saveNote({ ...note, text: 'Tablet' }));
  await tablet.sync();

  await phone.dispatch(deleteNote(note.id));
  await phone.sync();

  expect(getTexts(phone)).toEqual(['Tablet']);
});
