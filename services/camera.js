import { Camera, CameraView } from 'expo-camera';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { File } from 'expo-file-system';
import { Accelerometer } from 'expo-sensors';
import pTimeout from 'p-timeout';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { createPermissionMethods } from './permission';
import { FIRST_ANDROID_API_WITH_BLEND_MODES } from '../utils/blendModes';
import { isTilted } from '../utils/photos/stillPlacement';

const CAPTURE_TIMEOUT_MS = 8000;
const PICTURE_OPTIONS = { base64: true, exif: false, quality: 0.9, shutterSound: false };

/** 4:3, and enough for a photo. Android's default is the sensor's full resolution. */
const ANDROID_PICTURE_SIZE = '2560x1920';

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}

/**
 * Returns a ref to the zenith in device axes, from when the phone was last not flat. Android
 * orients a still that is taken overhead by that earlier pose. iOS does not, so there the ref stays
 * null.
 */
function useLastTiltedUp() {
  const upRef = useRef(null);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = Accelerometer.addListener(({ x, y, z }) => {
      if (isTilted({ x, y, z })) upRef.current = { x, y, z };
    });
    return () => subscription.remove();
  }, []);
  return upRef;
}

/** The library always writes a cache file too, and never deletes it. */
async function takeJpegBase64(cameraView) {
  const { base64, uri } = await cameraView.takePictureAsync(PICTURE_OPTIONS);
  // On iOS the URI is null if storage is full.
  if (uri) new File(uri).delete();
  return base64;
}

/**
 * Fills its parent with the back camera, which runs until this unmounts. `ref.captureStill()`
 * resolves to `{ base64, lastTiltedUp }`: a JPEG without camera metadata, and the value of
 * `useLastTiltedUp` at the shutter.
 */
function Preview({ ref, onError }) {
  const cameraRef = useRef(null);
  const [readiness] = useState(createDeferred);
  const lastTiltedUpRef = useLastTiltedUp();

  useImperativeHandle(ref, () => ({
    captureStill() {
      // On Android, a capture that starts before the camera is ready never settles.
      const capture = readiness.promise.then(async () => ({
        lastTiltedUp: lastTiltedUpRef.current,
        base64: await takeJpegBase64(cameraRef.current),
      }));
      return pTimeout(capture, { milliseconds: CAPTURE_TIMEOUT_MS });
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      pictureSize={Platform.OS === 'android' ? ANDROID_PICTURE_SIZE : undefined}
      // Android's shutter animation flashes the whole window white.
      animateShutter={false}
      onCameraReady={readiness.resolve}
      onMountError={onError}
    />
  );
}

/** The back camera. */
export const camera = {
  ...createPermissionMethods(
    Camera.getCameraPermissionsAsync,
    Camera.requestCameraPermissionsAsync
  ),
  Preview,

  /** Whether a view can blend with the preview. Expo Go lacks the TextureView patch in patches/. */
  isGainAvailable:
    Platform.OS === 'ios' ||
    (Platform.Version >= FIRST_ANDROID_API_WITH_BLEND_MODES &&
      Constants.executionEnvironment !== ExecutionEnvironment.StoreClient),
};
