import { screen } from '@testing-library/react-native';
import { advanceSeconds, launchAsMember, reopenApp, restartApp, setOnline } from '../support/app';
import {
  READY_SEC,
  completeChallenge,
  getChallengeCard,
  openProfileRow,
  pressButton,
  signInWithEmail,
  signOutFromProfile,
  startChallenge,
} from '../support/interactions';
import { createTestMember, listServerRecords, revokeToken } from '../support/members';

let member;
let services;

async function completeChallengeOffline() {
  await setOnline(false);
  await completeChallenge();
  await pressButton('Done');
}

beforeEach(async () => {
  ({ member, services } = await launchAsMember());
});

test('a 401 signs the member out', async () => {
  await revokeToken(member);
  await setOnline(true);
  expect(screen.getByText(/^You’ve been signed out/)).toBeOnTheScreen();
});

test('a session queued before a 401 syncs at the next sign-in', async () => {
  await completeChallengeOffline();
  await revokeToken(member);
  await setOnline(true);

  await signInWithEmail(member.email);

  const memberWithNewToken = await createTestMember({ username: member.username });
  expect(await listServerRecords(memberWithNewToken, 'session')).toMatchObject([
    { status: 'completed' },
  ]);
});

test('a session that runs during a 401 reopens paused at the next sign-in', async () => {
  await startChallenge();
  await advanceSeconds(READY_SEC + 12);
  await revokeToken(member);
  await setOnline(true);
  await signInWithEmail(member.email);
  expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('18');
});

test('a second account on the phone neither sees nor syncs the queued session of the first', async () => {
  const secondMember = await createTestMember();
  await completeChallengeOffline();
  await signOutFromProfile();
  await setOnline(true);
  await signInWithEmail(secondMember.email);
  expect(screen.getByLabelText('Streak: 0')).toBeOnTheScreen();
  expect(await listServerRecords(secondMember, 'session')).toEqual([]);
});

test('deleting the account asks first, then clears the phone and the server', async () => {
  await openProfileRow('Delete account');
  await pressButton('Delete everything');
  expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(services.databases.listNames()).toEqual([]);
  expect(await services.credentialStore.load()).toBeNull();
  await expect(member.sendRequest('GET', '/me')).rejects.toThrow('account_deleted');
});

test('a deletion on another phone clears this one on foreground', async () => {
  await member.sendRequest('DELETE', '/me');
  await reopenApp();
  expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(services.databases.listNames()).toEqual([]);
});

test('the app opens with no network', async () => {
  await setOnline(false);
  await restartApp();
  expect(getChallengeCard()).toBeOnTheScreen();
});

test('the error boundary reports a failed launch and restarts the app', async () => {
  jest.spyOn(services.databases, 'open').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  // React logs the error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await restartApp();
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  await pressButton('Restart Quickfire');
  expect(getChallengeCard()).toBeOnTheScreen();
});
