import { installFakeTimers } from '../../test/support/time';
import { createScheduler } from './scheduler';

let task;
let scheduler;

/** Runs the next retry and returns its delay. */
async function measureRetryDelaySec() {
  const startMs = Date.now();
  await jest.advanceTimersToNextTimerAsync();
  return (Date.now() - startMs) / 1000;
}

beforeEach(() => {
  installFakeTimers();
  task = jest.fn().mockRejectedValue(new Error('Network Error'));
  scheduler = createScheduler(task);
});

test('requestRun resolves with the error of a failed run', async () => {
  expect(await scheduler.requestRun()).toEqual({ error: new Error('Network Error') });
});

test('doubles the retry delay from 2 s up to 5 minutes', async () => {
  await scheduler.requestRun();
  const delaysSec = [];
  while (delaysSec.length < 10) delaysSec.push(await measureRetryDelaySec());
  expect(delaysSec).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test('a successful run resets the retry delay', async () => {
  await scheduler.requestRun();
  task.mockResolvedValueOnce();
  await scheduler.requestRun();
  await scheduler.requestRun();
  expect(await measureRetryDelaySec()).toBe(2);
});

test('a successful run cancels the pending retry', async () => {
  await scheduler.requestRun();
  task.mockResolvedValueOnce();
  await scheduler.requestRun();
  expect(jest.getTimerCount()).toBe(0);
});

test('requests during a run share one run, which starts after it', async () => {
  task.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(1);
  scheduler.requestRun();
  scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(1);
  expect(task).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(task).toHaveBeenCalledTimes(2);
});

test('runs nothing after stop', async () => {
  await scheduler.requestRun();
  scheduler.stop();
  await jest.runAllTimersAsync();
  await scheduler.requestRun();
  expect(task).toHaveBeenCalledTimes(1);
});
