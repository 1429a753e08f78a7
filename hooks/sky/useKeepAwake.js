import { useEffect } from 'react';

import { useServices } from '../useServices';

/** Keeps the screen on while `isActive`. After a failure, the system's own timeout applies. */
export function useKeepAwake(isActive) {
  const { keepAwake } = useServices();
  useEffect(() => {
    if (!isActive) return undefined;
    keepAwake.acquireLock().catch(() => {});
    return () => {
      keepAwake.releaseLock().catch(() => {});
    };
  }, [isActive, keepAwake]);
}
