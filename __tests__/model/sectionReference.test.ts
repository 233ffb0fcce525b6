import {
  findSectionIndex,
  getSectionReference,
} from '../../model/sectionReference';

const toSections = (...labels: (string | null)[]) =>
  labels.map(label => ({ label }));

test('the second chorus is found in a chart that lacks an earlier section', () => {
  const reference = getSectionReference(
    toSections('Intro', 'Chorus', 'Verse', 'Chorus'),
    3,
  );

  expect(
    findSectionIndex(toSections('Chorus', 'Verse', 'Chorus'), reference),
  ).toBe(2);
});

test('a repeat that the other chart lacks maps to its last occurrence', () => {
  const reference = getSectionReference(
    toSections('Chorus', 'Verse', 'Chorus'),
    2,
  );

  expect(findSectionIndex(toSections('Chorus', 'Verse'), reference)).toBe(0);
});

test('a renamed section is found by its index', () => {
  const reference = getSectionReference(toSections('Verse', 'Refrain'), 1);

  expect(findSectionIndex(toSections('Verse', 'Chorus'), reference)).toBe(1);
});
