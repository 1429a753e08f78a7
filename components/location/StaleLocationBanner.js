import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useObserver } from '../../hooks/location/useObserver';
import { Banner } from '../Banner';

/** Renders a warning while `locationStatus` is 'stale', for a screen without `SkyBanners`. */
export function StaleLocationBanner() {
  const { t } = useTranslation('sky', { keyPrefix: 'banners' });
  const navigation = useNavigation();
  const { locationStatus } = useObserver();
  if (locationStatus !== 'stale') return null;
  return (
    <Banner
      icon="location-outline"
      message={t('staleLocation')}
      action={{ label: t('setLocation'), onPress: () => navigation.navigate('Location') }}
    />
  );
}
