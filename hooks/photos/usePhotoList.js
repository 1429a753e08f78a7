import { useEffect, useState } from 'react';

import { PHOTOS_STORE } from '../../utils/storage/photos';
import { useStoredValue } from '../useStore';

/**
 * Reconciles the index of `library` with its files, and returns `{ photos, status, wasCorrupt,
 * retryLoad() }`. `status` is 'loading', 'ready' or 'readFailed'.
 */
export function usePhotoList(library) {
  const { value: photos, wasCorrupt } = useStoredValue(PHOTOS_STORE);
  const [status, setStatus] = useState('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    library.reconcileIndex().then(
      () => setStatus('ready'),
      () => setStatus('readFailed')
    );
  }, [library, status]);

  return { photos, status, wasCorrupt, retryLoad: () => setStatus('loading') };
}
