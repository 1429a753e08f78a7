import { GeoVector, RotateVector, Rotation_EQJ_EQD } from 'astronomy-engine';

import { computeSunDirectionOfDate } from './geocentricPosition';
import { toRadians } from '../math/angle';
import { computeLength, normalizeVector, subtractVectors } from '../math/vector';

// Astronomy Engine measures from the true equinox, which is up to 17″ from the mean equinox.
test.each(['1900-02-01', '1975-05-20', '2027-08-02', '2100-11-11'])(
  'computeSunDirectionOfDate on %s is within 30″ of Astronomy Engine',
  (isoDate) => {
    const date = new Date(isoDate);
    const expected = normalizeVector(
      RotateVector(Rotation_EQJ_EQD(date), GeoVector('Sun', date, true))
    );
    const actual = computeSunDirectionOfDate(date.getTime());
    expect(computeLength(subtractVectors(actual, expected))).toBeLessThan(toRadians(30 / 3600));
  }
);
