import {
  addLocalDays,
  formatDay,
  formatTime,
  formatTimestamp,
  getLocalDate,
  getLocalTime,
  toInstant,
} from '../../model/dates';

const AUCKLAND = 'Pacific/Auckland';
const CHICAGO = 'America/Chicago';

it('shows Sunday 09:00 in Auckland as Sunday 09:00', () => {
  const startsAt = toInstant('2027-01-17', '09:00', AUCKLAND);

  expect(startsAt).toBe('2027-01-16T20:00:00.000Z');
  expect(formatDay(startsAt, AUCKLAND)).toBe('Sun, Jan 17');
  expect(formatTime(startsAt, AUCKLAND)).toBe('9:00 AM');
  expect(getLocalDate(startsAt, AUCKLAND)).toBe('2027-01-17');
  expect(getLocalTime(startsAt, AUCKLAND)).toBe('09:00');
});

it('uses the offset of each date across a daylight-saving change', () => {
  expect(toInstant('2027-03-07', '10:00', CHICAGO)).toMatch('T16:00');
  expect(toInstant('2027-03-14', '10:00', CHICAGO)).toMatch('T15:00');
});

it('adds days across the end of a year', () => {
  expect(addLocalDays('2026-12-27', 7)).toBe('2027-01-03');
});

it.each([
  ['2027-01-11T02:59:30Z', 'Just now'],
  ['2027-01-11T00:42:00Z', 'Today, 6:42 PM'],
  ['2027-01-10T00:42:00Z', 'Yesterday, 6:42 PM'],
  ['2027-01-04T18:00:00Z', 'Jan 4, 12:00 PM'],
  ['2026-11-22T18:00:00Z', 'Nov 22, 2026'],
])('formats the timestamp %s as %s', (instant, expectedText) => {
  const now = Date.parse('2027-01-11T03:00:00Z');

  expect(formatTimestamp(instant, CHICAGO, now)).toBe(expectedText);
});

it('uses the device’s zone for a zone that the device does not know', () => {
  const instant = '2027-01-17T12:00:00Z';
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

  expect(formatTime(instant, 'Mars/Olympus')).toBe(
    formatTime(instant, timeZone),
  );
});

it('uses the other name of a renamed zone that the device rejects', () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === 'Asia/Kolkata') {
      throw new RangeError('Incorrect timeZone information provided');
    }
    return new DateTimeFormat(locale, options);
  });

  expect(formatTime('2027-01-17T04:30:00Z', 'Asia/Kolkata')).toBe('10:00 AM');
});
