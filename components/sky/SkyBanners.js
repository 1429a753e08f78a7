import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStaleLocationWarning } from '../../hooks/location/useStaleLocationWarning';
import { useHiddenSatellitesNote } from '../../hooks/useHiddenSatellitesNote';
import { usePermissions } from '../../hooks/usePermissions';
import { useToast } from '../../hooks/useToast';
import { Banner } from '../Banner';

/**
 * Renders the first `maxCount` applicable banners, in order of priority. `dismissedIds` is not
 * persisted, so a dismissed banner can reappear after a restart.
 */
export function SkyBanners({ sky, hasCameraFailed, maxCount, onAlign }) {
  const { t } = useTranslation('sky', { keyPrefix: 'banners' });
  const { cameraPermission } = usePermissions();
  const staleLocationWarning = useStaleLocationWarning();
  const hiddenSatellitesNote = useHiddenSatellitesNote();
  const toast = useToast();
  const [dismissedIds, setDismissedIds] = useState([]);

  // ToastHost renders `toast` at the position of the banners, so a spacer replaces them.
  if (toast) return <View pointerEvents="none" className="h-11" />;

  const banners = [
    { id: 'noSensors', icon: 'hand-left-outline', isApplicable: sky.isDragMode },
    {
      id: 'calibration',
      icon: 'infinite',
      isApplicable: sky.needsCalibration && !sky.isDragMode,
      action: { label: t('align'), onPress: onAlign },
    },
    { id: 'staleLocation', isApplicable: staleLocationWarning !== null, ...staleLocationWarning },
    {
      id: 'cameraOff',
      icon: 'videocam-off-outline',
      isApplicable: !sky.isDragMode && !['loading', 'granted'].includes(cameraPermission.status),
      action: { label: t('allow'), onPress: cameraPermission.requestAccess },
    },
    { id: 'cameraFailed', icon: 'videocam-off-outline', isApplicable: hasCameraFailed },
    {
      id: 'hiddenSatellites',
      icon: 'rocket-outline',
      isApplicable: hiddenSatellitesNote !== null,
      message: hiddenSatellitesNote,
    },
    { id: 'basicCompass', icon: 'compass-outline', isApplicable: sky.sensorSource === 'compass' },
  ];

  return banners
    .filter(({ id, isApplicable }) => isApplicable && !dismissedIds.includes(id))
    .slice(0, maxCount)
    .map(({ id, icon, message, action }) => (
      <Banner
        key={id}
        icon={icon}
        message={message ?? t(id)}
        action={action}
        onDismiss={() => setDismissedIds([...dismissedIds, id])}
      />
    ));
}
