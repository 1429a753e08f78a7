import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../Button';
import { CardNote } from './CardNote';

const STATUS_ICONS = {
  none: 'time-outline',
  saving: 'checkmark-circle-outline',
  saved: 'checkmark-circle',
  failed: 'alert-circle-outline',
};

/** Whether the Find was stored, and "Not there?" unless `onNotThere` is null. */
export function SuccessFooter({ guidance, onNotThere }) {
  const { t } = useTranslation('guidance');
  const { saveStatus, retrySave } = guidance;
  const hasFailed = saveStatus === 'failed';
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2 pl-1">
      <View className={hasFailed ? 'w-full' : 'flex-1'}>
        <CardNote
          icon={STATUS_ICONS[saveStatus]}
          tone={hasFailed ? 'warning' : 'secondary'}
          text={t(`saveStatus.${saveStatus}`)}
        />
      </View>
      {hasFailed && (
        <Button variant="secondary" isCompact label={t('common:retry')} onPress={retrySave} />
      )}
      {onNotThere && (
        <Button variant="secondary" isCompact label={t('notThere')} onPress={onNotThere} />
      )}
    </View>
  );
}
