import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';

import { useServices } from './useServices';
import { createPersistentStore } from '../utils/storage/persistentStore';

const StoreRegistryContext = createContext(null);

function createStoreRegistry(storage) {
  const storesByName = new Map();
  return {
    getStore(definition) {
      if (!storesByName.has(definition.name)) {
        storesByName.set(definition.name, createPersistentStore(storage, definition));
      }
      return storesByName.get(definition.name);
    },
  };
}

/** Provides one store for each `definition.name`, so that all writes to a key share a mutex. */
export function StoreProvider({ children }) {
  const { storage } = useServices();
  const [registry] = useState(() => createStoreRegistry(storage));
  return <StoreRegistryContext value={registry}>{children}</StoreRegistryContext>;
}

/** Returns the store of `definition` (see utils/storage/) without loading it or subscribing. */
export function useStore(definition) {
  return useContext(StoreRegistryContext).getStore(definition);
}

/**
 * Loads the store of `definition`, and returns it with its snapshot: `{ store, value, savedValue,
 * status, wasCorrupt, hasUnsavedChanges }`.
 */
export function useStoredValue(definition) {
  const store = useStore(definition);
  useEffect(() => {
    store.loadValue();
  }, [store]);
  return { ...useSyncExternalStore(store.subscribe, store.getSnapshot), store };
}
