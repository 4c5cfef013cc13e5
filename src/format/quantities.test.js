import { formatCount, formatDuration, formatMinutes } from './quantities';

test.each([
  [0, '0:00'],
  [65, '1:05'],
  [470, '7:50'],
])('formatDuration formats %i as "%s"', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  [20, '1 min'],
  [110, '2 min'],
  [470, '8 min'],
])('formatMinutes formats %i as "%s"', (durationSec, expected) => {
  expect(formatMinutes(durationSec)).toBe(expected);
});

test.each([
  [0, '0 days'],
  [1, '1 day'],
  [2, '2 days'],
])('formatCount formats %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'day')).toBe(expected);
});
