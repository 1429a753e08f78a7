import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createAudioService } from './audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let playerCalls;

beforeEach(() => {
  playerCalls = [];
  createAudioPlayer.mockReturnValue({
    play: () => playerCalls.push('play'),
    seekTo: async (positionS) => playerCalls.push(`seekTo ${positionS}`),
  });
});

async function playChimeTwice() {
  const audio = createAudioService();
  await audio.playChime();
  await audio.playChime();
}

test('selects a silent-mode playback session without recording, only on iOS', async () => {
  const expectedMode = {
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    allowsRecording: false,
  };
  await createAudioService().playChime();
  expect(setAudioModeAsync.mock.calls).toEqual(
    Platform.select({ ios: [[expectedMode]], android: [] })
  );
});

test('creates the player with keepAudioSessionActive', async () => {
  await createAudioService().playChime();
  expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), {
    keepAudioSessionActive: true,
  });
});

test('seeks to 0 s before a second chime', async () => {
  await playChimeTwice();
  expect(playerCalls).toEqual(['play', 'seekTo 0', 'play']);
});

test('creates one player for two chimes', async () => {
  await playChimeTwice();
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});
