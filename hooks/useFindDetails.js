import { useTranslation } from 'react-i18next';

import { useTimeFormat } from './time/useTimeFormat';
import { useFindSkyObject } from './useSatellites';

/**
 * Returns `{ skyObject, name, time }` of `find`, the last two as display text. `skyObject` is null
 * only for a satellite that is not in the current orbital data.
 */
export function useFindDetails(find) {
  const { t } = useTranslation('objects');
  const { formatFullTime } = useTimeFormat();
  const findSkyObject = useFindSkyObject();
  const skyObject = findSkyObject(find.objectId);
  return {
    skyObject,
    name: find.name ?? skyObject?.name ?? t('types.satellite'),
    time: formatFullTime(Date.parse(find.foundAt)),
  };
}
