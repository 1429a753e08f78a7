import { useTranslation } from 'react-i18next';

import { SettingToggleRow } from './SettingToggleRow';

/** The switch of `cloudSharing`. Settings and the first run display the same disclosure. */
export function CloudSharingRow() {
  const { t } = useTranslation('settings');
  return <SettingToggleRow name="cloudSharing" subtitle={t('cloudSharingHint')} />;
}
