import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, parseUsername } from '@quickfire/domain';
import { computeSha256 } from '../crypto.js';
import { assertError, assertNotStored, countParallelStatuses } from '../test/assertions.js';
import { pushChanges } from '../test/memberActions.js';
import { createChange } from '../test/syncChanges.js';
import { describeApi } from '../test/testApi.js';

const EMAIL = 'ada@example.com';

describeApi('e-mail sign-in', (api) => {
  const postCodeRequest = (email = EMAIL, headers) =>
    api.request('POST /auth/code', { email }, headers);
  const verifyCode = (mail) => api.request('POST /auth/verify', mail);
  const verifyWrongCode = ({ email, code }) =>
    verifyCode({ email, code: code === '000000' ? '000001' : '000000' });

  it('gives a new account a valid username', async () => {
    const { username } = await api.signIn();
    assert.deepEqual(parseUsername(username), { username });
  });

  it('does not derive the username from the address', async () => {
    const { username } = await api.signIn('lovelace@example.com');
    assert.doesNotMatch(username, /lovelace/);
  });

  it('treats an address with capitals and spaces as the same account', async () => {
    const { id } = await api.signIn('name@example.com');
    assert.equal((await api.signIn(' Name@Example.COM ')).id, id);
  });

  it('reports isOnboarded once a profile is synced', async () => {
    const member = await api.signIn();
    await pushChanges(member, [createChange('profile', { id: member.id })]);
    assert.deepEqual([member.isOnboarded, (await api.signIn()).isOnboarded], [false, true]);
  });

  it('accepts a code pasted with a space', async () => {
    const { email, code } = await api.requestCode(EMAIL);
    const response = await verifyCode({ email, code: `${code.slice(0, 3)} ${code.slice(3)}` });
    assert.equal(response.status, 200);
  });

  it('refuses an address that contains a mail header', async () => {
    assertError(await postCodeRequest(`${EMAIL}\r\nBcc: bob@example.com`), 400, 'invalid_input');
  });

  it('accepts a code once when it is submitted in parallel', async () => {
    const mail = await api.requestCode(EMAIL);
    assert.deepEqual(await countParallelStatuses(4, () => verifyCode(mail)), { 200: 1, 400: 3 });
  });

  it('refuses a code after 10 minutes', async () => {
    const mail = await api.requestCode(EMAIL);
    api.nowMs += 10 * MS_PER_MINUTE;
    assertError(await verifyCode(mail), 400, 'invalid_code');
  });

  it('refuses a code that was sent to another address', async () => {
    const { code } = await api.requestCode(EMAIL);
    assertError(await verifyCode({ email: 'bob@example.com', code }), 400, 'invalid_code');
  });

  it('accepts the correct code on the fifth attempt', async () => {
    const mail = await api.requestCode(EMAIL);
    await countParallelStatuses(4, () => verifyWrongCode(mail));
    assert.equal((await verifyCode(mail)).status, 200);
  });

  it('refuses the correct code after five parallel wrong attempts', async () => {
    const mail = await api.requestCode(EMAIL);
    await countParallelStatuses(5, () => verifyWrongCode(mail));
    assertError(await verifyCode(mail), 400, 'invalid_code');
  });

  it('replaces the previous code with a new one', async () => {
    const previousMail = await api.requestCode(EMAIL);
    await api.requestCode(EMAIL);
    assertError(await verifyCode(previousMail), 400, 'invalid_code');
  });

  it('stores the code in no recoverable form', async () => {
    const { code } = await api.requestCode(EMAIL);
    await assertNotStored(api.storage, `"${code}"`);
    await assertNotStored(api.storage, computeSha256(code));
  });

  it('does not store an unverified address', async () => {
    await api.requestCode(EMAIL);
    await assertNotStored(api.storage, EMAIL);
  });

  it('sends five codes when more are requested in parallel', async () => {
    assert.deepEqual(await countParallelStatuses(15, () => postCodeRequest()), { 204: 5, 429: 10 });
  });

  it('keeps the address limit across a restart', async () => {
    await countParallelStatuses(5, () => postCodeRequest());
    await api.restart();
    assertError(await postCodeRequest(), 429, 'rate_limited');
  });

  it('sends the time until the address limit resets as Retry-After', async () => {
    await countParallelStatuses(5, () => postCodeRequest());
    api.nowMs += 20 * MS_PER_MINUTE;
    assert.equal((await postCodeRequest()).headers['retry-after'], '2400');
  });

  it('resets the address limit after an hour', async () => {
    await countParallelStatuses(5, () => postCodeRequest());
    api.nowMs += MS_PER_HOUR;
    assert.equal((await postCodeRequest()).status, 204);
  });

  it('limits an IP address whatever X-Forwarded-For it sends', async () => {
    await api.restart({ signInLimitPerIp: 1 });
    await postCodeRequest(EMAIL, { 'x-forwarded-for': '192.0.2.1' });
    const response = await postCodeRequest('bob@example.com', { 'x-forwarded-for': '192.0.2.2' });
    assertError(response, 429, 'rate_limited');
  });

  it('sends Retry-After with the IP address limit', async () => {
    await api.restart({ signInLimitPerIp: 1 });
    await postCodeRequest();
    assert.ok((await postCodeRequest()).headers['retry-after'] > 0);
  });

  it('limits each client of a trusted proxy separately', async () => {
    await api.restart({ signInLimitPerIp: 1, trustedProxies: ['127.0.0.1'] });
    await postCodeRequest(EMAIL, { 'x-forwarded-for': '192.0.2.1' });
    assert.equal((await postCodeRequest(EMAIL, { 'x-forwarded-for': '192.0.2.2' })).status, 204);
  });

  it('returns mail_unavailable when delivery fails', async () => {
    api.isMailFailing = true;
    assertError(await postCodeRequest(), 503, 'mail_unavailable');
  });

  it('does not count failed deliveries against the address limit', async () => {
    api.isMailFailing = true;
    await countParallelStatuses(5, () => postCodeRequest());
    api.isMailFailing = false;
    assert.equal((await postCodeRequest()).status, 204);
  });
});

describeApi('platform sign-in', (api) => {
  const postIdentity = (identity, provider = 'apple') =>
    api.request('POST /auth/platform', { provider, identityToken: JSON.stringify(identity) });
  const signIn = async (verifiedEmail, provider) =>
    (await postIdentity({ subject: 'subject-1', verifiedEmail }, provider)).body.user;

  it('links a verified address to its existing account', async () => {
    const { id } = await api.signIn(EMAIL);
    assert.equal((await signIn(EMAIL)).id, id);
  });

  it('creates an account with a null email when no address is verified', async () => {
    await api.signIn(EMAIL);
    assert.equal((await signIn(null)).email, null);
  });

  it('finds the account by subject when a later token has no address', async () => {
    const { id } = await signIn(EMAIL);
    assert.equal((await signIn(null)).id, id);
  });

  it('keeps equal subjects of different providers apart', async () => {
    assert.notEqual((await signIn(null, 'apple')).id, (await signIn(null, 'google')).id);
  });

  it('creates one account for parallel first sign-ins', async () => {
    const users = await Promise.all([signIn(EMAIL), signIn(EMAIL), signIn(EMAIL, 'google')]);
    assert.equal(new Set(users.map(({ id }) => id)).size, 1);
  });

  it('refuses a token that fails verification', async () => {
    assertError(await postIdentity(null), 400, 'invalid_identity_token');
  });
});

describeApi('bearer tokens', (api) => {
  it('does not store the token', async () => {
    await assertNotStored(api.storage, (await api.signIn()).token);
  });

  it('revokes only the token that signs out', async () => {
    const firstPhone = await api.signIn();
    const secondPhone = await api.signIn();
    await firstPhone.request('POST /auth/logout');
    assertError(await firstPhone.request('GET /me'), 401, 'unauthorized');
    assert.equal((await secondPhone.request('GET /me')).status, 200);
  });

  it('expires a token that is unused for a year', async () => {
    const member = await api.signIn();
    api.nowMs += 365 * MS_PER_DAY;
    assertError(await member.request('GET /me'), 401, 'unauthorized');
  });

  it('extends the expiry of a token that is used', async () => {
    const member = await api.signIn();
    api.nowMs += 300 * MS_PER_DAY;
    await member.request('GET /me');
    api.nowMs += 300 * MS_PER_DAY;
    assert.equal((await member.request('GET /me')).status, 200);
  });
});
