import { useMemo } from 'react';

import { computeSunPosition } from '../../utils/catalog/objectPosition';
import { STATION_ID } from '../../utils/catalog/skyObjects';
import { buildTargetList } from '../../utils/catalog/targetList';
import { searchTargets } from '../../utils/catalog/targetSearch';
import { MINUTE_MS } from '../../utils/math/duration';
import { useClockTimeMs } from '../time/useClockTimeMs';
import { useChosenTimeMs } from '../time/useSkyTime';
import { useFindSkyObject } from '../useSatellites';

/** Returns the `rows` that match `query`, and the `conditions` for which they were computed. */
export function useTargetList(observer, query) {
  const findSkyObject = useFindSkyObject();
  const station = findSkyObject(STATION_ID);
  const realTimeMs = useClockTimeMs(MINUTE_MS);
  const timeMs = useChosenTimeMs() ?? realTimeMs;

  const conditions = useMemo(
    () => ({
      observer,
      timeMs,
      realSun: computeSunPosition(observer, realTimeMs),
      isDaytime: computeSunPosition(observer, timeMs).isUp,
    }),
    [observer, realTimeMs, timeMs]
  );
  const allRows = useMemo(() => buildTargetList({ ...conditions, station }), [conditions, station]);
  const rows = useMemo(
    () => searchTargets(query, allRows, conditions),
    [allRows, conditions, query]
  );
  return { rows, conditions, isFiltered: rows !== allRows };
}
