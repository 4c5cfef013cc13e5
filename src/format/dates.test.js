import { formatRelativeDate, formatTimeOfDay } from './dates';

test.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-02', 'Saturday'],
  ['2027-01-01', '1 Jan'],
  ['2026-12-31', '31 Dec 2026'],
  ['2027-01-09', '9 Jan'],
])('formatRelativeDate formats %s as "%s" on 2027-01-08', (localDate, expected) => {
  expect(formatRelativeDate(localDate, '2027-01-08')).toBe(expected);
});

test.each([
  ['00:05', '12:05 AM'],
  ['07:30', '7:30 AM'],
  ['12:00', '12:00 PM'],
  ['23:57', '11:57 PM'],
])('formatTimeOfDay formats %s as "%s" on a 12-hour clock', (time, expected) => {
  expect(formatTimeOfDay(time, { uses24HourClock: () => false })).toBe(expected);
});

test('formatTimeOfDay keeps the time on a 24-hour clock', () => {
  expect(formatTimeOfDay('19:30', { uses24HourClock: () => true })).toBe('19:30');
});
