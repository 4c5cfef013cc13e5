import { calculateStreak } from '@quickfire/domain';
import { loadCurrentPlan } from '../account/loadCurrentPlan';

/** Stores an ended `session` and the records that follow from it. Safe to repeat. */
export async function recordSession({ storage, session, currentDate }) {
  const isCompleted = session.status === 'completed';
  const { healthSync } = await storage.profiles.findProfile();
  await storage.sessions.saveEndedSession(session, { isHealthPending: isCompleted && healthSync });
  if (!isCompleted) return;

  const completedDates = await storage.progress.listCompletedDates();
  await storage.streaks.saveStreakSnapshot(calculateStreak({ completedDates, currentDate }));

  const plan = await loadCurrentPlan(storage);
  if (plan?.nextDay === null) await storage.plans.finishActivePlans();
}
