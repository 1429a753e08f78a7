import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useObserver } from './useObserver';

/** Returns Banner's `{ icon, message, action }` if `locationStatus` is 'stale', otherwise null. */
export function useStaleLocationWarning() {
  const { t } = useTranslation('sky', { keyPrefix: 'banners' });
  const navigation = useNavigation();
  const { locationStatus } = useObserver();
  if (locationStatus !== 'stale') return null;
  return {
    icon: 'location-outline',
    message: t('staleLocation'),
    action: { label: t('setLocation'), onPress: () => navigation.navigate('Location') },
  };
}
