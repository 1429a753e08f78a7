import { registerRootComponent } from 'expo';

import { App } from '../../App';
import { createFakeClock } from '../fakes/clock';
import { createFakeServices } from '../fakes/createFakeServices';
import { readStoredSettings, writeStoredSettings } from '../fakes/storage';
import { parseScenario } from '../scenario';
import { createCanvasCapture } from './canvasCapture';
import { attachKeyboardControl } from './keyboardControl';
import { attachPointerControl } from './pointerControl';
import { createSimulatedCamera } from './simulatedCamera';
import { createSimulatedPhone } from './simulatedPhone';

const scenario = parseScenario(window.location.search);
if (scenario.skipFirstRun) writeStoredSettings(localStorage, { hasCompletedFirstRun: true });
if (scenario.nightMode) writeStoredSettings(localStorage, { nightMode: true });
// The fake permissions read `skipFirstRun`, so this keeps their answers across a page reload.
scenario.skipFirstRun = readStoredSettings(localStorage)?.hasCompletedFirstRun ?? false;

const outputs = [];

function recordOutput({ type, text, fileUri }) {
  outputs.push({ type, text, fileUri });
  const item = document.createElement('li');
  item.textContent = type === 'speech' ? `“${text}”` : `[${type}] ${text ?? ''}`;
  document.getElementById('outputs').prepend(item);
  if (type === 'speech') {
    speechSynthesis.cancel();
    speechSynthesis.speak(new SpeechSynthesisUtterance(text));
  }
}

const clock = createFakeClock(scenario);
const phone = createSimulatedPhone(scenario, clock);
const fakeServices = createFakeServices({
  scenario,
  clock,
  textsByKey: localStorage,
  onOutput: recordOutput,
});
const services = {
  ...fakeServices,
  camera: createSimulatedCamera(fakeServices.camera, { phone, clock, scenario }),
  orientation: phone.orientation,
  viewCapture: createCanvasCapture(),
};

attachKeyboardControl(phone);
attachPointerControl(phone);
globalThis.simulator = {
  setOrientation: phone.setPose,
  getOutputs: () => outputs,
  getSpokenPhrases: () => outputs.filter(({ type }) => type === 'speech').map(({ text }) => text),
};

registerRootComponent(() => <App services={services} />);
