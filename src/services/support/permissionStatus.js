/**
 * Converts an Expo permission response to a permission status. Android reports the `status`
 * 'denied' also while a prompt is still possible, so `canAskAgain` decides.
 */
export function getPermissionStatus({ status, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
