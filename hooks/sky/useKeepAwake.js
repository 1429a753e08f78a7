import { useEffect } from 'react';

import { ignoreLoggedError } from '../../utils/logging/serviceErrors';
import { useServices } from '../useServices';

/** Keeps the screen on while `isActive`. After a failure, the system's own timeout applies. */
export function useKeepAwake(isActive) {
  const { keepAwake } = useServices();
  useEffect(() => {
    if (!isActive) return undefined;
    keepAwake.acquireLock().catch(ignoreLoggedError);
    return () => {
      keepAwake.releaseLock().catch(ignoreLoggedError);
    };
  }, [isActive, keepAwake]);
}
