import { screen } from '@testing-library/react-native';

import { listPixels, renderBytes } from '../skiaPixels';
import { computeReferencePose, SCREEN_SIZE } from '../skyReference';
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

/** On the Photo screen, saves `caption`. */
export async function renamePhoto(app, caption) {
  await app.pressControl('Rename');
  await app.typeText('Caption', caption);
  await app.pressControl('Save');
}

/** On the Photo screen, presses Delete and confirms. */
export async function deletePhoto(app) {
  await app.pressControl('Delete');
  await app.pressControl('Delete');
}

/** Returns the pixels of the view that Save captures, at one pixel per pt of the Sky screen. */
export function listPhotoPixels() {
  const { picture } = screen.getByTestId('captured-view').findByType('skPicture').props;
  const data = renderBytes(SCREEN_SIZE, (canvas) => canvas.drawPicture(picture));
  return listPixels({ data, width: SCREEN_SIZE.width });
}
