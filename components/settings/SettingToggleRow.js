import { useTranslation } from 'react-i18next';

import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { ToggleRow } from '../ToggleRow';

/** The switch of the boolean setting `name`. */
export function SettingToggleRow({ name, subtitle }) {
  const { t } = useTranslation('settings');
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <ToggleRow
      title={t(name)}
      subtitle={subtitle}
      isOn={settings[name]}
      onChange={(isOn) => updateSettings({ [name]: isOn })}
    />
  );
}
