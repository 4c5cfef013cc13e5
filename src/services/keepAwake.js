import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { ignoreErrors } from './support/ignoreErrors';

const KEEP_AWAKE_TAG = 'workout';

export function createKeepAwake() {
  return {
    activate: ignoreErrors(() => activateKeepAwakeAsync(KEEP_AWAKE_TAG)),
    deactivate: ignoreErrors(() => deactivateKeepAwake(KEEP_AWAKE_TAG)),
  };
}
