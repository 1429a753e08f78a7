import { getAltitudeBand, getCompassPoint } from '../utils/format/skyDirection';

/** Returns `name`, with the definite article if `hasArticle`: "Jupiter", "the Moon". */
export function formatNameInSentence(t, { name, hasArticle }) {
  return hasArticle ? t('objects:nameWithArticle', { name }) : name;
}

/** Returns the compass point nearest to `azimuthDeg`: "northeast". */
export function formatCompassPoint(t, azimuthDeg) {
  return t(`objects:compassPoints.${getCompassPoint(azimuthDeg)}`);
}

/** Formats `altitudeDeg` and `azimuthDeg` without numbers: "low in the east". */
export function formatDirection(t, { altitudeDeg, azimuthDeg }) {
  const compassPoint = formatCompassPoint(t, azimuthDeg);
  return t(`objects:directions.${getAltitudeBand(altitudeDeg)}`, { compassPoint });
}

/** Formats `deepSkyType` if it is set, otherwise `kind`: "Globular cluster", "Planet". */
export function formatObjectType(t, { kind, deepSkyType }) {
  return t(`objects:types.${deepSkyType ?? kind}`);
}

/** Formats a result of `getViewingRequirement`: "Dark sky", "Binoculars". */
export function formatViewingRequirement(t, viewingRequirement) {
  return t(`objects:viewClasses.${viewingRequirement}`);
}

/** Returns the reason that `computeObjectPosition` returned null for `skyObject`. */
export function formatUnavailableReason(t, skyObject, orbitalDataStatus) {
  const lacksData = skyObject.kind === 'satellite' && orbitalDataStatus !== 'current';
  return t(`objects:unavailableReasons.${lacksData ? orbitalDataStatus : 'otherTime'}`);
}
