import { ISS_ELEMENT } from './cannedOrbitalElements';
import { LONDON, LUXOR, SYDNEY, TROMSO } from './observers';
import { findHighlights } from '../../utils/highlights/findHighlights';
import { createSatellites } from '../../utils/satellites/satellites';

export const SITES = {
  london: LONDON,
  luxor: LUXOR,
  sydney: SYDNEY,
  tromso: TROMSO,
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
