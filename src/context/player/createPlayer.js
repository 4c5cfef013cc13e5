import {
  SESSION_IDLE_TIMEOUT_MS,
  createPlayerState,
  getNextTickMs,
  getPlayerPosition,
  isSessionExpired,
  reducePlayer,
} from '@quickfire/domain';
import { createStore } from 'zustand';
import { findExercise } from 'catalog/exercises';
import { findInstructor } from 'catalog/instructors';
import { createAnnouncer } from './createAnnouncer';
import { buildSessionRecord, createRunningSession } from './runningSession';

const IDLE_STATE = {
  session: null,
  instructor: null,
  position: null,
  caption: null,
  hasSaveFailed: false,
};

/**
 * Drives the domain's Player reducer with the clock and carries out its effects: cues, keep-awake
 * and checkpoints. Both layouts render `store`. `onSessionEnded(session)` stores the result.
 */
export function createPlayer({ services, deviceValues, onSessionEnded }) {
  const { clock, cueAudio, keepAwake } = services;
  const store = createStore(() => ({
    ...IDLE_STATE,
    isMuted: false,
    isReplacingSession: false,
    endedSessionId: null,
  }));
  let playerState = null;
  let announcer = null;
  let timeoutId = null;
  let lastActivityMs = null;
  let pendingSave = null;

  function openSession(session, elapsedMsByPhase) {
    const { exerciseIds, workSec, restSec, instructorId } = session.settings;
    const exercises = exerciseIds.map(findExercise);
    const instructor = findInstructor(instructorId);
    playerState = createPlayerState({ exercises, workSec, restSec }, elapsedMsByPhase);
    announcer = createAnnouncer({ services, instructor, exercises });
    keepAwake.activate();
    cueAudio.start({ audioPackKey: instructor.audioPackKey, onInterruption: pause });
    store.setState({
      session,
      instructor,
      position: getPlayerPosition(playerState),
      caption: announcer.selectLine('pause'),
      endedSessionId: null,
    });
  }

  function releaseResources() {
    clearTimeout(timeoutId);
    cueAudio.stop();
    keepAwake.deactivate();
  }

  function saveCheckpoint() {
    lastActivityMs = clock.getNowMs();
    const { session } = store.getState();
    const { elapsedMsByPhase, status } = playerState;
    // A failed checkpoint only matters after a kill, and the next one replaces it.
    deviceValues
      .setValue('runningSession', { session, elapsedMsByPhase, status, lastActivityMs })
      .catch(() => {});
  }

  async function saveResult() {
    const record = buildSessionRecord(store.getState().session, playerState);
    try {
      if (record) await onSessionEnded(record);
      else await deviceValues.setValue('runningSession', null);
    } catch {
      store.setState({ hasSaveFailed: true });
      return;
    }
    playerState = null;
    store.setState({ ...IDLE_STATE, endedSessionId: record?.id ?? null });
  }

  function scheduleTimeout() {
    clearTimeout(timeoutId);
    if (playerState.status === 'running') {
      const delayMs = getNextTickMs(playerState) - clock.getMonotonicMs();
      timeoutId = setTimeout(() => dispatchAction('tick'), Math.ceil(delayMs));
    } else if (playerState.status === 'paused') {
      const delayMs = lastActivityMs + SESSION_IDLE_TIMEOUT_MS - clock.getNowMs();
      timeoutId = setTimeout(() => dispatchAction('quit'), delayMs);
    }
  }

  function dispatchAction(type) {
    if (!playerState || playerState.status === 'ended') return;
    const previousState = playerState;
    playerState = reducePlayer(previousState, { type, clockMs: clock.getMonotonicMs() });
    const enteredStatus = playerState.status === previousState.status ? null : playerState.status;
    const hasEnteredPhase =
      playerState.elapsedMsByPhase.length > previousState.elapsedMsByPhase.length;

    let { caption } = store.getState();
    if (enteredStatus === 'running') cueAudio.resume();
    if (enteredStatus === 'paused') {
      cueAudio.pause();
      caption = announcer.selectLine('pause');
    }
    for (const cue of playerState.dueCues) {
      caption = announcer.announceCue(cue, store.getState()) ?? caption;
    }

    if (enteredStatus || hasEnteredPhase) saveCheckpoint();
    scheduleTimeout();
    store.setState({ position: getPlayerPosition(playerState), caption });
    if (enteredStatus === 'ended') {
      releaseResources();
      pendingSave = saveResult();
    }
  }

  function pause() {
    dispatchAction('pause');
  }

  async function quit() {
    dispatchAction('quit');
    await pendingSave;
  }

  // Timers do not run while the app is suspended, so the wall clock decides on return.
  async function closeIfExpired() {
    if (playerState?.status !== 'paused') return;
    if (isSessionExpired({ lastActivityMs, nowMs: clock.getNowMs() })) await quit();
    else scheduleTimeout();
  }

  return {
    store,
    pause,
    quit,
    closeIfExpired,
    resume: () => dispatchAction('resume'),
    retrySave: saveResult,

    /** Ends and stores the open session first, if there is one. */
    async start(options) {
      store.setState({ isReplacingSession: true });
      await quit();
      store.setState({ isReplacingSession: false });
      if (playerState) throw new Error('The open session could not be stored');
      openSession(createRunningSession(services, options));
      dispatchAction('resume');
    },

    skip() {
      cueAudio.silence();
      dispatchAction('skip');
    },

    toggleMute() {
      const isMuted = !store.getState().isMuted;
      if (isMuted) cueAudio.silence();
      store.setState({ isMuted });
    },

    /** Reopens, paused, a session that a kill or a sign-out interrupted. */
    async restore() {
      const checkpoint = await deviceValues.getValue('runningSession');
      if (!checkpoint) return;
      lastActivityMs = checkpoint.lastActivityMs;
      openSession(checkpoint.session, checkpoint.elapsedMsByPhase);
      await (checkpoint.status === 'ended' ? quit() : closeIfExpired());
    },

    /** Leaves an open session as a checkpoint for `restore`. */
    async dispose() {
      pause();
      releaseResources();
      await pendingSave;
    },
  };
}
