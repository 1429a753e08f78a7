import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatInstruction } from '../../localization/guidanceText';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CardNote } from './CardNote';

/** The current instruction, and the notices that the voice also speaks. */
export function Directions({ status, isDragMode, onAlign }) {
  const { t } = useTranslation('guidance');
  const { instruction, isAimNearSun, isInShadow, isScreenRelative } = status;
  const waitingText = t(isDragMode ? 'waitingForDrag' : 'waiting');
  return (
    <>
      {/* The row fits two lines, so that a longer instruction does not resize the card. */}
      <View className="min-h-11 flex-row items-center gap-2">
        <AppText variant="instruction" tone="accent" className="flex-1">
          {instruction ? formatInstruction(t, instruction) : waitingText}
        </AppText>
        {!isDragMode && (
          <Button
            variant="secondary"
            isCompact
            icon="locate"
            label={t('align.button')}
            onPress={onAlign}
          />
        )}
      </View>
      {isAimNearSun && <CardNote icon="sunny" tone="warning" text={t('sunWarning')} />}
      {isInShadow && <CardNote icon="eye-off-outline" text={t('inShadow')} />}
      {isScreenRelative && <CardNote icon="phone-portrait-outline" text={t('screenRelative')} />}
    </>
  );
}
