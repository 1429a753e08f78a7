import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import CHIME_SOURCE from '../assets/chime.wav';

const AUDIO_MODE = {
  playsInSilentMode: true,
  interruptionMode: 'mixWithOthers',
  allowsRecording: false,
};

/** Without this option, the end of playback deactivates the iOS audio session during speech. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

/**
 * Sets the iOS audio session to the playback category, which silent mode does not mute. Android is
 * skipped: its silent mode does not mute media, and `setAudioModeAsync` enables its speakerphone.
 */
export async function configureAudioSession() {
  if (Platform.OS === 'ios') await setAudioModeAsync(AUDIO_MODE);
}

/** Returns `{ playChime() }`, which plays the success chime from its start. */
export function createAudioService() {
  let player = null;

  return {
    async playChime() {
      await configureAudioSession();
      if (player) await player.seekTo(0);
      else player = createAudioPlayer(CHIME_SOURCE, PLAYER_OPTIONS);
      player.play();
    },
  };
}
