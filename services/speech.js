import * as Speech from 'expo-speech';

import { configureAudioSession } from './audio';
import { logger } from './logger';

const SPEECH_OPTIONS = {
  // Android does not parse a region tag such as 'en-US'.
  language: 'en',
  // Uses the iOS audio session that `configureAudioSession` sets up.
  useApplicationAudioSession: true,
  onError: (error) => logger.logError('Speech.speak', error),
};

/**
 * Resolves to whether a speech engine has voices, after the engine has initialized. Android's
 * `Speech.stop` cannot cancel an utterance that is queued before then.
 */
async function initializeEngine() {
  const voices = await Speech.getAvailableVoicesAsync();
  return voices.length > 0;
}

/**
 * Returns `{ speakText(text), stopSpeech() }`. `speakText` cancels any earlier utterance, and
 * rejects if the device has no speech engine.
 */
export function createSpeechService() {
  let latestRequestId = 0;
  let isEngineReady = false;

  return {
    async speakText(text) {
      const requestId = ++latestRequestId;
      if (!isEngineReady) isEngineReady = await initializeEngine();
      if (!isEngineReady) throw new Error('getAvailableVoicesAsync returned no voice');
      // If `configureAudioSession` rejects, the default session plays speech, except in silent
      // mode.
      await configureAudioSession().catch((error) =>
        logger.logError('configureAudioSession', error)
      );
      if (requestId !== latestRequestId) return;
      await Speech.stop();
      if (requestId === latestRequestId) Speech.speak(text, SPEECH_OPTIONS);
    },

    async stopSpeech() {
      latestRequestId++;
      await Speech.stop();
    },
  };
}
