import { screen } from '@testing-library/react-native';
import { launchAsMember, reopenApp, restartApp } from '../support/app';
import {
  completeChallenge,
  enterText,
  openProfileRow,
  openTab,
  pressButton,
  pressControl,
  signOutFromProfile,
} from '../support/interactions';
import { CURRENT_DATE } from '../support/time';

describe('reminders', () => {
  let reminders;

  beforeEach(async () => {
    const { services } = await launchAsMember({ profile: { reminderTime: '18:00' } });
    reminders = services.reminders;
  });

  test('skip a date whose workout is done', async () => {
    await completeChallenge();
    expect(reminders.calls.at(-1)).toEqual({
      method: 'schedule',
      time: '18:00',
      skippedDates: [CURRENT_DATE],
    });
  });

  test('are scheduled again on foreground', async () => {
    reminders.calls = [];
    await reopenApp();
    expect(reminders.calls).toEqual([{ method: 'schedule', time: '18:00', skippedDates: [] }]);
  });

  test('follow a change of the time', async () => {
    await openProfileRow('Daily reminder, 18:00');
    await enterText('Reminder time', '06:45');
    expect(reminders.calls.at(-1)).toMatchObject({ method: 'schedule', time: '06:45' });
  });

  test('are cancelled when the switch is turned off', async () => {
    await openProfileRow('Daily reminder, 18:00');
    await pressControl('switch', 'Daily reminder');
    expect(reminders.calls.at(-1)).toEqual({ method: 'cancel' });
  });

  test('are cancelled on sign-out', async () => {
    await signOutFromProfile();
    expect(reminders.calls.at(-1)).toEqual({ method: 'cancel' });
  });
});

describe('health sync', () => {
  const getHealthSwitch = () => screen.getByRole('switch', { name: 'Health sync' });

  async function launchWithHealthSync(permissionStatus) {
    const { services } = await launchAsMember({
      profile: { healthSync: true },
      configureServices({ health }) {
        health.status = permissionStatus;
      },
    });
    return services.health;
  }

  test('acceptance check 8: a denied permission gives no error, and the toggle is off', async () => {
    const health = await launchWithHealthSync('denied');
    await completeChallenge();
    expect(screen.getByText(/Saved to History$/)).toBeOnTheScreen();
    expect(screen.queryByText(/health|went wrong/i)).toBeNull();
    expect(health.writtenWorkouts).toEqual([]);
    await pressButton('Done');
    await openTab('Profile');
    expect(getHealthSwitch()).not.toBeChecked();
  });

  test('asks for the permission only when the toggle is turned on', async () => {
    const { services } = await launchAsMember();
    await openTab('Profile');
    expect(services.health.promptCount).toBe(0);
    await pressControl('switch', 'Health sync');
    expect(services.health.promptCount).toBe(1);
    expect(getHealthSwitch()).toBeChecked();
  });

  test('writes a completed session once', async () => {
    const health = await launchWithHealthSync('granted');
    await completeChallenge();
    expect(screen.getByText(/Saved to Health$/)).toBeOnTheScreen();
    await restartApp();
    expect(health.writtenWorkouts).toMatchObject([{ durationSec: 470, kcal: expect.any(Number) }]);
  });

  test('retries a failed write at the next launch', async () => {
    const health = await launchWithHealthSync('granted');
    health.isFailing = true;
    await completeChallenge();
    expect(screen.getByText(/Saved to History$/)).toBeOnTheScreen();
    health.isFailing = false;
    await restartApp();
    expect(health.writtenWorkouts).toHaveLength(1);
  });

  test('notices on return a permission granted in the system settings', async () => {
    const health = await launchWithHealthSync('denied');
    await openProfileRow('Open settings');
    expect(health.openSettings).toHaveBeenCalledTimes(1);
    health.status = 'granted';
    await reopenApp();
    expect(getHealthSwitch()).toBeChecked();
    expect(screen.queryByText(/^Health access is off/)).toBeNull();
  });
});
