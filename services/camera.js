import { Camera, CameraView } from 'expo-camera';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import pTimeout from 'p-timeout';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { createPermissionMethods } from './permission';

const CAPTURE_TIMEOUT_MS = 8000;
const FIRST_ANDROID_API_WITH_BLEND_MODES = 29;

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}

/**
 * Fills its parent with the back camera, which runs until this unmounts. `ref.captureStill()`
 * resolves to `{ uri }` of a temporary JPEG without EXIF data.
 */
function Preview({ ref, onError }) {
  const cameraRef = useRef(null);
  const [readiness] = useState(createDeferred);

  useImperativeHandle(ref, () => ({
    captureStill() {
      // On Android, a capture that starts before the camera is ready never settles.
      const capture = readiness.promise.then(() =>
        cameraRef.current.takePictureAsync({ quality: 0.9, shutterSound: false })
      );
      return pTimeout(capture, { milliseconds: CAPTURE_TIMEOUT_MS });
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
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
