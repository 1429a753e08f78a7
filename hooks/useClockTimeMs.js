import { useEffect, useState } from 'react';

import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';
import { useChosenTimeMs } from './useSkyTime';

/** Returns the real time, updated every `intervalMs` and on a return to the foreground. */
export function useClockTimeMs(intervalMs) {
  const { clock } = useServices();
  const isForeground = useIsForeground();
  const [reading, setReading] = useState(() => ({ timeMs: clock.getTimeMs(), isForeground }));
  if (reading.isForeground !== isForeground) {
    setReading({ timeMs: clock.getTimeMs(), isForeground });
  }

  useEffect(() => {
    if (!isForeground) return undefined;
    const timer = setInterval(
      () => setReading({ timeMs: clock.getTimeMs(), isForeground }),
      intervalMs
    );
    return () => clearInterval(timer);
  }, [clock, intervalMs, isForeground]);

  return reading.timeMs;
}

/** Returns the chosen time, or else the real time updated every `intervalMs`. */
export function useSkyTimeMs(intervalMs) {
  const clockTimeMs = useClockTimeMs(intervalMs);
  return useChosenTimeMs() ?? clockTimeMs;
}
