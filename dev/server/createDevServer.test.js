import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, it } from 'node:test';
import { createTestDatabase, queryDatabase } from '../../server/test/testDatabase.js';
import { createDevServer } from './createDevServer.js';

const EMAIL = 'ada@example.com';
const ORIGIN_HEADER = { origin: 'http://localhost:8081' };

describe('dev server', () => {
  let app;
  const postJson = (url, payload) => app.inject({ method: 'POST', url, payload });
  const setSwitches = (payload) => app.inject({ method: 'PATCH', url: '/dev/switches', payload });
  beforeEach(async () => {
    app = await createDevServer();
  });
  afterEach(() => app.close());

  it('signs in without a code at /dev/login', async () => {
    const { token } = (await postJson('/dev/login', { email: EMAIL })).json();
    const response = await app.inject({
      url: '/me',
      headers: { authorization: `Bearer ${token}` },
    });
    assert.equal(response.json().user.email, EMAIL);
  });

  it('returns the latest code of an address at /dev/code', async () => {
    for (const email of [EMAIL, EMAIL, 'bob@example.com']) await postJson('/auth/code', { email });
    const mail = (await app.inject(`/dev/code?email=${EMAIL}`)).json();
    assert.equal((await postJson('/auth/verify', mail)).json().user.email, EMAIL);
  });

  it('returns 404 at /dev/code before any code is sent', async () => {
    assert.equal((await app.inject('/dev/code')).statusCode, 404);
  });

  it('allows a cross-origin PATCH', async () => {
    const headers = { ...ORIGIN_HEADER, 'access-control-request-method': 'PATCH' };
    const response = await app.inject({ method: 'OPTIONS', url: '/me', headers });
    assert.match(response.headers['access-control-allow-methods'], /PATCH/);
  });

  it('lets another origin read a 401', async () => {
    const { statusCode, headers } = await app.inject({ url: '/me', headers: ORIGIN_HEADER });
    assert.deepEqual([statusCode, headers['access-control-allow-origin']], [401, '*']);
  });

  it('returns 500 while isFailing is on', async () => {
    await setSwitches({ isFailing: true });
    assert.equal((await app.inject('/health')).statusCode, 500);
  });

  it('drops the connection while isOffline is on', async () => {
    const baseUrl = await app.listen({ host: '127.0.0.1', port: 0 });
    await setSwitches({ isOffline: true });
    await assert.rejects(fetch(`${baseUrl}/health`));
  });

  it('serves dev routes while every switch is on', async () => {
    const switches = { isDelayed: true, isOffline: true, isFailing: true };
    await setSwitches(switches);
    assert.deepEqual((await app.inject('/dev/switches')).json(), switches);
  });
});

it('migrates and uses the PostgreSQL database at databaseUrl', async (t) => {
  const { databaseUrl, dropDatabase } = await createTestDatabase();
  t.after(dropDatabase);
  const app = await createDevServer({ databaseUrl });
  await app.inject({ method: 'POST', url: '/dev/login', payload: { email: EMAIL } });
  await app.close();
  assert.deepEqual(await queryDatabase(databaseUrl, 'SELECT email FROM users'), [{ email: EMAIL }]);
});
