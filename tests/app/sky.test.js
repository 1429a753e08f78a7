import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app/launchApp';
import { computeReferencePose, measureOffCenterDeg, SCREEN_CENTER } from '../support/skyReference';

const SIRIUS = computeReferencePose('Sirius');

describe('the drawn sky', () => {
  test('moving the phone causes no React render', async () => {
    const app = await launchApp();
    app.renderCount = 0;
    await app.aimAt(SIRIUS, 1500);
    await app.aimAt(computeReferencePose('Jupiter'), 1500);
    expect(app.findDrawnText('Jupiter')).toBeDefined();
    expect(app.renderCount).toBe(0);
  });

  test('aiming at azimuth 270° on the horizon centers the W badge', async () => {
    const app = await launchApp();
    await app.aimAt({ azimuthDeg: 270, altitudeDeg: 0.1 });
    expect(measureOffCenterDeg(app.findDrawnText('W'))).toBeLessThan(1);
  });

  test('the label of M79 has the second line "binoculars"', async () => {
    const app = await launchApp();
    const label = app.findDrawnText('M79');
    expect(globalThis.drawnTexts).toContainEqual({
      text: 'binoculars',
      x: expect.closeTo(label.x, 0),
      y: expect.any(Number),
    });
  });

  test('the label of Voyager 1 has the second line "not visible"', async () => {
    // RA 259.0°, Dec 12.2° crosses London's meridian at 10:09, at altitude 90 − 51.5 + 12.2.
    const app = await launchApp({ scenario: { timeUtc: '2027-01-07T10:09Z' } });
    await app.aimAt({ azimuthDeg: 180, altitudeDeg: 50.7 });
    expect(measureOffCenterDeg(app.findDrawnText('Voyager 1'))).toBeLessThan(3);
    expect(app.findDrawnText('not visible')).toBeDefined();
  });
});

describe('a tap on the sky', () => {
  test('on Alnilam opens its details', async () => {
    const app = await launchApp();
    await app.aimAt({ azimuthDeg: 171, altitudeDeg: 37 });
    await app.tapAt('sky-tap', SCREEN_CENTER);
    expect(screen.getByText('Alnilam')).toBeOnTheScreen();
  });

  test('on the label ORION opens details whose Take me to starts a run to Orion', async () => {
    const app = await launchApp();
    await app.tapLabel('ORION');
    await app.pressControl('Take me to');
    expect(app.getOutputs('speech')[0]).toMatch(/^Orion is /);
  });
});

describe('the hint to raise the phone', () => {
  const HINT = 'Hold your phone up to the sky';

  async function launchAimedAtGround() {
    const app = await launchApp();
    await app.aimAt({ azimuthDeg: 180, altitudeDeg: -60 });
    return app;
  }

  test('appears at altitude −60°', async () => {
    await launchAimedAtGround();
    expect(screen.getByText(HINT)).toBeOnTheScreen();
  });

  test('disappears at altitude 0°', async () => {
    const app = await launchAimedAtGround();
    await app.aimAt({ azimuthDeg: 180, altitudeDeg: 0 });
    expect(screen.queryByText(HINT)).toBeNull();
  });

  test('causes no React render from altitude −60° to −20°', async () => {
    const app = await launchAimedAtGround();
    app.renderCount = 0;
    await app.aimAt({ azimuthDeg: 180, altitudeDeg: -20 });
    expect(app.renderCount).toBe(0);
  });
});

describe('the camera', () => {
  test('a denied permission gives a labelled sky with a banner', async () => {
    const app = await launchApp({ scenario: { camera: 'denied' } });
    expect(screen.queryByTestId('camera-preview')).toBeNull();
    expect(screen.getByText(/The camera is off/)).toBeOnTheScreen();
    expect(app.findDrawnText('Rigel')).toBeDefined();
  });

  test('Allow opens the system settings when the permission is blocked', async () => {
    const app = await launchApp({ scenario: { camera: 'denied' } });
    jest.spyOn(app.services.camera, 'openSystemSettings');
    await app.pressControl('Allow');
    expect(app.services.camera.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('a permission granted in the background mounts the preview on return', async () => {
    const app = await launchApp({ scenario: { camera: 'denied' } });
    await app.setAppState('background');
    app.services.camera.getPermission = async () => 'granted';
    await app.setAppState('active');
    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('a camera start failure shows a banner', async () => {
    await launchApp({ scenario: { camera: 'failing' } });
    expect(screen.getByText(/The camera couldn’t start/)).toBeOnTheScreen();
  });

  test.each([
    { brighten: 0, isGainAvailable: true, expectedCount: 0 },
    { brighten: 2, isGainAvailable: true, expectedCount: 1 },
    { brighten: 2, isGainAvailable: false, expectedCount: 0 },
  ])(
    'Brighten $brighten with isGainAvailable=$isGainAvailable mounts $expectedCount gain layers',
    async ({ brighten, isGainAvailable, expectedCount }) => {
      const app = await launchApp({
        editServices: ({ camera }) => Object.assign(camera, { isGainAvailable }),
      });
      await app.pressControl('Brighten');
      await app.moveSlider('Brighten level', brighten);
      expect(screen.queryAllByTestId('camera-gain')).toHaveLength(expectedCount);
    }
  );
});
