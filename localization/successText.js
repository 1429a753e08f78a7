import { formatDirection, formatNameInSentence } from './objectText';
import { getSkyObject } from '../utils/catalog/skyObjects';

/** At arm's length a finger covers about 1.5° and a fist about 10°. */
function getSeparationKey(separationDeg) {
  if (separationDeg < 3) return 'close';
  return separationDeg < 7.5 ? 'fingers' : 'fist';
}

/** Returns the line that follows "You found …", from the result of `computeSuccessLine`. */
export function formatSuccessLine(t, { hint, position }, context) {
  const { key, neighborId, direction, separationDeg } = hint;
  if (key === 'chosenTime') {
    return t('success:hints.chosenTime', { time: context.formatFullTime(context.chosenTimeMs) });
  }
  if (neighborId) {
    return t(`success:hints.${key}`, {
      neighbor: formatNameInSentence(t, getSkyObject(neighborId)),
      separation: t(`success:separations.${getSeparationKey(separationDeg)}`),
      side: t(`success:sides.${direction}`),
    });
  }
  // In drag mode the phone does not point at the target.
  const where =
    context.isDragMode && position
      ? t('success:inSkyRegion', { direction: formatDirection(t, position) })
      : t('success:nearAim');
  return t(`success:hints.${key}`, { where });
}
