import { MAX_SYNC_BATCH_SIZE } from '@quickfire/domain';
import { openStorage } from 'storage';
import { createTestServices } from '../../../test/doubles/createTestServices';
import {
  buildChange,
  buildPlanInProgress,
  buildProfile,
  buildSessionRecord,
} from '../../../test/support/records';
import { CURRENT_DATE } from '../../../test/support/time';
import { recordSession } from './recordSession';

const ABANDONED_FIELDS = { status: 'abandoned', completedItems: 5 };

let storage;

const storeSession = (session) => recordSession({ storage, session, currentDate: CURRENT_DATE });

async function listPendingData(type) {
  const changes = await storage.changes.listPendingChanges(MAX_SYNC_BATCH_SIZE);
  return changes.filter((change) => change.type === type).map(({ data }) => data);
}

beforeEach(async () => {
  storage = await openStorage(createTestServices(), 'user-id');
  await storage.profiles.saveProfile(buildProfile({ healthSync: true }));
});

test('stores one session when it is repeated', async () => {
  const session = buildSessionRecord();
  await storeSession(session);
  await storeSession(session);
  expect(await listPendingData('session')).toHaveLength(1);
});

test('removes the checkpoint of the running session', async () => {
  await storage.deviceValues.setValue('runningSession', { status: 'ended' });
  await storeSession(buildSessionRecord());
  expect(await storage.deviceValues.getValue('runningSession')).toBeNull();
});

test('queues a streak snapshot for a completed session', async () => {
  await storeSession(buildSessionRecord());
  expect(await listPendingData('streak')).toEqual([{ current: 1, best: 1, lastDay: CURRENT_DATE }]);
});

test('queues no streak snapshot for an abandoned session', async () => {
  await storeSession(buildSessionRecord(ABANDONED_FIELDS));
  expect(await listPendingData('streak')).toEqual([]);
});

test('does not queue an abandoned session for the health store', async () => {
  await storeSession(buildSessionRecord(ABANDONED_FIELDS));
  expect(await storage.sessions.listHealthPendingSessions()).toEqual([]);
});

test('does not queue a session for the health store while healthSync is off', async () => {
  await storage.profiles.saveProfile({ healthSync: false });
  await storeSession(buildSessionRecord());
  expect(await storage.sessions.listHealthPendingSessions()).toEqual([]);
});

test('finishes every active plan when the last day of one is done', async () => {
  const { plans, sessions } = buildPlanInProgress(30);
  const activePlans = [...plans, ...buildPlanInProgress(0).plans];
  await storage.changes.applyServerChanges(activePlans.map((plan) => buildChange('plan', plan)));
  for (const session of sessions) await storeSession(session);
  expect(await storage.plans.listPlans()).toMatchObject([
    { status: 'finished' },
    { status: 'finished' },
  ]);
});
