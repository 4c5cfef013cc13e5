import { randomUUID } from 'node:crypto';
import { EFFORT_RATINGS, MS_PER_HOUR } from '@quickfire/domain';
import * as fc from 'fast-check';
import { recordSession } from 'context/player/recordSession';
import { openStorage } from 'storage';
import { dropRequest, dropResponse } from '../../test/doubles/FakeNetwork';
import { createTestMember, listServerRecords } from '../../test/support/members';
import { openPhone } from '../../test/support/openPhone';
import { buildSessionRecord, buildWorkout } from '../../test/support/records';
import { advanceClock, installFakeTimers } from '../../test/support/time';
import { syncRecords } from './syncRecords';

const PHONE_COUNT = 3;
const FAULT_HANDLERS = { dropRequest, dropResponse };

const sortById = (records) => records.toSorted((a, b) => a.id.localeCompare(b.id));
const listSessions = ({ storage }) =>
  storage.sessions.listLatestSessions({ limit: 1000, offset: 0 });

async function syncWithHandler(phone, route, handleRequest) {
  phone.services.network.interceptRoute(route, handleRequest);
  await Promise.allSettled([syncRecords(phone)]);
  phone.services.network.restoreRoute(route);
}

const ACTIONS = {
  async completeSession({ phone: { services, storage }, sessionIds }) {
    const currentDate = services.clock.getLocalDate();
    const session = buildSessionRecord({ localDate: currentDate });
    await recordSession({ storage, session, currentDate });
    sessionIds.push(session.id);
  },
  async rateSession({ phone, effort }) {
    const [session] = await listSessions(phone);
    if (session) await phone.storage.sessions.saveEffort(session.id, effort);
  },
  saveWorkout: ({ phone, workoutId, workSec }) =>
    phone.storage.workouts.saveWorkout(buildWorkout({ id: workoutId, workSec })),
  async deleteWorkout({ phone }) {
    const [workout] = await phone.storage.workouts.listWorkouts();
    if (workout) await phone.storage.workouts.deleteWorkout(workout.id);
  },
  saveProfile: ({ phone, weightKg }) => phone.storage.profiles.saveProfile({ weightKg }),
  syncPhone: ({ phone }) => syncRecords(phone),
  syncAllPhonesInParallel: ({ phones }) => Promise.all(phones.map(syncRecords)),
  syncWithFault: ({ phone, route, faultName }) =>
    syncWithHandler(phone, route, FAULT_HANDLERS[faultName]),
  async restartDuringSync({ phone, route, member }) {
    const { services } = phone;
    await syncWithHandler(phone, route, ({ forwardRequest }) => {
      services.databases.dropConnections();
      return forwardRequest();
    });
    phone.storage = await openStorage(services, member.id);
  },
};

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  // A delay of 0 yields equal updatedAt values on phones with equal clocks.
  delayMs: fc.constantFrom(0, 0, 1, MS_PER_HOUR),
  route: fc.constantFrom('POST /sync', 'GET /sync'),
  faultName: fc.constantFrom(...Object.keys(FAULT_HANDLERS)),
  effort: fc.constantFrom(...EFFORT_RATINGS),
  workoutId: fc.constantFrom(randomUUID(), randomUUID()),
  workSec: fc.integer({ min: 20, max: 60 }),
  weightKg: fc.integer({ min: 30, max: 250 }),
});

const scenarioArbitrary = fc.record({
  skewHoursByPhone: fc.array(fc.constantFrom(0, 0, -7, 5), {
    minLength: PHONE_COUNT,
    maxLength: PHONE_COUNT,
  }),
  steps: fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
});

/** Runs `steps`, then syncs without faults until every phone has seen every push. */
async function runScenario({ skewHoursByPhone, steps }) {
  installFakeTimers();
  const member = await createTestMember();
  const phones = [];
  for (const skewHours of skewHoursByPhone) {
    const phone = await openPhone(member);
    phone.services.clock.skewMs = skewHours * MS_PER_HOUR;
    await syncRecords(phone);
    phones.push(phone);
  }

  const state = { member, phones, sessionIds: [] };
  for (const step of steps) {
    advanceClock(step.delayMs);
    await ACTIONS[step.actionName]({ ...state, ...step, phone: phones[step.phoneIndex] });
  }
  for (const phone of [...phones, ...phones]) await syncRecords(phone);
  return state;
}

test('three phones converge under faults, with no session lost or doubled', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { member, phones, sessionIds } = await runScenario(scenario);

    const [profile] = await listServerRecords(member, 'profile');
    const sessions = sortById(await listServerRecords(member, 'session'));
    const workouts = sortById(await listServerRecords(member, 'workout')).filter(
      ({ deleted }) => !deleted,
    );
    expect(sessions.map(({ id }) => id).sort()).toEqual(sessionIds.sort());
    for (const phone of phones) {
      expect(await phone.storage.profiles.findProfile()).toEqual(profile);
      expect(sortById(await listSessions(phone))).toEqual(sessions);
      expect(sortById(await phone.storage.workouts.listWorkouts())).toEqual(workouts);
      expect(await phone.storage.changes.listPendingChanges(1)).toEqual([]);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
