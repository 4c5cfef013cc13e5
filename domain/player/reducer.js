import { getSessionStatus } from '../session.js';
import { listItemProgress } from './result.js';
import { buildTimeline } from './timeline.js';

const MAX_CUE_DELAY_MS = 1000;

/**
 * Returns a paused Player for `workout`: `{ exercises: [{ id, met, sideSwitch }], workSec,
 * restSec }`. `elapsedMsByPhase` has one entry for each phase begun, so its last entry is the
 * current position. Passing a saved one restores that position.
 */
export function createPlayerState(workout, elapsedMsByPhase = [0]) {
  return {
    workout,
    phases: buildTimeline(workout),
    elapsedMsByPhase,
    status: 'paused',
    clockMs: null,
    nextCueIndex: 0,
    dueCues: [],
  };
}

export function getCurrentPhase({ phases, elapsedMsByPhase }) {
  return phases[elapsedMsByPhase.length - 1];
}

function finishTimeline(state, delayMs) {
  const items = listItemProgress(state);
  const completedItems = items.filter(({ isDone }) => isDone).length;
  const finishCue = {
    kind: 'finish',
    itemIndex: items.length - 1,
    isSpoken: getSessionStatus({ completedItems, totalItems: items.length }) === 'completed',
  };
  return { ...state, status: 'ended', dueCues: delayMs <= MAX_CUE_DELAY_MS ? [finishCue] : [] };
}

function enterNextPhase(state, overflowMs) {
  if (state.elapsedMsByPhase.length === state.phases.length) {
    return finishTimeline(state, overflowMs);
  }
  const elapsedMsByPhase = [...state.elapsedMsByPhase, 0];
  const nextState = { ...state, elapsedMsByPhase, nextCueIndex: 0, dueCues: [] };
  return state.status === 'running' ? addElapsedTime(nextState, overflowMs) : nextState;
}

function addElapsedTime(state, deltaMs) {
  const { cues, durationMs } = getCurrentPhase(state);
  const elapsedMs = state.elapsedMsByPhase.at(-1) + deltaMs;
  const passedCues = cues.slice(state.nextCueIndex).filter(({ offsetMs }) => offsetMs <= elapsedMs);
  const nextState = {
    ...state,
    elapsedMsByPhase: [...state.elapsedMsByPhase.slice(0, -1), Math.min(elapsedMs, durationMs)],
    nextCueIndex: state.nextCueIndex + passedCues.length,
    dueCues: passedCues.filter(({ offsetMs }) => elapsedMs - offsetMs <= MAX_CUE_DELAY_MS),
  };
  return elapsedMs < durationMs ? nextState : enterNextPhase(nextState, elapsedMs - durationMs);
}

/**
 * Applies an action of `type` 'tick', 'pause', 'resume', 'skip' or 'quit' at `clockMs`, a reading
 * of a monotonic clock. The result's `dueCues` holds the cues that this action made due.
 */
export function reducePlayer(previousState, { type, clockMs }) {
  let state = { ...previousState, clockMs, dueCues: [] };
  if (state.status === 'running') state = addElapsedTime(state, clockMs - previousState.clockMs);
  if (state.status === 'ended') return state;

  switch (type) {
    case 'tick':
      return state;
    case 'pause':
      return { ...state, status: 'paused', dueCues: [] };
    case 'resume':
      return state.status === 'paused' ? addElapsedTime({ ...state, status: 'running' }, 0) : state;
    case 'skip':
      // If the displayed phase ran out just before the tap, there is nothing left of it to skip.
      return getCurrentPhase(state) === getCurrentPhase(previousState)
        ? enterNextPhase(state, 0)
        : state;
    case 'quit':
      return { ...state, status: 'ended', dueCues: [] };
    default:
      throw new Error(`Unknown Player action type: ${type}`);
  }
}

/** Returns the monotonic time of the next second boundary or cue of a running Player. */
export function getNextTickMs(state) {
  const elapsedMs = state.elapsedMsByPhase.at(-1);
  const nextSecondMs = (Math.floor(elapsedMs / 1000) + 1) * 1000;
  const nextCueMs = getCurrentPhase(state).cues[state.nextCueIndex]?.offsetMs ?? Infinity;
  return state.clockMs + Math.min(nextSecondMs, nextCueMs) - elapsedMs;
}
