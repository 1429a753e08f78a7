import * as fc from 'fast-check';

import { findTappedObjectId, layoutLabels } from './labelLayout';

const AREA = { left: 0, top: 100, right: 390, bottom: 700 };

function createCandidate(id, x, y, isSelectable = true) {
  return { id, x, y, offsetPt: 5, widthPt: 60, heightPt: 16, isSelectable };
}

function layoutCandidates(candidates, { previousLabels = [], obstacles = [] } = {}) {
  return layoutLabels({ candidates, area: AREA, obstacles, previousLabels });
}

const getIds = (labels) => labels.map((label) => label.candidate.id);

const CANDIDATES_ARBITRARY = fc
  .array(fc.tuple(fc.integer({ min: -20, max: 410 }), fc.integer({ min: 0, max: 844 })), {
    minLength: 60,
  })
  .map((points) =>
    points.map(([x, y], index) => ({
      ...createCandidate(index, x, y),
      canBeAbove: index % 2 === 0,
    }))
  );

test('no two labels overlap', () => {
  const hasOverlap = (first, second) =>
    first !== second &&
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom;
  fc.assert(
    fc.property(CANDIDATES_ARBITRARY, (candidates) => {
      const labels = layoutCandidates(candidates);
      expect(labels.filter((label) => labels.some((other) => hasOverlap(label, other)))).toEqual(
        []
      );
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
    fc.property(CANDIDATES_ARBITRARY, (candidates) => {
      expect(layoutCandidates(candidates).filter(isOutside)).toEqual([]);
    })
  );
});

test('the earlier of two colliding candidates is kept', () => {
  expect(
    getIds(
      layoutCandidates([createCandidate('bright', 200, 300), createCandidate('faint', 210, 305)])
    )
  ).toEqual(['bright']);
});

test('the second of two planets in conjunction is labelled above', () => {
  const candidates = [
    createCandidate('venus', 200, 300),
    { ...createCandidate('mars', 204, 300), canBeAbove: true },
  ];
  expect(layoutCandidates(candidates).map(({ top }) => top)).toEqual([305, 279]);
});

test('a candidate over an obstacle is dropped', () => {
  const obstacles = [{ left: 190, top: 300, right: 210, bottom: 320 }];
  expect(layoutCandidates([createCandidate('star', 200, 300)], { obstacles })).toEqual([]);
});

test('jitter of ±2 pt changes the labels at most once, at any separation', () => {
  for (let separationPt = 55; separationPt < 85; separationPt++) {
    let previousLabels = [];
    const labelCounts = [2, -2, 2, -2, 2, -2].map((jitterPt) => {
      const candidates = [
        createCandidate('a', 100, 300),
        createCandidate('b', 100 + separationPt + jitterPt, 300),
      ];
      previousLabels = layoutCandidates(candidates, { previousLabels });
      return previousLabels.length;
    });
    expect(new Set(labelCounts.slice(1)).size).toBe(1);
  }
});

describe('a tap', () => {
  const labels = layoutCandidates([
    createCandidate('upper', 200, 300),
    createCandidate('lower', 200, 340),
    createCandidate('constellation', 200, 500, false),
  ]);

  test.each([
    ['on an object', 299, 'upper'],
    ['between two labels', 335, 'lower'],
    ['far from every label', 420, null],
    ['on a constellation name', 512, null],
  ])('%s at y=%d selects %s', (_description, y, expectedId) => {
    expect(findTappedObjectId(labels, { x: 200, y })).toBe(expectedId);
  });
});
