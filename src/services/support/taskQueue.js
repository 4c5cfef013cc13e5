/** Returns `enqueue(task)`, which runs `task` after all earlier tasks settle and returns its result. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueue(task) {
    const result = lastTask.then(() => task());
    lastTask = result.catch(() => {});
    return result;
  };
}
