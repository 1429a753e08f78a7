import { useTranslation } from 'react-i18next';

import { SettingToggleRow } from './SettingToggleRow';

/** The forecast-sharing switch, with what it shares. */
export function CloudSharingRow() {
  const { t } = useTranslation('settings');
  return <SettingToggleRow name="cloudSharing" subtitle={t('cloudSharingHint')} />;
}
