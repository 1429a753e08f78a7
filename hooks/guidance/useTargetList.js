import { useMemo } from 'react';

import { buildTargetSections, computeListConditions } from '../../utils/catalog/targetList';
import { searchTargets } from '../../utils/catalog/targetSearch';
import { MINUTE_MS } from '../../utils/math/duration';
import { useClockTimeMs } from '../time/useClockTimeMs';
import { useChosenTimeMs } from '../time/useSkyTime';
import { useSatellites } from '../useSatellites';

/**
 * Returns `{ rowsBySection, matchingRows, conditions }`, updated every minute. `matchingRows` is
 * the search result for `query`, or null if `query` is blank.
 */
export function useTargetList(observer, query) {
  const { satellites } = useSatellites();
  const realTimeMs = useClockTimeMs(MINUTE_MS);
  const timeMs = useChosenTimeMs() ?? realTimeMs;

  const conditions = useMemo(
    () => computeListConditions({ observer, timeMs, realTimeMs, satellites }),
    [observer, realTimeMs, satellites, timeMs]
  );
  const rowsBySection = useMemo(() => buildTargetSections(conditions), [conditions]);
  const matchingRows = useMemo(
    () => (query.trim() === '' ? null : searchTargets(query, conditions)),
    [conditions, query]
  );
  return { rowsBySection, matchingRows, conditions };
}
