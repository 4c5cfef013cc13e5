import { calculatePlanWorkSec, listPlanWorkChanges, selectCurrentPlan } from '@quickfire/domain';

/** Returns the current plan with its progress, `workSec` and `lastWorkChange`, or null. */
export async function loadCurrentPlan({ plans, progress }) {
  const completedPlanDayIds = new Set(await progress.listCompletedPlanDayIds());
  const plan = selectCurrentPlan(await plans.listPlans(), completedPlanDayIds);
  if (!plan) return null;

  const ratings = await progress.listRatingsSince(plan.startDate);
  const efforts = ratings.map(({ effort }) => effort);
  const change = listPlanWorkChanges(efforts).at(-1);
  return {
    ...plan,
    workSec: calculatePlanWorkSec(efforts),
    lastWorkChange: change ? { ...change, localDate: ratings[change.ratingIndex].localDate } : null,
  };
}
