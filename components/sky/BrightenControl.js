import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { BRIGHTEN_RANGE } from '../../utils/storage/settings';
import { AppText } from '../AppText';
import { TOOLBAR_CLASSES } from '../theme';
import { ThemedSlider } from '../ThemedSlider';
import { ToolbarButton } from '../ToolbarButton';

/** A right-aligned button that expands the slider of the `brighten` setting. */
export function BrightenControl() {
  const { t } = useTranslation('sky');
  const { brighten } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View pointerEvents="box-none" className="mb-3 flex-row items-center justify-end gap-2">
      {isOpen && (
        <View
          className={`min-h-11 w-60 flex-row items-center gap-3 rounded-full px-4 ${TOOLBAR_CLASSES}`}
        >
          <View>
            <AppText variant="label">{t('brighten')}</AppText>
            <AppText variant="footnote" tone="secondary">
              {brighten > 0 ? `+${brighten}` : t('brightenOff')}
            </AppText>
          </View>
          <View className="flex-1">
            <ThemedSlider
              label={t('brightenLevel')}
              range={BRIGHTEN_RANGE}
              value={brighten}
              onValueChange={(step) => updateSettings({ brighten: step })}
            />
          </View>
        </View>
      )}
      <ToolbarButton
        icon={brighten > 0 ? 'sunny' : 'sunny-outline'}
        label={t('brighten')}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
    </View>
  );
}
