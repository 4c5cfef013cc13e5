import { useNavigation } from '@react-navigation/native';
import { SectionHeader } from 'components/headers';
import { ListCard } from 'components/ListCard';
import { ListRow } from 'components/ListRow';
import { PermissionNotice } from 'components/settings/PermissionNotice';
import { Toggle } from 'components/Toggle';
import { useServices } from 'context/ServicesContext';
import { formatTimeOfDay } from 'format/dates';
import { useProfile, useSaveProfile } from 'hooks/profile';
import { useAction } from 'hooks/useAction';
import { usePermission } from 'hooks/usePermission';

/** A setting shows as on only where this phone has its permission. */
export function DeviceSection() {
  const navigation = useNavigation();
  const { locale } = useServices();
  const { reminderTime, healthSync } = useProfile();
  const saveProfile = useSaveProfile();
  const notificationPermission = usePermission('notifications');
  const healthPermission = usePermission('health');

  const [setHealthSync] = useAction(async (isOn) => {
    if (!isOn || (await healthPermission.requestPermission()))
      await saveProfile({ healthSync: isOn });
  });

  return (
    <>
      <SectionHeader title="Reminders and health" />
      <ListCard>
        <ListRow
          icon="notifications"
          label="Daily reminder"
          value={
            reminderTime && notificationPermission.isGranted
              ? formatTimeOfDay(reminderTime, locale)
              : 'Off'
          }
          onPress={
            notificationPermission.isAvailable ? () => navigation.navigate('Reminder') : undefined
          }
        />
        {(healthPermission.isAvailable || healthPermission.isDenied) && (
          <ListRow icon="heart" label="Health sync">
            <Toggle
              label="Health sync"
              isOn={healthSync && healthPermission.isGranted}
              onChange={setHealthSync}
            />
          </ListRow>
        )}
      </ListCard>
      <PermissionNotice permission="notifications" />
      <PermissionNotice permission="health" />
    </>
  );
}
