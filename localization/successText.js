import { formatDirection, formatNameInSentence, formatObjectType } from './objectText';

/** Formats the offset from `hint.reference`, else 'success:nearAim', else `position`. */
function formatLocation(t, { hint, position }, isPointingAtTarget) {
  if (hint.reference) {
    return t('success:fromReference', {
      handSpan: t(`success:handSpans.${hint.handSpan}`),
      side: t(`success:sides.${hint.direction ?? 'unspecified'}`),
      reference: formatNameInSentence(t, hint.reference.skyObject),
    });
  }
  if (isPointingAtTarget) return t('success:nearAim');
  const direction = formatDirection(t, position);
  // The key 'brightest' is true only within 15° of the target, not in all of "the east".
  return hint.key === 'brightest' ? t('success:inSkyRegion', { direction }) : direction;
}

/**
 * Returns the line that follows "You found …", from the `line` of `computeSuccessLine`. Only with
 * `isPointingAtTarget` can it say "where you’re pointing".
 */
export function formatSuccessLine(t, line, { isPointingAtTarget, chosenTimeMs, formatFullTime }) {
  const { key, reference, figurePart } = line.hint;
  if (key === 'unknownPosition') return t('success:hints.unknownPosition');
  if (key === 'chosenTime') {
    return t('success:hints.chosenTime', { time: formatFullTime(chosenTimeMs) });
  }
  if (key === 'brightFigure') {
    return t('success:hints.brightFigure', {
      star: reference.skyObject.name,
      figurePart: t(`success:figureParts.${figurePart}`),
    });
  }
  return t(`success:hints.${key}`, { where: formatLocation(t, line, isPointingAtTarget) });
}

/** Returns the sentence for the `fact` of `computeSuccessLine`. */
export function formatFact(t, { key, skyObject, ...values }) {
  if (key !== 'typeAndConstellation') return t(`success:facts.${key}`, values);
  return t('success:facts.typeAndConstellation', {
    type: formatObjectType(t, skyObject).toLowerCase(),
    constellation: skyObject.constellation,
  });
}
