import { EMPTY_SONG_FIELDS } from '../../../model/songs';
import {
  createSongDraft,
  getDraftFields,
  songDraftReducer,
} from '../../../store/drafts/songDraft';

function buildDraft(overrides = {}) {
  return { ...createSongDraft(EMPTY_SONG_FIELDS, 0), ...overrides };
}

test('an unchanged draft gives back the same fields', () => {
  const fields = { ...EMPTY_SONG_FIELDS, title: 'Dawn', bpm: 72, tags: ['A'] };

  expect(getDraftFields(createSongDraft(fields, 3))).toEqual(fields);
});

test('a blank optional field becomes null', () => {
  const fields = getDraftFields(buildDraft({ author: '  ', bpm: '' }));

  expect(fields).toMatchObject({ author: null, bpm: null });
});

test('a missing key is inferred from the chords', () => {
  const draft = buildDraft({
    originalKey: '',
    chartText: '[D]a [G]b [A]c [D]d',
  });

  expect(getDraftFields(draft).originalKey).toBe('D');
});

test('a chosen key is kept whatever the chords', () => {
  const draft = buildDraft({ originalKey: 'E', chartText: '[D]a [G]b [D]c' });

  expect(getDraftFields(draft).originalKey).toBe('E');
});

test('text left in the tag input is saved as a tag', () => {
  expect(getDraftFields(buildDraft({ tagInput: 'Hymn' })).tags).toEqual([
    'Hymn',
  ]);
});

test('a comma completes a tag', () => {
  const draft = songDraftReducer(buildDraft(), {
    type: 'setTagInput',
    text: 'Hymn, Opener, Com',
  });

  expect(draft).toMatchObject({ tags: ['Hymn', 'Opener'], tagInput: 'Com' });
});

test('a tag that differs only by case is not added', () => {
  const draft = songDraftReducer(buildDraft({ tags: ['Hymn'] }), {
    type: 'addTag',
    tag: 'hymn',
  });

  expect(draft.tags).toEqual(['Hymn']);
});

test('converting a paste fills only the empty fields', () => {
  const draft = buildDraft({ title: 'Mine', chartText: 'One\npasted' });
  const fields = {
    ...EMPTY_SONG_FIELDS,
    title: 'Theirs',
    bpm: 72,
    chartText: '[G]$& two',
  };

  expect(
    songDraftReducer(draft, {
      type: 'convertPaste',
      pastedText: 'pasted',
      fields,
    }),
  ).toMatchObject({
    title: 'Mine',
    bpm: '72',
    chartText: 'One\n[G]$& two',
  });
});
