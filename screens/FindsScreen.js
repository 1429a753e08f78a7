import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { DeleteFindDialog } from '../components/finds/DeleteFindDialog';
import { FindList } from '../components/finds/FindList';
import { LoadStatus } from '../components/LoadStatus';
import { Screen } from '../components/Screen';
import { StatusMessage } from '../components/StatusMessage';
import { useFinds } from '../hooks/useFinds';

/** The Finds route: `FindList`, or its loading, error or empty state. */
export function FindsScreen({ navigation }) {
  const { t } = useTranslation('finds');
  const {
    finds,
    unsavedFinds,
    status,
    wasCorrupt,
    hasUnsavedChanges,
    deleteFind,
    retryLoad,
    retrySave,
  } = useFinds();
  const [findToDelete, setFindToDelete] = useState(null);

  function confirmDeletion() {
    deleteFind(findToDelete);
    setFindToDelete(null);
  }

  return (
    <Screen
      title={t('title')}
      dialog={
        findToDelete && (
          <DeleteFindDialog
            find={findToDelete}
            onConfirm={confirmDeletion}
            onCancel={() => setFindToDelete(null)}
          />
        )
      }
    >
      <LoadStatus namespace="finds" status={status} wasCorrupt={wasCorrupt} onRetry={retryLoad} />
      {status === 'ready' && finds.length === 0 && (
        <StatusMessage icon="telescope-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
          <Button
            icon="navigate"
            label={t('common:takeMeTo')}
            onPress={() => navigation.navigate('Targets')}
          />
        </StatusMessage>
      )}
      {status === 'ready' && finds.length > 0 && (
        <FindList finds={finds} unsavedFinds={unsavedFinds} onDelete={setFindToDelete} />
      )}
      {/* Below the list, because the toast of a failed `retrySave` covers the top of the screen. */}
      {status === 'ready' && hasUnsavedChanges && (
        <View className="px-4 py-3">
          <Banner
            message={t('unsaved.message')}
            action={{ label: t('common:retry'), onPress: retrySave }}
          />
        </View>
      )}
    </Screen>
  );
}
