import { createUsername, expect, listServerRecords, test } from './support/fixtures.js';
import { completeOnboarding, signInByEmail } from './support/signIn.js';

test('a newcomer signs in, onboards, finishes the challenge and has streak 1', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await signInByEmail(phone, `${createUsername()}@example.com`);
  await completeOnboarding(phone);
  await phone.startChallenge();
  await phone.finishWorkout();
  await phone.tap('Done');
  await expect(phone.getControl(/1-day streak, Done today$/)).toBeVisible();
});

test('acceptance check 10: a session completed in airplane mode syncs and is listed once', async ({
  addMember,
  openPhone,
}) => {
  const member = await addMember();
  const phone = await openPhone({ member });
  await phone.setOffline(true);
  await phone.startChallenge();
  await phone.finishWorkout();
  await phone.tap('Done');
  expect(await listServerRecords(member, 'session')).toEqual([]);

  await phone.setOffline(false);
  await expect.poll(() => listServerRecords(member, 'session')).toHaveLength(1);
  await phone.tap('History');
  await expect(phone.page.getByRole('listitem')).toHaveCount(1);
});

test('acceptance check 12: the expanded countdown is over twice as tall as the compact one', async ({
  addMember,
  openPhone,
}) => {
  const phone = await openPhone({ member: await addMember() });
  const getCountdownHeight = async () => (await phone.page.getByRole('timer').boundingBox()).height;
  await phone.startChallenge();
  await phone.tap('Compact player');
  await phone.getControl('Expand player').waitFor();
  const compactHeight = await getCountdownHeight();
  await phone.tap('Expand player');
  await expect.poll(getCountdownHeight).toBeGreaterThan(2 * compactHeight);
});

test('a restart with no server reopens the running session paused', async ({
  addMember,
  openPhone,
}) => {
  const phone = await openPhone({ member: await addMember() });
  await phone.startChallenge();
  await phone.advanceTime(215);
  await phone.tap('Mute');
  await phone.setApiReachable(false);
  await phone.launchApp();
  await expect(phone.getControl('Paused', 'heading')).toBeVisible();
  await expect(phone.getText('6 of 12')).toBeVisible();
});
