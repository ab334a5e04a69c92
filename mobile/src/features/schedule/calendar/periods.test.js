import { listAgendaDays, listGridDays, shiftPeriod } from './periods';

test.each([
  ['2027-01-31', 'month', 1, '2027-02-01'],
  ['2027-03-31', 'month', -1, '2027-02-01'],
  ['2027-02-10', 'month', -1, '2027-01-07'],
  ['2027-01-07', 'week', -1, '2026-12-27'],
  ['2027-01-10', 'week', -1, '2027-01-07'],
  ['2027-01-31', 'day', 1, '2027-02-01'],
])('from %s, a %s offset of %d selects %s', (day, unit, offset, expected) => {
  expect(shiftPeriod({ day, unit, today: '2027-01-07' }, offset)).toBe(expected);
});

test.each([
  ['2026-02-10', 28],
  ['2027-01-10', 42],
])('the grid of %s has %d days', (day, expected) => {
  expect(listGridDays(day)).toHaveLength(expected);
});

test('on the last day of a month, the list continues into the next', () => {
  expect(listAgendaDays('2027-01-31').at(-1)).toBe('2027-02-14');
});
