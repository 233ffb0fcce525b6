import { getReportingPeriods } from '../../model/reportingPeriods';

test('the periods are counted back from today', () => {
  expect(getReportingPeriods('2027-08-31')).toEqual([
    { label: 'Last 6 months', startDate: '2027-02-28', endDate: '2027-08-31' },
    { label: 'This year', startDate: '2027-01-01', endDate: '2027-08-31' },
    { label: 'Last year', startDate: '2026-01-01', endDate: '2026-12-31' },
  ]);
});
