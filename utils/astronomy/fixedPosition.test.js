import { computeFixedPosition } from './fixedPosition';
import positions from '../../tests/fixtures/positions.json';
import {
  computeErrorArcsec,
  computeStarCoordinates,
  toObserver,
} from '../../tests/support/astronomyReference';

test.each(Object.keys(positions.stars))(
  '%s is within 1′ of the reference over 1900–2100',
  (starId) => {
    const errorsArcsec = positions.cases.map((row) => {
      const timeMs = Date.parse(row.timeUtc);
      const coordinates = computeStarCoordinates(starId, timeMs);
      const actual = computeFixedPosition(coordinates, toObserver(row), timeMs);
      return computeErrorArcsec(actual, row.bodies[starId]);
    });
    expect(Math.max(...errorsArcsec)).toBeLessThan(60);
  }
);
