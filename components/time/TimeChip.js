import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChosenTimeMs } from '../../hooks/time/useSkyTime';
import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SpringPressable } from '../SpringPressable';
import { TOOLBAR_CLASSES } from '../theme';

/** Shows "Now" if `chosenTimeMs` is null, and otherwise `chosenTimeMs` in the 'warning' tone. */
export function TimeChip({ onPress }) {
  const { t } = useTranslation('sky');
  const { formatFullTime } = useTimeFormat();
  const chosenTimeMs = useChosenTimeMs();
  const isLive = chosenTimeMs === null;
  const time = isLive ? t('common:now') : formatFullTime(chosenTimeMs);
  const tone = isLive ? 'primary' : 'warning';
  const surfaceClasses = isLive ? TOOLBAR_CLASSES : 'border-hairline border-warning bg-warningSoft';
  return (
    <View className="max-w-full">
      <SpringPressable
        aria-label={t('timeChipLabel', { time })}
        className={`min-h-11 flex-row items-center gap-1.5 rounded-full pl-3 pr-3.5 ${surfaceClasses}`}
        onPress={onPress}
      >
        <Icon name="time-outline" tone={tone} sizePt={18} />
        <AppText variant="label" tone={tone} className="shrink">
          {time}
        </AppText>
      </SpringPressable>
    </View>
  );
}
