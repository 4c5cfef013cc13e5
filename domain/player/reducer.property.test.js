import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { createPlayerState, reducePlayer } from './reducer.js';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 400 };

const workoutArbitrary = fc.record({
  exercises: fc.array(fc.record({ sideSwitch: fc.boolean() }), { minLength: 1, maxLength: 20 }),
  workSec: fc.integer({ min: 20, max: 60 }),
  restSec: fc.integer({ min: 0, max: 30 }),
});

const actionsArbitrary = fc.array(
  fc.record({
    type: fc.oneof(
      { weight: 4, arbitrary: fc.constant('tick') },
      fc.constantFrom('pause', 'resume', 'resume', 'skip'),
    ),
    delayMs: fc.oneof({ weight: 9, arbitrary: fc.nat(1500) }, fc.nat(45000)),
  }),
  { minLength: 50, maxLength: 300 },
);

/** Returns `{ before, after, delayMs }` for each action, up to the end of the workout. */
function listTransitions(workout, actions) {
  const transitions = [];
  let state = createPlayerState(workout);
  let clockMs = 0;
  for (const { type, delayMs } of [{ type: 'resume', delayMs: 0 }, ...actions]) {
    if (state.status === 'ended') break;
    clockMs += delayMs;
    const after = reducePlayer(state, { type, clockMs });
    transitions.push({ before: state, after, delayMs });
    state = after;
  }
  return transitions;
}

function assertForRandomRuns(assertTransitions) {
  fc.assert(
    fc.property(workoutArbitrary, actionsArbitrary, (workout, actions) =>
      assertTransitions(listTransitions(workout, actions)),
    ),
    PROPERTY_OPTIONS,
  );
}

function sumElapsedMs({ elapsedMsByPhase }) {
  return elapsedMsByPhase.reduce((sum, elapsedMs) => sum + elapsedMs, 0);
}

test('time is conserved: the phases gain exactly the time spent running', () => {
  assertForRandomRuns((transitions) => {
    for (const { before, after, delayMs } of transitions) {
      const gainedMs = sumElapsedMs(after) - sumElapsedMs(before);
      const runningMs = before.status === 'running' ? delayMs : 0;
      if (after.status === 'ended') assert.ok(gainedMs <= runningMs);
      else assert.equal(gainedMs, runningMs);
    }
  });
});

test('no cue fires twice', () => {
  assertForRandomRuns((transitions) => {
    const cueKeys = transitions.flatMap(({ after }) =>
      after.dueCues.map(
        ({ kind, offsetMs }) => `${after.elapsedMsByPhase.length} ${kind} ${offsetMs}`,
      ),
    );
    assert.deepEqual(cueKeys, [...new Set(cueKeys)]);
  });
});

test('no phase runs longer than its duration', () => {
  assertForRandomRuns((transitions) => {
    const { phases, elapsedMsByPhase } = transitions.at(-1).after;
    assert.ok(elapsedMsByPhase.every((elapsedMs, index) => elapsedMs <= phases[index].durationMs));
  });
});
