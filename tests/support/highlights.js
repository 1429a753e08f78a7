import { ISS_ELEMENT } from './cannedOrbitalElements';
import { findHighlights } from '../../utils/highlights/findHighlights';
import { createSatellites } from '../../utils/satellites/satellites';

export const SITES = {
  london: { lat: 51.5, lon: -0.1, elevationM: 0 },
  luxor: { lat: 25.7, lon: 32.6, elevationM: 0 },
  sydney: { lat: -33.9, lon: 151.2, elevationM: 0 },
  tromso: { lat: 69.6, lon: 19, elevationM: 0 },
  eastOfDateLine: { lat: -16.8, lon: -179.9, elevationM: 0 },
  westOfDateLine: { lat: -16.8, lon: 179.9, elevationM: 0 },
};

/** Calls `findHighlights` with the Space Station as the only satellite. */
export function findHighlightsAt(observer, timeUtc) {
  return findHighlights({
    observer,
    timeMs: Date.parse(timeUtc),
    satellites: createSatellites([ISS_ELEMENT]),
    orbitalDataStatus: 'current',
  });
}

/** Returns the cards of one `kind`, from both lists of `findHighlightsAt`. */
export function findCards(kind, observer, timeUtc) {
  const { tonightCards, eclipseCards } = findHighlightsAt(observer, timeUtc);
  return [...tonightCards, ...eclipseCards].filter((card) => card.kind === kind);
}
