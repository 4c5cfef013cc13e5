import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { MS_PER_DAY } from '@quickfire/domain';
import { assertError } from './test/assertions.js';
import { createConsoleClient } from './test/consoleClient.js';
import { describeApi } from './test/testApi.js';

const ID = randomUUID();
const JSON_HEADERS = { 'content-type': 'application/json' };
const SIGN_IN_ROUTES = ['POST /auth/code', 'POST /auth/verify', 'POST /auth/platform'];
const ROUTES_WITH_BODY = [
  'PATCH /me',
  'PUT /me/avatar',
  'PUT /me/entitlement',
  'POST /sync',
  'POST /friends/requests',
  `PATCH /friends/requests/${ID}`,
  'POST /friends/match',
  'POST /chat',
];
const ROUTES_WITHOUT_BODY = [
  'POST /auth/logout',
  'GET /me',
  'DELETE /me',
  'GET /sync',
  'GET /friends',
  `DELETE /friends/${ID}`,
  'GET /friends/requests',
  `DELETE /friends/requests/${ID}`,
  'GET /leaderboard',
  'GET /chat',
];
const FIELD_NAMES = ['email', 'provider', 'username', 'purchaseToken', 'changes', 'hashes', 'body'];
const MALFORMED_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{"__proto__":{}}',
  ...[null, 1e308, {}, [null]].map((value) =>
    JSON.stringify(Object.fromEntries(FIELD_NAMES.map((name) => [name, value]))),
  ),
];
const MALFORMED_URL_ROUTES = [
  'GET /sync?since=-1',
  'GET /sync?since=1e30',
  'GET /sync?since=abc',
  'GET /sync?since=1&since=2',
  'GET /leaderboard',
  'GET /leaderboard?week=0000-W00',
  'GET /leaderboard?week=9999-W99',
  'GET /chat?before=%00',
  'GET /avatars/%00',
  'GET /avatars/%zz',
  'DELETE /friends/abc',
  'DELETE /friends/requests/abc',
];

describeApi('app', (api) => {
  it('returns 401 on every member route without a valid token', async () => {
    for (const route of [...ROUTES_WITH_BODY, ...ROUTES_WITHOUT_BODY]) {
      for (const headers of [{}, { authorization: 'Bearer unknown' }]) {
        assertError(await api.request(route, undefined, headers), 401, 'unauthorized');
      }
    }
  });

  for (const route of [...SIGN_IN_ROUTES, ...ROUTES_WITH_BODY]) {
    it(`returns 400 for malformed bodies of ${route.replace(ID, ':id')}`, async () => {
      const member = await api.signIn();
      for (const body of MALFORMED_BODIES) {
        assertError(await member.request(route, body, JSON_HEADERS), 400, 'invalid_input');
      }
    });
  }

  for (const route of MALFORMED_URL_ROUTES) {
    it(`returns 400 for ${route}`, async () => {
      const member = await api.signIn();
      assertError(await member.request(route), 400, 'invalid_input');
    });
  }

  it('returns 413 for an oversized body on every route', async () => {
    const member = await api.signIn();
    const body = JSON.stringify('x'.repeat(3 * 1024 * 1024));
    for (const route of [...SIGN_IN_ROUTES, ...ROUTES_WITH_BODY]) {
      assertError(await member.request(route, body, JSON_HEADERS), 413, 'payload_too_large');
    }
  });

  it('returns not_found for an unknown route', async () => {
    assertError(await api.request('GET /unknown'), 404, 'not_found');
  });

  it('hides the details of an unexpected error', async (t) => {
    const member = await api.signIn();
    t.mock.method(api.storage.repositories.friendships, 'listByUser', () =>
      Promise.reject(new Error('Private detail')),
    );
    const { body } = await member.request('GET /friends');
    assert.deepEqual(body, { code: 'internal_error', message: 'Internal server error' });
  });

  it('reports health without a token', async () => {
    assert.equal((await api.request('GET /health')).status, 200);
  });

  it('serves a privacy page that says how to delete an account', async () => {
    assert.match(String((await api.request('GET /privacy')).body), /Delete account/);
  });

  it('deletes expired codes, quota usages and tokens at startup', async () => {
    await api.signIn();
    await api.requestCode('bob@example.com');
    await createConsoleClient(api).signIn();
    api.nowMs += 365 * MS_PER_DAY;
    await api.restart();
    const { signInCodes, quotaUsages, memberTokens, trainerTokens } =
      await api.storage.dumpTables();
    assert.deepEqual([...signInCodes, ...quotaUsages, ...memberTokens, ...trainerTokens], []);
  });

  it('keeps unexpired rows at startup', async () => {
    await api.signIn();
    await api.requestCode('bob@example.com');
    const expectedTables = await api.storage.dumpTables();
    await api.restart();
    assert.deepEqual(await api.storage.dumpTables(), expectedTables);
  });
});
