import { createTestServices } from '../../../test/doubles/createTestServices';
import { createTestMember, revokeToken } from '../../../test/support/members';
import { installFakeTimers } from '../../../test/support/time';
import { createAuthStore } from './authStore';

let member;
let services;
let store;

const getAccount = () => store.getState().account;

// Transitions are queued, so this also waits for a sign-out that is under way.
const closeAccount = () => store.getState().closeAccount();

beforeEach(async () => {
  installFakeTimers();
  member = await createTestMember();
  services = createTestServices({ credentials: member.credentials });
  store = createAuthStore(services);
  await store.getState().restoreAccount();
});

test('a 401 clears the credentials and keeps the database', async () => {
  await revokeToken(member);
  await getAccount().refreshAccountData();
  await closeAccount();
  expect(await services.credentialStore.load()).toBeNull();
  expect(services.databases.listNames()).toHaveLength(1);
});

test.each([
  ['unauthorized', revokeToken],
  ['account_deleted', () => member.sendRequest('DELETE', '/me')],
])('a 401 with the code %s cancels the reminders', async (_code, invalidateToken) => {
  await invalidateToken(member);
  await getAccount().refreshAccountData();
  await closeAccount();
  expect(services.reminders.calls).toEqual([{ method: 'cancel' }]);
});

test('a late 401 for the previous token does not sign out the current account', async () => {
  const previousAccount = getAccount();
  const nextMember = await createTestMember();
  await revokeToken(member);
  await store.getState().signOut();
  await store.getState().signIn(nextMember.credentials);

  await expect(previousAccount.api.account.getAccount()).rejects.toMatchObject({
    code: 'unauthorized',
  });
  await closeAccount();

  expect(getAccount().userId).toBe(nextMember.id);
  expect(await services.credentialStore.load()).toEqual(nextMember.credentials);
});

test('signOut works offline', async () => {
  services.network.setOnline(false);
  await store.getState().signOut();
  expect(getAccount()).toBeNull();
  expect(await services.credentialStore.load()).toBeNull();
});

test('signOut revokes the token on the server', async () => {
  await store.getState().signOut();
  await Promise.all(services.network.pendingResponses);
  await expect(member.sendRequest('GET', '/me')).rejects.toThrow('401');
});

test('deleteAccount keeps the account and its database when offline', async () => {
  services.network.setOnline(false);
  await expect(store.getState().deleteAccount()).rejects.toMatchObject({ code: 'offline' });
  expect(getAccount().userId).toBe(member.id);
  expect(services.databases.listNames()).toHaveLength(1);
});
