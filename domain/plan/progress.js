/** Adds `done` to each day, `doneCount`, and `nextDay`, which is null when all days are done. */
function calculatePlanProgress(plan, completedPlanDayIds) {
  const days = plan.days.map((day) => ({ ...day, done: completedPlanDayIds.has(day.id) }));
  return {
    ...plan,
    days,
    doneCount: days.filter(({ done }) => done).length,
    nextDay: days.find(({ done }) => !done) ?? null,
  };
}

/**
 * Returns the plan to show, with its progress, or null if there is none. Sync can yield several
 * active plans: the one with more days done wins, then the lower id. Without an active plan, the
 * result is the latest finished one.
 */
export function selectCurrentPlan(plans, completedPlanDayIds) {
  const listPlansByStatus = (status) =>
    plans
      .filter((plan) => plan.status === status)
      .map((plan) => calculatePlanProgress(plan, completedPlanDayIds))
      .sort((a, b) => b.doneCount - a.doneCount || (a.id < b.id ? -1 : 1));
  const [activePlan] = listPlansByStatus('active');
  if (activePlan) return activePlan;
  const [finishedPlan] = listPlansByStatus('finished')
    .filter(({ nextDay }) => nextDay === null)
    .sort((a, b) => (a.startDate < b.startDate ? 1 : -1));
  return finishedPlan ?? null;
}
