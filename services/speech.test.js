import * as Speech from 'expo-speech';

import { createSpeechService } from './speech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  Speech.getAvailableVoicesAsync.mockResolvedValue([{ language: 'en-GB' }]);
});

test('speaks in English without a region tag, in its own audio session', async () => {
  await createSpeechService().speakText('Up');
  expect(Speech.speak).toHaveBeenCalledWith('Up', {
    language: 'en',
    useApplicationAudioSession: false,
  });
});

test('clears the queue before it speaks', async () => {
  await createSpeechService().speakText('Up');
  expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(
    Speech.speak.mock.invocationCallOrder[0]
  );
});

test('speaks only the last phrase requested while the engine initializes', async () => {
  const speech = createSpeechService();
  await Promise.all([speech.speakText('Up'), speech.speakText('Left')]);
  expect(Speech.speak.mock.calls.map(([text]) => text)).toEqual(['Left']);
});

test('a stop while the engine initializes cancels the phrase', async () => {
  const speech = createSpeechService();
  await Promise.all([speech.speakText('Up'), speech.stopSpeech()]);
  expect(Speech.speak).not.toHaveBeenCalled();
});

test('queues nothing if there is no engine', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([]);
  await createSpeechService().speakText('Up');
  expect(Speech.speak).not.toHaveBeenCalled();
});
