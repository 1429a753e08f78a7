import { useEffect, useState } from 'react';

import { useIsForeground } from '../useIsForeground';
import { useServices } from '../useServices';
import { useChosenTimeMs } from './useSkyTime';

/**
 * Returns the real time. It is read again every `intervalMs`, on a return to the foreground, and
 * when the optional `refreshKey` changes.
 */
export function useClockTimeMs(intervalMs, refreshKey) {
  const { clock } = useServices();
  const isForeground = useIsForeground();
  const [timeMs, setTimeMs] = useState(clock.getTimeMs);
  const [previous, setPrevious] = useState({ isForeground, refreshKey });
  if (previous.isForeground !== isForeground || previous.refreshKey !== refreshKey) {
    setPrevious({ isForeground, refreshKey });
    setTimeMs(clock.getTimeMs());
  }

  useEffect(() => {
    if (!isForeground) return undefined;
    const timer = setInterval(() => setTimeMs(clock.getTimeMs()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs, isForeground]);

  return timeMs;
}

/** Returns the chosen time, or else the result of `useClockTimeMs`. */
export function useSkyTimeMs(intervalMs, refreshKey) {
  const clockTimeMs = useClockTimeMs(intervalMs, refreshKey);
  return useChosenTimeMs() ?? clockTimeMs;
}
