import { createContext, useCallback, useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { PaletteContext } from './usePalette';
import { useStore, useStoredValue } from './useStore';
import { useShowToast } from './useToast';
import { DAY_PALETTE, NIGHT_PALETTE } from '../utils/palettes';
import { SETTINGS_STORE } from '../utils/storage/settings';

const SettingsContext = createContext(null);

/** Renders `children` after SETTINGS_STORE loads, so `nightMode` applies to the first frame. */
export function SettingsProvider({ children }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { value: settings, status, wasCorrupt } = useStoredValue(SETTINGS_STORE);
  const isUnreadable = status === 'readFailed' || wasCorrupt;

  useEffect(() => {
    if (isUnreadable) showToast(t('settingsReadFailed'));
  }, [isUnreadable, showToast, t]);

  if (status === 'loading') return null;
  return (
    <SettingsContext value={settings}>
      <PaletteContext value={settings.nightMode ? NIGHT_PALETTE : DAY_PALETTE}>
        {children}
      </PaletteContext>
    </SettingsContext>
  );
}

/** Returns the current value of SETTINGS_STORE. */
export function useSettings() {
  return useContext(SettingsContext);
}

/** Returns `updateSettings(changes)`, which applies immediately. A failed write shows a toast. */
export function useUpdateSettings() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const store = useStore(SETTINGS_STORE);
  return useCallback(
    (changes) => {
      store
        .updateValue((settings) => ({ ...settings, ...changes }))
        .catch(() => showToast(t('settingsSaveFailed')));
    },
    [showToast, store, t]
  );
}
