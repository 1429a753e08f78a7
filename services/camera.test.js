import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { camera } from './camera';
import { countSensorListeners, SENSORS } from '../tests/support/app/sensors';
import { disk, resetDisk } from '../tests/support/fileSystemMock';

jest.mock('expo-file-system', () => require('../tests/support/fileSystemMock'));
jest.mock('expo-camera', () => ({
  Camera: {},
  CameraView: class extends require('react').Component {
    render() {
      return null;
    }
  },
}));

const STILL_URI = 'file:///cache/Camera/still.jpg';

function renderPreview({ isReady = true } = {}) {
  const previewRef = createRef();
  render(<camera.Preview ref={previewRef} />);
  const { instance: cameraView } = screen.UNSAFE_getByType(CameraView);
  cameraView.takePictureAsync = jest.fn(async ({ base64 }) => {
    disk.contentsByUri[STILL_URI] = 'pixels';
    return { uri: STILL_URI, base64: base64 ? btoa('pixels') : undefined };
  });
  if (isReady) cameraView.props.onCameraReady();
  return { cameraView, captureStill: previewRef.current.captureStill };
}

beforeEach(resetDisk);
afterEach(() => jest.useRealTimers());

test('the shutter animation, which is a white flash, is off', () => {
  expect(renderPreview().cameraView.props.animateShutter).toBe(false);
});

test('a still is taken without EXIF data or sound', async () => {
  const { cameraView, captureStill } = renderPreview();
  await captureStill();
  expect(cameraView.takePictureAsync.mock.lastCall[0]).toMatchObject({
    exif: false,
    shutterSound: false,
  });
});

test('a still is returned in memory and leaves no file', async () => {
  expect((await renderPreview().captureStill()).base64).toBe(btoa('pixels'));
  expect(disk.contentsByUri).toEqual({});
});

test('a still whose cache file could not be written is returned', async () => {
  const { cameraView, captureStill } = renderPreview();
  cameraView.takePictureAsync.mockResolvedValue({ uri: null, base64: btoa('pixels') });
  expect((await captureStill()).base64).toBe(btoa('pixels'));
});

test('a capture times out without calling a camera that is not ready', async () => {
  jest.useFakeTimers();
  const { cameraView, captureStill } = renderPreview({ isReady: false });
  const rejection = expect(captureStill()).rejects.toThrow('timed out');
  await jest.advanceTimersByTimeAsync(8000);
  await rejection;
  expect(cameraView.takePictureAsync).not.toHaveBeenCalled();
});

test('only Android reports the pose from before the camera was pointed overhead', async () => {
  const { captureStill } = renderPreview();
  const landscapeUp = { x: 0.8, y: 0, z: -0.6 };
  SENSORS.Accelerometer.emitMeasurement(landscapeUp);
  SENSORS.Accelerometer.emitMeasurement({ x: -0.17, y: 0, z: -0.98 });
  expect((await captureStill()).lastTiltedUp).toEqual(
    Platform.select({ android: landscapeUp, ios: null })
  );
});

test('unmounting the preview leaves no sensor listener', () => {
  renderPreview();
  screen.unmount();
  expect(countSensorListeners()).toBe(0);
});
