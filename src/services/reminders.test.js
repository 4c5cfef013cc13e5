import { getCalendars } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createClock } from './clock';
import { createReminders } from './reminders';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

let reminders;
let notifications;

const listTriggerTimes = () =>
  notifications.map(({ trigger }) => new Date(trigger.date).toISOString().slice(0, 16));

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: Date.parse('2027-01-08T12:00:00Z') });
  notifications = [];
  getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    notifications.push(request),
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    notifications = [];
  });
  reminders = createReminders({ clock: createClock() });
});

test('schedules one notification for each of the next 30 dates', async () => {
  await reminders.schedule('18:30');
  const times = listTriggerTimes();
  expect([times.length, times[0], times.at(-1)]).toEqual([
    30,
    '2027-01-08T18:30',
    '2027-02-06T18:30',
  ]);
});

test('uses a date trigger on the reminders channel', async () => {
  await reminders.schedule('18:30');
  expect(notifications[0].trigger).toMatchObject({ type: 'date', channelId: 'reminders' });
});

test('omits today when its time has passed', async () => {
  await reminders.schedule('07:00');
  expect(listTriggerTimes()[0]).toBe('2027-01-09T07:00');
});

test('omits skippedDates', async () => {
  await reminders.schedule('18:30', { skippedDates: ['2027-01-08'] });
  expect(listTriggerTimes()[0]).toBe('2027-01-09T18:30');
});

test('keeps the local time across the start of daylight saving', async () => {
  jest.setSystemTime(Date.parse('2027-03-27T12:00:00Z'));
  await reminders.schedule('18:30');
  expect(listTriggerTimes().slice(0, 2)).toEqual(['2027-03-27T18:30', '2027-03-28T17:30']);
});

test('consecutive dates have different texts', async () => {
  await reminders.schedule('18:30');
  expect(notifications[0].content.title).not.toBe(notifications[1].content.title);
});

test('the later of two overlapping schedules replaces the earlier', async () => {
  await Promise.all([reminders.schedule('18:30'), reminders.schedule('20:00')]);
  expect(listTriggerTimes()).toEqual(Array(30).fill(expect.stringContaining('T20:00')));
});

test('a cancel that overlaps a schedule leaves no notification', async () => {
  await Promise.all([reminders.schedule('18:30'), reminders.cancel()]);
  expect(notifications).toEqual([]);
});

test('a failed schedule does not block the next', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Scheduling failed'));
  await expect(reminders.schedule('18:30')).rejects.toThrow('Scheduling failed');
  await reminders.schedule('18:30');
  expect(notifications).toHaveLength(30);
});

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await reminders.getPermission()).toBe(expected);
});

if (Platform.OS === 'android') {
  test('creates the channel before it requests the permission', async () => {
    const { requestPermissionsAsync, setNotificationChannelAsync } = Notifications;
    requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
    await reminders.requestPermission();
    expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });
}
