import * as Speech from 'expo-speech';

const SPEECH_OPTIONS = {
  // Android does not parse a region tag such as 'en-US'.
  language: 'en',
  // A separate iOS audio session lowers other audio during a phrase.
  useApplicationAudioSession: false,
};

/** Returns the text-to-speech service. `speakText` replaces any earlier utterance. */
export function createSpeechService() {
  let latestRequestId = 0;
  let isEngineReady = false;

  return {
    async speakText(text) {
      const requestId = ++latestRequestId;
      // Android cannot cancel an utterance that is queued while its engine initializes. The voice
      // list resolves after initialization, and is empty if there is no engine.
      isEngineReady ||= (await Speech.getAvailableVoicesAsync()).length > 0;
      if (!isEngineReady || requestId !== latestRequestId) return;
      await Speech.stop();
      if (requestId === latestRequestId) Speech.speak(text, SPEECH_OPTIONS);
    },

    async stopSpeech() {
      latestRequestId++;
      await Speech.stop();
    },
  };
}
