import { addDays, getEpochDay } from './dates.js';

// Time zones differ by up to two calendar days. A later date comes from a wrong clock.
const MAX_DAYS_AHEAD = 2;

/** Returns each distinct valid date in order, with the length of the streak that ends on it. */
export function listStreakDays({ completedDates, currentDate }) {
  const latestValidDate = addDays(currentDate, MAX_DAYS_AHEAD);
  const dates = [...new Set(completedDates)].filter((date) => date <= latestValidDate).sort();
  let previousEpochDay = -Infinity;
  let streakLength = 0;
  return dates.map((localDate) => {
    const epochDay = getEpochDay(localDate);
    streakLength = epochDay === previousEpochDay + 1 ? streakLength + 1 : 1;
    previousEpochDay = epochDay;
    return { localDate, streakLength };
  });
}

export function calculateStreak({ completedDates, currentDate }) {
  const streakDays = listStreakDays({ completedDates, currentDate });
  if (streakDays.length === 0) return { current: 0, best: 0, lastDay: null };
  const { localDate: lastDay, streakLength } = streakDays.at(-1);
  return {
    current: lastDay >= addDays(currentDate, -1) ? streakLength : 0,
    best: streakDays.reduce((best, day) => Math.max(best, day.streakLength), 0),
    lastDay,
  };
}
