import { computeReferencePose } from '../skyReference';
import { launchApp } from './launchApp';

/** Launches the app, points it at `pose` and takes a photo. Other options go to `launchApp`. */
export async function openCapture({ pose = computeReferencePose('Sirius'), ...options } = {}) {
  const app = await launchApp(options);
  await app.aimAt(pose);
  await app.pressControl('Capture');
  return app;
}

/** Goes from the Sky screen to Photos. */
export async function openPhotos(app) {
  await app.pressControl('More');
  await app.pressControl(/^Photos/);
}

/** Saves a photo with `caption`, and opens it from Photos. */
export async function openSavedPhoto(caption, options) {
  const app = await openCapture(options);
  await app.typeText('Caption', caption);
  await app.pressControl('Save');
  await openPhotos(app);
  await app.pressControl(`${caption}. 7 Jan 2027, 22:00`);
  return app;
}
