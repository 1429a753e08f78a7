import { useRef, useState } from 'react';

/** Returns `[isRunning, runTask(task)]`. `runTask` is a no-op while `isRunning` is true. */
export function useExclusiveTask() {
  const [isRunning, setIsRunning] = useState(false);
  // `runTask` can be called again before the render that follows `setIsRunning`.
  const isRunningRef = useRef(false);

  async function runTask(task) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [isRunning, runTask];
}
