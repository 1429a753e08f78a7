import { createFakeCamera } from './camera';
import { createFakeForecastSource } from './forecastSource';
import { createFakeLocation } from './location';
import { createCannedOrbitalDataSource, createFailingOrbitalDataSource } from './orbitalDataSource';
import { createFakePhotoStorage } from './photoStorage';
import { createFakePurchases } from './purchases';
import { SKY_IMAGE_BASE64 } from './skyImage';
import { createFakeStorage } from './storage';
import appConfig from '../../app.config';

function createFlagSubscription(isEnabled) {
  return function subscribe(listener) {
    listener(isEnabled);
    return () => {};
  };
}

/**
 * Returns a fake of every service except `orientation`.
 *
 * @param textsByKey the contents of storage
 * @param onOutput receives `{ type, text }` for each output of the app: 'speech', 'announcement',
 *   'chime', 'haptic', 'share', 'gallery', 'link' and 'error'. A photo output also has `fileUri`.
 */
export function createFakeServices({ scenario, clock, textsByKey, onOutput }) {
  const { version, extra } = appConfig;
  const createOutputMethod = (type) => async (text) => onOutput({ type, text });
  return {
    accessibility: {
      subscribeToScreenReader: createFlagSubscription(scenario.screenReader),
      subscribeToReduceMotion: createFlagSubscription(scenario.reduceMotion),
      announceText: createOutputMethod('announcement'),
    },
    audio: { playChime: createOutputMethod('chime') },
    camera: createFakeCamera(scenario),
    clock,
    config: { ...extra, version, storeUrl: extra.playStoreUrl },
    forecastSource: createFakeForecastSource(scenario, clock),
    haptics: { playSuccess: createOutputMethod('haptic') },
    keepAwake: { async acquireLock() {}, async releaseLock() {} },
    location: createFakeLocation(scenario, clock),
    logger: {
      logError: (operationName, error) =>
        onOutput({ type: 'error', text: `${operationName}: ${error}` }),
    },
    mediaLibrary: {
      requestWriteAccess: async () => scenario.gallery === 'granted',
      addPhoto: async (fileUri) => onOutput({ type: 'gallery', text: 'Photo added', fileUri }),
    },
    orbitalDataSource:
      scenario.orbitalData === 'failing'
        ? createFailingOrbitalDataSource()
        : createCannedOrbitalDataSource(),
    photoStorage: createFakePhotoStorage(scenario, textsByKey),
    purchases: createFakePurchases(scenario),
    sharing: {
      shareText: createOutputMethod('share'),
      sharePhoto: async ({ fileUri, message }) =>
        onOutput({ type: 'share', text: message, fileUri }),
      openUrl: createOutputMethod('link'),
    },
    speech: { speakText: createOutputMethod('speech'), async stopSpeech() {} },
    storage: createFakeStorage(scenario, textsByKey),
    viewCapture: { captureView: async () => SKY_IMAGE_BASE64 },
  };
}
