import { assert, pre, property } from 'fast-check';

import { startGuidanceRun } from '../../tests/support/guidanceRun';
import { POSE_ARBITRARY, SKY_POINT_ARBITRARY } from '../../tests/support/skyArbitraries';
import { toDegrees, toRadians, wrapSignedDegrees } from '../math/angle';

const CLOCKWISE_DIRECTIONS = 'up upRight right downRight down downLeft left upLeft'.split(' ');
const LEVEL_POSE = { azimuthDeg: 0, altitudeDeg: 0 };

function getInstruction(conditions) {
  return startGuidanceRun(conditions).status.instruction;
}

test.each([
  ['up', 0, 30],
  ['upRight', 10, 30],
  ['right', 10, 20],
  ['downRight', 10, 10],
  ['down', 0, 10],
  ['downLeft', 350, 10],
  ['left', 350, 20],
  ['upLeft', 350, 30],
])(
  'direction is %s for a target at azimuth %d°, altitude %d°, at any roll',
  (direction, azimuthDeg, altitudeDeg) => {
    for (const rollDeg of [0, 90, 180, -35]) {
      const pose = { azimuthDeg: 0, altitudeDeg: 20, rollDeg };
      expect(getInstruction({ pose, target: { azimuthDeg, altitudeDeg } }).direction).toBe(
        direction
      );
    }
  }
);

test.each([
  [40.1, 'large'],
  [39.9, 'medium'],
  [8.1, 'medium'],
  [7.9, 'small'],
  [2.1, 'small'],
])('a distance of %d° has the size %s', (altitudeDeg, size) => {
  expect(getInstruction({ pose: LEVEL_POSE, target: { azimuthDeg: 0, altitudeDeg } }).size).toBe(
    size
  );
});

test.each([
  ['turnAround', 121, 20],
  ['move', 119, 20],
  ['turnAround', 180, 67],
  ['move', 180, 68],
])('type is %s for a turn of %d° at altitude %d°', (type, azimuthDeg, altitudeDeg) => {
  const pose = { azimuthDeg: 0, altitudeDeg };
  expect(getInstruction({ pose, target: { azimuthDeg, altitudeDeg } }).type).toBe(type);
});

test.each([
  [74, 'down', null],
  [76, 'right', 'screenRelative'],
])('at altitude %d° in landscape, a lower target is %s', (altitudeDeg, direction, noticeType) => {
  const run = startGuidanceRun({
    pose: { azimuthDeg: 0, altitudeDeg, rollDeg: 90 },
    target: { azimuthDeg: 0, altitudeDeg: 60 },
  });
  expect(run.status).toMatchObject({ instruction: { direction }, noticeType });
});

describe('with the camera toward the ground', () => {
  const target = { azimuthDeg: 0, altitudeDeg: 30 };

  test.each([
    [-34, 'move'],
    [-36, 'raisePhone'],
    [-92, 'raisePhone'],
  ])('a pitch of %d° at night gives %s', (altitudeDeg, expectedType) => {
    expect(getInstruction({ pose: { azimuthDeg: 0, altitudeDeg }, target }).type).toBe(
      expectedType
    );
  });

  test.each([-60, -88, -92])(
    'a pitch of %d°, facing the Sun, gives a direction instead of raisePhone',
    (altitudeDeg) => {
      const sun = { azimuthDeg: 60, altitudeDeg: 60 };
      expect(getInstruction({ pose: { azimuthDeg: 0, altitudeDeg }, target, sun })).toEqual({
        type: 'move',
        direction: 'up',
        size: 'large',
      });
    }
  );
});

test.each([
  { azimuthDeg: 300, altitudeDeg: 0, direction: 'right', size: 'large' },
  { azimuthDeg: 0, altitudeDeg: 5, direction: 'down', size: 'small' },
  { azimuthDeg: 170, altitudeDeg: 0, direction: 'left', size: 'large' },
])(
  'in drag mode, a target at azimuth $azimuthDeg°, altitude $altitudeDeg° gives a drag $direction',
  ({ direction, size, ...target }) => {
    const run = startGuidanceRun({ pose: LEVEL_POSE, target });
    run.dispatchEvent('setDragMode', { isDragMode: true });
    expect(run.status.instruction).toEqual({ type: 'drag', direction, size });
  }
);

test('direction is within 22.5° of the arrow for any pose, target and Sun', () => {
  assert(
    property(POSE_ARBITRARY, SKY_POINT_ARBITRARY, POSE_ARBITRARY, (pose, target, sun) => {
      const { status, overlay } = startGuidanceRun({ pose, target, sun });
      const { instruction } = status;
      pre(instruction?.type === 'move');
      const rollDeg = pose.altitudeDeg > 75 || pose.altitudeDeg < -80 ? 0 : pose.rollDeg;
      const spokenDeg = 45 * CLOCKWISE_DIRECTIONS.indexOf(instruction.direction);
      const errorDeg = wrapSignedDegrees(toDegrees(overlay.arrow.angleRad) + rollDeg - spokenDeg);
      expect(Math.abs(errorDeg)).toBeLessThan(22.501);
    }),
    { numRuns: 1000 }
  );
});

test.each([
  ['sector', { azimuthDeg: 0, altitudeDeg: 0 }, { azimuthDeg: 2, altitudeDeg: 4.83 }],
  ['8°', { azimuthDeg: 0, altitudeDeg: 0 }, { azimuthDeg: 0, altitudeDeg: 8 }],
  ['40°', { azimuthDeg: 0, altitudeDeg: 0 }, { azimuthDeg: 0, altitudeDeg: 40 }],
  ['turn-around', { azimuthDeg: 0, altitudeDeg: 0 }, { azimuthDeg: 120, altitudeDeg: 10 }],
  ['overhead', { azimuthDeg: 0, altitudeDeg: 75, rollDeg: 90 }, { azimuthDeg: 0, altitudeDeg: 50 }],
])('noise at the %s boundary keeps the same instruction object', (_, pose, target) => {
  const run = startGuidanceRun({ pose, target });
  const instructions = [0.2, -0.2, 0.2, -0.2, 0.2].map((noiseDeg) => {
    run.sendSample({
      pose: { ...pose, azimuthDeg: noiseDeg, altitudeDeg: pose.altitudeDeg - noiseDeg },
    });
    return run.status.instruction;
  });
  expect(new Set(instructions.slice(1)).size).toBe(1);
});

describe('by day, with the target behind', () => {
  const conditions = {
    pose: { azimuthDeg: 0, altitudeDeg: 10 },
    target: { azimuthDeg: 150, altitudeDeg: 10 },
  };

  test('gives a move to the right if a left turn would cross the Sun', () => {
    const sun = { azimuthDeg: 270, altitudeDeg: 20 };
    expect(getInstruction({ ...conditions, sun })).toEqual({
      type: 'move',
      direction: 'right',
      size: 'large',
    });
  });

  test('gives a move with the aim at −50° if a level turn would cross the Sun', () => {
    const pose = { azimuthDeg: 0, altitudeDeg: -50 };
    expect(
      getInstruction({ ...conditions, pose, sun: { azimuthDeg: 270, altitudeDeg: 10 } }).type
    ).toBe('move');
  });

  test('gives turnAround with the Sun at altitude 60°', () => {
    expect(getInstruction({ ...conditions, sun: { azimuthDeg: 270, altitudeDeg: 60 } }).type).toBe(
      'turnAround'
    );
  });
});

describe('for a target in the north that moves right at 1°/s', () => {
  const directionRateEnuPerS = { x: toRadians(1), y: 0, z: 0 };

  test('3° above the aim, direction is upRight while the arrow points up', () => {
    const run = startGuidanceRun({
      pose: LEVEL_POSE,
      target: { azimuthDeg: 0, altitudeDeg: 3, directionRateEnuPerS },
    });
    expect(run.status.instruction.direction).toBe('upRight');
    expect(run.overlay.arrow.angleRad).toBeCloseTo(0);
  });

  test('3° left of the aim, the instruction is holdStill', () => {
    const run = startGuidanceRun({
      pose: LEVEL_POSE,
      target: { azimuthDeg: 357, altitudeDeg: 0, directionRateEnuPerS },
    });
    expect(run.status).toMatchObject({ state: 'guiding', instruction: { type: 'holdStill' } });
  });
});

test('at a chosen time, a satellite 3° left of the aim gives a small move left', () => {
  const target = {
    azimuthDeg: -3,
    altitudeDeg: 0,
    directionRateEnuPerS: { x: Math.PI / 180, y: 0, z: 0 },
  };
  const { status } = startGuidanceRun({ target, chosenTimeMs: 0 });
  expect(status.instruction).toEqual({ type: 'move', direction: 'left', size: 'small' });
});

test.each([
  ['toward', 50, 'medium'],
  ['away from', -50, 'large'],
])('a distant target %s a Sun at azimuth %d° gets a %s step', (_side, azimuthDeg, expectedSize) => {
  const { status } = startGuidanceRun({
    target: { azimuthDeg: 110, altitudeDeg: 10 },
    sun: { azimuthDeg, altitudeDeg: 20 },
  });
  expect(status.instruction.size).toBe(expectedSize);
});

test('a target 9° away, 31° from the Sun and in line with it, gets a small step', () => {
  const instruction = getInstruction({
    pose: { azimuthDeg: 0, altitudeDeg: 50 },
    target: { azimuthDeg: 0, altitudeDeg: 41 },
    sun: { azimuthDeg: 0, altitudeDeg: 10 },
  });
  expect(instruction).toEqual({ type: 'move', direction: 'down', size: 'small' });
});
