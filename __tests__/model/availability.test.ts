import {
  findAwayPeriod,
  formatDateRange,
  getLastServedByUserId,
} from '../../model/availability';
import type { Service } from '../../model/types';
import { buildService } from '../support/factories';

describe('findAwayPeriod', () => {
  const period = {
    id: 'period',
    teamId: 'team',
    userId: 'anna',
    version: 1,
    startDate: '2027-01-15',
    endDate: '2027-01-18',
  };

  it.each(['2027-01-15', '2027-01-18'])('includes %s', localDate => {
    expect(findAwayPeriod([period], localDate)).toBe(period);
  });

  it.each(['2027-01-14', '2027-01-19'])('excludes %s', localDate => {
    expect(findAwayPeriod([period], localDate)).toBeUndefined();
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-01-15', '2027-01-15', 'Jan 15'],
    ['2027-01-15', '2027-01-18', 'Jan 15–18'],
    ['2027-01-30', '2027-02-02', 'Jan 30 – Feb 2'],
    ['2027-12-24', '2028-01-02', 'Dec 24, 2027 – Jan 2, 2028'],
  ])('formats %s to %s', (startDate, endDate, expectedText) => {
    expect(formatDateRange({ startDate, endDate })).toBe(expectedText);
  });
});

describe('getLastServedByUserId', () => {
  const endTime = Date.parse('2027-01-14');
  const first = buildService({
    startsAt: '2027-01-03T16:00:00Z',
    bandAssignments: [{ userId: 'joel', role: 'drums' }],
  });
  const second = { ...first, startsAt: '2027-01-10T16:00:00Z' };

  it('returns the start of the latest service', () => {
    expect(getLastServedByUserId([first, second], endTime)).toEqual({
      joel: second.startsAt,
    });
  });

  it.each<[string, Partial<Service>]>([
    ['draft', { status: 'draft' }],
    ['cancelled', { status: 'cancelled' }],
    ['declined', { rsvps: [{ userId: 'joel', status: 'declined' }] }],
    ['later', { startsAt: '2027-01-17T16:00:00Z' }],
  ])('skips a %s service', (_description, fields) => {
    expect(
      getLastServedByUserId([first, { ...second, ...fields }], endTime),
    ).toEqual({ joel: first.startsAt });
  });
});
