import { useMemo, useSyncExternalStore } from 'react';

import { useIsForeground } from '../useIsForeground';
import { useServices } from '../useServices';
import { useChosenTimeMs } from './useSkyTime';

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

/** Returns the real time, read every `intervalMs` in the foreground and on each return to it. */
export function useClockTimeMs(intervalMs) {
  const { clock } = useServices();
  const isForeground = useIsForeground();
  const store = useMemo(
    () => createClockStore(clock, intervalMs, isForeground),
    [clock, intervalMs, isForeground]
  );
  return useSyncExternalStore(store.subscribe, store.getTimeMs);
}

/** Returns the chosen time if one is set, otherwise the result of `useClockTimeMs`. */
export function useSkyTimeMs(intervalMs) {
  const clockTimeMs = useClockTimeMs(intervalMs);
  return useChosenTimeMs() ?? clockTimeMs;
}
