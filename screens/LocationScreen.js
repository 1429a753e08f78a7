import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../components/ConfirmDialog';
import { LocationForm } from '../components/location/LocationForm';
import { Screen, ScreenContent } from '../components/Screen';
import { useLocationForm } from '../hooks/location/useLocationForm';

/** Edits `manualLat` and `manualLon`. Leaving while `form.isDirty` needs confirmation. */
export function LocationScreen({ navigation }) {
  const { t } = useTranslation('location');
  const form = useLocationForm();
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(form.isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen
      title={t('title')}
      dialog={
        blockedAction && (
          <ConfirmDialog
            title={t('discard.title')}
            message={t('discard.message')}
            confirmLabel={t('discard.confirm')}
            onConfirm={() => navigation.dispatch(blockedAction)}
            onCancel={() => setBlockedAction(null)}
          />
        )
      }
    >
      <ScreenContent>
        <LocationForm form={form} onSaved={() => setIsSaved(true)} />
      </ScreenContent>
    </Screen>
  );
}
