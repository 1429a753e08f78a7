import { findEclipseCards } from './eclipseCards';
import { sampleRemainingNight } from './nightSamples';
import { findPassCards, getStationDataStatus } from './passCards';
import { findPlanetCards } from './planetCards';
import { findShowerCards } from './showerCards';
import { findTonight } from '../astronomy/night';

/**
 * Something that the observer can see. Each kind adds fields of its own.
 *
 * @typedef {object} Card
 * @property {string} id
 * @property {'pass'|'planet'|'shower'|'lunarEclipse'|'solarEclipse'} kind
 * @property {?object} skyObject Null for a shower.
 * @property {number} startTimeMs
 * @property {number} endTimeMs
 * @property {number} bestTimeMs The best moment to look.
 * @property {{ altitudeDeg: number, azimuthDeg: number }} bestPosition The direction at that time.
 * @property {boolean} startsGuidance Whether a tap starts Take me to, or else shows `bestTimeMs`.
 */

function sortByBestTime(cards) {
  return [...cards].sort((first, second) => first.bestTimeMs - second.bestTimeMs);
}

function findNightCards(conditions) {
  if (conditions.night.kind === 'midnightSun') return [];
  const sampledConditions = { ...conditions, samples: sampleRemainingNight(conditions) };
  return [
    ...findPassCards(conditions),
    ...findPlanetCards(sampledConditions),
    ...findShowerCards(sampledConditions),
  ];
}

/**
 * Finds what is worth going out for at the real time `timeMs`.
 *
 * @returns `{ timeMs, night, tonightCards, eclipseCards, stationDataStatus }`. A lunar eclipse that
 *   happens tonight is in `tonightCards`.
 */
export function findHighlights({ observer, timeMs, satellites, orbitalDataStatus }) {
  const night = findTonight(observer, timeMs);
  const conditions = { observer, timeMs, night, satellites, orbitalDataStatus };
  const eclipseCards = findEclipseCards(conditions);
  return {
    timeMs,
    night,
    tonightCards: sortByBestTime([
      ...findNightCards(conditions),
      ...eclipseCards.filter(({ isTonight }) => isTonight),
    ]),
    eclipseCards: sortByBestTime(eclipseCards.filter(({ isTonight }) => !isTonight)),
    stationDataStatus: getStationDataStatus(conditions),
  };
}
