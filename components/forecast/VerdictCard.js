import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { formatClearRanges } from '../../localization/forecastText';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { CARD_CLASSES } from '../theme';

const ICONS_BY_VERDICT = {
  worthIt: 'sparkles',
  worthItInTwilight: 'moon',
  cloudy: 'cloudy',
  tooShort: 'partly-sunny',
  midnightSun: 'sunny',
  unknown: 'cloud-offline',
};

/** The `verdict` of a forecast `summary`, with its `clearRanges` and its reason. */
export function VerdictCard({ summary }) {
  const { t } = useTranslation('forecast');
  const { formatRelativeTime, formatTimeRange } = useTimeFormat();
  const { verdict, night, timeMs } = summary;
  const isWorthIt = verdict === 'worthIt';
  const clearRangesText = formatClearRanges(t, summary, formatTimeRange);
  const reason = t(`reasons.${verdict}`, {
    period: t(night.kind === 'polarNight' ? 'periods.polarNight' : 'periods.night'),
    sunrise: formatRelativeTime(night.endTimeMs, timeMs),
  });
  return (
    <View accessible className={`flex-row items-center gap-3 p-4 ${CARD_CLASSES}`}>
      <View
        className={`h-12 w-12 items-center justify-center rounded-full ${isWorthIt ? 'bg-accentSoft' : 'bg-raised'}`}
      >
        <Icon name={ICONS_BY_VERDICT[verdict]} tone={isWorthIt ? 'accent' : 'secondary'} />
      </View>
      <View className="flex-1 gap-0.5">
        <AppText variant="title">{t(`verdicts.${verdict}`)}</AppText>
        {clearRangesText && <AppText>{clearRangesText}</AppText>}
        <AppText variant="caption" tone="secondary">
          {reason}
        </AppText>
      </View>
    </View>
  );
}
