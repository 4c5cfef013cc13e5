import { FEATURES, createPlan, isLocked } from '@quickfire/domain';
import { useEffect, useEffectEvent } from 'react';
import { LIBRARY_WORKOUTS } from 'catalog/workouts';
import { loadCurrentPlan } from 'context/account/loadCurrentPlan';
import { useAccount } from 'context/AccountContext';
import { useServices } from 'context/ServicesContext';
import { useMembership } from './membership';
import { useProfile } from './profile';
import { useAction } from './useAction';
import { usePreloadedData } from './usePreloadedData';

/** Null when the member has no plan. A plan outlives the membership, so check access as well. */
export function usePlan() {
  return usePreloadedData('plan');
}

/**
 * Returns the day's library workout, at the plan's work time. A `workoutId` that only a later
 * release knows resolves to a workout of the plan's goal and level.
 */
export function getPlanDayWorkout(plan, planDay) {
  const workout =
    LIBRARY_WORKOUTS.find(({ id }) => id === planDay.workoutId) ??
    LIBRARY_WORKOUTS.find(({ goal, level }) => goal === plan.goal && level === plan.level);
  return { ...workout, ...FEATURES.plans, workSec: plan.workSec, planDay };
}

export function useStartPlan() {
  const { clock, crypto } = useServices();
  const { storage, publishRecordChange } = useAccount();
  return async function startPlan({ goal, level }) {
    await storage.plans.replaceActivePlans(
      createPlan({
        goal,
        level,
        startDate: clock.getLocalDate(),
        workouts: LIBRARY_WORKOUTS,
        createId: crypto.createId,
      }),
    );
    await publishRecordChange();
  };
}

/** Starts a plan when a member who has none becomes a subscriber. */
export function useAutomaticFirstPlan() {
  const profile = useProfile();
  const plan = usePlan();
  const needsPlan = !isLocked(FEATURES.plans, useMembership()) && plan === null;
  const { storage } = useAccount();
  const startPlan = useStartPlan();
  const [startPlanIfAbsent] = useAction(async () => {
    // A pull in progress may have stored another phone's plan that the query has not read yet.
    if (!(await loadCurrentPlan(storage))) await startPlan(profile);
  });
  const startFirstPlan = useEffectEvent(startPlanIfAbsent);

  useEffect(() => {
    if (needsPlan) startFirstPlan();
  }, [needsPlan]);
}
