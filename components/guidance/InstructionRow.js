import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGuidanceController } from '../../hooks/guidance/useGuidance';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { NowButton } from './NowButton';

/**
 * An AppText with `textProps`, followed by NowButton if `chosenTimeMs` is set, or else by the Align
 * button unless `isDragMode`. `min-h-11` fits two lines, so a longer text does not resize the card.
 */
export function InstructionRow({ status: { chosenTimeMs, isDragMode }, ...textProps }) {
  const { t } = useTranslation('guidance');
  const controller = useGuidanceController();
  const isLive = chosenTimeMs === null;
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <AppText variant="instruction" tone="accent" className="flex-1" {...textProps} />
      {!isLive && <NowButton />}
      {isLive && !isDragMode && (
        <Button
          variant="secondary"
          isCompact
          icon="locate"
          label={t('align.title')}
          onPress={controller.openAlignment}
        />
      )}
    </View>
  );
}
