import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useSkyTime } from './time/useSkyTime';
import { useSatellites } from './useSatellites';
import { useSettings } from './useSettings';
import { isElementValid } from '../utils/satellites/orbit';

/** Returns whether none of `satellites` is valid at `chosenTimeMs`. Only a change renders. */
function useIsChosenTimeOutOfRange(satellites) {
  const { subscribe, getChosenTimeMs } = useSkyTime();
  return useSyncExternalStore(subscribe, () => {
    const chosenTimeMs = getChosenTimeMs();
    if (chosenTimeMs === null) return false;
    return !satellites.some(({ orbitalElement }) => isElementValid(orbitalElement, chosenTimeMs));
  });
}

/**
 * Returns the reason why the stored satellites are not drawn, as text. Returns null if they are
 * drawn, if `showSatellites` is off, or if `orbitalDataStatus` is 'missing'.
 */
export function useHiddenSatellitesNote() {
  const { t } = useTranslation();
  const { showSatellites } = useSettings();
  const { satellites, orbitalDataStatus } = useSatellites();
  const isChosenTimeOutOfRange = useIsChosenTimeOutOfRange(satellites);
  if (!showSatellites || orbitalDataStatus === 'missing') return null;
  if (orbitalDataStatus !== 'current') return t(`objects:unavailableReasons.${orbitalDataStatus}`);
  return isChosenTimeOutOfRange ? t('time:noSatellites') : null;
}
