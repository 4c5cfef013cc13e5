import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { MS_PER_HOUR } from '@quickfire/domain';
import { assertError } from '../test/assertions.js';
import { createConsoleClient } from '../test/consoleClient.js';
import { describeApi } from '../test/testApi.js';
import { TOKEN_COOKIE_NAME } from './cookies.js';

describeApi('trainer sign-in', (api) => {
  let client;
  beforeEach(async () => {
    client = createConsoleClient(api);
    await client.openPage('/trainer/sign-in');
  });

  async function assertSignedOut() {
    assert.equal((await client.openPage('/trainer')).headers.location, '/trainer/sign-in');
  }

  it('opens the inbox after a trainer enters the mailed code', async () => {
    await client.signIn();
    assert.match((await client.openPage('/trainer')).body, /<h1>Inbox/);
  });

  it('sets an HttpOnly, SameSite and Secure cookie', async () => {
    const [{ httpOnly, sameSite, secure }] = (await client.signIn()).cookies;
    assert.deepEqual([httpOnly, sameSite, secure], [true, 'Lax', true]);
  });

  it('sends no code to an address outside trainerEmails', async () => {
    await client.submitForm('/trainer/sign-in', { email: 'ada@example.com' });
    assert.deepEqual(api.mails, []);
  });

  it('refuses a code that was requested in the app', async () => {
    await client.submitForm('/trainer/verify', await api.requestCode('trainer@example.com'));
    await assertSignedOut();
  });

  it('refuses the token of a member as its cookie', async () => {
    client.cookies[TOKEN_COOKIE_NAME] = (await api.signIn()).token;
    await assertSignedOut();
  });

  it('does not accept its cookie as a bearer token', async () => {
    await client.signIn();
    const headers = { authorization: `Bearer ${client.cookies[TOKEN_COOKIE_NAME]}` };
    assertError(await api.request('GET /me', undefined, headers), 401, 'unauthorized');
  });

  it('shows a delivery failure beside the field', async () => {
    api.isMailFailing = true;
    const { body } = await client.submitForm('/trainer/sign-in', { email: 'trainer@example.com' });
    assert.match(body, /role="alert">The code couldn’t be sent/);
  });

  it('escapes an invalid address when it shows the form again', async () => {
    const { body } = await client.submitForm('/trainer/sign-in', { email: '"><b>' });
    assert.match(body, /value="&quot;&gt;&lt;b&gt;"/);
  });

  it('limits code requests per IP address', async () => {
    await api.restart({ signInLimitPerIp: 1 });
    await client.submitForm('/trainer/sign-in', { email: 'ada@example.com' });
    const { body } = await client.submitForm('/trainer/sign-in', { email: 'bob@example.com' });
    assert.match(body, /<h1>Too many attempts/);
  });

  it('revokes the token on sign-out', async () => {
    await client.signIn();
    const token = client.cookies[TOKEN_COOKIE_NAME];
    await client.submitForm('/trainer/sign-out');
    client.cookies[TOKEN_COOKIE_NAME] = token;
    await assertSignedOut();
  });

  it('expires the token after 12 hours', async () => {
    await client.signIn();
    api.nowMs += 12 * MS_PER_HOUR;
    await assertSignedOut();
  });

  it('signs out a trainer who is removed from trainerEmails', async () => {
    await client.signIn();
    await api.restart({ trainerEmails: [] });
    await assertSignedOut();
  });
});
