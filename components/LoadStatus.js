import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from './Banner';
import { Button } from './Button';
import { StatusMessage } from './StatusMessage';

/** Renders the messages for a store's `status` and `wasCorrupt`, from the i18n `namespace`. */
export function LoadStatus({ namespace, status, wasCorrupt, onRetry }) {
  const { t } = useTranslation(namespace);
  return (
    <>
      {wasCorrupt && (
        <View className="px-4 pb-2">
          <Banner message={t('damaged')} />
        </View>
      )}
      {status === 'loading' && <StatusMessage isLoading title={t('loading')} />}
      {status === 'readFailed' && (
        <StatusMessage
          icon="alert-circle-outline"
          title={t('readFailedTitle')}
          message={t('readFailedMessage')}
        >
          <Button label={t('common:retry')} onPress={onRetry} />
        </StatusMessage>
      )}
    </>
  );
}
