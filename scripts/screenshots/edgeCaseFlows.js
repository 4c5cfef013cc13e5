import { WORKOUT_LIMITS, createWorkoutItems } from '@quickfire/domain';
import {
  createFriendship,
  createMember,
  requestFriendship,
} from '../../dev/server/sample/members.js';
import { EXERCISES } from '../../src/catalog/exercises/index.js';

export async function captureOfflineStates({ freeMember, openPhone, saveScreenshot }) {
  const setSwitches = (switches) => freeMember.sendRequest('PATCH', '/dev/switches', switches);
  await setSwitches({ isOffline: true });
  const phone = await openPhone({ member: freeMember });
  await phone.getControl('Retry').waitFor();
  await saveScreenshot('first-sync-offline');
  await setSwitches({ isOffline: false });
  await phone.tap('Retry');
  await phone.getControl('Friends', 'tab').waitFor();
  await setSwitches({ isOffline: true });
  await phone.openTab('Friends');
  await saveScreenshot('friends-offline');
  await setSwitches({ isOffline: false, isFailing: true });
  await phone.tap('Retry');
  await saveScreenshot('friends-error');
  await setSwitches({ isFailing: false, isDelayed: true });
  await phone.tap('Retry');
  await saveScreenshot('friends-loading');
  await phone.getText('Better with friends').waitFor();
}

export async function captureLongestNames({ apiUrl, openPhone, saveScreenshot }) {
  const name = 'Wednesday morning mega warm-up marathons';
  const exerciseIds = EXERCISES.toSorted((a, b) => b.name.length - a.name.length)
    .slice(0, WORKOUT_LIMITS.itemCount.max)
    .map(({ id }) => id);
  const member = await createMember(apiUrl, { username: 'maximiliana_wellmann' });
  await member.pushRecords('workout', [
    { name, items: createWorkoutItems(exerciseIds), workSec: 60, restSec: 10, deleted: false },
  ]);
  await createFriendship(member, await createMember(apiUrl, { username: 'bartholomew_workouts' }));
  await requestFriendship(await createMember(apiUrl, { username: 'wilhelmina_marathons' }), member);

  const phone = await openPhone({ member });
  await phone.openTab('Friends');
  await saveScreenshot('long-friends');
  await phone.openTab('Profile');
  await saveScreenshot('long-profile');
  await phone.openTab('Workouts');
  await saveScreenshot('long-workouts');
  await phone.tap(new RegExp(`^${name}`));
  await saveScreenshot('long-preview');
  await phone.tap('Unlock with Plus');
  await phone.tap('Subscribe');
  await phone.startWorkout();
  await phone.page.clock.runFor(12_000);
  await saveScreenshot('long-player');
  await phone.tap('Compact player');
  await saveScreenshot('long-player-compact');
  await phone.finishWorkout();
  await saveScreenshot('long-summary');
}
