import { useMemo, useSyncExternalStore } from 'react';

import { useIsForeground } from '../useIsForeground';
import { useServices } from '../useServices';

/** Returns a store that reads `clock` on creation and, if `isRunning`, every `intervalMs`. */
function createClockStore(clock, intervalMs, isRunning) {
  let timeMs = clock.getTimeMs();
  return {
    getTimeMs: () => timeMs,
    subscribe(listener) {
      if (!isRunning) return () => {};
      const timer = setInterval(() => {
        timeMs = clock.getTimeMs();
        listener();
      }, intervalMs);
      return () => clearInterval(timer);
    },
  };
}

/** Returns `clock.getTimeMs()`, read every `intervalMs` while `isForeground` and on its change. */
export function useClockTimeMs(intervalMs) {
  const { clock } = useServices();
  const isForeground = useIsForeground();
  const store = useMemo(
    () => createClockStore(clock, intervalMs, isForeground),
    [clock, intervalMs, isForeground]
  );
  return useSyncExternalStore(store.subscribe, store.getTimeMs);
}
