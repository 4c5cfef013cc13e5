import { ACHIEVEMENT_THRESHOLDS, listBestStreakDates } from '@quickfire/domain';

/** Returns the inputs of the streak and the achievements. It reads a bounded number of sessions. */
export async function loadProgress({ progress }) {
  const completedDates = await progress.listCompletedDates();
  const bestStreakDates = listBestStreakDates(completedDates).slice(
    0,
    ACHIEVEMENT_THRESHOLDS.streak.at(-1),
  );
  return {
    completedDates,
    completedCount: await progress.countCompletedSessions(),
    completedSessions: await progress.listEarliestCompletedSessions(
      ACHIEVEMENT_THRESHOLDS.sessions.at(-1),
    ),
    bestStreakSessions: await progress.listFirstCompletedSessionsOn(bestStreakDates),
    firstSessionPerExercise: await progress.listFirstSessionPerExercise(),
  };
}
