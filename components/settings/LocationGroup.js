import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeviceLocationSelection } from '../../hooks/location/useDeviceLocationSelection';
import { useObserver } from '../../hooks/location/useObserver';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { formatCoordinates } from '../../localization/locationText';
import { Banner } from '../Banner';
import { CardGroup } from '../CardGroup';
import { ListRow } from '../ListRow';
import { ToggleRow } from '../ToggleRow';

function formatManualLocation(t, { locationMode, manualLat, manualLon }) {
  const coordinates = formatCoordinates(t, { lat: manualLat, lon: manualLon });
  return locationMode === 'manual' ? coordinates : t('notInUse', { coordinates });
}

/** Returns why the device location is unavailable, or null if there is nothing to report. */
function formatFailure(t, { locationStatus, selectionStatus }) {
  const isFailure = (status) => status === 'noPermission' || status === 'noFix';
  if (isFailure(selectionStatus)) {
    return t('manualLocationKept', { reason: t(`locationFailures.${selectionStatus}`) });
  }
  return isFailure(locationStatus) ? t(`locationFailures.${locationStatus}`) : null;
}

/** The settings card for `locationMode`, `manualLat` and `manualLon`. */
export function LocationGroup() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { locationStatus } = useObserver();
  const { selectDeviceLocation, selectionStatus } = useDeviceLocationSelection();
  const hasManualLocation = settings.manualLat !== null && settings.manualLon !== null;
  const isDeviceSelected = settings.locationMode === 'device' && locationStatus !== 'noPermission';
  const isLocating = selectionStatus === 'locating';
  const failureMessage = formatFailure(t, { locationStatus, selectionStatus });
  const openLocationForm = () => navigation.navigate('Location');

  function changeMode(usesDevice) {
    if (isLocating) return;
    if (usesDevice) selectDeviceLocation();
    else if (hasManualLocation) updateSettings({ locationMode: 'manual' });
    else openLocationForm();
  }

  return (
    <View className="gap-2">
      <CardGroup title={t('groups.location')}>
        <ToggleRow
          title={t('location:useDevice')}
          subtitle={isLocating && t('locating')}
          isOn={isDeviceSelected || isLocating}
          aria-busy={isLocating}
          onChange={changeMode}
        />
        <ListRow
          title={t('manualLocation')}
          subtitle={hasManualLocation ? formatManualLocation(t, settings) : t('notSet')}
          onPress={openLocationForm}
        />
      </CardGroup>
      {failureMessage && <Banner icon="location-outline" message={failureMessage} />}
    </View>
  );
}
