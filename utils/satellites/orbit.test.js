import { sgp4, twoline2satrec } from 'satellite.js';

import { propagateOrbit } from './orbit';
import { findNextVisiblePass } from './passes';
import { ISS_ELEMENT } from '../../tests/support/cannedOrbitalElements';
import { LONDON } from '../../tests/support/observers';
import { DAY_MS, MINUTE_MS } from '../math/duration';
import { computeLength } from '../math/vector';

describe('an element set with B* 0.045 and 15.92 revolutions a day', () => {
  // `sgp4` first fails 0.98 days after the epoch, and 1.53 days before it.
  const element = {
    ...ISS_ELEMENT,
    line1: '1 25544U 98067A   27002.43914622  .00006966  00000+0  45000-1 0  9998',
    line2: '2 25544  97.6330  33.8435 0006275 194.7000 165.3807 15.92000000602649',
  };
  const epochMs = Date.parse(element.epoch);

  test('makes sgp4 return a radius over 5e8 km at 14 days', () => {
    const { position } = sgp4(twoline2satrec(element.line1, element.line2), 14 * 24 * 60);
    expect(computeLength(position)).toBeGreaterThan(5e8);
  });

  test('has a position 0.5 days after the epoch', () => {
    expect(propagateOrbit(element, epochMs + 0.5 * DAY_MS)).not.toBeNull();
  });

  test.each([
    [1, 14],
    [-14, -1.6],
  ])('has no position from %d to %d days after the epoch', (startDays, endDays) => {
    let positionCount = 0;
    for (let offsetMs = startDays * DAY_MS; offsetMs <= endDays * DAY_MS; offsetMs += MINUTE_MS) {
      if (propagateOrbit(element, epochMs + offsetMs)) positionCount++;
    }
    expect(positionCount).toBe(0);
  });

  test('has no pass after decay', () => {
    expect(findNextVisiblePass(element, LONDON, epochMs + DAY_MS)).toBeNull();
  });
});
