import { useDeferredValue, useMemo } from 'react';

import { findHighlights } from '../../utils/highlights/findHighlights';
import { SECOND_MS } from '../../utils/math/duration';
import { useClockTimeMs } from '../time/useClockTimeMs';
import { useSatellites } from '../useSatellites';

/** Maximum delay until a finished pass leaves `tonightCards`. A pass can last under 60 s. */
const UPDATE_INTERVAL_MS = 10 * SECOND_MS;

/**
 * Returns the result of `findHighlights` at `useClockTimeMs`. In the first render `timeMs` and the
 * result are null, so that the screen transition starts before the calculation.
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
