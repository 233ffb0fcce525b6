import {
  expandRepeats,
  formatSectionOrder,
  groupRepeats,
  resolveSectionOrder,
} from '../../model/sectionSteps';
import { parseChart } from '../../music';

const ORDER = ['Verse 1', 'Chorus', 'Verse 2', 'Chorus', 'Chorus'];
const chart = parseChart(
  '{Verse 1}\none\n{Chorus}\ntwo\n{Verse 2}\nthree\n{Chorus}',
);

test('only consecutive repeats are counted together', () => {
  expect(formatSectionOrder(ORDER)).toBe('V1 Ch V2 Ch ×2');
});

test('expanding grouped repeats gives the same order', () => {
  expect(expandRepeats(groupRepeats(ORDER))).toEqual(ORDER);
});

test('no order resolves to the order as written', () => {
  expect(resolveSectionOrder(chart, null)).toEqual(ORDER.slice(0, 4));
});

test('a label that the chart lost is dropped', () => {
  expect(resolveSectionOrder(chart, ['Bridge', 'CHORUS'])).toEqual(['Chorus']);
});
