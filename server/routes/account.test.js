import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { MS_PER_DAY, NO_ENTITLEMENT } from '@quickfire/domain';
import { computeSha256 } from '../crypto.js';
import { assertError, assertNotStored, countParallelStatuses } from '../test/assertions.js';
import {
  createFriendship,
  createImage,
  postMessage,
  purchaseMembership,
  pushChanges,
  uploadAvatar,
} from '../test/memberActions.js';
import { createChanges } from '../test/syncChanges.js';
import { describeApi } from '../test/testApi.js';

const PHONE_HASH = computeSha256('+447400123456');

describeApi('account', (api) => {
  let ada;
  beforeEach(async () => {
    ada = await api.signIn('ada@example.com');
  });

  it('returns a new account without an avatar, phone hash or entitlement', async () => {
    assert.deepEqual((await ada.request('GET /me')).body, {
      user: { id: ada.id, email: 'ada@example.com', username: ada.username, avatarUrl: null },
      hasPhoneHash: false,
      entitlement: NO_ENTITLEMENT,
    });
  });

  it('stores a typed username in its normalized form', async () => {
    await ada.request('PATCH /me', { username: ' @Runner_1' });
    assert.equal((await ada.request('GET /me')).body.user.username, 'runner_1');
  });

  it('accepts the username that the caller already has', async () => {
    assert.equal((await ada.request('PATCH /me', { username: ada.username })).status, 200);
  });

  it('names the field and its limit for an invalid username', async () => {
    const { body } = await ada.request('PATCH /me', { username: 'ab' });
    assert.match(body.message, /^username: .*3 to 20/);
  });

  it('refuses a taken username', async () => {
    const { username } = await api.signIn('bob@example.com');
    assertError(await ada.request('PATCH /me', { username }), 409, 'username_taken');
  });

  it('gives a username to one of two parallel requests', async () => {
    const members = [ada, await api.signIn('bob@example.com')];
    const claimUsername = (index) => members[index].request('PATCH /me', { username: 'runner' });
    assert.deepEqual(await countParallelStatuses(2, claimUsername), { 200: 1, 409: 1 });
  });

  it('stores the phone hash only under a keyed hash', async () => {
    await ada.request('PATCH /me', { phoneHash: PHONE_HASH });
    await assertNotStored(api.storage, PHONE_HASH);
  });

  it('keeps the phone hash when only the username changes', async () => {
    await ada.request('PATCH /me', { phoneHash: PHONE_HASH });
    assert.equal((await ada.request('PATCH /me', { username: 'runner' })).body.hasPhoneHash, true);
  });

  it('removes the phone hash when phoneHash is null', async () => {
    await ada.request('PATCH /me', { phoneHash: PHONE_HASH });
    await ada.request('PATCH /me', { phoneHash: null });
    assert.equal((await ada.request('GET /me')).body.hasPhoneHash, false);
  });
});

describeApi('account deletion', (api) => {
  it('removes every row of the user, leaving only tokens without an owner', async () => {
    const bob = await api.signIn('bob@example.com');
    const expectedTables = await api.storage.dumpTables();
    const ada = await api.signIn('ada@example.com');
    const identityToken = JSON.stringify({ subject: 'subject-1', verifiedEmail: ada.email });
    await api.request('POST /auth/platform', { provider: 'apple', identityToken });
    await api.requestCode(ada.email);
    await ada.request('POST /friends/match', { hashes: [PHONE_HASH] });
    await uploadAvatar(ada, await createImage().png().toBuffer());
    await pushChanges(ada, createChanges('session', 2));
    await createFriendship(ada, bob);
    await purchaseMembership(ada);
    await postMessage(ada, 'Hello');

    await ada.request('DELETE /me');

    const tables = await api.storage.dumpTables();
    assert.deepEqual({ ...tables, memberTokens: [] }, { ...expectedTables, memberTokens: [] });
    await assertNotStored(api.storage, ada.id);
  });

  it('returns account_deleted to another phone of the account', async () => {
    const firstPhone = await api.signIn();
    const secondPhone = await api.signIn();
    await firstPhone.request('DELETE /me');
    assertError(await secondPhone.request('GET /sync'), 401, 'account_deleted');
  });

  it('refuses a push that was authenticated before the deletion', async () => {
    const member = await api.signIn();
    await member.request('DELETE /me');
    const push = api.app.services.sync.pushChanges(member.id, createChanges('session', 1));
    await assert.rejects(push, { code: 'account_deleted' });
  });

  it('keeps no row of pushes that run in parallel with the deletion', async () => {
    const member = await api.signIn();
    const pushSessions = () => pushChanges(member, createChanges('session', 50));
    await Promise.all([pushSessions(), member.request('DELETE /me'), pushSessions()]);
    await assertNotStored(api.storage, member.id);
  });

  it('creates a new account when the address signs in again', async () => {
    const member = await api.signIn();
    await member.request('DELETE /me');
    assert.notEqual((await api.signIn()).id, member.id);
  });
});

describeApi('entitlement', (api) => {
  let member;
  const getEntitlement = async () => (await member.request('GET /me')).body.entitlement;
  const grantDays = (dayCount) =>
    api.app.services.entitlements.grantMembership({ email: member.email, dayCount });
  beforeEach(async () => {
    member = await api.signIn();
  });

  it('returns a purchase as verifyPurchase reports it', async () => {
    const expiresAt = '2027-02-01T00:00:00.000Z';
    const { body } = await purchaseMembership(member, expiresAt);
    assert.deepEqual(body.entitlement, {
      active: true,
      productId: 'monthly',
      expiresAt,
      inTrial: true,
    });
  });

  it('refuses a token that verifyPurchase refuses', async () => {
    const response = await member.request('PUT /me/entitlement', { purchaseToken: 'fake:{' });
    assertError(response, 403, 'purchase_rejected');
  });

  it('becomes inactive at expiresAt', async () => {
    await grantDays(7);
    api.nowMs += 7 * MS_PER_DAY;
    assert.equal((await getEntitlement()).active, false);
  });

  it('replaces a purchase with one that expires earlier', async () => {
    await purchaseMembership(member, '2027-02-01T00:00:00.000Z');
    await purchaseMembership(member, '2027-01-01T00:00:00.000Z');
    assert.equal((await getEntitlement()).active, false);
  });

  it('returns a grant that outlasts the purchase', async () => {
    await grantDays(30);
    await purchaseMembership(member, '2027-01-01T00:00:00.000Z');
    assert.equal((await getEntitlement()).expiresAt, '2027-02-05T15:00:00.000Z');
  });

  it('returns a purchase that outlasts the grant', async () => {
    await purchaseMembership(member, '2027-02-01T00:00:00.000Z');
    await grantDays(1);
    assert.equal((await getEntitlement()).productId, 'monthly');
  });

  it('ends a grant when 0 days are granted', async () => {
    await grantDays(30);
    await grantDays(0);
    assert.equal((await getEntitlement()).active, false);
  });

  it('ignores the purchase of another user', async () => {
    await purchaseMembership(await api.signIn('bob@example.com'));
    assert.deepEqual(await getEntitlement(), NO_ENTITLEMENT);
  });
});
