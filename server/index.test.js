import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, before, describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { assertError } from './test/assertions.js';
import { createPurchaseToken } from './test/memberActions.js';
import { startProductionServer } from './test/productionServer.js';
import { REJECTED_RECIPIENT, signInByMail, startSmtpInbox } from './test/smtpInbox.js';
import { createTestDatabase, runDuringOutage } from './test/testDatabase.js';

const GRANT_COMMAND_PATH = fileURLToPath(new URL('commands/grantMembership.js', import.meta.url));

describe('production entry point', () => {
  let database, inbox, server;

  const startServer = (environment) =>
    startProductionServer({
      DATABASE_URL: database.databaseUrl,
      SMTP_URL: inbox.smtpUrl,
      ...environment,
    });
  const signIn = (email) => signInByMail({ server, inbox, email });
  const runGrantCommand = (...commandArguments) =>
    promisify(execFile)(process.execPath, [GRANT_COMMAND_PATH, ...commandArguments], {
      env: { ...process.env, DATABASE_URL: database.databaseUrl },
    });

  before(async () => {
    database = await createTestDatabase();
    inbox = await startSmtpInbox();
    server = await startServer();
  });

  after(async () => {
    await server?.stop();
    await inbox?.close();
    await database?.dropDatabase();
  });

  it('signs in with a code received over SMTP', async () => {
    const { token } = await signIn('ada@example.com');
    assert.equal((await server.request('GET /me', { token })).body.user.email, 'ada@example.com');
  });

  it('returns mail_unavailable when the SMTP server refuses the mail', async () => {
    const payload = { email: REJECTED_RECIPIENT };
    assertError(await server.request('POST /auth/code', { payload }), 503, 'mail_unavailable');
  });

  it('has no dev routes', async () => {
    for (const route of [
      'POST /dev/login',
      'GET /dev/code',
      'GET /dev/switches',
      'PATCH /dev/switches',
    ]) {
      assertError(await server.request(route), 404, 'not_found');
    }
  });

  it('has no test login with a fixed code', async () => {
    for (const code of ['000000', '123456']) {
      const payload = { email: 'trainer@example.com', code };
      assertError(await server.request('POST /auth/verify', { payload }), 400, 'invalid_code');
    }
  });

  it('refuses a purchase token of FakeBilling', async () => {
    const { token } = await signIn('bob@example.com');
    const payload = { purchaseToken: createPurchaseToken('2099-01-01T00:00:00.000Z') };
    const response = await server.request('PUT /me/entitlement', { token, payload });
    assertError(response, 403, 'purchase_rejected');
  });

  it('activates a membership through the grant command', async () => {
    const { token } = await signIn('cleo@example.com');
    await runGrantCommand('Cleo@Example.com', '30');
    assert.equal((await server.request('GET /me', { token })).body.entitlement.active, true);
  });

  it('fails the grant command for an unknown address', async () => {
    await assert.rejects(runGrantCommand('nobody@example.com', '30'), /No such user/);
  });

  it('prints the usage of the grant command for invalid days', async () => {
    await assert.rejects(runGrantCommand('cleo@example.com', 'month'), /Usage/);
  });

  it('returns 503 from /health during a database outage', async () => {
    const response = await runDuringOutage(database.databaseUrl, () =>
      server.request('GET /health'),
    );
    assertError(response, 503, 'storage_unavailable');
  });

  it('serves requests again after a database outage', async () => {
    const { token } = await signIn('dana@example.com');
    await runDuringOutage(database.databaseUrl, () => server.request('GET /me', { token }));
    assert.equal((await server.request('GET /me', { token })).status, 200);
  });

  it('accepts a token that another instance issued', async (t) => {
    const otherServer = await startServer();
    t.after(otherServer.stop);
    const { token } = await signIn('eve@example.com');
    assert.equal((await otherServer.request('GET /me', { token })).status, 200);
  });

  it('logs requests and failures without codes, tokens or addresses', async (t) => {
    const loggedServer = await startServer();
    t.after(loggedServer.stop);
    const email = 'finn@example.com';
    const { code, token } = await signInByMail({ server: loggedServer, inbox, email });
    await loggedServer.request(`GET /unknown?email=${email}`, { token });
    await loggedServer.request('POST /auth/code', { payload: { email: REJECTED_RECIPIENT } });
    const { output } = await loggedServer.stop();
    assert.match(output, /\/auth\/verify.*SMTP failure/s);
    assert.doesNotMatch(output, new RegExp(`\\b${code}\\b|${token}|@example\\.com|remoteAddress`));
  });

  it('exits with code 0 on SIGTERM', async () => {
    const otherServer = await startServer();
    assert.equal((await otherServer.stop()).exitCode, 0);
  });

  it('exits with the name of a missing setting', async () => {
    await assert.rejects(startServer({ SMTP_URL: '' }), /Exit code 1.*SMTP_URL is not set/s);
  });
});
