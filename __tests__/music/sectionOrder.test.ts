import { applySectionOrder, listSectionLabels, parseChart } from '../../music';

const SONG = '{Verse 1}\none\n{Chorus}\nsing\n{Verse 2}\ntwo';

function arrangeChart(chartText: string, sectionOrder: string[] | null) {
  return applySectionOrder(parseChart(chartText), sectionOrder).sections.map(
    ({ lines, repeatCount, isOutsideOrder }) =>
      (lines[0]?.lyrics ?? '') +
      (repeatCount > 1 ? ` x${repeatCount}` : '') +
      (isOutsideOrder ? ' (outside)' : ''),
  );
}

describe('applySectionOrder', () => {
  it.each([[null], [[]], [['Bridge']]])(
    'keeps the chart as written for the order %j',
    sectionOrder => {
      expect(arrangeChart(SONG, sectionOrder)).toEqual(['one', 'sing', 'two']);
    },
  );

  it('follows the order and collapses consecutive repeats', () => {
    const sectionOrder = ['Verse 1', 'Chorus', 'Verse 2', 'Chorus', 'Chorus'];

    expect(arrangeChart(SONG, sectionOrder)).toEqual([
      'one',
      'sing',
      'two',
      'sing x2',
    ]);
  });

  it('shows a section that was added since', () => {
    expect(arrangeChart(SONG, ['Chorus', 'Verse 1'])).toEqual([
      'sing',
      'one',
      'two (outside)',
    ]);
  });

  it('shows a section that was renamed since', () => {
    expect(arrangeChart(SONG, ['Verse 1', 'Refrain', 'Verse 2'])).toEqual([
      'one',
      'two',
      'sing (outside)',
    ]);
  });

  it('ignores the case of labels', () => {
    expect(arrangeChart('{CHORUS}\nsing', ['Chorus', 'chorus'])).toEqual([
      'sing x2',
    ]);
  });

  it('keeps the lines above the first heading on top', () => {
    expect(arrangeChart('slowly\n{Chorus}\nsing', ['Chorus'])).toEqual([
      'slowly',
      'sing',
    ]);
  });

  it('fills a heading without lines from the section that it repeats', () => {
    const chartText = `${SONG}\n{Chorus}`;

    expect(
      arrangeChart(chartText, ['Chorus', 'Verse 1', 'Verse 2', 'Chorus']),
    ).toEqual(['sing', 'one', 'two', 'sing']);
  });

  it('uses different sections with one label in turn', () => {
    expect(
      arrangeChart('{Chorus}\nsing\n{Chorus}\nshout', [
        'Chorus',
        'Chorus',
        'Chorus',
      ]),
    ).toEqual(['sing', 'shout x2']);
  });

  it('repeats a section instead of moving on to a later one with its label', () => {
    const chartText = `${SONG}\n{Chorus}\nshout`;

    expect(
      arrangeChart(chartText, [
        'Verse 1',
        'Chorus',
        'Chorus',
        'Verse 2',
        'Chorus',
      ]),
    ).toEqual(['one', 'sing x2', 'two', 'shout']);
  });

  it('shows an unused section with the same label only when it differs', () => {
    const chartText = '{Chorus}\nsing\n{Chorus}\nsing\n{Chorus}\nshout';

    expect(arrangeChart(chartText, ['Chorus'])).toEqual([
      'sing',
      'shout (outside)',
    ]);
  });
});

describe('listSectionLabels', () => {
  it('lists each label once', () => {
    expect(listSectionLabels(parseChart(`slowly\n${SONG}\n{chorus}`))).toEqual([
      'Verse 1',
      'Chorus',
      'Verse 2',
    ]);
  });
});
