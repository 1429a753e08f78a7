import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { BRIGHTEN_RANGE } from '../../utils/storage/settings';
import { AppText } from '../AppText';
import { TOOLBAR_CLASSES } from '../theme';
import { ThemedSlider } from '../ThemedSlider';
import { ToolbarButton } from '../ToolbarButton';

/** A button on the right edge that opens the Brighten slider beside it. */
export function BrightenControl() {
  const { t } = useTranslation('sky');
  const { brighten } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View pointerEvents="box-none" className="mb-3 flex-row items-center justify-end gap-2">
      {isOpen && (
        <View
          className={`h-11 w-56 flex-row items-center gap-1 rounded-full px-4 ${TOOLBAR_CLASSES}`}
        >
          <AppText variant="label" className="min-w-8">
            {brighten > 0 ? `+${brighten}` : t('brightenOff')}
          </AppText>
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
