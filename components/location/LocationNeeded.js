import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useObserver, useSelectDeviceLocation } from '../../hooks/location/useObserver';
import { usePermissions } from '../../hooks/usePermissions';
import { Button } from '../Button';
import { ScreenContent } from '../Screen';
import { StatusMessage } from '../StatusMessage';

/** The content of a `Screen` that needs an observer and has none: the cause, and how to get one. */
export function LocationNeeded() {
  const { t } = useTranslation('location');
  const navigation = useNavigation();
  const selectDeviceLocation = useSelectDeviceLocation();
  const { locationStatus, retryFix } = useObserver();
  const { locationPermission } = usePermissions();

  return (
    <ScreenContent>
      <StatusMessage
        icon="location-outline"
        isLoading={locationStatus === 'locating'}
        title={t(`needed.${locationStatus}.title`)}
        message={t(`needed.${locationStatus}.message`)}
      >
        <Button
          variant={locationStatus === 'locating' ? 'secondary' : 'primary'}
          label={t('enterByHand')}
          onPress={() => navigation.navigate('Location')}
        />
        {locationStatus === 'noFix' && (
          <Button variant="secondary" label={t('common:retry')} onPress={retryFix} />
        )}
        {['noPermission', 'unset'].includes(locationStatus) && (
          <Button
            variant="secondary"
            label={t(locationPermission.status === 'blocked' ? 'openSystemSettings' : 'useDevice')}
            onPress={selectDeviceLocation}
          />
        )}
      </StatusMessage>
    </ScreenContent>
  );
}
