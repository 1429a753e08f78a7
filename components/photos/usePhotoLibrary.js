import { createThumbnails } from './images';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { createPhotoLibrary } from '../../utils/photos/photoLibrary';
import { PHOTOS_STORE } from '../../utils/storage/photos';

const librariesByStore = new WeakMap();

/** Returns the photo library. All screens get the same one, so its operations never overlap. */
export function usePhotoLibrary() {
  const { photoStorage, mediaLibrary } = useServices();
  const store = useStore(PHOTOS_STORE);
  if (!librariesByStore.has(store)) {
    const library = createPhotoLibrary({ store, photoStorage, mediaLibrary, createThumbnails });
    librariesByStore.set(store, library);
  }
  return librariesByStore.get(store);
}
