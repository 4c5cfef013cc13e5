// A Wednesday. The test server keeps the real time, so the date is far enough ahead for a
// membership that is active on the phone to be active on the server too.
export const CURRENT_DATE = '2099-06-10';

/** Fakes the timers and sets the time to noon UTC on CURRENT_DATE. Real I/O still completes. */
export function installFakeTimers() {
  jest.useFakeTimers({
    now: Date.parse(`${CURRENT_DATE}T12:00:00Z`),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
}

/** Moves the time forward without running a timer, as while the app is suspended. */
export function advanceClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}
