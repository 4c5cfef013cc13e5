import { openStorage } from 'storage';
import { createTestServices } from '../../test/doubles/createTestServices';
import { buildChange, buildProfile, buildSessionRecord } from '../../test/support/records';
import { installFakeTimers } from '../../test/support/time';
import { writePendingHealthSessions } from './health';

let storage;
let health;

const writePendingSessions = () => writePendingHealthSessions({ storage, health });

async function savePendingSession() {
  const session = buildSessionRecord();
  await storage.sessions.saveEndedSession(session, { isHealthPending: true });
  return session;
}

beforeEach(async () => {
  installFakeTimers();
  const services = createTestServices();
  health = services.health;
  health.status = 'granted';
  storage = await openStorage(services, 'user-id');
  await storage.profiles.saveProfile(buildProfile({ healthSync: true }));
});

test('writes a session once, also after it is rated', async () => {
  const session = await savePendingSession();
  await writePendingSessions();
  await storage.sessions.saveEffort(session.id, 'easy');
  await writePendingSessions();
  expect(health.writtenWorkouts).toEqual([session]);
});

test('never writes a session that another phone recorded', async () => {
  await storage.changes.applyServerChanges([buildChange('session', buildSessionRecord())]);
  await writePendingSessions();
  expect(health.writtenWorkouts).toEqual([]);
});

test('still writes a pending session after the server has returned it in a pull', async () => {
  const session = await savePendingSession();
  await storage.changes.applyServerChanges([buildChange('session', session)]);
  await writePendingSessions();
  expect(health.writtenWorkouts).toEqual([session]);
});

test('a failed write stays pending and does not block the others', async () => {
  await savePendingSession();
  await savePendingSession();
  jest.spyOn(health, 'writeWorkout').mockRejectedValueOnce(new Error('Write failed'));
  await writePendingSessions();
  expect(health.writtenWorkouts).toHaveLength(1);
  expect(await storage.sessions.listHealthPendingSessions()).toHaveLength(1);
});

test('writes nothing without the permission', async () => {
  health.status = 'denied';
  await savePendingSession();
  await writePendingSessions();
  expect(health.writtenWorkouts).toEqual([]);
});

test('writes nothing after healthSync is turned off', async () => {
  await savePendingSession();
  await storage.profiles.saveProfile({ healthSync: false });
  await writePendingSessions();
  expect(health.writtenWorkouts).toEqual([]);
});
