import { useTranslation } from 'react-i18next';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Screen, ScreenContent } from '../components/Screen';
import { StatusMessage } from '../components/StatusMessage';

/** Replaces the app until the purchase is confirmed. Its props are from `usePurchase`. */
export function LockedScreen({ purchaseStatus, unlockApp }) {
  const { t } = useTranslation('purchase');
  const hasFailed = purchaseStatus === 'failed';
  return (
    <Screen>
      <ScreenContent>
        <StatusMessage icon="lock-closed-outline" title={t('title')} message={t('message')}>
          {hasFailed && <Banner message={t('storeFailed')} />}
          <Button
            label={t(hasFailed ? 'common:retry' : 'unlock')}
            disabled={purchaseStatus === 'purchasing'}
            onPress={unlockApp}
          />
        </StatusMessage>
      </ScreenContent>
    </Screen>
  );
}
