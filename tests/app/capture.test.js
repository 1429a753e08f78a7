import { act, fireEvent, screen } from '@testing-library/react-native';

import { openCapture } from '../support/app/photos';

const STORE_URL = 'https://play.google.com/store/apps/details?id=com.upyonder.app';

const rejectCall = () => Promise.reject(new Error('Injected failure'));
const isPreviewOpen = () => screen.queryByLabelText('Caption') !== null;

describe('Save', () => {
  test('stores the pose at the tap, not a later pose', async () => {
    const app = await openCapture({ pose: { azimuthDeg: 160, altitudeDeg: 25 } });
    await app.aimAt({ azimuthDeg: 0, altitudeDeg: 60 });
    await app.pressControl('Save');
    expect(app.readStoredValue('photos')).toMatchObject([
      {
        labels: expect.arrayContaining(['Sirius']),
        centerAzDeg: expect.closeTo(160, 0),
        centerAltDeg: expect.closeTo(25, 0),
      },
    ]);
  });

  test('stores a labelled photo when the camera permission is denied', async () => {
    const app = await openCapture({ scenario: { camera: 'denied' } });
    await app.pressControl('Save');
    expect(app.readStoredValue('photos')[0].labels).toContain('Sirius');
  });

  test('two presses in one render save one photo', async () => {
    const app = await openCapture();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await app.advanceTime(200);
    expect(app.readStoredValue('photos')).toHaveLength(1);
    expect(app.getOutputs('gallery')).toHaveLength(1);
  });

  test('a denied gallery permission stores the photo without exporting it', async () => {
    const app = await openCapture({ scenario: { gallery: 'denied' } });
    await app.pressControl('Save');
    expect(screen.getByText(/isn’t allowed to add it to your gallery/)).toBeOnTheScreen();
    expect(app.readStoredValue('photos')).toHaveLength(1);
    expect(app.getOutputs('gallery')).toEqual([]);
  });

  test('a retry after full storage stores the typed caption', async () => {
    const app = await openCapture({ scenario: { storage: 'full' } });
    await app.typeText('Caption', 'Orion');
    await app.pressControl('Save');
    expect(screen.getByText(/^Couldn’t save photo/)).toBeOnTheScreen();
    app.scenario.storage = 'working';
    await app.pressControl('Save');
    expect(app.readStoredValue('photos')).toMatchObject([{ caption: 'Orion' }]);
  });

  test.each([
    ['rejects', rejectCall],
    ['returns no image', async () => btoa('not an image')],
  ])('stores nothing if the view capture %s', async (_description, captureView) => {
    const app = await openCapture();
    app.services.viewCapture.captureView = captureView;
    await app.pressControl('Save');
    expect(screen.getByText(/^Couldn’t save photo/)).toBeOnTheScreen();
    expect(await app.services.photoStorage.listFileNames()).toEqual([]);
  });

  test('Back does not unmount the view while it is being captured', async () => {
    const app = await openCapture();
    app.services.viewCapture.captureView = () => new Promise(() => {});
    await app.pressControl('Save');
    await app.pressControl('Back');
    expect(isPreviewOpen()).toBe(true);
  });
});

describe('Share', () => {
  test('sends the stored file with a message of caption, credit and store link', async () => {
    const app = await openCapture();
    const sharePhoto = jest.spyOn(app.services.sharing, 'sharePhoto');
    await app.typeText('Caption', 'Orion');
    await app.pressControl('Share');
    expect(sharePhoto).toHaveBeenCalledWith({
      fileUri: app.services.photoStorage.getFileUri(app.readStoredValue('photos')[0].fileName),
      message: `Orion\nTaken with Upyonder\n${STORE_URL}`,
    });
  });

  test('a rejected sharePhoto shows an error without deleting the photo', async () => {
    const app = await openCapture();
    app.services.sharing.sharePhoto = rejectCall;
    await app.pressControl('Share');
    expect(screen.getByText(/^Couldn’t share photo/)).toBeOnTheScreen();
    expect(app.readStoredValue('photos')).toHaveLength(1);
  });
});

describe('leaving the preview of an unsaved photo', () => {
  test.each(['Discard', 'Back'])('%s requests confirmation', async (controlName) => {
    const app = await openCapture();
    await app.pressControl(controlName);
    expect(screen.getByText('Discard this photo?')).toBeOnTheScreen();
  });

  test('Back after a failed save requests confirmation', async () => {
    const app = await openCapture({ scenario: { storage: 'full' } });
    await app.pressControl('Save');
    await app.pressControl('Back');
    expect(screen.getByText('Discard this photo?')).toBeOnTheScreen();
  });

  test('Cancel keeps the typed caption', async () => {
    const app = await openCapture();
    await app.typeText('Caption', 'Orion');
    await app.pressControl('Back');
    await app.pressControl('Cancel');
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Orion');
  });

  test('confirmation returns to the Sky screen without side effects', async () => {
    const app = await openCapture();
    const requestWriteAccess = jest.spyOn(app.services.mediaLibrary, 'requestWriteAccess');
    await app.pressControl('Back');
    await app.pressControl('Discard');
    expect(screen.getByRole('button', { name: 'Capture' })).toBeOnTheScreen();
    expect(await app.services.photoStorage.listFileNames()).toEqual([]);
    expect(requestWriteAccess).not.toHaveBeenCalled();
  });
});

test.each([
  { turnDeg: 2, expectedCount: 0 },
  { turnDeg: 4, expectedCount: 1 },
])(
  'a turn of $turnDeg degrees during the capture shows $expectedCount retake warnings',
  async ({ turnDeg, expectedCount }) => {
    const app = await openCapture({
      pose: { azimuthDeg: 180, altitudeDeg: 30 },
      editServices({ camera }) {
        const { captureStill } = camera;
        camera.captureStill = () =>
          new Promise((resolve) => setTimeout(resolve, 700)).then(captureStill);
      },
    });
    await app.aimAt({ azimuthDeg: 180, altitudeDeg: 30 + turnDeg }, 600);
    expect(isPreviewOpen()).toBe(true);
    expect(screen.queryAllByText(/^Your phone moved/)).toHaveLength(expectedCount);
  }
);

test('a caption of 203 characters is rejected without truncation', async () => {
  const app = await openCapture();
  const text = '🌌'.repeat(203);
  await app.typeText('Caption', text);
  expect(screen.getByText('The limit is 200 characters. Remove 3.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Caption')).toHaveDisplayValue(text);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test.each([
  ['rejects', rejectCall, /^Couldn’t take the photo/],
  ['returns no image', async () => ({ base64: btoa('not an image') }), 'Couldn’t show this photo'],
])('shows an error if captureStill %s', async (_description, captureStill, expectedMessage) => {
  await openCapture({ editServices: ({ camera }) => Object.assign(camera, { captureStill }) });
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
