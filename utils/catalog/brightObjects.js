import { MOON_AND_PLANETS } from './skyObjects';
import { getStar, STAR_CATALOG } from './starCatalog';
import { createTargetRow } from './targetList';

/** Returns `{ skyObject, position }` for the Moon, the planets and the stars to `maxMagnitude`. */
export function listBrightObjects({ observer, timeMs, maxMagnitude }) {
  const skyObjects = [...MOON_AND_PLANETS];
  for (let index = 0; STAR_CATALOG.magnitudes[index] <= maxMagnitude; index++) {
    // The fainter star of a close pair has no label, and the eye sees the pair as one light.
    if (STAR_CATALOG.labels[index]) skyObjects.push(getStar(index));
  }
  return skyObjects.map((skyObject) => createTargetRow(skyObject, { observer, timeMs }));
}
