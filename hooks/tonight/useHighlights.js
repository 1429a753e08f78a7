import { useDeferredValue, useMemo } from 'react';

import { findHighlights } from '../../utils/highlights/findHighlights';
import { SECOND_MS } from '../../utils/math/duration';
import { useClockTimeMs } from '../time/useClockTimeMs';
import { useSatellites } from '../useSatellites';

/** A pass can last under a minute, and its card must not outlive it by much. */
const UPDATE_INTERVAL_MS = 10 * SECOND_MS;

/**
 * Returns the result of `findHighlights` for the real time. The first render returns null, so that
 * the screen transition starts before the calculation.
 */
export function useHighlights(observer) {
  const { satellites, orbitalDataStatus } = useSatellites();
  const timeMs = useDeferredValue(useClockTimeMs(UPDATE_INTERVAL_MS), null);
  return useMemo(
    () =>
      timeMs === null ? null : findHighlights({ observer, timeMs, satellites, orbitalDataStatus }),
    [observer, orbitalDataStatus, satellites, timeMs]
  );
}
