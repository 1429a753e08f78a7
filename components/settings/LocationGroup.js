import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSelectDeviceLocation } from '../../hooks/location/useObserver';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { CardGroup } from '../CardGroup';
import { ListRow } from '../ListRow';
import { ToggleRow } from '../ToggleRow';

function formatManualLocation(t, { locationMode, manualLat, manualLon }) {
  const formatDegrees = (coordinateDeg) => Number(Math.abs(coordinateDeg).toFixed(2));
  const coordinates = t('location:coordinates', {
    latDeg: formatDegrees(manualLat),
    latHemisphere: t(`sky:compassLetters.${manualLat < 0 ? 'south' : 'north'}`),
    lonDeg: formatDegrees(manualLon),
    lonHemisphere: t(`sky:compassLetters.${manualLon < 0 ? 'west' : 'east'}`),
  });
  return locationMode === 'manual' ? coordinates : t('notInUse', { coordinates });
}

/** The settings card that selects the device location or a manual one. */
export function LocationGroup() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const selectDeviceLocation = useSelectDeviceLocation();
  const hasManualLocation = settings.manualLat !== null && settings.manualLon !== null;
  const openLocationForm = () => navigation.navigate('Location');

  function changeMode(usesDevice) {
    if (usesDevice) selectDeviceLocation();
    else if (hasManualLocation) updateSettings({ locationMode: 'manual' });
    else openLocationForm();
  }

  return (
    <CardGroup title={t('groups.location')}>
      <ToggleRow
        title={t('location:useDevice')}
        isOn={settings.locationMode === 'device'}
        onChange={changeMode}
      />
      <ListRow
        title={t('manualLocation')}
        subtitle={hasManualLocation ? formatManualLocation(t, settings) : t('notSet')}
        onPress={openLocationForm}
      />
    </CardGroup>
  );
}
