import { getViewingRequirement } from '../utils/catalog/viewingRequirement';
import { getAltitudeBand, getCompassPoint } from '../utils/format/skyDirection';

/** Returns the name as used within a sentence: "Jupiter", "the Moon". */
export function formatNameInSentence(t, { name, hasArticle }) {
  return hasArticle ? t('objects:nameWithArticle', { name }) : name;
}

/** Returns the nearest compass point: "northeast". */
export function formatCompassPoint(t, azimuthDeg) {
  return t(`objects:compassPoints.${getCompassPoint(azimuthDeg)}`);
}

/** Returns a direction in words: "low in the east". */
export function formatDirection(t, { altitudeDeg, azimuthDeg }) {
  const compassPoint = formatCompassPoint(t, azimuthDeg);
  return t(`objects:directions.${getAltitudeBand(altitudeDeg)}`, { compassPoint });
}

/** Returns the object's type: "Planet", "Globular cluster". */
export function formatObjectType(t, { kind, deepSkyType }) {
  return t(`objects:types.${deepSkyType ?? kind}`);
}

/** Returns the catalogue's `viewClass`: "Binoculars", "Not visible". */
export function formatViewClass(t, { viewClass }) {
  return t(`objects:viewClasses.${viewClass ?? 'notVisible'}`);
}

/** Returns the text of `getViewingRequirement(skyObject)`: "Dark sky", "Binoculars". */
export function formatViewingRequirement(t, skyObject) {
  return t(`objects:viewClasses.${getViewingRequirement(skyObject)}`);
}

/** Returns why `skyObject` has no position. */
export function formatUnavailableReason(t, skyObject, orbitalDataStatus) {
  const lacksData = skyObject.kind === 'satellite' && orbitalDataStatus !== 'current';
  return t(`objects:unavailableReasons.${lacksData ? orbitalDataStatus : 'otherTime'}`);
}
