import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';

import { createFakePermission } from './permission';

/** A 3:4 gradient, which is about all that a phone's preview shows of a night sky. */
const STILL_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAABgAAAAgCAIAAACHPC9vAAAASklEQVRIx2NkYeNloAZgYWBgpJJBjFQyiJFaBlHNa9Rz0SD0GtMg8xrjaIIckl6jUjoa1nltsHltMOY1apVHg9BrowmSsIuoE/0AR0AA2lFfpswAAAAASUVORK5CYII=';

/** Returns a camera whose preview and still are one fixed image. */
export function createFakeCamera(scenario) {
  const camera = {
    ...createFakePermission({
      isDenied: scenario.camera === 'denied',
      isAnswered: scenario.skipFirstRun,
    }),
    isGainAvailable: true,
    /** A method of the service, unlike the real one, so that a test can replace it. */
    captureStill: async () => ({ uri: STILL_URI }),
    Preview({ ref, onError }) {
      const reportError = useEffectEvent(onError);
      useImperativeHandle(ref, () => ({ captureStill: () => camera.captureStill() }));
      useEffect(() => {
        if (scenario.camera === 'failing') reportError();
      }, []);
      return (
        <Image
          testID="camera-preview"
          source={{ uri: STILL_URI }}
          style={StyleSheet.absoluteFill}
        />
      );
    },
  };
  return camera;
}
