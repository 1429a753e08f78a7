import { findMaxSample, MIN_SAMPLE_COUNT } from './nightSamples';
import { PLANET_IDS } from '../astronomy/bodies';
import { createTopocentricInterpolator } from '../astronomy/bodyInterpolator';
import { computeBodyPosition, computeBodyPositions } from '../astronomy/bodyPosition';
import { isAboveHorizon, MIN_UNOBSTRUCTED_ALTITUDE_DEG } from '../astronomy/horizon';
import { CIVIL_TWILIGHT_END_DEG, computeLimitingMagnitude } from '../astronomy/skyBrightness';
import { getSkyObject } from '../catalog/skyObjects';

const PLANET_MAGNITUDE_LIMIT = 0;

/**
 * Returns the first consecutive `samples` in which the planet is above
 * MIN_UNOBSTRUCTED_ALTITUDE_DEG and `magnitude` is within the limiting magnitude.
 */
function findVisibleSamples(samples, computePosition, magnitude) {
  let visibleSamples = [];
  for (const { timeMs, sunAltitudeDeg } of samples) {
    const { altitudeDeg } = computePosition(timeMs);
    if (
      altitudeDeg > MIN_UNOBSTRUCTED_ALTITUDE_DEG &&
      magnitude <= computeLimitingMagnitude(sunAltitudeDeg)
    ) {
      visibleSamples.push({ timeMs, altitudeDeg, sunAltitudeDeg });
    } else if (visibleSamples.length >= MIN_SAMPLE_COUNT) {
      break;
    } else {
      visibleSamples = [];
    }
  }
  return visibleSamples;
}

/** Returns the highest sample with the Sun below -6°, otherwise the one with the lowest Sun. */
function findBestSample(visibleSamples) {
  const darkSamples = visibleSamples.filter(
    ({ sunAltitudeDeg }) => sunAltitudeDeg <= CIVIL_TWILIGHT_END_DEG
  );
  return darkSamples.length > 0
    ? findMaxSample(darkSamples, ({ altitudeDeg }) => altitudeDeg)
    : findMaxSample(visibleSamples, ({ sunAltitudeDeg }) => -sunAltitudeDeg);
}

function createPlanetCard({ id, magnitude }, { observer, night, timeMs, samples }) {
  const computePosition = createTopocentricInterpolator(id, observer, timeMs);
  const visibleSamples = findVisibleSamples(samples, computePosition, magnitude);
  if (visibleSamples.length < MIN_SAMPLE_COUNT) return null;

  const bestTimeMs = findBestSample(visibleSamples).timeMs;
  const currentPosition = computeBodyPosition(id, observer, timeMs);
  return {
    id,
    kind: 'planet',
    skyObject: getSkyObject(id),
    startTimeMs: visibleSamples[0].timeMs,
    endTimeMs: visibleSamples[visibleSamples.length - 1].timeMs,
    bestTimeMs,
    bestPosition: computeBodyPosition(id, observer, bestTimeMs),
    // Before `night.startTimeMs`, daylight hides a planet that is above the horizon.
    isLive: timeMs >= night.startTimeMs && isAboveHorizon(currentPosition),
    currentPosition,
  };
}

/** Returns a Card for each planet brighter than magnitude 0 that is visible in `samples`. */
export function findPlanetCards(conditions) {
  return computeBodyPositions(conditions.observer, conditions.night.startTimeMs)
    .filter(({ id, magnitude }) => PLANET_IDS.includes(id) && magnitude < PLANET_MAGNITUDE_LIMIT)
    .map((planet) => createPlanetCard(planet, conditions))
    .filter(Boolean);
}
