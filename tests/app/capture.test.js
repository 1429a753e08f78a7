import { act, fireEvent, screen } from '@testing-library/react-native';

import { openCapture } from '../support/app/photos';

const STORE_URL = 'https://play.google.com/store/apps/details?id=com.upyonder.app';

const rejectCall = () => Promise.reject(new Error('Injected fault'));
const isPreviewOpen = () => screen.queryByLabelText('Caption') !== null;

describe('Save', () => {
  test('stores the labels and the direction of the shutter, not of a later pose', async () => {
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

  test('works on the black sky', async () => {
    const app = await openCapture({ scenario: { camera: 'denied' } });
    await app.pressControl('Save');
    expect(app.readStoredValue('photos')[0].labels).toContain('Sirius');
  });

  test('a double tap stores and exports one photo', async () => {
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

  test('a refused gallery permission keeps the photo in the app', async () => {
    const app = await openCapture({ scenario: { gallery: 'denied' } });
    await app.pressControl('Save');
    expect(screen.getByText(/isn’t allowed to add it to your gallery/)).toBeOnTheScreen();
    expect(app.readStoredValue('photos')).toHaveLength(1);
    expect(app.getOutputs('gallery')).toEqual([]);
  });

  test('full storage keeps the preview and the caption for a retry', async () => {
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
  ])('stores nothing if the view capture %s', async (_fault, captureView) => {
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
  test('saves the photo, and sends it with the caption and the store link', async () => {
    const app = await openCapture();
    const sharePhoto = jest.spyOn(app.services.sharing, 'sharePhoto');
    await app.typeText('Caption', 'Orion');
    await app.pressControl('Share');
    expect(sharePhoto).toHaveBeenCalledWith({
      fileUri: app.services.photoStorage.getFileUri(app.readStoredValue('photos')[0].fileName),
      message: `Orion\nTaken with Upyonder\n${STORE_URL}`,
    });
  });

  test('a failure is reported, and the photo stays saved', async () => {
    const app = await openCapture();
    app.services.sharing.sharePhoto = rejectCall;
    await app.pressControl('Share');
    expect(screen.getByText(/^Couldn’t share photo/)).toBeOnTheScreen();
    expect(app.readStoredValue('photos')).toHaveLength(1);
  });
});

describe('Discard', () => {
  test('stores nothing and requests no gallery permission', async () => {
    const requestWriteAccess = jest.fn();
    const app = await openCapture({
      editServices: ({ mediaLibrary }) => Object.assign(mediaLibrary, { requestWriteAccess }),
    });
    await app.pressControl('Discard');
    expect(isPreviewOpen()).toBe(false);
    expect(await app.services.photoStorage.listFileNames()).toEqual([]);
    expect(requestWriteAccess).not.toHaveBeenCalled();
  });

  test.each(['Discard', 'Back'])('%s asks before it loses a caption', async (controlName) => {
    const app = await openCapture();
    await app.typeText('Caption', 'Orion');
    await app.pressControl(controlName);
    await app.pressControl('Cancel');
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Orion');
  });

  test('confirming closes the preview', async () => {
    const app = await openCapture();
    await app.typeText('Caption', 'Orion');
    await app.pressControl('Back');
    await app.pressControl('Discard');
    expect(screen.getByRole('button', { name: 'Capture' })).toBeOnTheScreen();
  });
});

test('a caption over the limit is refused with a message, and is not truncated', async () => {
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
])('a camera that %s is reported', async (_fault, captureStill, expectedMessage) => {
  await openCapture({ editServices: ({ camera }) => Object.assign(camera, { captureStill }) });
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
