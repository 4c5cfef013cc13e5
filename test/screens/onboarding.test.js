import { screen } from '@testing-library/react-native';
import { launchApp, pressHardwareBack, reopenApp } from '../support/app';
import {
  enterText,
  getChallengeCard,
  pressButton,
  pressControl,
  signInWithEmail,
} from '../support/interactions';
import { createTestMember, createUsername } from '../support/members';

let services;
let username;

function listPushedProfiles() {
  const changes = services.network.listRequestBodies('POST /sync').flatMap((body) => body.changes);
  return changes.filter(({ type }) => type === 'profile').map(({ data }) => data);
}

beforeEach(async () => {
  services = await launchApp();
  username = createUsername();
  await signInWithEmail(`${username}@example.com`);
  await pressControl('radio', /^Get strong/);
  await pressButton('Continue');
  await pressControl('radio', /^Beginner/);
  await pressButton('Continue');
});

test('acceptance check 1: strength and beginner lead to the challenge card with streak 0', async () => {
  await pressButton('Let’s go');
  expect(
    screen.getByRole('button', { name: 'Daily challenge, Wednesday Burn, 0-day streak, Start' }),
  ).toBeOnTheScreen();
});

test('creates the profile before the notification prompt is answered', async () => {
  services.reminders.promptResult = new Promise(() => {});
  await enterText('Body weight', '93,5');
  await enterText('Reminder time', '18:15');
  await pressButton('Let’s go');
  expect(services.reminders.promptCount).toBe(1);
  expect(listPushedProfiles()).toMatchObject([
    { goal: 'strength', level: 1, weightKg: 93.5, reminderTime: '18:15' },
  ]);
});

test('asks for no permission when the reminder is off', async () => {
  await pressControl('switch', 'Daily reminder');
  await pressButton('Let’s go');
  expect(listPushedProfiles()).toMatchObject([{ reminderTime: null }]);
  expect(services.reminders.promptCount).toBe(0);
});

test('names the range for a weight of 29 kg and creates no profile', async () => {
  await enterText('Body weight', '29');
  await pressButton('Let’s go');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a weight from 30 to 250 kg.');
  expect(listPushedProfiles()).toEqual([]);
});

test('the hardware back button returns to the previous step with its choice', async () => {
  await pressHardwareBack();
  expect(screen.getByRole('radio', { name: /^Beginner/ })).toBeChecked();
});

test('a profile pulled from another phone ends Onboarding', async () => {
  await createTestMember({ username });
  await reopenApp();
  expect(getChallengeCard()).toBeOnTheScreen();
});
