import { useTranslation } from 'react-i18next';

import { formatObjectFacts } from '../../localization/objectFacts';
import { formatUnavailableReason } from '../../localization/objectText';
import { computeObjectDetails } from '../../utils/catalog/objectDetails';
import { MINUTE_MS } from '../../utils/math/duration';
import { useClockTimeMs } from '../time/useClockTimeMs';
import { useTimeFormat } from '../time/useTimeFormat';
import { useSatellites } from '../useSatellites';

/** Returns the facts about `skyObject` at `timeMs`, as `{ labelKey: text }` in display order. */
export function useObjectFacts(skyObject, observer, timeMs) {
  const { t } = useTranslation();
  const { orbitalDataStatus } = useSatellites();
  const { formatShortEventTime } = useTimeFormat();
  const realTimeMs = useClockTimeMs(MINUTE_MS);
  const details = computeObjectDetails(skyObject, { observer, timeMs, realTimeMs });
  if (!details) return { position: formatUnavailableReason(t, skyObject, orbitalDataStatus) };
  return formatObjectFacts(t, details, formatShortEventTime);
}
