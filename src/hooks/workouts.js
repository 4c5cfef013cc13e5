import { createDailyChallenge } from '@quickfire/domain';
import { useMemo } from 'react';
import { EXERCISES } from 'catalog/exercises';
import { LIBRARY_WORKOUTS, resolveWorkout } from 'catalog/workouts';
import { useAccount } from 'context/AccountContext';
import { getPlanDayWorkout, usePlan } from './plan';
import { useProfile } from './profile';
import { useCurrentDate, usePreloadedData } from './usePreloadedData';

export function useDailyChallenge() {
  const localDate = useCurrentDate();
  const { level } = useProfile();
  return useMemo(
    () => resolveWorkout(createDailyChallenge({ localDate, level, exercises: EXERCISES })),
    [localDate, level],
  );
}

/** A workout with an exercise from a later release stays stored, and appears after the update. */
export function useCustomWorkouts() {
  const workouts = usePreloadedData('workouts');
  return useMemo(
    () => workouts.map(resolveWorkout).filter(({ exercises }) => exercises.every(Boolean)),
    [workouts],
  );
}

/** Returns the challenge, a library or custom workout, or a plan day's; undefined if it is gone. */
export function useWorkout({ workoutId, planDayId }) {
  const challenge = useDailyChallenge();
  const customWorkouts = useCustomWorkouts();
  const plan = usePlan();
  const planDay = plan?.days.find(({ id }) => id === planDayId);
  if (planDay) return getPlanDayWorkout(plan, planDay);
  return [challenge, ...customWorkouts, ...LIBRARY_WORKOUTS].find(({ id }) => id === workoutId);
}

export function useWorkoutActions() {
  const { storage, publishRecordChange } = useAccount();
  return {
    async saveWorkout(workout) {
      await storage.workouts.saveWorkout(workout);
      await publishRecordChange();
    },
    async deleteWorkout(workoutId) {
      await storage.workouts.deleteWorkout(workoutId);
      await publishRecordChange();
    },
  };
}
