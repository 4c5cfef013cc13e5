import { MS_PER_MINUTE } from '@quickfire/domain';
import { Mutex } from 'async-mutex';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * MS_PER_MINUTE;

/** Runs `task` one run at a time, and retries a failed run with exponential backoff. */
export function createScheduler(task) {
  const mutex = new Mutex();
  let queuedRun = null;
  let retryTimeoutId = null;
  let failureCount = 0;
  let isStopped = false;

  async function runTask() {
    queuedRun = null;
    clearTimeout(retryTimeoutId);
    try {
      if (!isStopped) await task();
      failureCount = 0;
      return { error: null };
    } catch (error) {
      const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** failureCount);
      failureCount += 1;
      if (!isStopped) retryTimeoutId = setTimeout(requestRun, delayMs);
      return { error };
    }
  }

  /** Resolves with `{ error }` of a run that starts after this call. It never rejects. */
  function requestRun() {
    queuedRun ??= mutex.runExclusive(runTask);
    return queuedRun;
  }

  function stop() {
    isStopped = true;
    clearTimeout(retryTimeoutId);
  }

  return { requestRun, stop };
}
