import { formatLocalDate, getEpochDay } from './dates.js';
import { STANDARD_REST_SEC, STANDARD_WORK_SEC, createWorkoutItems } from './workout.js';

export const CHALLENGE_WORKOUT_ID = '00000000-0000-4000-8000-000000000000';

// The order of Klika and Jordan's circuit: total body, lower body, upper body, core.
const STATION_MUSCLE_GROUPS = [['cardio', 'fullBody'], ['legs'], ['upperBody'], ['core']];
const ROUND_COUNT = 3;
const ADVANCED_LEVEL = 3;
const ADVANCED_CANDIDATE_COUNT = 4;

function listCandidates({ exercises, muscleGroups, level }) {
  const candidates = exercises.filter(
    ({ muscleGroup, premium, needsWall, difficulty, hasJumps }) =>
      muscleGroups.includes(muscleGroup) &&
      !premium &&
      !needsWall &&
      difficulty <= level &&
      (level > 1 || !hasJumps),
  );
  if (level < ADVANCED_LEVEL) return candidates;
  return candidates.sort((a, b) => b.difficulty - a.difficulty).slice(0, ADVANCED_CANDIDATE_COUNT);
}

// Reads `permutationIndex` as a mixed-radix number, so that consecutive indexes start with
// different candidates and every ordered selection occurs once in a cycle.
function selectPermutation(candidates, permutationIndex) {
  const remaining = [...candidates];
  let quotient = permutationIndex;
  return Array.from({ length: ROUND_COUNT }, () => {
    const index = quotient % remaining.length;
    quotient = Math.floor(quotient / remaining.length) + index;
    return remaining.splice(index, 1)[0];
  });
}

export function createDailyChallenge({ localDate, level, exercises }) {
  const stations = STATION_MUSCLE_GROUPS.map((muscleGroups) =>
    selectPermutation(listCandidates({ exercises, muscleGroups, level }), getEpochDay(localDate)),
  );
  const exerciseIds = Array.from({ length: ROUND_COUNT }, (_, roundIndex) =>
    stations.map((station) => station[roundIndex].id),
  ).flat();
  return {
    id: CHALLENGE_WORKOUT_ID,
    name: `${formatLocalDate(localDate, 'dddd')} Burn`,
    items: createWorkoutItems(exerciseIds),
    workSec: STANDARD_WORK_SEC,
    restSec: STANDARD_REST_SEC,
    premium: false,
  };
}
