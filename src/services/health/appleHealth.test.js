import {
  AuthorizationStatus,
  authorizationStatusFor,
  isHealthDataAvailable,
  requestAuthorization,
  saveWorkoutSample,
} from '@kingstinct/react-native-healthkit';
import { createAppleHealth } from './appleHealth';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  WorkoutActivityType: { highIntensityIntervalTraining: 63 },
  authorizationStatusFor: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  requestAuthorization: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));

const { notDetermined, sharingAuthorized, sharingDenied } = AuthorizationStatus;
const ENERGY_TYPE = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const workout = {
  id: 'session-1',
  workoutName: 'The Classic',
  startedAt: '2027-01-08T07:00:00.000Z',
  durationSec: 470,
  kcal: 64,
};
const clock = { getNowMs: jest.fn() };
const health = createAppleHealth({ clock });

beforeEach(() => {
  jest.resetAllMocks();
  isHealthDataAvailable.mockReturnValue(true);
  requestAuthorization.mockResolvedValue(true);
  authorizationStatusFor.mockReturnValue(sharingAuthorized);
});

test('the permission is unavailable without HealthKit', async () => {
  isHealthDataAvailable.mockReturnValue(false);
  expect(await health.getPermission()).toBe('unavailable');
});

test('the permission is undetermined before a request', async () => {
  authorizationStatusFor.mockReturnValue(notDetermined);
  expect(await health.getPermission()).toBe('undetermined');
});

test('requests write access only', async () => {
  await health.requestPermission();
  expect(requestAuthorization).toHaveBeenCalledWith({
    toShare: ['HKWorkoutTypeIdentifier', ENERGY_TYPE],
  });
});

test('a refused request resolves to denied', async () => {
  authorizationStatusFor.mockReturnValue(sharingDenied);
  expect(await health.requestPermission()).toBe('denied');
});

test('writes an interval workout with its calories', async () => {
  await health.writeWorkout(workout);
  const startDate = new Date('2027-01-08T07:00:00Z');
  const endDate = new Date('2027-01-08T07:07:50Z');
  expect(saveWorkoutSample).toHaveBeenCalledWith(
    63,
    [{ quantityType: ENERGY_TYPE, quantity: 64, unit: 'kcal', startDate, endDate }],
    startDate,
    endDate,
    { energyBurned: 64 },
    expect.anything(),
  );
});

test('omits the energy sample when only that type is denied', async () => {
  authorizationStatusFor.mockImplementation((type) =>
    type === ENERGY_TYPE ? sharingDenied : sharingAuthorized,
  );
  await health.writeWorkout(workout);
  const [, quantities] = saveWorkoutSample.mock.lastCall;
  expect(quantities).toEqual([]);
});

test('a retry has the same sync identifier and a higher version', async () => {
  clock.getNowMs.mockReturnValueOnce(1000).mockReturnValueOnce(2000);
  await health.writeWorkout(workout);
  await health.writeWorkout(workout);
  expect(saveWorkoutSample.mock.calls.map((args) => args.at(-1))).toMatchObject([
    { HKSyncIdentifier: 'session-1', HKSyncVersion: 1000 },
    { HKSyncIdentifier: 'session-1', HKSyncVersion: 2000 },
  ]);
});

test('writeWorkout rejects without the permission', async () => {
  authorizationStatusFor.mockReturnValue(sharingDenied);
  await expect(health.writeWorkout(workout)).rejects.toThrow('permission is denied');
});
