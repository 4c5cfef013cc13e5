import { Platform } from 'react-native';
import { createAppleHealth } from './appleHealth';
import { createHealthConnect } from './healthConnect';

/**
 * Both adapters ask for write access only. The permission is 'granted' when workouts may be
 * written; calories are omitted if the member refused only those. `writeWorkout` replaces an
 * earlier write with the same `id`, and rejects on failure.
 */
export const createHealth = Platform.select({
  ios: createAppleHealth,
  default: createHealthConnect,
});
