import { expect, listServerRecords, test } from './support/fixtures.js';
import { WORKOUT_FAST_FORWARD_SEC } from './support/Phone.js';

const SECONDS_PER_DAY = 24 * 60 * 60;

test.describe.configure({ timeout: 300_000 });

/** Runs `doWorkout` on alternate phones on each of `dayIndexes`, and ends on the following day. */
async function simulateDays({ member, phones, dayIndexes, doWorkout }) {
  for (const [sessionIndex, dayIndex] of dayIndexes.entries()) {
    const phone = phones[sessionIndex % 2];
    const otherPhone = phones[(sessionIndex + 1) % 2];
    await doWorkout(phone, sessionIndex);
    await phone.tap('Done');
    await expect.poll(() => listServerRecords(member, 'session')).toHaveLength(sessionIndex + 1);

    const gapDayCount = (dayIndexes[sessionIndex + 1] ?? dayIndex + 1) - dayIndex;
    await phone.advanceTime(gapDayCount * SECONDS_PER_DAY - WORKOUT_FAST_FORWARD_SEC);
    await otherPhone.advanceTime(gapDayCount * SECONDS_PER_DAY);
    await otherPhone.returnToForeground();
  }
}

test('a free member’s month with missed days ends with the same streaks after a reinstall', async ({
  addMember,
  openPhone,
}) => {
  const member = await addMember();
  const phones = [await openPhone({ member }), await openPhone({ member })];
  await simulateDays({
    member,
    phones,
    dayIndexes: [0, 1, 2, 3, 12, 28, 29],
    async doWorkout(phone) {
      await phone.startChallenge();
      await phone.finishWorkout();
    },
  });
  const reinstalledPhone = await openPhone({ member });
  await reinstalledPhone.advanceTime(30 * SECONDS_PER_DAY);

  for (const phone of [...phones, reinstalledPhone]) {
    await expect(phone.getControl(/2-day streak, Start$/)).toBeVisible();
    await phone.openTab('Profile');
    await expect(phone.page.getByLabel('Best streak: 4')).toBeVisible();
  }
});

test('a subscriber who finishes a plan on two phones is offered a new one', async ({
  addMember,
  openPhone,
}) => {
  const member = await addMember({ isSubscriber: true });
  const firstPhone = await openPhone({ member });
  await expect.poll(() => listServerRecords(member, 'plan')).toHaveLength(1);
  await simulateDays({
    member,
    phones: [firstPhone, await openPhone({ member })],
    dayIndexes: [...Array(30).keys()],
    async doWorkout(phone, sessionIndex) {
      await phone.tap(new RegExp(`Day ${sessionIndex + 1}:`));
      await phone.startWorkout();
      await phone.finishWorkout();
    },
  });
  await firstPhone.tap(/^Plan complete/);
  await firstPhone.tap('Start a new plan');
  await expect(firstPhone.getControl('Start day 1')).toBeVisible();
});

test('the plan is paused when the membership expires while the app is open', async ({
  addMember,
  openPhone,
}) => {
  const phone = await openPhone({ member: await addMember({ isSubscriber: true }) });
  await phone.getControl('View plan').waitFor();
  await phone.advanceTime(20 * SECONDS_PER_DAY);
  await phone.advanceTime(20 * SECONDS_PER_DAY);
  await expect(phone.getText('Your plan is waiting')).toBeVisible();
});
