import {
  countUses,
  describeSongUsage,
  formatTimeSince,
  getSongUsage,
} from '../../model/songUsage';
import { buildService } from '../support/factories';

const NOW = Date.parse('2027-01-10T12:00:00Z');

function getUsage(servicesFields, timeZone = 'UTC') {
  const services = servicesFields.map(fields =>
    buildService({ status: 'published', ...fields }),
  );
  return getSongUsage(services, NOW, timeZone);
}

test('only a published service that has begun counts as sung', () => {
  const usage = getUsage([
    { startsAt: '2027-01-01T10:00:00Z', status: 'draft' },
    { startsAt: '2027-01-02T10:00:00Z', status: 'cancelled' },
    { startsAt: '2027-01-03T10:00:00Z' },
    { startsAt: '2027-01-10T18:00:00Z' },
  ]);

  expect(usage.sungDates).toEqual(['2027-01-03']);
});

test('the next use skips a cancelled service', () => {
  const usage = getUsage([
    { startsAt: '2027-01-17T10:00:00Z', status: 'cancelled' },
    { startsAt: '2027-01-24T10:00:00Z' },
  ]);

  expect(usage.nextStartsAt).toBe('2027-01-24T10:00:00Z');
});

test("a use is counted on its date in the team's time zone", () => {
  const usage = getUsage(
    [{ startsAt: '2026-12-31T20:00:00Z' }],
    'Pacific/Auckland',
  );

  expect(countUses(usage, '2027-01-01', '2027-01-01')).toBe(1);
});

test('the description names the count and the last use', () => {
  const usage = getUsage([
    { startsAt: '2026-06-07T10:00:00Z' },
    { startsAt: '2026-12-06T10:00:00Z' },
  ]);

  expect(describeSongUsage(usage, '2027-01-10')).toBe(
    'Sung 2 times, last 5 weeks ago',
  );
});

test.each([
  ['2027-01-10', 'today'],
  ['2027-01-09', 'yesterday'],
  ['2027-01-04', '6 days ago'],
  ['2027-01-03', '1 week ago'],
  ['2026-10-10', '3 months ago'],
  ['2024-01-10', '3 years ago'],
])('%s reads as %s', (date, expected) => {
  expect(formatTimeSince(date, '2027-01-10')).toBe(expected);
});
