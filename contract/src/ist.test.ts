import { expect, test } from 'vitest';
import { addDays, financialYear, fromIst, istDay, istTime } from '.';

test('days and the financial year turn at midnight in India', () => {
  const [before, after] = ['2027-03-31T18:29:59.999Z', '2027-03-31T18:30:00.000Z'];
  expect([istDay(before), istTime(before), financialYear(before)]).toEqual([
    '2027-03-31',
    '23:59',
    2026,
  ]);
  expect([istDay(after), istTime(after), financialYear(after)]).toEqual([
    '2027-04-01',
    '00:00',
    2027,
  ]);
  expect(fromIst('2027-04-01').toISOString()).toBe(after);
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});
