// Take me to with the real speech and haptics adapters, over mocks of their native modules.
import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { BackHandler, Platform } from 'react-native';

import { haptics } from '../../services/haptics';
import { createSpeechService } from '../../services/speech';
import { JUPITER, launchGuidance, OPENING } from '../support/app/guidance';

jest.mock('expo-audio', () => ({ setAudioModeAsync: async () => {} }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => {}),
}));

// Like the native engines, `speak` queues. No utterance ends by itself, so each is in mid-phrase.
jest.mock('expo-speech', () => {
  const utteranceQueue = [];
  return {
    utteranceQueue,
    getAvailableVoicesAsync: async () => [{ language: 'en' }],
    speak: (text) => utteranceQueue.push(text),
    stop: async () => utteranceQueue.splice(0),
  };
});

const { utteranceQueue } = jest.requireMock('expo-speech');

function launchWithAdapters() {
  return launchGuidance({
    editServices: (services) => Object.assign(services, { haptics, speech: createSpeechService() }),
  });
}

function pressHardwareBack() {
  const [, handleBack] = BackHandler.addEventListener.mock.lastCall;
  return act(async () => handleBack());
}

beforeEach(() => jest.spyOn(BackHandler, 'addEventListener'));

test('the opening reaches the speech engine', async () => {
  await launchWithAdapters();
  expect(utteranceQueue).toEqual([OPENING]);
});

test('the success line replaces the utterance in progress', async () => {
  const app = await launchWithAdapters();
  await app.aimAt(JUPITER, 1400);
  expect(utteranceQueue).toEqual([expect.stringMatching(/^You found Jupiter/)]);
});

test('success requests one haptic of the type Success', async () => {
  const app = await launchWithAdapters();
  await app.aimAt(JUPITER, 1400);
  expect(Haptics.notificationAsync.mock.calls).toEqual([['success']]);
});

test.each([
  ['Cancel', (app) => app.pressControl('Cancel')],
  ['muting', (app) => app.pressControl('Spoken directions', 'switch')],
  ['a sheet', (app) => app.pressControl(/Jupiter\. Open details$/)],
  ['another route', (app) => app.pressControl('More')],
  ['the background', (app) => app.setAppState('background')],
])('%s leaves the speech engine silent', async (_name, interruptRun) => {
  const app = await launchWithAdapters();
  await interruptRun(app);
  await app.advanceTime(5000);
  expect(utteranceQueue).toEqual([]);
});

test('a return from the background speaks a direction at once', async () => {
  const app = await launchWithAdapters();
  await app.setAppState('background');
  await app.setAppState('active');
  await app.advanceTime(200);
  expect(utteranceQueue).toEqual(['Up and left']);
});

if (Platform.OS === 'android') {
  describe('the hardware back button', () => {
    test('ends the run', async () => {
      await launchWithAdapters();
      await pressHardwareBack();
      expect(screen.queryByText('Up and left')).toBeNull();
    });

    test('silences the speech engine', async () => {
      await launchWithAdapters();
      await pressHardwareBack();
      expect(utteranceQueue).toEqual([]);
    });

    test('returns from Align to the run', async () => {
      const app = await launchWithAdapters();
      await app.pressControl('Align');
      await pressHardwareBack();
      expect(screen.getByLabelText(/Jupiter\. Open details$/)).toBeOnTheScreen();
    });
  });
}
