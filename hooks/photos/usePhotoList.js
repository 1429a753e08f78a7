import { useEffect, useState } from 'react';

import { PHOTOS_STORE } from '../../utils/storage/photos';
import { useServices } from '../useServices';
import { useStoredValue } from '../useStore';
import { usePhotoLibrary } from './usePhotoLibrary';

/**
 * Calls `library.reconcileIndex` on mount, and returns `{ photos, status, wasCorrupt,
 * retryLoad() }`. `status` is 'loading', 'ready' or 'readFailed'.
 */
export function usePhotoList() {
  const library = usePhotoLibrary();
  const { value: photos, wasCorrupt } = useStoredValue(PHOTOS_STORE);
  const { logger } = useServices();
  const [status, setStatus] = useState('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    library.reconcileIndex().then(
      () => setStatus('ready'),
      (error) => {
        logger.logError('reconcileIndex', error);
        setStatus('readFailed');
      }
    );
  }, [library, logger, status]);

  return { photos, status, wasCorrupt, retryLoad: () => setStatus('loading') };
}
