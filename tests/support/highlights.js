import { ISS_ELEMENT } from './cannedOrbitalElements';
import { LONDON, LUXOR, SYDNEY, TROMSO } from './observers';
import { findHighlights } from '../../utils/highlights/findHighlights';
import { createSatellites } from '../../utils/satellites/satellites';

export const SITES = {
  london: LONDON,
  luxor: LUXOR,
  sydney: SYDNEY,
  tromso: TROMSO,
  honolulu: { lat: 21.3, lon: -157.9, elevationM: 0 },
  reykjavik: { lat: 64.1, lon: -21.9, elevationM: 0 },
  svalbard: { lat: 78.2, lon: 15.6, elevationM: 0 },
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
