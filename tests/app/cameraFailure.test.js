import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp } from '../support/app/launchApp';

const FAILURE_MESSAGE = /^The camera couldn’t start/;

/** Calls a handler of `camera.Preview`. `eventName` is 'error', 'timeout' or 'ready'. */
function emitPreviewEvent(eventName) {
  fireEvent(screen.getByTestId('camera-preview'), eventName);
}

test('onTimeout shows the failure banner', async () => {
  await launchApp();
  emitPreviewEvent('timeout');
  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('onReady after onTimeout removes the failure banner', async () => {
  await launchApp();
  emitPreviewEvent('timeout');
  emitPreviewEvent('ready');
  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
});

test('Capture after onTimeout opens the preview without calling captureStill', async () => {
  const app = await launchApp();
  const captureStill = jest.spyOn(app.services.camera, 'captureStill');
  emitPreviewEvent('timeout');
  await app.pressControl('Capture');
  expect(screen.getByLabelText('Caption')).toBeOnTheScreen();
  expect(captureStill).not.toHaveBeenCalled();
});

test('returning to the foreground after onError remounts the preview', async () => {
  const app = await launchApp();
  emitPreviewEvent('error');
  expect(screen.queryByTestId('camera-preview')).toBeNull();
  await app.setAppState('background');
  await app.setAppState('active');
  expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
});
