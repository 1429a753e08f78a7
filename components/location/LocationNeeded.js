import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeviceLocationSelection } from '../../hooks/location/useDeviceLocationSelection';
import { useObserver } from '../../hooks/location/useObserver';
import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { usePermissions } from '../../hooks/usePermissions';
import { formatCoordinates } from '../../localization/locationText';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ScreenContent } from '../Screen';
import { StatusMessage } from '../StatusMessage';
import { WorldMap } from './WorldMap';

function ManualEntryButton({ variant }) {
  const { t } = useTranslation('location');
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      label={t('enterByHand')}
      onPress={() => navigation.navigate('Location')}
    />
  );
}

function ExpiredFixPrompt() {
  const { t } = useTranslation('location');
  const { fix, confirmFix, retryFix } = useObserver();
  const { formatFullTime } = useTimeFormat();
  return (
    <View className="grow justify-center gap-2 px-4">
      <WorldMap coordinates={fix} />
      <AppText variant="title" role="heading" className="mt-2 text-center">
        {t('expired.title')}
      </AppText>
      <AppText tone="secondary" className="mb-2 text-center">
        {t('expired.message', {
          coordinates: formatCoordinates(t, fix),
          time: formatFullTime(Date.parse(fix.fixTime)),
        })}
      </AppText>
      <Button label={t('expired.confirm')} onPress={confirmFix} />
      <ManualEntryButton variant="secondary" />
      <Button variant="text" isCompact label={t('common:retry')} onPress={retryFix} />
    </View>
  );
}

function MissingLocationMessage() {
  const { t } = useTranslation('location');
  const { selectDeviceLocation } = useDeviceLocationSelection();
  const { locationStatus, retryFix } = useObserver();
  const { locationPermission } = usePermissions();
  return (
    <StatusMessage
      icon="location-outline"
      isLoading={locationStatus === 'locating'}
      title={t(`needed.${locationStatus}.title`)}
      message={t(`needed.${locationStatus}.message`)}
    >
      <ManualEntryButton variant={locationStatus === 'locating' ? 'secondary' : 'primary'} />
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
  );
}

/** The content of a `Screen` while `observer` is null: `locationStatus` and recovery actions. */
export function LocationNeeded() {
  const { locationStatus } = useObserver();
  return (
    <ScreenContent>
      {locationStatus === 'expired' ? <ExpiredFixPrompt /> : <MissingLocationMessage />}
    </ScreenContent>
  );
}
