const READY_DURATION_MS = 10000;
const COUNTDOWN_SECONDS = [3, 2, 1];
// A shorter rest leaves no time to name the next exercise before the countdown, so the preceding
// work phase names it, NEXT_CUE_LEAD_MS before its end.
const MIN_SPOKEN_REST_SEC = 8;
const NEXT_CUE_LEAD_MS = 7000;

function createPhase({ kind, itemIndex, durationMs, cues }) {
  const countdownCues = COUNTDOWN_SECONDS.map((remainingSec) => ({
    kind: 'countdown',
    offsetMs: durationMs - remainingSec * 1000,
    isSpoken: false,
  })).filter(({ offsetMs }) => offsetMs > 0);
  return {
    kind,
    itemIndex,
    durationMs,
    cues: [...cues, ...countdownCues].map((cue) => ({ itemIndex, isSpoken: true, ...cue })),
  };
}

function createWorkPhase({ exercises, workSec, restSec }, itemIndex) {
  const durationMs = workSec * 1000;
  const cues = [
    { kind: 'start', offsetMs: 0 },
    { kind: exercises[itemIndex].sideSwitch ? 'switch' : 'halfway', offsetMs: durationMs / 2 },
  ];
  if (itemIndex < exercises.length - 1 && restSec < MIN_SPOKEN_REST_SEC) {
    cues.push({ kind: 'next', offsetMs: durationMs - NEXT_CUE_LEAD_MS, itemIndex: itemIndex + 1 });
  }
  return createPhase({ kind: 'work', itemIndex, durationMs, cues });
}

function createLeadInPhase({ restSec }, itemIndex) {
  if (itemIndex === 0) {
    const cues = [{ kind: 'ready', offsetMs: 0 }];
    return createPhase({ kind: 'ready', itemIndex, durationMs: READY_DURATION_MS, cues });
  }
  const cues = [{ kind: 'rest', offsetMs: 0, isSpoken: restSec >= MIN_SPOKEN_REST_SEC }];
  return createPhase({ kind: 'rest', itemIndex, durationMs: restSec * 1000, cues });
}

/**
 * Returns the phases of `workout` in order. The `itemIndex` of a ready or rest phase is that of
 * the work phase that follows it. Cues are sorted by `offsetMs` from the start of their phase.
 */
export function buildTimeline(workout) {
  return workout.exercises
    .flatMap((_, index) => [createLeadInPhase(workout, index), createWorkPhase(workout, index)])
    .filter(({ durationMs }) => durationMs > 0);
}
