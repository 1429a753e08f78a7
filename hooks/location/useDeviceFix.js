import { useCallback, useEffect, useState } from 'react';

import { DEVICE_FIX_STORE } from '../../utils/storage/deviceFix';
import { useIsForeground } from '../useIsForeground';
import { useServices } from '../useServices';
import { useStoredValue } from '../useStore';

function selectNewerFix(storedFix, fix) {
  return storedFix && storedFix.fixTime >= fix.fixTime ? storedFix : fix;
}

/**
 * Requests the device location on every return to the foreground while `isEnabled`.
 *
 * @returns `{ fix, hasFailed, retryFix }`. `fix` is the latest known one, or null.
 */
export function useDeviceFix(isEnabled) {
  const { location } = useServices();
  const isForeground = useIsForeground();
  const { value: fix, store } = useStoredValue(DEVICE_FIX_STORE);
  const [hasFailed, setHasFailed] = useState(false);

  const requestFix = useCallback(() => {
    // The stored fix is a cache: after a failed write, the value in memory is still used.
    const saveFix = (updater) => store.updateValue(updater).catch(() => {});
    location.getLastKnownFix().then(
      (knownFix) => knownFix && saveFix((storedFix) => selectNewerFix(storedFix, knownFix)),
      // The request for a current fix reports a failure.
      () => {}
    );
    location.getCurrentFix().then(
      (currentFix) => {
        saveFix(() => currentFix);
        setHasFailed(false);
      },
      () => setHasFailed(true)
    );
  }, [location, store]);

  useEffect(() => {
    if (isEnabled && isForeground) requestFix();
  }, [isEnabled, isForeground, requestFix]);

  const retryFix = useCallback(() => {
    setHasFailed(false);
    requestFix();
  }, [requestFix]);

  return { fix: isEnabled ? fix : null, hasFailed: isEnabled && hasFailed, retryFix };
}
