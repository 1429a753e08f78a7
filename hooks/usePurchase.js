import pTimeout from 'p-timeout';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from './useServices';
import { MINUTE_MS, SECOND_MS } from '../utils/math/duration';

const UNLOCK_CHECK_TIMEOUT_MS = 5 * SECOND_MS;

/** `purchases.purchase` is pending for as long as the store's payment sheet is open. */
const PURCHASE_TIMEOUT_MS = 2 * MINUTE_MS;

function checkUnlocked(purchases) {
  return pTimeout(purchases.isUnlocked(), { milliseconds: UNLOCK_CHECK_TIMEOUT_MS });
}

/**
 * Returns `{ purchaseStatus, unlockApp() }`. `purchaseStatus` is 'checking', 'unlocked', 'locked',
 * 'purchasing', or 'failed' if a `purchases` call rejected, timed out or declined the purchase.
 */
export function usePurchase() {
  const { logger, purchases } = useServices();
  const [purchaseStatus, setPurchaseStatus] = useState('checking');

  const handleError = useCallback(
    (error) => {
      logger.logError('usePurchase', error);
      setPurchaseStatus('failed');
    },
    [logger]
  );

  useEffect(() => {
    checkUnlocked(purchases).then(
      (isUnlocked) => setPurchaseStatus(isUnlocked ? 'unlocked' : 'locked'),
      handleError
    );
  }, [handleError, purchases]);

  async function unlockApp() {
    setPurchaseStatus('purchasing');
    try {
      // Repeat `checkUnlocked`, because an earlier call can have failed for a user who has paid.
      const isUnlocked =
        (await checkUnlocked(purchases)) ||
        (await pTimeout(purchases.purchase(), { milliseconds: PURCHASE_TIMEOUT_MS }));
      setPurchaseStatus(isUnlocked ? 'unlocked' : 'failed');
    } catch (error) {
      handleError(error);
    }
  }

  return { purchaseStatus, unlockApp };
}
