import { screen, within } from '@testing-library/react-native';

import { computeReferencePose, measureOffCenterDeg, SCREEN_CENTER } from '../skyReference';
import { launchApp } from './launchApp';

/** Launches the app in `scenario`, aims at the object `name` and taps its label. */
export async function openDetails(name, scenario) {
  const app = await launchApp({ scenario });
  await app.aimAt(computeReferencePose(name, scenario));
  await app.tapLabel(name);
  return app;
}

/** Returns the value beside `label` in the detail sheet. */
export function readFact(label) {
  let cell = screen.getByText(label).parent;
  while (!cell.props.accessible) cell = cell.parent;
  return within(cell).getAllByText(/./)[1].props.children;
}

/** Launches the app with `options` and opens the time sheet. */
export async function openTimeSheet(options) {
  const app = await launchApp(options);
  await app.pressControl('Change time: Now');
  return app;
}

/** Moves the time slider to `offsetHours`, from −12 to 12. */
export function scrubHours(app, offsetHours) {
  return app.moveSlider('Time, 12 hours either way', (12 + offsetHours) * 60);
}

/** Aims at `name` as of `timeUtc`, and resolves to its label's angle from the screen center. */
export async function measureLabelErrorDeg(app, name, timeUtc) {
  await app.aimAt(computeReferencePose(name, { timeUtc }));
  return measureOffCenterDeg(app.findDrawnText(name));
}

/** Returns the horizontal angle between the screen center and the label `text`. */
export function measureHorizontalErrorDeg(app, text) {
  return measureOffCenterDeg({ x: app.findDrawnText(text).x, y: SCREEN_CENTER.y });
}
