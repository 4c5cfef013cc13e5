import assert from 'node:assert/strict';
import { after, before, beforeEach, describe } from 'node:test';
import { parseEmail } from '@quickfire/domain';
import { verifyFakePurchase } from '../../dev/server/fakePurchases.js';
import { createApp } from '../app.js';
import { openMemoryStorage, openPostgresStorage } from './testStorage.js';

export const START_TIME = '2027-01-06T15:00:00.000Z';

const TEST_CONFIG = {
  secretKey: 'a-secret-key-for-the-test-suite-only',
  publicUrl: 'https://api.example.com',
  trustedProxies: [],
  trainerEmails: ['trainer@example.com'],
  signInLimitPerIp: 1000,
  logLevel: 'silent',
};

/** The real app with a manual clock and a recording mailer. */
class TestApi {
  async reset(storage) {
    await storage.clearTables();
    this.storage = storage;
    this.nowMs = Date.parse(START_TIME);
    this.mails = [];
    this.isMailFailing = false;
    await this.restart();
  }

  /** Replaces the app with a new instance on the same storage. */
  async restart(configOverrides) {
    await this.app?.close();
    this.app = createApp({
      repositories: this.storage.repositories,
      mailer: {
        sendSignInCode: async (mail) => {
          if (this.isMailFailing) throw new Error('SMTP failure');
          this.mails.push(mail);
        },
      },
      // An identity token here is the verification result as JSON.
      verifyIdentityToken: async ({ identityToken }) => JSON.parse(identityToken),
      verifyPurchase: verifyFakePurchase,
      clock: { getNowMs: () => this.nowMs },
      config: { ...TEST_CONFIG, ...configOverrides },
    });
    await this.app.ready();
  }

  /** `route` is a method and a path, such as 'GET /me'. */
  async request(route, payload, headers) {
    const [method, url] = route.split(' ');
    const response = await this.app.inject({ method, url, payload, headers });
    const isJson = response.headers['content-type']?.startsWith('application/json');
    const body = isJson ? response.json() : response.rawPayload;
    return { status: response.statusCode, headers: response.headers, body };
  }

  /** Returns the mailed `{ email, code }`. */
  async requestCode(email) {
    assert.equal((await this.request('POST /auth/code', { email })).status, 204);
    return this.mails.findLast((mail) => mail.email === parseEmail(email).email);
  }

  /** Returns the user with its `token`, `isOnboarded`, and a `request` that sends the token. */
  async signIn(email = 'ada@example.com') {
    const { body } = await this.request('POST /auth/verify', await this.requestCode(email));
    const { user, token, isOnboarded } = body;
    const request = (route, payload, headers) =>
      this.request(route, payload, { authorization: `Bearer ${token}`, ...headers });
    return { ...user, token, isOnboarded, request };
  }
}

/** Runs the tests of `defineTests(api)` on both sets of repositories, each on empty storage. */
export function describeApi(title, defineTests) {
  const storageOpeners = { memory: openMemoryStorage, PostgreSQL: openPostgresStorage };
  for (const [storageName, openStorage] of Object.entries(storageOpeners)) {
    describe(`${title} (${storageName})`, () => {
      const api = new TestApi();
      let storage;
      before(async () => {
        storage = await openStorage();
      });
      beforeEach(() => api.reset(storage));
      after(async () => {
        await api.app?.close();
        await storage?.close();
      });
      defineTests(api);
    });
  }
}
