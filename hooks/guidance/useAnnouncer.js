import { useIsScreenReaderEnabled } from '../useAccessibility';
import { useServices } from '../useServices';

/**
 * Returns `announceText(text, isVoiceOn)` and `stopSpeech()`. A running screen reader speaks in
 * place of the app's voice. A speech failure is ignored, because the same words are on screen.
 */
export function useAnnouncer() {
  const { accessibility, speech } = useServices();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  return {
    announceText(text, isVoiceOn) {
      if (isScreenReaderEnabled) accessibility.announceText(text);
      else if (isVoiceOn) speech.speakText(text).catch(() => {});
    },
    stopSpeech() {
      speech.stopSpeech().catch(() => {});
    },
  };
}
