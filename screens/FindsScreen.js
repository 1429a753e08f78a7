import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { FindList } from '../components/finds/FindList';
import { LoadStatus } from '../components/LoadStatus';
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
      <LoadStatus
        namespace="finds"
        status={status}
        wasCorrupt={wasCorrupt}
        onRetry={store.loadValue}
      />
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
