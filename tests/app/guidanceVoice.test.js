import { findJupiter, JUPITER, launchGuidance, OPENING } from '../support/app/guidance';

const toggleVoice = (app) => app.pressControl('Spoken directions', 'switch');

test('muting persists in the next run', async () => {
  const app = await launchGuidance();
  await toggleVoice(app);
  await app.pressControl('Cancel');
  await app.pickTarget('Sirius');
  expect(app.getOutputs('speech')).toEqual([OPENING]);
});

test('muting silences the chime', async () => {
  const app = await launchGuidance();
  await toggleVoice(app);
  await app.aimAt(JUPITER, 1400);
  expect(app.getOutputs('haptic')).toHaveLength(1);
  expect(app.getOutputs('chime')).toEqual([]);
});

test('muting on the success card stops the success line', async () => {
  const app = await findJupiter();
  const stopSpeech = jest.spyOn(app.services.speech, 'stopSpeech');
  await toggleVoice(app);
  expect(stopSpeech).toHaveBeenCalledTimes(1);
});

test('with voiceDefault off, unmuting speaks the opening once', async () => {
  const app = await launchGuidance({ settings: { voiceDefault: false } });
  await toggleVoice(app);
  expect(app.getOutputs('speech')).toEqual([OPENING]);
});

test('turning the setting off during a run silences it', async () => {
  const app = await launchGuidance();
  for (const name of ['More', /^Settings/]) await app.pressControl(name);
  await app.pressControl(/^Spoken/, 'switch');
  for (const name of ['Back', 'Back']) await app.pressControl(name);
  expect(app.getOutputs('speech')).toEqual([OPENING]);
});

describe('with a screen reader', () => {
  const options = { scenario: { screenReader: true } };

  test('the opening is announced instead of spoken', async () => {
    const app = await launchGuidance(options);
    expect(app.getOutputs('announcement')).toEqual([OPENING]);
    expect(app.getOutputs('speech')).toEqual([]);
  });

  test('muting stops the repeated directions', async () => {
    const app = await launchGuidance(options);
    await toggleVoice(app);
    await app.advanceTime(5000);
    expect(app.getOutputs('announcement')).toEqual([OPENING]);
  });
});
