import { createPhotoLibrary } from './photoLibrary';
import { createFakePhotoStorage } from '../../dev/fakes/photoStorage';
import { createFakeStorage } from '../../dev/fakes/storage';
import { createPersistentStore } from '../storage/persistentStore';
import { PHOTOS_STORE } from '../storage/photos';

const INDEX_KEY = 'upyonder:photos';

/** An upright phone whose camera points east: device x is south, y is up and z is west. */
const FACING_EAST = [0, 0, -1, -1, 0, 0, 0, 1, 0];

function openLibrary(textsByKey = {}) {
  const storage = createFakeStorage({}, textsByKey);
  const photoStorage = createFakePhotoStorage({}, textsByKey);
  const mediaLibrary = { requestWriteAccess: jest.fn(async () => true), addPhoto: jest.fn() };
  const logger = { logError: jest.fn() };
  const store = createPersistentStore(storage, PHOTOS_STORE);
  const createThumbnails = (photo) => ({
    thumbnail: `small ${photo}`,
    nightThumbnail: `red ${photo}`,
  });
  const library = createPhotoLibrary({
    store,
    photoStorage,
    mediaLibrary,
    logger,
    createThumbnails,
  });
  return {
    ...library,
    textsByKey,
    storage,
    photoStorage,
    mediaLibrary,
    getEntries: () => store.getSnapshot().value,
    saveSample: (takenAtMs) =>
      library.savePhoto('pixels', {
        takenAtMs,
        caption: 'Orion',
        deviceToEnu: FACING_EAST,
        labels: ['Rigel'],
      }),
  };
}

/** Resolves to a library with the photos '1000' and '2000'. */
async function openPopulatedLibrary() {
  const library = openLibrary();
  await library.saveSample(1000);
  await library.saveSample(2000);
  return library;
}

/** Resolves to a library over the storage of `library`, as it is after a restart. */
async function restartLibrary(library) {
  const restarted = openLibrary(library.textsByKey);
  await restarted.reconcileIndex();
  return restarted;
}

/** Makes the call of `service[methodName]` with the zero-based `callIndex` reject. */
function injectFault(service, methodName, callIndex = 0) {
  const method = service[methodName];
  let callCount = 0;
  service[methodName] = (...args) =>
    callCount++ === callIndex ? Promise.reject(new Error('Injected fault')) : method(...args);
}

const listIds = (library) =>
  library
    .getEntries()
    .map(({ id }) => id)
    .sort();

describe('savePhoto', () => {
  test('a saved photo persists after a restart', async () => {
    const library = await restartLibrary(await openPopulatedLibrary());
    expect(library.getEntries()[0]).toEqual({
      id: '1000',
      fileName: 'upyonder-1000.jpg',
      takenAt: '1970-01-01T00:00:01.000Z',
      caption: 'Orion',
      centerAltDeg: expect.closeTo(0),
      centerAzDeg: expect.closeTo(90),
      labels: ['Rigel'],
      isExportPending: true,
    });
    expect(await library.photoStorage.readFile('upyonder-1000.jpg')).toBe('pixels');
  });

  test('a caption with path separators does not affect fileName', async () => {
    const details = { takenAtMs: 1000, caption: '../a\\b', deviceToEnu: FACING_EAST, labels: [] };
    const { fileName } = await openLibrary().savePhoto('pixels', details);
    expect(fileName).toBe('upyonder-1000.jpg');
  });

  test('concurrent photos with the same capture time get distinct files', async () => {
    const library = openLibrary();
    await Promise.all([library.saveSample(1000), library.saveSample(1000)]);
    expect(listIds(library)).toEqual(['1000', '1001']);
  });

  test('does not overwrite a file that has no entry', async () => {
    const library = openLibrary();
    await library.photoStorage.writeFile('upyonder-1000.jpg', 'older pixels');
    await library.saveSample(1000);
    expect(await library.photoStorage.readFile('upyonder-1000.jpg')).toBe('older pixels');
  });

  test('a file that the rollback cannot delete is recovered', async () => {
    const library = await openPopulatedLibrary();
    injectFault(library.storage, 'setItem');
    injectFault(library.photoStorage, 'deleteFile');
    await expect(library.saveSample(3000)).rejects.toThrow('Injected fault');
    expect(listIds(await restartLibrary(library))).toEqual(['1000', '2000', '3000']);
  });

  test('an index that cannot be read is not overwritten', async () => {
    const { textsByKey } = await openPopulatedLibrary();
    const expectedTexts = { ...textsByKey };
    const library = openLibrary(textsByKey);
    library.storage.getItem = () => Promise.reject(new Error('Injected fault'));
    await expect(library.saveSample(3000)).rejects.toThrow('Injected fault');
    expect(textsByKey).toEqual(expectedTexts);
  });
});

describe('a fault leaves every file and entry unchanged', () => {
  const OPERATIONS = {
    save: (library) => library.saveSample(3000),
    rename: (library) => library.renamePhoto('2000', 'Taurus'),
    delete: (library) => library.deletePhoto('2000'),
  };

  test.each([
    ['save', 'checking the file name', 'photoStorage', 'hasFile', 0],
    ['save', 'writing the thumbnail', 'photoStorage', 'writeFile', 0],
    ['save', 'writing the night thumbnail', 'photoStorage', 'writeFile', 1],
    ['save', 'writing the photo', 'photoStorage', 'writeFile', 2],
    ['save', 'writing the index', 'storage', 'setItem', 0],
    ['rename', 'writing the index', 'storage', 'setItem', 0],
    ['delete', 'deleting the photo', 'photoStorage', 'deleteFile', 0],
  ])('%s, while %s', async (operationName, _step, serviceName, methodName, callIndex) => {
    const library = await openPopulatedLibrary();
    const expectedTexts = { ...library.textsByKey };
    const expectedEntries = library.getEntries();
    injectFault(library[serviceName], methodName, callIndex);
    await expect(OPERATIONS[operationName](library)).rejects.toThrow('Injected fault');
    expect(library.textsByKey).toEqual(expectedTexts);
    expect(library.getEntries()).toEqual(expectedEntries);
  });
});

describe('deletePhoto', () => {
  const REMAINING_FILE_NAMES = [
    'upyonder-1000.thumbnail.jpg',
    'upyonder-1000.night.png',
    'upyonder-1000.jpg',
  ];

  test('removes only the photo with the given id', async () => {
    const library = await openPopulatedLibrary();
    await library.deletePhoto('2000');
    expect(listIds(library)).toEqual(['1000']);
    expect(await library.photoStorage.listFileNames()).toEqual(REMAINING_FILE_NAMES);
  });

  test('a deletion whose index write fails persists after a restart', async () => {
    const library = await openPopulatedLibrary();
    injectFault(library.storage, 'setItem');
    await library.deletePhoto('2000');
    expect(listIds(await restartLibrary(library))).toEqual(['1000']);
  });

  test.each([1, 2])(
    'a thumbnail left by a failure of deleteFile call %i is removed by reconcileIndex',
    async (callIndex) => {
      const library = await openPopulatedLibrary();
      injectFault(library.photoStorage, 'deleteFile', callIndex);
      await library.deletePhoto('2000');
      await library.reconcileIndex();
      expect(listIds(library)).toEqual(['1000']);
      expect(await library.photoStorage.listFileNames()).toEqual(REMAINING_FILE_NAMES);
    }
  );
});

describe('exportPhoto', () => {
  test('three calls across a restart call addPhoto once', async () => {
    const library = await openPopulatedLibrary();
    await Promise.all([library.exportPhoto('1000'), library.exportPhoto('1000')]);
    const restarted = await restartLibrary(library);
    await restarted.exportPhoto('1000');
    expect(library.mediaLibrary.addPhoto).toHaveBeenCalledTimes(1);
    expect(restarted.mediaLibrary.addPhoto).not.toHaveBeenCalled();
  });

  test('a failed export leaves isExportPending true', async () => {
    const library = await openPopulatedLibrary();
    injectFault(library.mediaLibrary, 'addPhoto');
    expect(await library.exportPhoto('1000')).toBe('failed');
    expect(library.getEntries()[0].isExportPending).toBe(true);
  });
});

describe('reconcileIndex', () => {
  test('a missing index is rebuilt with takenAt from the file names', async () => {
    const library = await openPopulatedLibrary();
    delete library.textsByKey[INDEX_KEY];
    const takenAts = (await restartLibrary(library)).getEntries().map(({ takenAt }) => takenAt);
    expect(takenAts).toEqual(['1970-01-01T00:00:01.000Z', '1970-01-01T00:00:02.000Z']);
  });

  test('lists a recovered file once while the index cannot be written', async () => {
    const library = openLibrary();
    await library.photoStorage.writeFile('upyonder-1000.jpg', 'pixels');
    injectFault(library.storage, 'setItem');
    await library.reconcileIndex();
    await library.reconcileIndex();
    expect(listIds(library)).toEqual(['1000']);
  });

  test('keeps the intact captions of a truncated index', async () => {
    const library = await openPopulatedLibrary();
    library.textsByKey[INDEX_KEY] = library.textsByKey[INDEX_KEY].slice(0, -20);
    const captions = (await restartLibrary(library)).getEntries().map(({ caption }) => caption);
    expect(captions).toEqual(['Orion', '']);
  });

  test('removes an entry whose file is missing', async () => {
    const library = await openPopulatedLibrary();
    await library.photoStorage.deleteFile('upyonder-1000.jpg');
    expect(listIds(await restartLibrary(library))).toEqual(['2000']);
  });

  test('keeps the entries of existing files when listFileNames returns []', async () => {
    const library = await openPopulatedLibrary();
    library.photoStorage.listFileNames = async () => [];
    await library.reconcileIndex();
    expect(listIds(library)).toEqual(['1000', '2000']);
  });

  test('regenerates a missing thumbnail', async () => {
    const library = await openPopulatedLibrary();
    await library.photoStorage.deleteFile('upyonder-1000.night.png');
    await library.reconcileIndex();
    expect(await library.photoStorage.readFile('upyonder-1000.night.png')).toBe('red pixels');
  });

  test('ignores partial.tmp', async () => {
    const library = openLibrary();
    await library.photoStorage.writeFile('partial.tmp', 'pix');
    expect(listIds(await restartLibrary(library))).toEqual([]);
  });
});
