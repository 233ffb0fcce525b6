import {
  buildDuplicates,
  getNextWeeklyDate,
  type DuplicateOptions,
} from '../../model/duplicateService';
import type { Assignment } from '../../model/types';
import {
  buildService,
  buildSetlistItem,
  buildSong,
} from '../support/factories';

const TIME_ZONE = 'America/Chicago';
const OPTIONS: DuplicateOptions = {
  firstDate: '2027-03-07',
  weekCount: 1,
  hasSongs: true,
  hasBand: true,
};

const joelDrums: Assignment = { userId: 'joel', role: 'drums' };
const ruthLead: Assignment = { userId: 'ruth', role: 'lead' };
const items = [
  buildSetlistItem(buildSong(), { assignments: [joelDrums, ruthLead] }),
  buildSetlistItem(buildSong(), { assignments: [joelDrums] }),
];
const service = buildService({ items, bandAssignments: [joelDrums] });

describe('buildDuplicates', () => {
  it.each([
    [
      TIME_ZONE,
      '2027-02-28T16:00:00Z',
      '2027-03-07',
      ['2027-03-07T16:00:00.000Z', '2027-03-14T15:00:00.000Z'],
    ],
    [
      'Pacific/Auckland',
      '2027-03-20T20:00:00Z',
      '2027-03-28',
      ['2027-03-27T20:00:00.000Z', '2027-04-03T21:00:00.000Z'],
    ],
  ])(
    'keeps the local start time across daylight saving in %s',
    (timeZone, startsAt, firstDate, expectedStarts) => {
      const copies = buildDuplicates(
        buildService({ startsAt }),
        { ...OPTIONS, firstDate, weekCount: 2 },
        timeZone,
      );

      expect(copies.map(copy => copy.startsAt)).toEqual(expectedStarts);
    },
  );

  it('copies the rows and the band', () => {
    expect(buildDuplicates(service, OPTIONS, TIME_ZONE)).toMatchObject([
      { items, bandAssignments: [joelDrums] },
    ]);
  });

  it('clears every assignment without the band', () => {
    expect(
      buildDuplicates(service, { ...OPTIONS, hasBand: false }, TIME_ZONE),
    ).toMatchObject([
      {
        items: [{ assignments: [] }, { assignments: [] }],
        bandAssignments: [],
      },
    ]);
  });

  it('keeps the band without the songs', () => {
    expect(
      buildDuplicates(service, { ...OPTIONS, hasSongs: false }, TIME_ZONE),
    ).toMatchObject([{ items: [], bandAssignments: [joelDrums] }]);
  });

  it('makes a band of those on every row when the service has none', () => {
    const [copy] = buildDuplicates(
      buildService({ items }),
      { ...OPTIONS, hasSongs: false },
      TIME_ZONE,
    );

    expect(copy.bandAssignments).toEqual([joelDrums]);
  });
});

describe('getNextWeeklyDate', () => {
  it.each([
    ['2027-01-17', '2027-01-24'],
    ['2027-01-10', '2027-01-17'],
    ['2026-11-01', '2027-01-17'],
  ])('follows %s on January 14', (localDate, expectedDate) => {
    expect(getNextWeeklyDate(localDate, '2027-01-14')).toBe(expectedDate);
  });
});
