import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { FindList } from '../components/finds/FindList';
import { Screen } from '../components/Screen';
import { StatusMessage } from '../components/StatusMessage';
import { useStoredValue } from '../hooks/useStore';
import { FINDS_STORE } from '../utils/storage/finds';

/** The history of Finds. */
export function FindsScreen({ navigation }) {
  const { t } = useTranslation('finds');
  const { value: finds, status, wasCorrupt, store } = useStoredValue(FINDS_STORE);
  return (
    <Screen title={t('title')}>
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
          <Button label={t('common:retry')} onPress={store.loadValue} />
        </StatusMessage>
      )}
      {status === 'ready' && finds.length === 0 && (
        <StatusMessage icon="telescope-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
          <Button
            icon="navigate"
            label={t('common:takeMeTo')}
            onPress={() => navigation.navigate('Targets')}
          />
        </StatusMessage>
      )}
      {status === 'ready' && finds.length > 0 && <FindList finds={finds} />}
    </Screen>
  );
}
