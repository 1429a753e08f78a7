import { findEclipseCards } from './eclipseCards';
import { sampleRemainingNight } from './nightSamples';
import { findPassCards, getStationDataError } from './passCards';
import { findPlanetCards } from './planetCards';
import { findShowerCards } from './showerCards';
import { findTonight } from '../astronomy/night';

/**
 * An event that is visible to the observer. Each `kind` has additional fields.
 *
 * @typedef {object} Card
 * @property {string} id
 * @property {'pass'|'planet'|'shower'|'lunarEclipse'|'solarEclipse'} kind
 * @property {object} skyObject For a shower, its radiant.
 * @property {number} startTimeMs
 * @property {number} endTimeMs
 * @property {number} bestTimeMs The time of best visibility.
 * @property {{ altitudeDeg: number, azimuthDeg: number }} bestPosition At `bestTimeMs`.
 * @property {boolean} isLive Whether a tap opens the live sky instead of the sky at `bestTimeMs`.
 */

function sortByBestTime(cards) {
  return [...cards].sort((first, second) => first.bestTimeMs - second.bestTimeMs);
}

function isCurrentEclipse({ isTonight, progress }) {
  return isTonight || progress !== null;
}

/**
 * Finds the cards for `observer` at the real time `timeMs`.
 *
 * @returns `{ timeMs, night, tonightCards, eclipseCards, stationDataError }`. An eclipse card
 *   with `isTonight` or `progress` is in `tonightCards`.
 */
export function findHighlights({ observer, timeMs, satellites, orbitalDataStatus }) {
  const night = findTonight(observer, timeMs);
  const samples = sampleRemainingNight({ observer, night, timeMs });
  const conditions = { observer, timeMs, night, samples, satellites, orbitalDataStatus };
  const eclipseCards = findEclipseCards(conditions);
  return {
    timeMs,
    night,
    tonightCards: sortByBestTime([
      ...findPassCards(conditions),
      ...findPlanetCards(conditions),
      ...findShowerCards(conditions),
      ...eclipseCards.filter(isCurrentEclipse),
    ]),
    eclipseCards: sortByBestTime(eclipseCards.filter((card) => !isCurrentEclipse(card))),
    stationDataError: getStationDataError(conditions),
  };
}
