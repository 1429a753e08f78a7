import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { CARD_CLASSES } from './theme';
import { useIsNightPalette } from '../hooks/usePalette';

const CONTROL_CLASSES = 'min-h-11 min-w-11 items-center justify-center';

/**
 * An alert with `message`, and optional buttons for `action` (`{ label, onPress }`) and
 * `onDismiss`.
 */
export function Banner({
  message,
  icon = 'alert-circle-outline',
  tone = 'warning',
  action,
  onDismiss,
}) {
  const { t } = useTranslation();
  // With NIGHT_PALETTE, a 'primary' message would have the colour and weight of `action.label`.
  const messageTone = useIsNightPalette() ? 'secondary' : 'primary';
  return (
    <View
      className={`min-h-11 flex-row items-center pl-3 ${onDismiss ? '' : 'pr-3'} ${CARD_CLASSES}`}
    >
      <Icon name={icon} tone={tone} sizePt={19} />
      <AppText
        variant="caption"
        tone={messageTone}
        role="alert"
        className="flex-1 py-2 pl-2.5 pr-1"
      >
        {message}
      </AppText>
      {action && (
        <SpringPressable className={CONTROL_CLASSES} onPress={action.onPress}>
          <AppText variant="label" tone="accent">
            {action.label}
          </AppText>
        </SpringPressable>
      )}
      {onDismiss && (
        <SpringPressable aria-label={t('dismiss')} className={CONTROL_CLASSES} onPress={onDismiss}>
          <Icon name="close" tone="secondary" sizePt={18} />
        </SpringPressable>
      )}
    </View>
  );
}
