import { useServices } from 'context/ServicesContext';
import { useAction } from 'hooks/useAction';
import { usePermission } from 'hooks/usePermission';
import { Notice } from '../Notice';

const MESSAGES = {
  notifications:
    'Notifications are off. To get a daily reminder, allow them in your phone’s settings.',
  health: 'Health access is off. To sync workouts, allow it in your phone’s settings.',
  camera: 'Camera access is off. To take a profile photo, allow it in your phone’s settings.',
  contacts: 'Contacts access is off. To find friends there, allow it in your phone’s settings.',
};

/** While `permission` is denied, explains how to enable it again. */
export function PermissionNotice({ permission }) {
  const { health, systemSettings } = useServices();
  const [openSettings] = useAction(
    permission === 'health' ? health.openSettings : systemSettings.open,
  );
  if (!usePermission(permission).isDenied) return null;
  return (
    <Notice
      message={MESSAGES[permission]}
      action={{ label: 'Open settings', onPress: openSettings }}
    />
  );
}
