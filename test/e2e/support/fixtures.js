import { test as baseTest, expect } from '@playwright/test';
import {
  createMember,
  createUsername,
  listServerRecords,
} from '../../../dev/server/sample/members.js';
import { createTestDatabase } from '../../../server/test/testDatabase.js';
import { Phone } from './Phone.js';
import { startPreviewServers } from './servers.js';

export { createUsername, expect, listServerRecords };

export const test = baseTest.extend({
  // Each worker has its own server, on its own PostgreSQL database.
  urls: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const { databaseUrl, dropDatabase } = await createTestDatabase();
      const { stopServers, ...urls } = await startPreviewServers({ databaseUrl });
      await provide(urls);
      await stopServers();
      await dropDatabase();
    },
    { scope: 'worker' },
  ],

  addMember: ({ urls }, provide) =>
    provide((options) => createMember(urls.apiUrl, { username: createUsername(), ...options })),

  async setServerSwitches({ urls, request }, provide) {
    const setSwitches = (data) => request.patch(`${urls.apiUrl}/dev/switches`, { data });
    await provide(setSwitches);
    await setSwitches({ isDelayed: false, isOffline: false, isFailing: false });
  },

  /** With `member`, the phone starts signed in, on Today. A console error fails the test. */
  async openPhone({ browser, urls }, provide) {
    const phones = [];
    await provide(async (options = {}) => {
      const phone = await Phone.open(browser, { ...urls, reducedMotion: 'reduce', ...options });
      phones.push(phone);
      await phone.launchApp();
      if (options.member) await phone.getControl('Today', 'tab').waitFor();
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(phones.flatMap(({ consoleErrors }) => consoleErrors)).toEqual([]);
  },
});
