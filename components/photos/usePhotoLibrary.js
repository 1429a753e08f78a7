import { createContext, useContext, useState } from 'react';

import { createThumbnails } from './images';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { createPhotoLibrary } from '../../utils/photos/photoLibrary';
import { PHOTOS_STORE } from '../../utils/storage/photos';

const PhotoLibraryContext = createContext(null);

/** Holds the one photo library, so that the operations of all screens share its mutex. */
export function PhotoLibraryProvider({ children }) {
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
