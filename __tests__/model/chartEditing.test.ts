import {
  findPastedLines,
  getLineIndex,
  insertChord,
  insertSection,
  suggestSectionLabels,
} from '../../model/chartEditing';

function createCursor(offset) {
  return { start: offset, end: offset };
}

test('insertChord puts the cursor after the chord', () => {
  expect(insertChord('Hello world', createCursor(6), 'D')).toEqual({
    text: 'Hello [D]world',
    cursorOffset: 9,
  });
});

test('insertChord keeps the selected lyrics', () => {
  expect(insertChord('Hello', { start: 0, end: 5 }, 'G').text).toBe('[G]Hello');
});

test('insertSection starts an empty chart without a blank line', () => {
  expect(insertSection('', createCursor(0), 'Verse 1')).toEqual({
    text: '{Verse 1}\n',
    cursorOffset: 10,
  });
});

test('insertSection goes below a line when the cursor is at its end', () => {
  expect(insertSection('One', createCursor(3), 'Chorus').text).toBe(
    'One\n\n{Chorus}\n',
  );
});

test('insertSection goes above a line when the cursor is inside it', () => {
  expect(insertSection('One\nTwo', createCursor(5), 'Chorus').text).toBe(
    'One\n\n{Chorus}\nTwo',
  );
});

test('suggestSectionLabels starts with the next verse', () => {
  expect(suggestSectionLabels('{Verse 1}\nOne\n{Verse 2}')[0]).toBe('Verse 3');
});

test('getLineIndex counts the line breaks before the offset', () => {
  expect(getLineIndex('One\nTwo\nThree', 4)).toBe(1);
});

test('findPastedLines ignores a typed character', () => {
  expect(findPastedLines('Amazing grac', 'Amazing grace')).toBeNull();
});

test('findPastedLines leaves out the lines around the paste', () => {
  expect(findPastedLines('One\nEnd', 'One\nG    C\nTwo words\nEnd')).toBe(
    'G    C\nTwo words',
  );
});

test('findPastedLines includes a start shared with the replaced text', () => {
  expect(findPastedLines('G is old', 'G    C\nTwo words')).toBe(
    'G    C\nTwo words',
  );
});
