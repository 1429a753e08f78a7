import { useRef, useState } from 'react';

/**
 * Returns `[isRunning, runTask(task)]`. `runTask` does nothing while an earlier task is running.
 */
export function useExclusiveTask() {
  const [isRunning, setIsRunning] = useState(false);
  // The second tap of a double tap can arrive before the render that disables the button.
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
