import { addDays, getEpochDay } from './dates.js';

const MAX_DAYS_AHEAD = 2;

/** Time zones differ by up to two calendar days. A later date comes from a wrong clock. */
export function getLatestValidDate(currentDate) {
  return addDays(currentDate, MAX_DAYS_AHEAD);
}

/** Returns each distinct date in order, with the length of the streak that ends on it. */
function listStreakDays(completedDates) {
  let previousEpochDay = -Infinity;
  let streakLength = 0;
  return [...new Set(completedDates)].sort().map((localDate) => {
    const epochDay = getEpochDay(localDate);
    streakLength = epochDay === previousEpochDay + 1 ? streakLength + 1 : 1;
    previousEpochDay = epochDay;
    return { localDate, streakLength };
  });
}

/** The result's element n - 1 is the date on which a streak first reached n days. */
export function listBestStreakDates(completedDates) {
  const dates = [];
  for (const { localDate, streakLength } of listStreakDays(completedDates)) {
    if (streakLength > dates.length) dates.push(localDate);
  }
  return dates;
}

export function calculateStreak({ completedDates, currentDate }) {
  const latestValidDate = getLatestValidDate(currentDate);
  const streakDays = listStreakDays(completedDates.filter((date) => date <= latestValidDate));
  if (streakDays.length === 0) return { current: 0, best: 0, lastDay: null };
  const { localDate: lastDay, streakLength } = streakDays.at(-1);
  return {
    current: lastDay >= addDays(currentDate, -1) ? streakLength : 0,
    best: streakDays.reduce((best, day) => Math.max(best, day.streakLength), 0),
    lastDay,
  };
}
