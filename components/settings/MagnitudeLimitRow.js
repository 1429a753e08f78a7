import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { MAGNITUDE_LIMIT_RANGE } from '../../utils/storage/settings';
import { AppText } from '../AppText';
import { ThemedSlider } from '../ThemedSlider';

/** The slider of `magLimit`, the magnitude of the faintest labelled star. */
export function MagnitudeLimitRow() {
  const { t } = useTranslation('settings');
  const { magLimit } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <View className="px-4 py-3">
      <View className="flex-row flex-wrap items-baseline justify-between">
        <AppText>{t('magLimit')}</AppText>
        <AppText variant="caption" tone="secondary">
          {t('magLimitValue', { magLimit })}
        </AppText>
      </View>
      <ThemedSlider
        label={t('magLimit')}
        range={MAGNITUDE_LIMIT_RANGE}
        captions={[t('fewerLabels'), t('moreLabels')]}
        value={magLimit}
        onValueChange={(value) => updateSettings({ magLimit: value })}
      />
    </View>
  );
}
