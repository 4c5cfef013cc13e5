import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from 'context/ServicesContext';
import { useProfile } from './profile';
import { useProgress } from './progress';
import { usePermission } from './usePermission';

/** Keeps the phone's reminders in line with the profile, the time zone and completed days. */
export function useReminderSchedule() {
  const { clock, reminders } = useServices();
  const { reminderTime } = useProfile();
  const { isGranted } = usePermission('notifications');
  const { completedDates } = useProgress();

  useEffect(() => {
    async function updateReminders() {
      const currentDate = clock.getLocalDate();
      const skippedDates = completedDates.filter((date) => date >= currentDate);
      try {
        if (!reminderTime) await reminders.cancel();
        else if (isGranted) await reminders.schedule(reminderTime, { skippedDates });
      } catch {
        // The next foreground schedules them again.
      }
    }

    updateReminders();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') updateReminders();
    });
    return () => subscription.remove();
  }, [clock, reminders, reminderTime, isGranted, completedDates]);
}
