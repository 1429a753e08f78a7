import { useState } from 'react';

import { useObserver } from './useObserver';
import { usePermissions } from '../usePermissions';
import { useUpdateSettings } from '../useSettings';

/**
 * Returns `{ selectDeviceLocation, selectionStatus }`. `selectDeviceLocation()` requests the
 * permission, so call it only from a tap. It sets `locationMode` to 'device', but replaces a manual
 * location only after a fix has arrived. Until then `selectionStatus` is 'locating', 'noPermission'
 * or 'noFix'; otherwise it is null.
 */
export function useDeviceLocationSelection() {
  const updateSettings = useUpdateSettings();
  const { locationPermission } = usePermissions();
  const { observer, retryFix } = useObserver();
  const [selectionStatus, setSelectionStatus] = useState(null);

  async function selectDeviceLocation() {
    if (!observer) {
      updateSettings({ locationMode: 'device' });
      await locationPermission.requestAccess();
      return;
    }
    if ((await locationPermission.requestAccess()) !== 'granted') {
      setSelectionStatus('noPermission');
      return;
    }
    setSelectionStatus('locating');
    const hasFix = await retryFix();
    if (hasFix) updateSettings({ locationMode: 'device' });
    setSelectionStatus(hasFix ? null : 'noFix');
  }

  // 'noPermission' is obsolete once the user has granted the permission in the system settings.
  const isObsolete = selectionStatus === 'noPermission' && locationPermission.status === 'granted';
  return { selectDeviceLocation, selectionStatus: isObsolete ? null : selectionStatus };
}
