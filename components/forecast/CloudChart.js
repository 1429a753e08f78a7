import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CLEAR_CLOUD_PCT } from '../../utils/forecast/summarizeForecast';
import { formatDateTime } from '../../utils/format/dateTime';
import { AppText } from '../AppText';

const PLOT_HEIGHT_PT = 160;

/** Keeps the bar visible when `cloudPct` is 0. */
const MIN_BAR_HEIGHT_PT = 3;

/** Hours per `HourGroup`, which has one axis label and is one accessibility element. */
const GROUP_HOUR_COUNT = 6;

/** Above this `maxFontSizeMultiplier`, `AxisLabel` elements overlap on a 320 pt screen. */
const AXIS_MAX_FONT_SCALE = 1.2;

const AXIS_PERCENTAGES = [0, MAX_CLEAR_CLOUD_PCT, 100];

/** `clear` and `cloudy` differ in fill as well as hue, because the night palette has one hue. */
const BAR_CLASSES = {
  clear: 'rounded-t-sm border-hairline border-accent bg-accent',
  cloudy: 'rounded-t-sm border-hairline border-secondary bg-track',
};
const NIGHT_MARK_CLASSES = 'h-1 bg-constellation';

function classifyCloudCover({ cloudPct, isClear }) {
  if (cloudPct === null) return 'missing';
  return isClear ? 'clear' : 'cloudy';
}

function toHeightPt(percent) {
  return (percent / 100) * PLOT_HEIGHT_PT;
}

function formatHourLabel(t, hour) {
  return t('chart.hourLabel', {
    time: formatDateTime(hour.timeMs, 'time'),
    period: t(hour.isNight ? 'chart.periods.night' : 'chart.periods.day'),
    // Math.ceil keeps a `cloudPct` of 30.4 above MAX_CLEAR_CLOUD_PCT.
    cover: t(`chart.covers.${classifyCloudCover(hour)}`, { percent: Math.ceil(hour.cloudPct) }),
  });
}

function AxisLabel(textProps) {
  return (
    <AppText
      variant="footnote"
      tone="secondary"
      maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
      {...textProps}
    />
  );
}

function PercentAxis() {
  const { t } = useTranslation('forecast');
  return (
    <View aria-hidden pointerEvents="none" className="absolute left-0 right-0 top-3">
      {AXIS_PERCENTAGES.map((percent) => (
        <View
          key={percent}
          className="absolute left-0 right-0 -mt-2.5 h-5 flex-row items-center"
          style={{ top: PLOT_HEIGHT_PT - toHeightPt(percent) }}
        >
          <AxisLabel className="w-11 pr-1 text-right">{t('chart.percent', { percent })}</AxisLabel>
          <View className="h-px flex-1 bg-line" />
        </View>
      ))}
    </View>
  );
}

function HourColumn({ hour }) {
  const { t } = useTranslation('forecast');
  const cover = classifyCloudCover(hour);
  return (
    <View className={`flex-1 ${hour.isNight ? 'bg-background' : 'bg-surface'}`}>
      <View className="h-3">{hour.isNight && <View className={NIGHT_MARK_CLASSES} />}</View>
      <View className="justify-end px-px" style={{ height: PLOT_HEIGHT_PT }}>
        {cover !== 'missing' && (
          <View
            className={BAR_CLASSES[cover]}
            style={{ height: Math.max(toHeightPt(hour.cloudPct), MIN_BAR_HEIGHT_PT) }}
          />
        )}
        {cover === 'missing' && (
          <AxisLabel className="text-center">{t('chart.missingMark')}</AxisLabel>
        )}
      </View>
    </View>
  );
}

function HourGroup({ hours }) {
  const { t } = useTranslation('forecast');
  const label = hours.map((hour) => formatHourLabel(t, hour)).join(' ');
  return (
    <View accessible role="img" aria-label={label} className="flex-1">
      <View className="flex-row">
        {hours.map((hour) => (
          <HourColumn key={hour.timeMs} hour={hour} />
        ))}
      </View>
      <View className="border-l border-line pl-1 pt-1.5">
        <AxisLabel>{formatDateTime(hours[0].timeMs, 'time')}</AxisLabel>
      </View>
    </View>
  );
}

function LegendItem({ label, children }) {
  return (
    <View className="flex-row items-center gap-1.5">
      {children}
      <AppText variant="footnote" tone="secondary">
        {label}
      </AppText>
    </View>
  );
}

function Legend({ hasMissingHours }) {
  const { t } = useTranslation('forecast');
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
      {Object.entries(BAR_CLASSES).map(([cover, classes]) => (
        <LegendItem key={cover} label={t(`chart.${cover}`)}>
          <View className={`h-3 w-2.5 ${classes}`} />
        </LegendItem>
      ))}
      <LegendItem label={t('chart.night')}>
        <View className={`w-4 ${NIGHT_MARK_CLASSES}`} />
      </LegendItem>
      {hasMissingHours && (
        <LegendItem label={t('chart.missing')}>
          <AxisLabel>{t('chart.missingMark')}</AxisLabel>
        </LegendItem>
      )}
    </View>
  );
}

/** A bar of cloud cover for each of the `hours` of `summarizeForecast`, with the night marked. */
export function CloudChart({ hours }) {
  const groups = Array.from({ length: hours.length / GROUP_HOUR_COUNT }, (_, index) =>
    hours.slice(index * GROUP_HOUR_COUNT, (index + 1) * GROUP_HOUR_COUNT)
  );
  return (
    <View className="gap-4 py-4 pl-1 pr-3">
      <View>
        <View className="flex-row pl-11">
          {groups.map((groupHours) => (
            <HourGroup key={groupHours[0].timeMs} hours={groupHours} />
          ))}
        </View>
        <PercentAxis />
      </View>
      <Legend hasMissingHours={hours.some(({ cloudPct }) => cloudPct === null)} />
    </View>
  );
}
