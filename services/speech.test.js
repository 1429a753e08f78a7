import * as Speech from 'expo-speech';

import { configureAudioSession } from './audio';
import { logger } from './logger';
import { createSpeechService } from './speech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('./audio', () => ({ configureAudioSession: jest.fn() }));
jest.mock('./logger');

const getCallOrder = (mockFunction) => mockFunction.mock.invocationCallOrder[0];
const getSpokenTexts = () => Speech.speak.mock.calls.map(([text]) => text);
const getSpeechOptions = () => Speech.speak.mock.lastCall[1];

beforeEach(() => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([{ language: 'en-GB' }]);
  configureAudioSession.mockResolvedValue();
});

test('passes the language "en" without a region tag', async () => {
  await createSpeechService().speakText('Up');
  expect(getSpeechOptions().language).toBe('en');
});

test('speaks in the application audio session', async () => {
  await createSpeechService().speakText('Up');
  expect(getSpeechOptions().useApplicationAudioSession).toBe(true);
});

test('configures the audio session before it speaks', async () => {
  await createSpeechService().speakText('Up');
  expect(getCallOrder(configureAudioSession)).toBeLessThan(getCallOrder(Speech.speak));
});

test('speaks when configureAudioSession rejects', async () => {
  configureAudioSession.mockRejectedValue(new Error('Session is busy'));
  await createSpeechService().speakText('Up');
  expect(getSpokenTexts()).toEqual(['Up']);
});

test('clears the utterance queue before it speaks', async () => {
  await createSpeechService().speakText('Up');
  expect(getCallOrder(Speech.stop)).toBeLessThan(getCallOrder(Speech.speak));
});

test('speaks only the last of two texts requested during initialization', async () => {
  const speech = createSpeechService();
  await Promise.all([speech.speakText('Up'), speech.speakText('Left')]);
  expect(getSpokenTexts()).toEqual(['Left']);
});

test('stopSpeech during initialization cancels the utterance', async () => {
  const speech = createSpeechService();
  await Promise.all([speech.speakText('Up'), speech.stopSpeech()]);
  expect(getSpokenTexts()).toEqual([]);
});

test('rejects when the voice list is empty', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([]);
  await expect(createSpeechService().speakText('Up')).rejects.toThrow('no voice');
});

test('logs an error that the engine reports during an utterance', async () => {
  const error = new Error('Synthesis failed');
  await createSpeechService().speakText('Up');
  getSpeechOptions().onError(error);
  expect(logger.logError).toHaveBeenCalledWith('Speech.speak', error);
});
