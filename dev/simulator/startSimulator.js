import { registerRootComponent } from 'expo';

import { App } from '../../App';
import { createFakeClock } from '../fakes/clock';
import { createFakeServices } from '../fakes/createFakeServices';
import { readStoredSettings, writeStoredSettings } from '../fakes/storage';
import { parseScenario } from '../scenario';
import { createCanvasCapture } from './canvasCapture';
import { attachKeyboardControl } from './keyboardControl';
import { createOutputPanel } from './outputPanel';
import { attachPointerControl } from './pointerControl';
import { createSimulatedCamera } from './simulatedCamera';
import { createSimulatedPhone } from './simulatedPhone';

const scenario = parseScenario(window.location.search);
if (scenario.skipFirstRun) writeStoredSettings(localStorage, { hasCompletedFirstRun: true });
if (scenario.nightMode) writeStoredSettings(localStorage, { nightMode: true });
// The fake permissions read `skipFirstRun`, so their status persists across a page reload.
scenario.skipFirstRun = readStoredSettings(localStorage)?.hasCompletedFirstRun ?? false;

const outputPanel = createOutputPanel();
const clock = createFakeClock(scenario);
const phone = createSimulatedPhone(scenario, clock);
const fakeServices = createFakeServices({
  scenario,
  clock,
  textsByKey: localStorage,
  onOutput: outputPanel.recordOutput,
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
  getOutputs: outputPanel.getOutputs,
  getSpokenPhrases: outputPanel.getSpokenPhrases,
};

registerRootComponent(() => <App services={services} />);
