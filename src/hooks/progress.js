import { calculateAchievements, calculateStreak } from '@quickfire/domain';
import { useMemo } from 'react';
import { describeAchievement } from 'catalog/achievements';
import { useCurrentDate, usePreloadedData } from './usePreloadedData';

export function useProgress() {
  return usePreloadedData('progress');
}

/** Returns `{ current, best, lastDay }`. */
export function useStreak() {
  const { completedDates } = useProgress();
  const currentDate = useCurrentDate();
  return useMemo(
    () => calculateStreak({ completedDates, currentDate }),
    [completedDates, currentDate],
  );
}

/** Returns the streak on the session's date, `before` and `after` the session. */
export function useStreakChange({ localDate: currentDate, isFirstOfDate }) {
  const { completedDates } = useProgress();
  return useMemo(() => {
    const after = calculateStreak({ completedDates, currentDate });
    if (!isFirstOfDate) return { before: after, after };
    const otherDates = completedDates.filter((date) => date !== currentDate);
    return { before: calculateStreak({ completedDates: otherDates, currentDate }), after };
  }, [completedDates, currentDate, isFirstOfDate]);
}

export function useAchievements() {
  const progress = useProgress();
  const currentDate = useCurrentDate();
  return useMemo(
    () => calculateAchievements({ ...progress, currentDate }).map(describeAchievement),
    [progress, currentDate],
  );
}
