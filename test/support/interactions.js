import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceSeconds, waitUntilIdle } from './app';
import { fetchSignInCode } from './members';
import { advanceClock } from './time';

export const READY_SEC = 10;
/** One item of a standard workout: its work and the rest that follows. */
export const ITEM_SEC = 40;

const TAB_ROLE = Platform.select({ ios: 'button', android: 'tab' });

// Touchable ignores a quick second tap at the same position, so each tap gets a new one.
const TAP_SPACING = 100;
let tapCount = 0;

export async function pressControl(role, name, { isSecondTap = false } = {}) {
  if (!isSecondTap) tapCount += 1;
  const nativeEvent = { pageX: tapCount * TAP_SPACING, pageY: 0 };
  fireEvent.press(screen.getByRole(role, { name }), { nativeEvent });
  await waitUntilIdle();
}

export const pressButton = (name) => pressControl('button', name);
export const openTab = (name) => pressControl(TAB_ROLE, name);

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilIdle();
}

export async function performAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await waitUntilIdle();
}

export async function requestSignInCode(email) {
  await enterText('Your e-mail', email);
  await pressButton('Send my code');
}

export async function signInWithEmail(email) {
  await requestSignInCode(email);
  await enterText('6-digit code', await fetchSignInCode(process.env.TEST_API_URL, email));
}

export async function openProfileRow(name) {
  await openTab('Profile');
  await pressButton(name);
}

export async function signOutFromProfile() {
  await openProfileRow('Sign out');
  await pressButton('Sign out');
}

export function getChallengeCard() {
  return screen.getByRole('button', { name: /^Daily challenge/ });
}

export async function startChallenge() {
  await pressButton('Today’s challenge');
  await pressButton('Start');
}

export async function startListedWorkout(name) {
  await openTab('Workouts');
  await pressButton(name);
  await pressButton('Start');
}

/** Runs a standard workout that has just started to its end, which opens Summary. */
export function finishWorkout() {
  advanceClock((READY_SEC + 12 * ITEM_SEC) * 1000);
  return advanceSeconds(1);
}

export async function completeChallenge() {
  await startChallenge();
  await finishWorkout();
}

export async function quitWorkout() {
  await pressButton('Quit');
  await pressButton('Quit workout');
}
