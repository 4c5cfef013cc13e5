import { useRef, useState } from 'react';
import { showErrorToast } from 'components/toast';

/**
 * Returns `[runAction, isRunning]` for an async event handler. A call during a run, such as a
 * double tap, is ignored. A failure goes to `onError`.
 */
export function useAction(action, { onError = showErrorToast } = {}) {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
