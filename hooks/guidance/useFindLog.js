import { useState } from 'react';

import { createFind, FINDS_STORE } from '../../utils/storage/finds';
import { useServices } from '../useServices';
import { useStore } from '../useStore';

/**
 * Stores at most one Find for the calling component.
 *
 * @returns `{ saveStatus, logFind(objectId), retrySave() }`. `saveStatus` is 'none', 'saving',
 *   'saved' or 'failed'. A Find that failed stays in memory and goes with the next write.
 */
export function useFindLog() {
  const { clock } = useServices();
  const store = useStore(FINDS_STORE);
  const [saveStatus, setSaveStatus] = useState('none');

  function trackSave(write) {
    setSaveStatus('saving');
    write.then(
      () => setSaveStatus('saved'),
      () => setSaveStatus('failed')
    );
  }

  function logFind(objectId) {
    if (saveStatus !== 'none') return;
    const find = createFind(objectId, clock.getTimeMs());
    trackSave(store.updateValue((finds) => [...finds, find]));
  }

  return { saveStatus, logFind, retrySave: () => trackSave(store.flushChanges()) };
}
