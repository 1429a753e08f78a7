import { drawSky } from './drawSky';
import { isolateWorklet } from '../../../tests/support/isolateWorklet';
import { LONDON } from '../../../tests/support/observers';
import { HEIGHT, renderFrame, SCENE, WIDTH } from '../../../tests/support/skyFrame';
import { toHorizontalCoordinates } from '../../../utils/math/direction';
import { computeScene } from '../../../utils/scene';

describe('on an isolated UI thread', () => {
  const draw = isolateWorklet(drawSky);

  test.each(['sun', 'moon', 'jupiter', 'satellite-25544', 'voyager-1'])(
    'labels the centered %s',
    (id) => {
      const pose = toHorizontalCoordinates(
        SCENE.objects.find((object) => object.id === id).directionEnu
      );
      expect(renderFrame({ pose, draw }).labels.map((label) => label.candidate.id)).toContain(id);
    }
  );

  test.each([
    [
      'the sky around the risen Sun',
      {
        scene: computeScene({
          observer: LONDON,
          timeMs: Date.parse('2027-01-07T12:00Z'),
          satellites: [],
        }),
        pose: { azimuthDeg: 180, altitudeDeg: 16 },
      },
    ],
    ['the horizon', { pose: { azimuthDeg: 0, altitudeDeg: 0 } }],
  ])('draws %s as the JavaScript thread does', (_name, frame) => {
    expect(renderFrame({ ...frame, draw }).computeMeanChannel('green')).toBe(
      renderFrame(frame).computeMeanChannel('green')
    );
  });

  test('a call to a function that is not a worklet throws', () => {
    const getOne = () => 1;
    function callPlainFunction() {
      'worklet';
      return getOne();
    }
    expect(isolateWorklet(callPlainFunction)).toThrow('getOne');
  });
});

test('at a chosen night, only the warning is labelled within 30° of the real Sun', () => {
  const scene = computeScene({
    observer: LONDON,
    timeMs: Date.parse('2027-01-08T03:00Z'),
    clockTimeMs: Date.parse('2027-01-07T12:00Z'),
    satellites: [],
  });
  const zoneRadiusPt = 365;
  const pose = { azimuthDeg: 178.5, altitudeDeg: 16.1 };
  const texts = renderFrame({ scene, pose, draw: isolateWorklet(drawSky) })
    .labels.map(({ candidate }) => candidate)
    .filter(({ x, y }) => Math.hypot(x - WIDTH / 2, y - HEIGHT / 2) < zoneRadiusPt)
    .map(({ text }) => text);
  expect(texts).toEqual(['The Sun is here now']);
});

test('brighten 3 raises the mean green channel by over 30%', () => {
  const [normal, brightened] = [0, 3].map((brighten) =>
    renderFrame({ style: { brighten } }).computeMeanChannel('green')
  );
  expect(brightened).toBeGreaterThan(1.3 * normal);
});
