import { MAX_SYNC_BATCH_SIZE, MS_PER_HOUR, addDays, calculateStreak } from '@quickfire/domain';
import { dropRequest, dropResponse } from '../../test/doubles/FakeNetwork';
import { createTestMember, listServerRecords } from '../../test/support/members';
import { openPhone } from '../../test/support/openPhone';
import { buildSessionRecord, buildWorkout } from '../../test/support/records';
import { CURRENT_DATE, installFakeTimers } from '../../test/support/time';
import { syncRecords } from './syncRecords';

let member;
let phone;
let otherPhone;

const listPendingChanges = ({ storage }) => storage.changes.listPendingChanges(MAX_SYNC_BATCH_SIZE);
const listSessions = ({ storage }) =>
  storage.sessions.listLatestSessions({ limit: 1000, offset: 0 });

function saveSession({ storage }, overrides) {
  return storage.sessions.saveEndedSession(buildSessionRecord(overrides), {
    isHealthPending: false,
  });
}

async function syncBothPhones() {
  for (const nextPhone of [phone, otherPhone, phone]) await syncRecords(nextPhone);
}

beforeEach(async () => {
  installFakeTimers();
  member = await createTestMember();
  phone = await openPhone(member);
  otherPhone = await openPhone(member);
});

test('a record edited while its push is in flight stays queued', async () => {
  const {
    services: { network },
    storage,
  } = phone;
  const workout = buildWorkout();
  await storage.workouts.saveWorkout(workout);
  network.interceptRoute('POST /sync', async ({ forwardRequest }) => {
    await storage.workouts.saveWorkout({ ...workout, name: 'Edited' });
    network.interceptRoute('POST /sync', dropRequest);
    return forwardRequest();
  });
  await expect(syncRecords(phone)).rejects.toMatchObject({ code: 'offline' });
  expect(await listPendingChanges(phone)).toMatchObject([{ data: { name: 'Edited' } }]);
});

test('a push that is repeated after a lost response stores the session once', async () => {
  await saveSession(phone);
  phone.services.network.interceptRoute('POST /sync', dropResponse);
  await expect(syncRecords(phone)).rejects.toMatchObject({ code: 'offline' });
  phone.services.network.restoreRoute('POST /sync');
  await syncRecords(phone);
  expect(await listServerRecords(member, 'session')).toHaveLength(1);
  expect(await listPendingChanges(phone)).toEqual([]);
});

describe('a record that the server rejects', () => {
  const invalidWorkout = buildWorkout({ workSec: 999 });

  beforeEach(async () => {
    await phone.storage.workouts.saveWorkout(invalidWorkout);
    await saveSession(phone);
    await syncRecords(phone);
  });

  test('does not block the others', async () => {
    expect(await listServerRecords(member, 'session')).toHaveLength(1);
  });

  test('stays on the phone and leaves the queue', async () => {
    expect(await phone.storage.workouts.listWorkouts()).toEqual([invalidWorkout]);
    expect(await listPendingChanges(phone)).toEqual([]);
  });

  test('is pushed again after an edit', async () => {
    await phone.storage.workouts.saveWorkout({ ...invalidWorkout, workSec: 45 });
    await syncRecords(phone);
    expect(await listServerRecords(member, 'workout')).toMatchObject([{ workSec: 45 }]);
  });
});

test('on equal updatedAt, the version that the server holds wins on both phones', async () => {
  const workout = buildWorkout();
  await phone.storage.workouts.saveWorkout({ ...workout, name: 'Pushed first' });
  await otherPhone.storage.workouts.saveWorkout({ ...workout, name: 'Pushed second' });
  await syncBothPhones();
  expect(await phone.storage.workouts.listWorkouts()).toMatchObject([{ name: 'Pushed first' }]);
  expect(await otherPhone.storage.workouts.listWorkouts()).toMatchObject([
    { name: 'Pushed first' },
  ]);
});

test('an edit on a phone with a slow clock wins over the version that it edited', async () => {
  otherPhone.services.clock.skewMs = -5 * MS_PER_HOUR;
  await syncBothPhones();
  await otherPhone.storage.profiles.saveProfile({ weightKg: 81 });
  await syncBothPhones();
  expect(await phone.storage.profiles.findProfile()).toMatchObject({ weightKg: 81 });
});

test('a deleted workout disappears from the other phone', async () => {
  const workout = buildWorkout();
  await otherPhone.storage.workouts.saveWorkout(workout);
  await syncBothPhones();
  await phone.storage.workouts.deleteWorkout(workout.id);
  await syncBothPhones();
  expect(await otherPhone.storage.workouts.listWorkouts()).toEqual([]);
});

test('sessions on consecutive dates on two offline phones give streak 2 on both', async () => {
  await saveSession(phone, { localDate: addDays(CURRENT_DATE, -1) });
  await saveSession(otherPhone, { localDate: CURRENT_DATE });
  await syncBothPhones();
  for (const syncedPhone of [phone, otherPhone]) {
    const completedDates = (await listSessions(syncedPhone)).map(({ localDate }) => localDate);
    expect(calculateStreak({ completedDates, currentDate: CURRENT_DATE }).current).toBe(2);
  }
});

test('a pull causes no local edit', async () => {
  await member.pushRecords('session', [buildSessionRecord()]);
  await syncRecords(phone);
  expect(await listSessions(phone)).toHaveLength(1);
  expect(await listPendingChanges(phone)).toEqual([]);
});

test('pushes and pulls more records than one batch holds', async () => {
  const sessionCount = MAX_SYNC_BATCH_SIZE + 1;
  for (let index = 0; index < sessionCount; index += 1) await saveSession(phone);
  await syncBothPhones();
  expect(await listSessions(otherPhone)).toHaveLength(sessionCount);
});

test('calls onChangesApplied only for a run that received changes', async () => {
  await syncRecords(phone);
  await syncRecords(phone);
  expect(phone.onChangesApplied).toHaveBeenCalledTimes(1);
});
