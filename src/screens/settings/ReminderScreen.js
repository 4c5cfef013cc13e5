import { useState } from 'react';
import { ScreenHeader } from 'components/headers';
import { Screen } from 'components/Screen';
import { ScrollContent } from 'components/ScrollContent';
import { PermissionNotice } from 'components/settings/PermissionNotice';
import { DEFAULT_REMINDER_TIME, ReminderCard } from 'components/settings/ReminderCard';
import { Text } from 'components/Text';
import { showErrorToast } from 'components/toast';
import { useProfile, useSaveProfile } from 'hooks/profile';
import { useAction } from 'hooks/useAction';
import { usePermission } from 'hooks/usePermission';

export function ReminderScreen() {
  const { reminderTime } = useProfile();
  const saveProfile = useSaveProfile();
  const { isGranted, requestPermission } = usePermission('notifications');
  const [time, setTime] = useState(reminderTime ?? DEFAULT_REMINDER_TIME);

  const [toggleReminder] = useAction(async (isOn) => {
    if (!isOn || (await requestPermission()))
      await saveProfile({ reminderTime: isOn ? time : null });
  });

  function changeTime(nextTime) {
    setTime(nextTime);
    saveProfile({ reminderTime: nextTime }).catch(showErrorToast);
  }

  return (
    <Screen header={<ScreenHeader title="Reminder" />}>
      <ScrollContent>
        <ReminderCard
          isOn={Boolean(reminderTime) && isGranted}
          time={time}
          onToggle={toggleReminder}
          onTimeChange={changeTime}
        />
        <PermissionNotice permission="notifications" />
        <Text variant="bodySmall" color="onSurfaceMuted" isCentered>
          We stay quiet on days you’ve already worked out.
        </Text>
      </ScrollContent>
    </Screen>
  );
}
