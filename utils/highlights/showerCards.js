import { findMaxSample, MIN_SAMPLE_COUNT } from './nightSamples';
import { findShowersNearPeak } from './showerPeaks';
import { createTopocentricInterpolator } from '../astronomy/bodyInterpolator';
import { computeBodyPosition } from '../astronomy/bodyPosition';
import { computeFixedPosition } from '../astronomy/fixedPosition';
import { isAboveHorizon, MIN_UNOBSTRUCTED_ALTITUDE_DEG } from '../astronomy/horizon';
import { NAUTICAL_TWILIGHT_END_DEG } from '../astronomy/skyBrightness';
import { getRadiantId } from '../catalog/radiants';
import { getSkyObject } from '../catalog/skyObjects';
import { toRadians } from '../math/angle';

const BRIGHT_MOON_ILLUMINATED_FRACTION = 0.5;

/** Approximate factor on `hourlyRate` under a bright Moon, which costs about one magnitude. */
const MOONLIT_RATE_FRACTION = 0.4;

/** A dark-site `hourlyRate` below this sets `isSparse`: most sites give a few meteors an hour. */
const SPARSE_HOURLY_RATE = 15;

/** Returns `{ timeMs, isMoonlit }` for each sample with the Sun at or below -12°. */
function findDarkSamples({ observer, night, samples }) {
  const { illuminatedFraction } = computeBodyPosition('moon', observer, night.startTimeMs);
  const isMoonBright = illuminatedFraction >= BRIGHT_MOON_ILLUMINATED_FRACTION;
  const computeMoonPosition = createTopocentricInterpolator('moon', observer, night.startTimeMs);
  return samples
    .filter(({ sunAltitudeDeg }) => sunAltitudeDeg <= NAUTICAL_TWILIGHT_END_DEG)
    .map(({ timeMs }) => ({
      timeMs,
      isMoonlit: isMoonBright && isAboveHorizon(computeMoonPosition(timeMs)),
    }));
}

function sampleShower(shower, observer, { timeMs, isMoonlit }) {
  const radiant = computeFixedPosition(shower, observer, timeMs);
  const hourlyRate =
    shower.zenithalHourlyRate *
    Math.sin(toRadians(radiant.altitudeDeg)) *
    (isMoonlit ? MOONLIT_RATE_FRACTION : 1);
  return { timeMs, isMoonlit, radiant, hourlyRate };
}

function createShowerCard(shower, darkSamples, { observer, timeMs }) {
  const visibleSamples = darkSamples
    .map((sample) => sampleShower(shower, observer, sample))
    .filter(({ radiant }) => radiant.altitudeDeg > MIN_UNOBSTRUCTED_ALTITUDE_DEG);
  if (visibleSamples.length < MIN_SAMPLE_COUNT) return null;

  const { id, name, peakOffsetDays } = shower;
  const bestSample = findMaxSample(visibleSamples, ({ hourlyRate }) => hourlyRate);
  return {
    id,
    kind: 'shower',
    skyObject: getSkyObject(getRadiantId(id)),
    startTimeMs: visibleSamples[0].timeMs,
    endTimeMs: visibleSamples[visibleSamples.length - 1].timeMs,
    bestTimeMs: bestSample.timeMs,
    bestPosition: bestSample.radiant,
    isLive: bestSample.timeMs === timeMs,
    name,
    peakOffsetDays,
    isMoonlit: bestSample.isMoonlit,
    isSparse: bestSample.hourlyRate < SPARSE_HOURLY_RATE,
  };
}

/** Returns a Card for each shower near its peak with the radiant above 10° in darkness. */
export function findShowerCards(conditions) {
  const showers = findShowersNearPeak(conditions.night);
  if (showers.length === 0) return [];
  const darkSamples = findDarkSamples(conditions);
  return showers.map((shower) => createShowerCard(shower, darkSamples, conditions)).filter(Boolean);
}
