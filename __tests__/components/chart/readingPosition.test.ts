import { buildChartPage } from '../../../components/chart/chartPage';
import {
  findBlockAt,
  getReadingPosition,
  getScrollOffset,
} from '../../../components/chart/readingPosition';
import { parseChart } from '../../../music';

const chart = parseChart(
  [
    '{Verse 1}',
    'A[G]mazing grace, how [C]sweet the sound',
    'That [Em]saved a wretch like [D]me',
    '{Verse 2}',
    "'Twas [G]grace that taught my [C]heart to fear",
  ].join('\n'),
);
const smallPage = buildChartPage(chart, { width: 700, fontSize: 14 });
const largePage = buildChartPage(chart, { width: 320, fontSize: 40 });

test('the top line stays at the top when the chart wraps differently', () => {
  const secondLine = smallPage.blocks[2];
  const position = getReadingPosition(smallPage, secondLine.top + 1);

  const offset = getScrollOffset(largePage, position, 100);

  expect(findBlockAt(largePage, offset)?.lineId).toBe(secondLine.lineId);
});

test('a position maps back to the offset that it was read at', () => {
  const position = getReadingPosition(largePage, 333);

  expect(getScrollOffset(largePage, position, 100)).toBeCloseTo(333);
});

test('overscrolling above the top reads as the top', () => {
  const position = getReadingPosition(smallPage, -40);

  expect(getScrollOffset(largePage, position, 100)).toBe(0);
});

test('a position whose line is gone maps to the start of its section', () => {
  const position = { sectionIndex: 1, lineId: '1:99', fraction: 0.5 };

  const offset = getScrollOffset(largePage, position, 100);

  expect(findBlockAt(largePage, offset)?.lineId).toBe('1:heading');
});
