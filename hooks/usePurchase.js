import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/**
 * Returns `{ purchaseStatus, unlockApp() }`. The status is 'checking', 'unlocked', 'locked',
 * 'purchasing', or 'failed' if the store was unreachable or refused.
 */
export function usePurchase() {
  const { purchases } = useServices();
  const [purchaseStatus, setPurchaseStatus] = useState('checking');

  useEffect(() => {
    purchases.isUnlocked().then(
      (isUnlocked) => setPurchaseStatus(isUnlocked ? 'unlocked' : 'locked'),
      () => setPurchaseStatus('failed')
    );
  }, [purchases]);

  async function unlockApp() {
    setPurchaseStatus('purchasing');
    try {
      // The first check may have failed for someone who has already paid.
      const isUnlocked = (await purchases.isUnlocked()) || (await purchases.purchase());
      setPurchaseStatus(isUnlocked ? 'unlocked' : 'failed');
    } catch {
      setPurchaseStatus('failed');
    }
  }

  return { purchaseStatus, unlockApp };
}
