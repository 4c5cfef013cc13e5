import { calculateAchievements, calculateStreak } from '@quickfire/domain';
import { useMemo } from 'react';
import { describeAchievement } from 'catalog/achievements';
import { useCurrentDate, usePreloadedData } from './usePreloadedData';

export function useProgress() {
  return usePreloadedData('progress');
}

function calculateStreakOfSessions(sessions, currentDate) {
  const completedDates = sessions.map(({ localDate }) => localDate);
  return {
    ...calculateStreak({ completedDates, currentDate }),
    completedDates: new Set(completedDates),
  };
}

/** Returns `{ current, best, lastDay, completedDates }`. */
export function useStreak() {
  const { firstSessionPerDate } = useProgress();
  const currentDate = useCurrentDate();
  return useMemo(
    () => calculateStreakOfSessions(firstSessionPerDate, currentDate),
    [firstSessionPerDate, currentDate],
  );
}

/** Returns the streak on the session's date, `before` and `after` the session. */
export function useStreakChange({ id: sessionId, localDate }) {
  const { firstSessionPerDate } = useProgress();
  return useMemo(
    () => ({
      before: calculateStreakOfSessions(
        firstSessionPerDate.filter(({ id }) => id !== sessionId),
        localDate,
      ),
      after: calculateStreakOfSessions(firstSessionPerDate, localDate),
    }),
    [firstSessionPerDate, sessionId, localDate],
  );
}

export function useAchievements() {
  const progress = useProgress();
  const currentDate = useCurrentDate();
  return useMemo(
    () => calculateAchievements({ ...progress, currentDate }).map(describeAchievement),
    [progress, currentDate],
  );
}
