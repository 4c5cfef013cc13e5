import { STANDARD_WORK_SEC } from '../workout.js';

const PLAN_WORK_SEC = { min: 20, max: 45, step: 5 };
const EASY_RATINGS_PER_RISE = 2;

/**
 * Returns each change of the plan's work time as `{ workSec, isRise, ratingIndex }`, where
 * `ratingIndex` is the index in `effortRatings` that caused it. Null ratings are ignored.
 */
export function listPlanWorkChanges(effortRatings) {
  const { min, max, step } = PLAN_WORK_SEC;
  const changes = [];
  let workSec = STANDARD_WORK_SEC;
  let easyCount = 0;
  effortRatings.forEach((rating, ratingIndex) => {
    if (!rating) return;
    const previousWorkSec = workSec;
    easyCount = rating === 'easy' ? easyCount + 1 : 0;
    if (easyCount === EASY_RATINGS_PER_RISE) {
      workSec = Math.min(max, workSec + step);
      easyCount = 0;
    }
    if (rating === 'hard') workSec = Math.max(min, workSec - step);
    if (workSec !== previousWorkSec) {
      changes.push({ workSec, isRise: workSec > previousWorkSec, ratingIndex });
    }
  });
  return changes;
}

export function calculatePlanWorkSec(effortRatings) {
  return listPlanWorkChanges(effortRatings).at(-1)?.workSec ?? STANDARD_WORK_SEC;
}
