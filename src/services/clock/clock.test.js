import { getCalendars } from 'expo-localization';
import { createClock } from '.';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const setTimeZone = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: Date.parse('2027-01-08T03:05:30Z') });
});

test.each([
  ['America/Los_Angeles', '2027-01-07 19:05'],
  ['America/Sao_Paulo', '2027-01-08 00:05'],
  ['Asia/Kathmandu', '2027-01-08 08:50'],
])('the local date and time in %s is %s', (timeZone, expected) => {
  setTimeZone(timeZone);
  const clock = createClock();
  expect(`${clock.getLocalDate()} ${clock.getLocalTime()}`).toBe(expected);
});

test('a past time uses the offset that applied then', () => {
  setTimeZone('Europe/London');
  expect(createClock().getLocalTime(Date.parse('2026-07-01T12:00:00Z'))).toBe('13:00');
});

test('follows a change of time zone within a second', () => {
  setTimeZone('America/Los_Angeles');
  const clock = createClock();
  clock.getLocalDate();
  setTimeZone('Asia/Tokyo');
  jest.advanceTimersByTime(1000);
  expect(clock.getLocalDate()).toBe('2027-01-08');
});

test('reads the time zone once for consecutive calls', () => {
  setTimeZone('Asia/Tokyo');
  const clock = createClock();
  clock.getLocalDate();
  clock.getLocalTime();
  expect(getCalendars).toHaveBeenCalledTimes(1);
});

test('falls back to Date for an unknown time zone', () => {
  setTimeZone('Unknown/Zone');
  expect(createClock().getLocalTime()).toBe(new Date().toTimeString().slice(0, 5));
});

test.each([
  ['2027-03-14', '01:30', '2027-03-14T06:30:00Z'],
  ['2027-03-14', '07:00', '2027-03-14T11:00:00Z'],
  ['2027-11-06', '23:00', '2027-11-07T03:00:00Z'],
  ['2027-11-07', '07:00', '2027-11-07T12:00:00Z'],
])('getTimeMs converts %s %s in New York to %s', (localDate, localTime, expected) => {
  setTimeZone('America/New_York');
  expect(createClock().getTimeMs(localDate, localTime)).toBe(Date.parse(expected));
});

test('getTimeMs keeps a time that daylight saving skips on its date', () => {
  setTimeZone('America/Santiago');
  const clock = createClock();
  expect(clock.getLocalDate(clock.getTimeMs('2025-09-07', '00:30'))).toBe('2025-09-07');
});
