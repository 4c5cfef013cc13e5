import { getLatestValidDate } from './streak.js';

export const TIERS = ['novice', 'beginner', 'intermediate', 'advanced', 'athlete'];

/** The count that earns each tier, in the order of TIERS. */
export const ACHIEVEMENT_THRESHOLDS = {
  sessions: [1, 10, 50, 100, 250],
  exercises: [10, 25, 50, 100, 200],
  streak: [3, 7, 14, 30, 100],
};

/**
 * Returns all achievements in tier order. `earningSession` is null until one is earned.
 * Each input list holds `{ id, startedAt, localDate }`, oldest first:
 * - `completedSessions`: the completed sessions, at least up to the highest threshold;
 * - `firstSessionPerExercise`: for each exercise ever done, the first session that did it;
 * - `bestStreakSessions`: the first completed session on each of listBestStreakDates's dates.
 */
export function calculateAchievements({
  completedSessions,
  firstSessionPerExercise,
  bestStreakSessions,
  currentDate,
}) {
  const latestValidDate = getLatestValidDate(currentDate);
  // In each list, the session at index n - 1 raised the family's count to n.
  const sessionsByFamily = {
    sessions: completedSessions,
    exercises: firstSessionPerExercise,
    streak: bestStreakSessions.filter(({ localDate }) => localDate <= latestValidDate),
  };
  return TIERS.flatMap((tier, tierIndex) =>
    Object.entries(sessionsByFamily).map(([family, sessions]) => {
      const threshold = ACHIEVEMENT_THRESHOLDS[family][tierIndex];
      return {
        id: `${family}-${tier}`,
        family,
        tier,
        threshold,
        progressCount: Math.min(sessions.length, threshold),
        earningSession: sessions[threshold - 1] ?? null,
      };
    }),
  );
}

/** Returns the earned achievements, newest first, followed by the others, nearest first. */
export function sortAchievementsByRecency(achievements) {
  const getProgressRatio = ({ progressCount, threshold }) => progressCount / threshold;
  const earned = achievements
    .filter(({ earningSession }) => earningSession)
    .sort(
      (a, b) => Date.parse(b.earningSession.startedAt) - Date.parse(a.earningSession.startedAt),
    );
  const unearned = achievements
    .filter(({ earningSession }) => !earningSession)
    .sort((a, b) => getProgressRatio(b) - getProgressRatio(a));
  return [...earned, ...unearned];
}
