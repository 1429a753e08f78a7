import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';
import { useShowToast } from './useToast';

const PermissionsContext = createContext(null);

function usePermissionState(service) {
  const { t } = useTranslation();
  const { logger } = useServices();
  const showToast = useShowToast();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState('loading');

  // Read `status` whenever `isForeground` becomes true: the system settings can have changed it.
  useEffect(() => {
    if (isForeground) service.getPermission().then(setStatus, () => setStatus('undetermined'));
  }, [isForeground, service]);

  const requestAccess = useCallback(async () => {
    try {
      if (status === 'blocked') await service.openSystemSettings();
      if (status === 'blocked' || status === 'granted') return status;
      const newStatus = await service.requestPermission();
      setStatus(newStatus);
      return newStatus;
    } catch (error) {
      logger.logError('requestAccess', error);
      showToast(t('permissionRequestFailed'));
      return status;
    }
  }, [logger, service, showToast, status, t]);

  return useMemo(() => ({ status, requestAccess }), [status, requestAccess]);
}

/** Provides the `camera` and `location` permission statuses. Only `requestAccess` prompts. */
export function PermissionsProvider({ children }) {
  const { camera, location } = useServices();
  const cameraPermission = usePermissionState(camera);
  const locationPermission = usePermissionState(location);
  const permissions = useMemo(
    () => ({ cameraPermission, locationPermission }),
    [cameraPermission, locationPermission]
  );
  return <PermissionsContext value={permissions}>{children}</PermissionsContext>;
}

/**
 * Returns `{ cameraPermission, locationPermission }`, each `{ status, requestAccess }`.
 * `requestAccess` prompts, or opens the system settings if `status` is 'blocked', and resolves to
 * the status.
 */
export function usePermissions() {
  return useContext(PermissionsContext);
}
