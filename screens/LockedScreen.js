import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { FadeInView } from '../components/FadeInView';
import { Screen, ScreenContent } from '../components/Screen';
import { StatusMessage } from '../components/StatusMessage';

/** A slow fade keeps the message invisible if `purchaseStatus` is 'checking' for a few frames. */
const LOADING_FADE_DURATION_MS = 2000;

/** Replaces the app until `purchaseStatus` is 'unlocked'. Its props are from `usePurchase`. */
export function LockedScreen({ purchaseStatus, unlockApp }) {
  const { t } = useTranslation('purchase');
  const hasFailed = purchaseStatus === 'failed';
  const isPurchasing = purchaseStatus === 'purchasing';

  if (purchaseStatus === 'checking') {
    return (
      <FadeInView durationMs={LOADING_FADE_DURATION_MS} style={StyleSheet.absoluteFill}>
        <StatusMessage isLoading title={t('checking')} />
      </FadeInView>
    );
  }
  return (
    <Screen>
      <ScreenContent>
        <StatusMessage
          icon="lock-closed-outline"
          isLoading={isPurchasing}
          title={t('title')}
          message={t('message')}
        >
          {hasFailed && <Banner message={t('storeFailed')} />}
          <Button
            label={t(hasFailed ? 'common:retry' : 'unlock')}
            disabled={isPurchasing}
            onPress={unlockApp}
          />
        </StatusMessage>
      </ScreenContent>
    </Screen>
  );
}
