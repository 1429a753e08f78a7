import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { useSatellites } from '../../hooks/useSatellites';
import {
  formatDirection,
  formatUnavailableReason,
  formatViewClass,
} from '../../localization/objectText';
import { findNextAppearance, getAbsenceReason } from '../../utils/catalog/nextAppearance';
import { isInSolarZone } from '../../utils/guidance/solarZone';
import { AppText } from '../AppText';
import { ObjectPicture } from '../ObjectPicture';
import { SpringPressable } from '../SpringPressable';
import { ROW_PRESSED_SCALE } from '../theme';

function useLocationText({ skyObject, position }, { observer, timeMs, realSun }) {
  const { t } = useTranslation('targets');
  const { orbitalDataStatus } = useSatellites();
  const { formatEventTime } = useTimeFormat();

  if (!position) return formatUnavailableReason(t, skyObject, orbitalDataStatus);
  if (position.isUp) {
    if (isInSolarZone(position.directionEnu, realSun)) return t('nearSun');
    return t(position.isSunlit === false ? 'inShadow' : 'direction', {
      direction: formatDirection(t, position),
    });
  }
  const appearance = findNextAppearance(skyObject, observer, timeMs);
  if (!appearance) return t(getAbsenceReason(skyObject));
  return t(skyObject.kind === 'satellite' ? 'nextPass' : 'rises', {
    time: formatEventTime(appearance.timeMs, timeMs),
  });
}

/** One `row` of the target list. The rise time is computed here, so only for rendered rows. */
export const TargetRow = memo(function TargetRow({ row, conditions, onSelect }) {
  const { t } = useTranslation();
  const { skyObject, position } = row;
  const { name, designation } = skyObject;
  const messierNumber = designation !== name && /^M\d+$/.exec(designation)?.[0];
  const locationText = useLocationText(row, conditions);
  const isHiddenByDaylight =
    conditions.isDaytime && position?.isUp && skyObject.viewClass && skyObject.kind !== 'moon';
  const viewClassText = isHiddenByDaylight
    ? t('targets:lostInDaylight')
    : formatViewClass(t, skyObject);
  return (
    <SpringPressable
      aria-label={`${name}. ${locationText}. ${viewClassText}`}
      pressedScale={ROW_PRESSED_SCALE}
      className="min-h-16 flex-row items-center gap-3 px-4 py-2.5"
      onPress={() => onSelect(skyObject)}
    >
      <ObjectPicture skyObject={skyObject} isMuted={!position?.isUp} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <AppText variant="heading" className="flex-1">
            {name}
          </AppText>
          <AppText variant="footnote" tone="secondary" maxFontSizeMultiplier={1.3}>
            {viewClassText}
          </AppText>
        </View>
        <AppText variant="caption" tone="secondary">
          {messierNumber ? `${locationText} · ${messierNumber}` : locationText}
        </AppText>
      </View>
    </SpringPressable>
  );
});
