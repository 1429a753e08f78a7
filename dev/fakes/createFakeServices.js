import appConfig from '../../app.config';
import { createFakeCamera } from './camera';
import { createFakeForecastSource } from './forecastSource';
import { createFakeLocation } from './location';
import { createCannedOrbitalDataSource, createFailingOrbitalDataSource } from './orbitalDataSource';
import { createFakePurchases } from './purchases';
import { createFakeStorage } from './storage';

function createConstantFlag(isEnabled) {
  return function subscribe(listener) {
    listener(isEnabled);
    return () => {};
  };
}

/**
 * Returns a fake of every service except `orientation`.
 *
 * @param textsByKey the contents of storage
 * @param onOutput receives `{ type, text }` for all that leaves the app: 'speech', 'announcement',
 *   'haptic', 'share' and 'link'
 */
export function createFakeServices({ scenario, clock, textsByKey, onOutput }) {
  const { version, extra } = appConfig;
  const createOutput = (type) => async (text) => onOutput({ type, text });
  return {
    accessibility: {
      subscribeToScreenReader: createConstantFlag(scenario.screenReader),
      subscribeToReduceMotion: createConstantFlag(scenario.reduceMotion),
      announceText: createOutput('announcement'),
    },
    camera: createFakeCamera(scenario),
    clock,
    config: { ...extra, version, storeUrl: extra.playStoreUrl },
    forecastSource: createFakeForecastSource(scenario, clock),
    haptics: { playSuccess: createOutput('haptic') },
    keepAwake: { async acquireLock() {}, async releaseLock() {} },
    location: createFakeLocation(scenario, clock),
    orbitalDataSource:
      scenario.orbitalData === 'failing'
        ? createFailingOrbitalDataSource()
        : createCannedOrbitalDataSource(),
    purchases: createFakePurchases(scenario),
    sharing: { shareText: createOutput('share'), openUrl: createOutput('link') },
    speech: { speakText: createOutput('speech'), async stopSpeech() {} },
    storage: createFakeStorage(scenario, textsByKey),
  };
}
