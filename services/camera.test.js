import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { camera } from './camera';
import { logger } from './logger';
import { disk, resetDisk } from '../tests/support/fileSystemMock';

jest.mock('./logger');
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

function renderPreview({ isReady = true, exifOrientation = 6 } = {}) {
  const previewRef = createRef();
  const handlers = { onError: jest.fn(), onTimeout: jest.fn(), onReady: jest.fn() };
  render(<camera.Preview ref={previewRef} {...handlers} />);
  const { instance: cameraView } = screen.UNSAFE_getByType(CameraView);
  cameraView.takePictureAsync = jest.fn(async (options) => {
    disk.contentsByUri[STILL_URI] = 'pixels';
    return {
      uri: STILL_URI,
      base64: options.base64 ? btoa('pixels') : undefined,
      exif: options.exif ? { Orientation: exifOrientation } : undefined,
    };
  });
  if (isReady) cameraView.props.onCameraReady();
  return { ...handlers, cameraView, captureStill: previewRef.current.captureStill };
}

beforeEach(() => {
  resetDisk();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('animateShutter is false', () => {
  expect(renderPreview().cameraView.props.animateShutter).toBe(false);
});

describe('captureStill', () => {
  test('passes shutterSound: false', async () => {
    const { cameraView, captureStill } = renderPreview();
    await captureStill();
    expect(cameraView.takePictureAsync.mock.lastCall[0].shutterSound).toBe(false);
  });

  test('deletes the cache file', async () => {
    await renderPreview().captureStill();
    expect(disk.contentsByUri).toEqual({});
  });

  test('resolves to the JPEG in base64', async () => {
    expect((await renderPreview().captureStill()).base64).toBe(btoa('pixels'));
  });

  test('resolves to the JPEG when uri is null', async () => {
    const { cameraView, captureStill } = renderPreview();
    cameraView.takePictureAsync.mockResolvedValue({ uri: null, base64: btoa('pixels') });
    expect((await captureStill()).base64).toBe(btoa('pixels'));
  });

  test.each([
    { exifOrientation: 6, ios: 0, android: 0 },
    { exifOrientation: 1, ios: 90, android: 0 },
    { exifOrientation: 3, ios: -90, android: 0 },
    { exifOrientation: 8, ios: 180, android: 0 },
  ])(
    'EXIF orientation $exifOrientation gives rotationDeg=$ios on iOS, $android on Android',
    async ({ exifOrientation, ...expectedDegByPlatform }) => {
      const { rotationDeg } = await renderPreview({ exifOrientation }).captureStill();
      expect(rotationDeg).toBe(expectedDegByPlatform[Platform.OS]);
    }
  );
});

describe('a camera that is not ready', () => {
  test.each([
    [4999, 0],
    [5000, 1],
  ])('after %i ms has called onTimeout %i times', async (durationMs, expectedCount) => {
    const { onTimeout } = renderPreview({ isReady: false });
    await jest.advanceTimersByTimeAsync(durationMs);
    expect(onTimeout).toHaveBeenCalledTimes(expectedCount);
  });

  test('calls onReady if onCameraReady follows the timeout', async () => {
    const { cameraView, onReady } = renderPreview({ isReady: false });
    await jest.advanceTimersByTimeAsync(6000);
    cameraView.props.onCameraReady();
    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test('does not call onTimeout after unmounting', async () => {
    const { onTimeout } = renderPreview({ isReady: false });
    screen.unmount();
    await jest.advanceTimersByTimeAsync(5000);
    expect(onTimeout).not.toHaveBeenCalled();
  });

  test('rejects captureStill after 8 s without calling takePictureAsync', async () => {
    const { cameraView, captureStill } = renderPreview({ isReady: false });
    const rejection = expect(captureStill()).rejects.toThrow('timed out');
    await jest.advanceTimersByTimeAsync(8000);
    await rejection;
    expect(cameraView.takePictureAsync).not.toHaveBeenCalled();
  });
});

test('a camera that is ready does not call onTimeout', async () => {
  const { onTimeout } = renderPreview();
  await jest.advanceTimersByTimeAsync(5000);
  expect(onTimeout).not.toHaveBeenCalled();
});

describe('onMountError', () => {
  test('calls onError', () => {
    const { cameraView, onError } = renderPreview({ isReady: false });
    cameraView.props.onMountError({ message: 'No camera' });
    expect(onError).toHaveBeenCalledTimes(1);
  });

  test('logs the native message', () => {
    renderPreview({ isReady: false }).cameraView.props.onMountError({ message: 'No camera' });
    expect(logger.logError).toHaveBeenLastCalledWith('startCamera', new Error('No camera'));
  });
});
