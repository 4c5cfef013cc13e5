import {
  AuthorizationStatus,
  authorizationStatusFor,
  isHealthDataAvailable,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { getWorkoutInterval } from './workoutInterval';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const ENERGY_TYPE = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const HEALTH_APP_URL = 'x-apple-health://';

function getTypePermission(type) {
  if (!isHealthDataAvailable()) return 'unavailable';
  const status = authorizationStatusFor(type);
  if (status === AuthorizationStatus.sharingAuthorized) return 'granted';
  return status === AuthorizationStatus.sharingDenied ? 'denied' : 'undetermined';
}

export function createAppleHealth({ clock }) {
  return {
    name: 'Apple Health',

    getPermission: async () => getTypePermission(WORKOUT_TYPE),

    async requestPermission() {
      if (!isHealthDataAvailable()) return 'unavailable';
      // The result of requestAuthorization does not reflect the member's choice.
      await requestAuthorization({ toShare: [WORKOUT_TYPE, ENERGY_TYPE] });
      return getTypePermission(WORKOUT_TYPE);
    },

    async writeWorkout({ id, workoutName, startedAt, durationSec, kcal }) {
      const permission = getTypePermission(WORKOUT_TYPE);
      if (permission !== 'granted') {
        throw new Error(`Cannot write workout ${id}: the HealthKit permission is ${permission}`);
      }
      const { startDate, endDate } = getWorkoutInterval({ startedAt, durationSec });
      const includesEnergy = kcal > 0 && getTypePermission(ENERGY_TYPE) === 'granted';
      const energySample = {
        quantityType: ENERGY_TYPE,
        quantity: kcal,
        unit: 'kcal',
        startDate,
        endDate,
      };
      await saveWorkoutSample(
        WorkoutActivityType.highIntensityIntervalTraining,
        includesEnergy ? [energySample] : [],
        startDate,
        endDate,
        includesEnergy ? { energyBurned: kcal } : {},
        // HealthKit replaces a sample with the same HKSyncIdentifier and a lower HKSyncVersion.
        { HKSyncIdentifier: id, HKSyncVersion: clock.getNowMs(), HKWorkoutBrandName: workoutName },
      );
    },

    // Health permissions are managed in the Health app, not on this app's settings page.
    openSettings: () => Linking.openURL(HEALTH_APP_URL).catch(() => Linking.openSettings()),
  };
}
