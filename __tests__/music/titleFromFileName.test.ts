import { getTitleFromFileName } from '../../music';

it.each([
  ['amazing_grace.txt', 'Amazing Grace'],
  ['blessed-assurance.pdf', 'Blessed Assurance'],
  ['All-Sufficient Merit.pdf', 'All-Sufficient Merit'],
])('takes the title of %s as %s', (fileName, expectedTitle) => {
  expect(getTitleFromFileName(fileName)).toBe(expectedTitle);
});
