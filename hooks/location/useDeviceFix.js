import { useCallback, useEffect, useState } from 'react';

import { isFixExpired, isFixRounded, roundFix, selectNewerFix } from '../../utils/location/fix';
import { ignoreLoggedError } from '../../utils/logging/serviceErrors';
import { MINUTE_MS } from '../../utils/math/duration';
import { DEVICE_FIX_STORE } from '../../utils/storage/deviceFix';
import { useClockTimeMs } from '../time/useClockTimeMs';
import { useIsForeground } from '../useIsForeground';
import { useServices } from '../useServices';
import { useStoredValue } from '../useStore';

/**
 * Returns `{ fix, saveCurrentFix({ lat, lon }), saveLastKnownFix(fix) }`. A current fix keeps its
 * precision in memory only. After a failed write, the value in memory stays in use.
 */
function useLatestFix() {
  const { clock } = useServices();
  const { value: storedFix, store } = useStoredValue(DEVICE_FIX_STORE);
  const [currentFix, setCurrentFix] = useState(null);

  // Migrates a `storedFix` from release 1.0.0, whose `lat` and `lon` are not rounded.
  useEffect(() => {
    if (storedFix && !isFixRounded(storedFix)) store.updateValue(roundFix).catch(ignoreLoggedError);
  }, [store, storedFix]);

  const saveCurrentFix = useCallback(
    ({ lat, lon }) => {
      // `isFixExpired` compares with `clock`, which can differ from the location provider's time.
      const fix = { lat, lon, fixTime: new Date(clock.getTimeMs()).toISOString() };
      setCurrentFix(fix);
      store.updateValue(() => roundFix(fix)).catch(ignoreLoggedError);
    },
    [clock, store]
  );

  const saveLastKnownFix = useCallback(
    (fix) => {
      if (!fix) return;
      store
        .updateValue((previousFix) => selectNewerFix(previousFix, roundFix(fix)))
        .catch(ignoreLoggedError);
    },
    [store]
  );

  return { fix: selectNewerFix(currentFix, storedFix), saveCurrentFix, saveLastKnownFix };
}

/**
 * Requests the device location on every return to the foreground while `isEnabled`.
 *
 * @returns `{ fix, isExpired, hasFailed, retryFix, confirmFix }`. `fix` is the latest one, or null.
 *   `retryFix()` resolves to whether a new fix arrived. `confirmFix()` sets `fix.fixTime` to now.
 */
export function useDeviceFix(isEnabled) {
  const { location } = useServices();
  const isForeground = useIsForeground();
  const timeMs = useClockTimeMs(MINUTE_MS);
  const { fix, saveCurrentFix, saveLastKnownFix } = useLatestFix();
  const [hasFailed, setHasFailed] = useState(false);
  const isExpired = fix !== null && isFixExpired(fix, timeMs);

  const requestFix = useCallback(() => {
    location.getLastKnownFix().then(saveLastKnownFix, ignoreLoggedError);
    return location.getCurrentFix().then(
      (currentFix) => {
        saveCurrentFix(currentFix);
        setHasFailed(false);
        return true;
      },
      () => {
        setHasFailed(true);
        return false;
      }
    );
  }, [location, saveCurrentFix, saveLastKnownFix]);

  // `isExpired` is a dependency so that a fix that expires in the foreground is requested again.
  useEffect(() => {
    if (isEnabled && isForeground) requestFix();
  }, [isEnabled, isExpired, isForeground, requestFix]);

  const retryFix = useCallback(() => {
    setHasFailed(false);
    return requestFix();
  }, [requestFix]);
  const confirmFix = useCallback(() => saveCurrentFix(fix), [fix, saveCurrentFix]);

  return { fix, isExpired, hasFailed, retryFix, confirmFix };
}
