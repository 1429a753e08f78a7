import { ignoreLoggedError } from '../../utils/logging/serviceErrors';
import { FINDS_STORE } from '../../utils/storage/finds';
import { useStoredValue } from '../useStore';

function selectSaveStatus({ find, chosenTimeMs }, { value, savedValue, hasUnsavedChanges }) {
  if (chosenTimeMs !== null) return 'chosenTime';
  const hasFind = (finds) => finds.some(({ id }) => id === find.id);
  if (hasFind(savedValue)) return 'saved';
  if (!hasFind(value)) return null;
  return hasUnsavedChanges ? 'failed' : 'saving';
}

/**
 * Returns `{ saveStatus, retrySave() }` for the success in the controller's `status`. `saveStatus`
 * is 'chosenTime', 'saving', 'saved', 'failed', or null after the user has deleted the Find.
 */
export function useSaveStatus(status) {
  const { store, ...snapshot } = useStoredValue(FINDS_STORE);
  return {
    saveStatus: selectSaveStatus(status, snapshot),
    retrySave: () => store.flushChanges().catch(ignoreLoggedError),
  };
}
