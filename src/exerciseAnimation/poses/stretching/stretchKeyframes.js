const TRANSITION_DURATION_SEC = 1.3;
const HOLD_DURATION_SEC = 3;

/** Returns a loop that moves from `startPose` to `stretchPose`, holds it and returns. */
export function buildStretchKeyframes(startPose, stretchPose) {
  return [
    { ...startPose, durationSec: TRANSITION_DURATION_SEC },
    { ...stretchPose, durationSec: TRANSITION_DURATION_SEC, holdSec: HOLD_DURATION_SEC },
  ];
}
