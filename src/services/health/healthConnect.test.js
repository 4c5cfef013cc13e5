import {
  getGrantedPermissions,
  getSdkStatus,
  insertRecords,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { createHealthConnect } from './healthConnect';

jest.mock('react-native-health-connect', () => ({
  ExerciseType: { HIGH_INTENSITY_INTERVAL_TRAINING: 36 },
  RecordingMethod: { RECORDING_METHOD_ACTIVELY_RECORDED: 1 },
  SdkAvailabilityStatus: { SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2, SDK_AVAILABLE: 3 },
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: async () => true,
  insertRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const SESSION_PERMISSION = { accessType: 'write', recordType: 'ExerciseSession' };
const CALORIES_PERMISSION = { accessType: 'write', recordType: 'ActiveCaloriesBurned' };
const workout = {
  id: 'session-1',
  workoutName: 'The Classic',
  startedAt: '2027-01-08T07:00:00.000Z',
  durationSec: 470,
  kcal: 64,
};
let health;

const listInsertedRecords = () => insertRecords.mock.calls.flat(2);

beforeEach(() => {
  jest.resetAllMocks();
  getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_AVAILABLE);
  getGrantedPermissions.mockResolvedValue([SESSION_PERMISSION, CALORIES_PERMISSION]);
  health = createHealthConnect({ clock: { getNowMs: () => 1000 } });
});

test('the permission is unavailable while Health Connect needs an update', async () => {
  getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED);
  expect(await health.getPermission()).toBe('unavailable');
});

test('the permission is undetermined before a request', async () => {
  getGrantedPermissions.mockResolvedValue([]);
  expect(await health.getPermission()).toBe('undetermined');
});

test('requests write access only', async () => {
  await health.requestPermission();
  expect(requestPermission).toHaveBeenCalledWith([SESSION_PERMISSION, CALORIES_PERMISSION]);
});

test('a refused request resolves to denied', async () => {
  getGrantedPermissions.mockResolvedValue([]);
  expect(await health.requestPermission()).toBe('denied');
});

test('a grant in the system settings overrides a refusal', async () => {
  getGrantedPermissions.mockResolvedValueOnce([]);
  await health.requestPermission();
  expect(await health.getPermission()).toBe('granted');
});

test('writes the session and its calories in separate calls', async () => {
  await health.writeWorkout(workout);
  const interval = { startTime: workout.startedAt, endTime: '2027-01-08T07:07:50.000Z' };
  const energy = { value: 64, unit: 'kilocalories' };
  expect(insertRecords.mock.calls).toMatchObject([
    [[{ recordType: 'ExerciseSession', exerciseType: 36, title: 'The Classic', ...interval }]],
    [[{ recordType: 'ActiveCaloriesBurned', energy, ...interval }]],
  ]);
});

test('derives each clientRecordId from the workout id and the record type', async () => {
  await health.writeWorkout(workout);
  expect(listInsertedRecords().map(({ metadata }) => metadata.clientRecordId)).toEqual([
    'session-1:ExerciseSession',
    'session-1:ActiveCaloriesBurned',
  ]);
});

test('omits the calories when only that type is refused', async () => {
  getGrantedPermissions.mockResolvedValue([SESSION_PERMISSION]);
  await health.writeWorkout(workout);
  expect(listInsertedRecords()).toMatchObject([{ recordType: 'ExerciseSession' }]);
});

test('writeWorkout rejects when the calories cannot be written', async () => {
  insertRecords.mockResolvedValueOnce(['record-1']).mockRejectedValueOnce(new Error('Rate limit'));
  await expect(health.writeWorkout(workout)).rejects.toThrow('Rate limit');
});
