import { screen } from '@testing-library/react-native';

import { SKY_IMAGE_BASE64 } from '../../dev/fakes/skyImage';
import { launchApp } from '../support/app/launchApp';
import { deletePhoto, openPhotos, openSavedPhoto, renamePhoto } from '../support/app/photos';

async function restartAtPhotos({ textsByKey }) {
  screen.unmount();
  await openPhotos(await launchApp({ textsByKey }));
}

test('a caption with path, markup and i18next syntax is unchanged after a restart', async () => {
  const caption = '../星空\\ "سماء" 👨‍👩‍👧 <b>{{count}}</b> $t(title) %2F';
  const app = await openSavedPhoto(caption);
  await restartAtPhotos(app);
  expect(screen.getByText(caption)).toBeOnTheScreen();
});

describe('Rename', () => {
  test('a failed write shows an error beside the typed caption', async () => {
    const app = await openSavedPhoto('Orion');
    app.scenario.storage = 'full';
    await renamePhoto(app, 'Taurus');
    expect(screen.getByText(/^Couldn’t save the caption/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Taurus');
  });

  test('a caption of 201 characters is not stored', async () => {
    const app = await openSavedPhoto('Orion');
    await renamePhoto(app, 'a'.repeat(201));
    expect(screen.getByText('The limit is 200 characters. Remove 1.')).toBeOnTheScreen();
    expect(app.readStoredValue('photos')[0].caption).toBe('Orion');
  });

  test('Cancel discards a changed caption only after confirmation', async () => {
    const app = await openSavedPhoto('Orion');
    await app.pressControl('Rename');
    await app.typeText('Caption', 'Taurus');
    await app.pressControl('Cancel');
    await app.pressControl('Discard');
    expect(screen.getByText('Orion')).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  test('Cancel keeps the photo', async () => {
    const app = await openSavedPhoto('Orion');
    await app.pressControl('Delete');
    await app.pressControl('Cancel');
    expect(app.readStoredValue('photos')).toHaveLength(1);
  });

  test('succeeds with full storage', async () => {
    const app = await openSavedPhoto('Orion');
    app.scenario.storage = 'full';
    await deletePhoto(app);
    expect(screen.getByText('No sky photos yet.')).toBeOnTheScreen();
    expect(await app.services.photoStorage.listFileNames()).toEqual([]);
  });

  test('a rejected deleteFile shows an error on the Photo screen', async () => {
    const app = await openSavedPhoto('Orion');
    jest.spyOn(app.services.photoStorage, 'deleteFile').mockRejectedValue(new Error('EACCES'));
    await deletePhoto(app);
    expect(screen.getByText(/^Couldn’t delete photo/)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Sky photo' })).toBeOnTheScreen();
  });
});

test('two shares after a denied gallery permission is granted export the photo once', async () => {
  const app = await openSavedPhoto('Orion', { scenario: { gallery: 'denied' } });
  app.scenario.gallery = 'granted';
  await app.pressControl('Share');
  await app.pressControl('Share');
  expect(app.getOutputs('share')).toHaveLength(2);
  expect(app.getOutputs('gallery')).toHaveLength(1);
});

describe('recovery', () => {
  test('a corrupt index is rebuilt from the photo files', async () => {
    const app = await openSavedPhoto('Orion');
    app.textsByKey['upyonder:photos'] = '{"vers';
    await restartAtPhotos(app);
    expect(screen.getByRole('button', { name: 'Sky photo. 7 Jan 2027, 22:00' })).toBeOnTheScreen();
    expect(screen.getByText(/captions may be missing/)).toBeOnTheScreen();
  });

  test('a failed read offers a retry instead of the empty state', async () => {
    const app = await launchApp();
    const getItem = jest.spyOn(app.services.storage, 'getItem').mockRejectedValue(new Error());
    await openPhotos(app);
    expect(screen.queryByText('No sky photos yet.')).toBeNull();
    getItem.mockRestore();
    await app.pressControl('Try again');
    expect(screen.getByText('No sky photos yet.')).toBeOnTheScreen();
  });
});

describe('an undecodable file', () => {
  async function openUndecodablePhoto() {
    const app = await launchApp();
    await app.services.photoStorage.writeFile('upyonder-1000.jpg', btoa('not an image'));
    await openPhotos(app);
    await app.pressControl(/^Sky photo/);
    return app;
  }

  test('shows an error', async () => {
    await openUndecodablePhoto();
    expect(screen.getByText('Couldn’t show this photo')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    const app = await openUndecodablePhoto();
    await deletePhoto(app);
    expect(await app.services.photoStorage.listFileNames()).toEqual([]);
  });
});

test('a grid of 1,000 photos loads only the newest thumbnails', async () => {
  const app = await launchApp();
  const { photoStorage } = app.services;
  for (let dayIndex = 999; dayIndex >= 0; dayIndex--) {
    const timeMs = Date.UTC(2027, 0, 7 - dayIndex);
    for (const extension of ['jpg', 'thumbnail.jpg', 'night.png']) {
      await photoStorage.writeFile(`upyonder-${timeMs}.${extension}`, SKY_IMAGE_BASE64);
    }
  }
  const readFile = jest.spyOn(photoStorage, 'readFile');
  await openPhotos(app);

  const tiles = screen.getAllByRole('button', { name: /^Sky photo/ });
  expect(screen.getByText('1,000 photos')).toBeOnTheScreen();
  expect(tiles[0]).toHaveAccessibleName(/ 7 Jan 2027/);
  expect(tiles.length).toBeLessThan(60);
  expect(readFile).not.toHaveBeenCalled();
});
