import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';

import { createFakePermission } from './permission';
import { SKY_IMAGE_BASE64 } from './skyImage';

/** Returns a camera whose preview and still are SKY_IMAGE_BASE64. */
export function createFakeCamera(scenario) {
  const camera = {
    ...createFakePermission({
      isDenied: scenario.camera === 'denied',
      isAnswered: scenario.skipFirstRun,
    }),
    isGainAvailable: true,
    /** Only the fake has `camera.captureStill`, so that a test can replace the still. */
    captureStill: async () => ({ base64: SKY_IMAGE_BASE64, rotationDeg: 0 }),
    Preview({ ref, onError }) {
      const reportError = useEffectEvent(onError);
      useImperativeHandle(ref, () => ({ captureStill: () => camera.captureStill() }));
      useEffect(() => {
        if (scenario.camera === 'failing') reportError();
      }, []);
      return (
        <Image
          testID="camera-preview"
          source={{ uri: `data:image/png;base64,${SKY_IMAGE_BASE64}` }}
          style={StyleSheet.absoluteFill}
        />
      );
    },
  };
  return camera;
}
