import {
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { getWorkoutInterval } from './workoutInterval';

const SESSION_TYPE = 'ExerciseSession';
const CALORIES_TYPE = 'ActiveCaloriesBurned';
const WRITE_PERMISSIONS = [
  { accessType: 'write', recordType: SESSION_TYPE },
  { accessType: 'write', recordType: CALORIES_TYPE },
];

/** Resolves to false if Health Connect is missing or needs an update. */
async function initializeClient() {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function canWriteRecord(type) {
  const permissions = await getGrantedPermissions();
  return permissions.some(
    ({ accessType, recordType }) => accessType === 'write' && recordType === type,
  );
}

export function createHealthConnect({ clock }) {
  // Health Connect lists only granted permissions, so a refusal is known only from a request.
  let hasRequestedPermission = false;

  async function getPermission() {
    if (!(await initializeClient())) return 'unavailable';
    if (await canWriteRecord(SESSION_TYPE)) return 'granted';
    return hasRequestedPermission ? 'denied' : 'undetermined';
  }

  // insertRecords accepts one record type per call, and upserts on clientRecordId.
  function upsertRecord(workout, record) {
    const { startDate, endDate } = getWorkoutInterval(workout);
    const metadata = {
      clientRecordId: `${workout.id}:${record.recordType}`,
      clientRecordVersion: clock.getNowMs(),
      recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
    };
    return insertRecords([
      { ...record, startTime: startDate.toISOString(), endTime: endDate.toISOString(), metadata },
    ]);
  }

  return {
    name: 'Health Connect',

    getPermission,

    async requestPermission() {
      if (!(await initializeClient())) return 'unavailable';
      await requestPermission(WRITE_PERMISSIONS);
      hasRequestedPermission = true;
      return getPermission();
    },

    async writeWorkout(workout) {
      const { id, workoutName, kcal } = workout;
      const permission = await getPermission();
      if (permission !== 'granted') {
        throw new Error(
          `Cannot write workout ${id}: the Health Connect permission is ${permission}`,
        );
      }
      await upsertRecord(workout, {
        recordType: SESSION_TYPE,
        exerciseType: ExerciseType.HIGH_INTENSITY_INTERVAL_TRAINING,
        title: workoutName,
      });
      if (kcal > 0 && (await canWriteRecord(CALORIES_TYPE))) {
        const energy = { value: kcal, unit: 'kilocalories' };
        await upsertRecord(workout, { recordType: CALORIES_TYPE, energy });
      }
    },

    // The settings intent has no handler while Health Connect is not installed.
    async openSettings() {
      if (await initializeClient()) openHealthConnectSettings();
    },
  };
}
