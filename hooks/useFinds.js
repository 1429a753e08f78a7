import { useTranslation } from 'react-i18next';

import { useStoredValue } from './useStore';
import { useShowToast } from './useToast';
import { ignoreLoggedError } from '../utils/logging/serviceErrors';
import { FINDS_STORE, listUnsavedFinds } from '../utils/storage/finds';

/**
 * Loads FINDS_STORE.
 *
 * @returns `{ finds, unsavedFinds, deleteFind(find), retryLoad(), retrySave() }`, and the store's
 *   `status`, `wasCorrupt` and `hasUnsavedChanges`.
 */
export function useFinds() {
  const { t } = useTranslation('finds');
  const showToast = useShowToast();
  const { value, savedValue, status, wasCorrupt, hasUnsavedChanges, store } =
    useStoredValue(FINDS_STORE);

  /** Uses `updateValue` instead of `commitValue`, so that full storage cannot refuse a deletion. */
  function deleteFind(find) {
    store.updateValue((finds) => finds.filter(({ id }) => id !== find.id)).catch(ignoreLoggedError);
  }

  function retrySave() {
    store.flushChanges().catch(() => showToast(t('unsaved.retryFailed')));
  }

  return {
    finds: value,
    unsavedFinds: hasUnsavedChanges ? listUnsavedFinds(value, savedValue) : [],
    status,
    wasCorrupt,
    hasUnsavedChanges,
    deleteFind,
    retryLoad: store.loadValue,
    retrySave,
  };
}
