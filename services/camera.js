import { Camera, CameraView } from 'expo-camera';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { File } from 'expo-file-system';
import pTimeout from 'p-timeout';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { logger } from './logger';
import { createPermissionMethods } from './permission';
import { FIRST_ANDROID_API_WITH_BLEND_MODES } from '../utils/blendModes';

/** Android emits neither `onCameraReady` nor `onMountError` while another app holds the camera. */
const READY_TIMEOUT_MS = 5000;
const CAPTURE_TIMEOUT_MS = 8000;

const PICTURE_OPTIONS = {
  base64: true,
  quality: 0.9,
  shutterSound: false,
  // With `exif: true`, Android returns unrotated pixels without an orientation tag in `base64`.
  exif: Platform.OS === 'ios',
};

/** 4:3, like the preview. Without `pictureSize`, Android uses the sensor's full resolution. */
const ANDROID_PICTURE_SIZE = '2560x1920';

/**
 * iOS stores the sensor's pixels, which need 90° clockwise to match the portrait preview. Its EXIF
 * orientation makes the decoder apply 90° (6), 0° (1), 180° (3) or 270° (8). These are the
 * remainders. Android's stills need no rotation, because of the expo-camera patch in patches/.
 */
const ROTATION_DEG_BY_EXIF_ORIENTATION = { 6: 0, 1: 90, 3: -90, 8: 180 };

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}

async function takeStill(cameraView) {
  const { base64, uri, exif } = await cameraView.takePictureAsync(PICTURE_OPTIONS);
  // expo-camera never deletes the cache file at `uri`. On iOS, `uri` is null if storage is full.
  if (uri) new File(uri).delete();
  return { base64, rotationDeg: exif ? ROTATION_DEG_BY_EXIF_ORIENTATION[exif.Orientation] : 0 };
}

/**
 * Fills its parent with the back camera, which runs until this unmounts.
 *
 * @param props.ref `captureStill()` resolves to `{ base64, rotationDeg }`: a JPEG, and the
 *   clockwise rotation that aligns its decoded image with the preview
 * @param props.onError called if the camera cannot start
 * @param props.onTimeout called if the camera is not ready after READY_TIMEOUT_MS
 * @param props.onReady called when the camera is ready, which can follow `onTimeout` or `onError`
 */
function Preview({ ref, onError, onTimeout, onReady }) {
  const cameraRef = useRef(null);
  const [readiness] = useState(createDeferred);

  const handleTimeout = useEffectEvent(() => {
    logger.logError('startCamera', new Error(`No onCameraReady after ${READY_TIMEOUT_MS} ms`));
    onTimeout();
  });

  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), READY_TIMEOUT_MS);
    readiness.promise.then(() => clearTimeout(timer));
    return () => clearTimeout(timer);
  }, [readiness]);

  useImperativeHandle(ref, () => ({
    captureStill() {
      // On Android, `takePictureAsync` never settles if it is called before `onCameraReady`.
      const capture = readiness.promise.then(() => takeStill(cameraRef.current));
      return pTimeout(capture, { milliseconds: CAPTURE_TIMEOUT_MS });
    },
  }));

  function handleCameraReady() {
    readiness.resolve();
    onReady();
  }

  function handleMountError({ message }) {
    logger.logError('startCamera', new Error(message));
    onError();
  }

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      pictureSize={Platform.OS === 'android' ? ANDROID_PICTURE_SIZE : undefined}
      // On Android, `animateShutter` flashes the whole window white.
      animateShutter={false}
      onCameraReady={handleCameraReady}
      onMountError={handleMountError}
    />
  );
}

/** The permission methods and the `Preview` component of the back camera. */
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
