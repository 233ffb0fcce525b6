import {
  arrangePage,
  type ArrangeOptions,
} from '../../../components/chart/arrangePage';
import type { ChartPage } from '../../../components/chart/chartPage';
import { parseChart } from '../../../music';

const PHONE = { width: 358, height: 600 };
const TABLET = { width: 790, height: 600 };

function arrangeVerses(
  verseCount: number,
  options: Partial<ArrangeOptions>,
  lineCount = 4,
) {
  const lines = '[G]Amazing grace, how [C]sweet\n'.repeat(lineCount);
  const verses = Array.from(
    { length: verseCount },
    (_, index) => `{Verse ${index + 1}}\n${lines}`,
  );
  return arrangePage(parseChart(verses.join('')), {
    ...PHONE,
    fontSize: 20,
    fitToScreen: false,
    ...options,
  });
}

function listSecondColumn(page: ChartPage) {
  return page.blocks.filter(block => block.left > 0);
}

describe('columns', () => {
  test('a wide screen uses two columns when the song then fits', () => {
    const page = arrangeVerses(4, TABLET);

    expect(listSecondColumn(page)[0]).toMatchObject({
      lineId: '2:heading',
      top: 0,
    });
    expect(page.height).toBeLessThanOrEqual(TABLET.height);
  });

  test('a section that is taller than a column breaks between lines', () => {
    const page = arrangeVerses(1, TABLET, 16);

    expect(listSecondColumn(page)).toHaveLength(8);
  });

  test.each([
    ['a song that fits in one', 2, TABLET],
    ['a song that would still scroll', 5, TABLET],
    ['a phone', 3, PHONE],
  ])('%s keeps one column', (_description, verseCount, viewport) => {
    expect(listSecondColumn(arrangeVerses(verseCount, viewport))).toEqual([]);
  });
});

describe('fit to screen', () => {
  test('uses the largest size that shows the whole song', () => {
    const page = arrangeVerses(3, { fitToScreen: true });
    const largerPage = arrangeVerses(3, {
      fontSize: page.metrics.fontSize + 1,
    });

    expect(page.height).toBeLessThanOrEqual(PHONE.height);
    expect(largerPage.height).toBeGreaterThan(PHONE.height);
  });

  test('leaves room for notes', () => {
    const page = arrangeVerses(2, {
      fitToScreen: true,
      getSlotHeight: slotId => (slotId === 'top' ? 200 : 0),
    });

    expect(page.blocks[1].top).toBe(200);
    expect(page.height).toBeLessThanOrEqual(PHONE.height);
  });

  test('a song too long to fit keeps the chosen size', () => {
    expect(arrangeVerses(20, { fitToScreen: true }).metrics.fontSize).toBe(20);
  });
});
