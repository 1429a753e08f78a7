import { screen } from '@testing-library/react-native';
import { PNG } from 'pngjs';

import {
  deletePhoto,
  listPhotoPixels,
  openCapture,
  openSavedPhoto,
  renamePhoto,
} from '../support/app/photos';
import { listPixels } from '../support/skiaPixels';

describe('acceptance check 11', () => {
  test('a renamed photo is listed with its new caption', async () => {
    const app = await openSavedPhoto('Orion');
    await renamePhoto(app, 'The Dog Star');
    await app.pressControl('Back');
    expect(screen.getByText('The Dog Star')).toBeOnTheScreen();
    expect(screen.getByText('7 Jan 2027')).toBeOnTheScreen();
  });

  test('a deleted photo leaves no entry or file', async () => {
    const app = await openSavedPhoto('Orion');
    await deletePhoto(app);
    expect(screen.getByText('No sky photos yet.')).toBeOnTheScreen();
    expect(await app.services.photoStorage.listFileNames()).toEqual([]);
  });
});

describe('acceptance check 12', () => {
  const NIGHT_OPTIONS = { settings: { nightMode: true } };
  const ZERO_GREEN_AND_BLUE_ROWS = Array(10).fill(0);

  function getGreenAndBlueRows(view) {
    return view.findByType('skMatrixColorFilter').props.matrix.slice(5, 15);
  }

  test('the Capture preview has a colour matrix with zero green and blue rows', async () => {
    await openCapture(NIGHT_OPTIONS);
    expect(getGreenAndBlueRows(screen.getByTestId('night-cover'))).toEqual(
      ZERO_GREEN_AND_BLUE_ROWS
    );
  });

  test('the Photo screen has a colour matrix with zero green and blue rows', async () => {
    await openSavedPhoto('Orion', NIGHT_OPTIONS);
    expect(getGreenAndBlueRows(screen.getByRole('img'))).toEqual(ZERO_GREEN_AND_BLUE_ROWS);
  });

  test('a thumbnail has only red pixels', async () => {
    const app = await openSavedPhoto('Orion', NIGHT_OPTIONS);
    await app.pressControl('Back');
    const base64 = screen.getByTestId('photo-thumbnail').props.source.uri.split(',')[1];
    const pixels = listPixels(PNG.sync.read(Buffer.from(base64, 'base64')));
    expect(pixels.some(({ red }) => red > 0)).toBe(true);
    expect(pixels.some(({ green, blue }) => green + blue > 0)).toBe(false);
  });

  test('the captured view has no colour filter', async () => {
    await openCapture(NIGHT_OPTIONS);
    expect(listPhotoPixels().some(({ green, blue }) => green > 200 && blue > 200)).toBe(true);
  });
});
