import { createContext, useContext, useState } from 'react';

import { createPhotoLibrary } from '../../utils/photos/photoLibrary';
import { PHOTOS_STORE } from '../../utils/storage/photos';
import { useServices } from '../useServices';
import { useStore } from '../useStore';

const PhotoLibraryContext = createContext(null);

/**
 * Provides one photo library, so that the operations of all screens share its mutex.
 * `createThumbnails` is a prop because it is drawing code, which is in components/.
 */
export function PhotoLibraryProvider({ createThumbnails, children }) {
  const { photoStorage, mediaLibrary, logger } = useServices();
  const store = useStore(PHOTOS_STORE);
  const [library] = useState(() =>
    createPhotoLibrary({ store, photoStorage, mediaLibrary, logger, createThumbnails })
  );
  return <PhotoLibraryContext value={library}>{children}</PhotoLibraryContext>;
}

/** Returns the result of `createPhotoLibrary`. */
export function usePhotoLibrary() {
  return useContext(PhotoLibraryContext);
}
