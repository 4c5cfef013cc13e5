import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPlayerPosition } from './position.js';
import { createPlayerState, getNextTickMs, reducePlayer } from './reducer.js';
import { getPlayerResult } from './result.js';

const READY_SEC = 10;

/** Returns a running Player with a simulated clock, at the start of the ready phase. */
function startPlayer({ itemCount = 12, workSec = 30, restSec = 10, sideSwitch = false } = {}) {
  const exercises = Array.from({ length: itemCount }, (_, index) => ({
    id: `exercise-${index}`,
    met: 8,
    sideSwitch,
  }));
  let state = createPlayerState({ exercises, workSec, restSec });
  let clockMs = 0;
  const cues = [];

  function dispatch(type, delaySec = 0) {
    clockMs += delaySec * 1000;
    state = reducePlayer(state, { type, clockMs });
    cues.push(...state.dueCues.map((cue) => ({ ...cue, timeSec: clockMs / 1000 })));
  }

  function advanceTime(durationSec) {
    const endMs = clockMs + durationSec * 1000;
    while (state.status === 'running' && getNextTickMs(state) <= endMs) {
      dispatch('tick', (getNextTickMs(state) - clockMs) / 1000);
    }
    dispatch('tick', (endMs - clockMs) / 1000);
  }

  dispatch('resume');
  return {
    cues,
    dispatch,
    advanceTime,
    getPosition: () => getPlayerPosition(state),
    getResult: () => getPlayerResult(state, 80),
  };
}

function formatCues(cues) {
  return cues.map(({ kind, timeSec }) => `${kind}@${timeSec}`).join(' ');
}

test('cues of 2 items at 30/10 follow the timeline', () => {
  const player = startPlayer({ itemCount: 2 });
  player.advanceTime(80);
  assert.equal(
    formatCues(player.cues),
    'ready@0 countdown@7 countdown@8 countdown@9 ' +
      'start@10 halfway@25 countdown@37 countdown@38 countdown@39 ' +
      'rest@40 countdown@47 countdown@48 countdown@49 ' +
      'start@50 halfway@65 countdown@77 countdown@78 countdown@79 finish@80',
  );
});

test('with restSec 0, the work phase names the next exercise and no rest cue fires', () => {
  const player = startPlayer({ itemCount: 2, restSec: 0 });
  player.advanceTime(70);
  assert.equal(
    formatCues(player.cues.filter(({ kind }) => kind !== 'countdown')),
    'ready@0 start@10 halfway@25 next@33 start@40 halfway@55 finish@70',
  );
});

test('the halfway cue of an odd workSec fires between second boundaries', () => {
  const player = startPlayer({ workSec: 25 });
  player.advanceTime(30);
  assert.equal(formatCues(player.cues.slice(-1)), 'halfway@22.5');
});

test('durationSec of a full 12-item workout excludes the ready phase', () => {
  const player = startPlayer();
  player.advanceTime(600);
  assert.equal(player.getResult().durationSec, 470);
});

test('a 90 s gap between ticks leads to item 3 with 15 s left', () => {
  const player = startPlayer();
  player.advanceTime(READY_SEC + 5);
  player.dispatch('tick', 90);
  const { itemIndex, remainingSec } = player.getPosition();
  assert.deepEqual({ itemIndex, remainingSec }, { itemIndex: 2, remainingSec: 15 });
});

test('a 90 s gap between ticks leaves no backlog of cues', () => {
  const player = startPlayer();
  player.advanceTime(READY_SEC + 5);
  const earlierCueCount = player.cues.length;
  player.dispatch('tick', 90);
  assert.equal(formatCues(player.cues.slice(earlierCueCount)), 'halfway@105');
});

test('ten pauses, each after 1.5 s of work, count 15 s', () => {
  const player = startPlayer();
  player.advanceTime(READY_SEC);
  for (let pauseCount = 0; pauseCount < 10; pauseCount += 1) {
    player.dispatch('pause', 1.5);
    player.dispatch('resume', 7);
  }
  assert.equal(player.getResult().durationSec, 15);
});

for (const [doneCount, expected] of [
  [9, 'abandoned'],
  [10, 'completed'],
]) {
  test(`quitting with ${doneCount} of 12 done is ${expected}`, () => {
    const player = startPlayer();
    player.advanceTime(doneCount * 40);
    player.dispatch('quit');
    assert.equal(player.getResult().status, expected);
  });
}

test('quitting in the ready phase has no result', () => {
  const player = startPlayer();
  player.dispatch('quit', 9);
  assert.equal(player.getResult(), null);
});

test('skipping every phase is abandoned', () => {
  const player = startPlayer();
  while (player.getPosition().status !== 'ended') player.dispatch('skip', 1);
  assert.equal(player.getResult().status, 'abandoned');
});

test('the seconds of a skipped item count toward calories', () => {
  const player = startPlayer({ itemCount: 1 });
  player.advanceTime(READY_SEC + 22.5);
  player.dispatch('skip');
  assert.equal(player.getResult().kcal, 4);
});

test('a skip that arrives just after the rest ran out keeps the next item', () => {
  const player = startPlayer();
  player.advanceTime(49.5);
  player.dispatch('skip', 0.6);
  assert.equal(player.getPosition().phaseKind, 'work');
});

test('a skip while paused delays the next cue until resume', () => {
  const player = startPlayer();
  player.dispatch('pause', 2);
  player.dispatch('skip', 1);
  player.dispatch('resume', 60);
  assert.equal(formatCues(player.cues), 'ready@0 start@63');
});

test('skippableItemCount is 0 after 2 of 12 items are skipped', () => {
  const player = startPlayer();
  for (let skipCount = 0; skipCount < 5; skipCount += 1) player.dispatch('skip');
  assert.equal(player.getPosition().skippableItemCount, 0);
});

test('a side-switch item paused at 14 s announces one switch, at 15 s of work', () => {
  const player = startPlayer({ sideSwitch: true });
  player.advanceTime(READY_SEC + 14);
  player.dispatch('pause');
  player.dispatch('resume', 100);
  player.advanceTime(16);
  assert.equal(formatCues(player.cues.filter(({ kind }) => kind === 'switch')), 'switch@125');
});

for (const [workedSec, expected] of [
  [14.9, false],
  [15, true],
]) {
  test(`isSecondSide is ${expected} after ${workedSec} s of a side-switch item`, () => {
    const player = startPlayer({ sideSwitch: true });
    player.advanceTime(READY_SEC + workedSec);
    assert.equal(player.getPosition().isSecondSide, expected);
  });
}
