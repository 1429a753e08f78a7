import { memo, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { useSatellites } from '../../hooks/useSatellites';
import { formatUnavailableReason } from '../../localization/objectText';
import {
  formatRowDirection,
  formatRowEvent,
  formatRowRequirement,
  getRowAlias,
} from '../../localization/targetText';
import { findNextRiseOrPass } from '../../utils/catalog/nextEvent';
import {
  getRowInvisibilityReason,
  getViewingRequirement,
} from '../../utils/catalog/viewingRequirement';
import { isInSolarZone } from '../../utils/guidance/solarZone';
import { AppText } from '../AppText';
import { ObjectPicture } from '../ObjectPicture';
import { SpringPressable } from '../SpringPressable';
import { ROW_PRESSED_SCALE } from '../theme';

function useLocationText({ skyObject, position }, { observer, timeMs, realSun }) {
  const { t } = useTranslation('targets');
  const { orbitalDataStatus } = useSatellites();
  const { formatEventTime } = useTimeFormat();

  // `findNextRiseOrPass` can take a whole frame for a satellite, so `isEventDeferred` is true in
  // its row's first render, and false from the deferred render that follows.
  const isEventDeferred = useDeferredValue(false, skyObject.kind === 'satellite');
  const needsEvent = position?.isUp === false && !isEventDeferred;
  const nextEvent = useMemo(
    () => (needsEvent ? findNextRiseOrPass(skyObject, observer, timeMs) : null),
    [needsEvent, observer, skyObject, timeMs]
  );

  if (!position) return formatUnavailableReason(t, skyObject, orbitalDataStatus);
  if (position.isUp) {
    return formatRowDirection(t, position, isInSolarZone(position.directionEnu, realSun));
  }
  if (isEventDeferred) return t('belowHorizon');
  return formatRowEvent(t, skyObject, nextEvent && formatEventTime(nextEvent.timeMs, timeMs));
}

/** One `row` of the target list. `findNextRiseOrPass` runs here, for mounted rows only. */
export const TargetRow = memo(function TargetRow({ row, conditions, onSelect }) {
  const { t } = useTranslation();
  const { skyObject, position } = row;
  const alias = getRowAlias(row);
  const locationText = useLocationText(row, conditions);
  const requirementText = formatRowRequirement(t, {
    invisibilityReason: getRowInvisibilityReason(row, conditions.sun),
    viewingRequirement: getViewingRequirement(skyObject),
  });
  return (
    <SpringPressable
      aria-label={`${skyObject.name}. ${locationText}. ${requirementText}`}
      pressedScale={ROW_PRESSED_SCALE}
      className="min-h-16 flex-row items-center gap-3 px-4 py-2.5"
      onPress={() => onSelect(skyObject)}
    >
      <ObjectPicture skyObject={skyObject} isMuted={!position?.isUp} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
            <AppText variant="heading" className="shrink">
              {skyObject.name}
            </AppText>
            {alias && (
              <AppText variant="footnote" tone="secondary" className="shrink">
                {alias}
              </AppText>
            )}
          </View>
          <AppText variant="footnote" tone="secondary" maxFontSizeMultiplier={1.3}>
            {requirementText}
          </AppText>
        </View>
        <AppText variant="caption" tone="secondary">
          {locationText}
        </AppText>
      </View>
    </SpringPressable>
  );
});
