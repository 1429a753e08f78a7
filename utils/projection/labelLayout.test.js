import * as fc from 'fast-check';

import { computeBoxDistancePt, layoutLabels, selectCenteredCandidates } from './labelLayout';
import { listOverlappingBoxes } from '../../tests/support/boxOverlap';

const AREA = { left: 0, top: 100, right: 390, bottom: 700 };
const VIEWPORT = { centerX: 200, centerY: 300 };

function createCandidate(key, x, y, isBright = false) {
  return { key, x, y, radiusPt: 3, widthPt: 60, heightPt: 16, isBright };
}

function layoutCandidates(candidates, { previousLabels = [], obstacles = [] } = {}) {
  const centeredCandidates = selectCenteredCandidates(candidates, VIEWPORT, previousLabels);
  return layoutLabels({ candidates, centeredCandidates, area: AREA, obstacles, previousLabels });
}

const listKeys = (labels) => labels.map((label) => label.candidate.key);

describe('with 60 or more random candidates', () => {
  const pointArbitrary = fc.tuple(
    fc.integer({ min: -20, max: 410 }),
    fc.integer({ min: 0, max: 844 })
  );
  const candidatesArbitrary = fc
    .array(pointArbitrary, { minLength: 60 })
    .map((points) =>
      points.map(([x, y], index) => ({ ...createCandidate(index, x, y, index < 15), rank: index }))
    );

  test('no two labels overlap', () => {
    fc.assert(
      fc.property(candidatesArbitrary, (candidates) => {
        expect(listOverlappingBoxes(layoutCandidates(candidates))).toEqual([]);
      })
    );
  });

  test('every label is inside the area', () => {
    const isOutside = (box) =>
      box.left < AREA.left ||
      box.right > AREA.right ||
      box.top < AREA.top ||
      box.bottom > AREA.bottom;
    fc.assert(
      fc.property(candidatesArbitrary, (candidates) => {
        expect(layoutCandidates(candidates).filter(isOutside)).toEqual([]);
      })
    );
  });

  test('a label without a leader line is nearer to its own symbol than to any earlier or bright one', () => {
    fc.assert(
      fc.property(candidatesArbitrary, (candidates) => {
        const isAmbiguous = (label) =>
          candidates
            .filter((other) => other !== label.candidate)
            .filter((other) => other.isBright || other.rank < label.candidate.rank)
            .some(
              (other) =>
                computeBoxDistancePt(label, other) <= computeBoxDistancePt(label, label.candidate)
            );
        const labels = layoutCandidates(candidates).filter(
          (label) => label.placement.leaderPt === 0
        );
        expect(labels.filter(isAmbiguous)).toEqual([]);
      })
    );
  });
});

test.each([
  { obstacleCount: 0, expected: 'below' },
  { obstacleCount: 1, expected: 'above' },
  { obstacleCount: 2, expected: 'right' },
  { obstacleCount: 3, expected: 'left' },
  { obstacleCount: 4, expected: 'belowWithLeader' },
])(
  'with $obstacleCount sides obstructed, the placement is $expected',
  ({ obstacleCount, expected }) => {
    const obstacles = [
      [200, 315],
      [200, 285],
      [260, 300],
      [140, 300],
    ]
      .slice(0, obstacleCount)
      .map(([x, y]) => ({ left: x - 1, top: y - 1, right: x + 1, bottom: y + 1 }));
    const [label] = layoutCandidates([createCandidate('star', 200, 300)], { obstacles });
    expect(label.placement.name).toBe(expected);
  }
);

test('of two faint candidates 4 pt apart and off center, only the earlier is labelled', () => {
  const candidates = [
    createCandidate('center', 200, 300),
    createCandidate('earlier', 200, 500),
    createCandidate('later', 204, 500),
  ];
  expect(listKeys(layoutCandidates(candidates))).toEqual(['center', 'earlier']);
});

test('a faint centered candidate is labelled inside a ring of bright candidates', () => {
  const ring = [0, 1, 2, 3, 4, 5].map((angleRad) =>
    createCandidate(angleRad, 200 + 20 * Math.cos(angleRad), 300 + 20 * Math.sin(angleRad), true)
  );
  expect(listKeys(layoutCandidates([...ring, createCandidate('faint', 200, 300)]))).toContain(
    'faint'
  );
});

test.each([
  { distancePt: 10, expected: ['previous', 'nearest'] },
  { distancePt: 20, expected: ['nearest'] },
])(
  'with the previously centered candidate $distancePt pt away, $expected are centered',
  ({ distancePt, expected }) => {
    const previous = createCandidate('previous', 200 + distancePt, 300);
    const candidates = [previous, createCandidate('nearest', 200, 300)];
    const centered = selectCenteredCandidates(candidates, VIEWPORT, layoutCandidates([previous]));
    expect(centered.map(({ key }) => key)).toEqual(expected);
  }
);
