import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { describeHighlight } from '../../localization/highlightText';
import { getSkyObject, STATION_ID } from '../../utils/catalog/skyObjects';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ObjectPicture } from '../ObjectPicture';
import { SpringPressable } from '../SpringPressable';
import { ROW_PRESSED_SCALE } from '../theme';

const ROW_CLASSES = 'flex-row items-start gap-3 p-4';

function CardContent({ skyObject, title, badge, lines, warning, children }) {
  return (
    <>
      <ObjectPicture skyObject={skyObject} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 pb-0.5">
          <AppText variant="heading" className="shrink">
            {title}
          </AppText>
          {badge && (
            <View className="rounded-full bg-raised px-2 py-0.5">
              <AppText variant="footnote">{badge}</AppText>
            </View>
          )}
        </View>
        {lines.map((line) => (
          <AppText key={line} variant="caption" tone="secondary">
            {line}
          </AppText>
        ))}
        {warning && (
          <AppText variant="caption" tone="warning">
            {warning}
          </AppText>
        )}
        {children}
      </View>
    </>
  );
}

/** One `card` of `findHighlights` at `timeMs`. A press calls `onOpen(card)`. */
export function HighlightCard({ card, timeMs, onOpen }) {
  const { t } = useTranslation();
  const timeFormat = useTimeFormat();
  const { action, ...texts } = describeHighlight(t, card, { timeMs, ...timeFormat });
  const heading = [texts.title, texts.badge].filter(Boolean).join(', ');
  return (
    <SpringPressable
      aria-label={[`${heading}.`, ...texts.lines, texts.warning, action].filter(Boolean).join(' ')}
      pressedScale={ROW_PRESSED_SCALE}
      className={ROW_CLASSES}
      onPress={() => onOpen(card)}
    >
      <CardContent skyObject={card.skyObject} {...texts}>
        <View className="flex-row items-center gap-1.5 pt-1.5">
          <Icon name={card.isLive ? 'navigate' : 'time-outline'} tone="accent" sizePt={15} />
          <AppText variant="label" tone="accent" className="shrink">
            {action}
          </AppText>
        </View>
      </CardContent>
    </SpringPressable>
  );
}

/** Replaces the pass cards when `getStationDataError` returns `stationDataError`. */
export function StationDataCard({ stationDataError }) {
  const { t } = useTranslation('highlights');
  return (
    <View accessible className={ROW_CLASSES}>
      <CardContent
        skyObject={getSkyObject(STATION_ID)}
        title={t('stationTitle')}
        lines={[]}
        warning={t(`objects:unavailableReasons.${stationDataError}`)}
      >
        {stationDataError !== 'missing' && (
          <AppText variant="caption" tone="secondary">
            {t(`stationHints.${stationDataError}`)}
          </AppText>
        )}
      </CardContent>
    </View>
  );
}
