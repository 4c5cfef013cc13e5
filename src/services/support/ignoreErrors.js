/** Returns an async version of `operation` that resolves even when `operation` throws or rejects. */
export function ignoreErrors(operation) {
  return async (...args) => {
    try {
      return await operation(...args);
    } catch {
      return undefined;
    }
  };
}
