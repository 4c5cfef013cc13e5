import { draftWorkout } from './support/builder.js';
import { createUsername, expect, listServerRecords, test } from './support/fixtures.js';
import { completeOnboarding, signInByEmail } from './support/signIn.js';

for (const switchName of ['isDelayed', 'isOffline', 'isFailing']) {
  test(`a workout built and done with double taps while ${switchName} syncs once`, async ({
    addMember,
    openPhone,
    setServerSwitches,
  }) => {
    const member = await addMember();
    const phone = await openPhone({ member, tapCount: 2 });
    await setServerSwitches({ [switchName]: true });
    await draftWorkout(phone, 'Rough Ride');
    await phone.tap('Save');
    await phone.tap(/^Rough Ride,/);
    await phone.startWorkout();
    await phone.finishWorkout();
    await phone.tap('Hard', 'radio');
    await phone.tap('Done');

    await setServerSwitches({ [switchName]: false });
    await phone.launchApp();
    await expect
      .poll(() => listServerRecords(member, 'session'))
      .toMatchObject([{ workoutName: 'Rough Ride', status: 'completed', effort: 'hard' }]);
    expect(await listServerRecords(member, 'workout')).toHaveLength(1);
  });
}

test('sign-in and Onboarding with double taps reach Today', async ({ openPhone }) => {
  const phone = await openPhone({ tapCount: 2 });
  await signInByEmail(phone, `${createUsername()}@example.com`);
  await completeOnboarding(phone);
  await expect(phone.getControl(/0-day streak, Start$/)).toBeVisible();
});

test('a double tap on Skip ends one phase', async ({ addMember, openPhone }) => {
  const phone = await openPhone({ member: await addMember(), tapCount: 2 });
  await phone.startChallenge();
  await phone.advanceTime(12);
  await phone.tap('Skip');
  await expect(phone.getControl('Rest', 'heading')).toBeVisible();
});
