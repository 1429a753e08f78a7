import { useTranslation } from 'react-i18next';

import { CardGroup } from '../components/CardGroup';
import { Screen, ScreenContent } from '../components/Screen';
import { CloudSharingRow } from '../components/settings/CloudSharingRow';
import { LocationGroup } from '../components/settings/LocationGroup';
import { MagnitudeLimitRow } from '../components/settings/MagnitudeLimitRow';
import { SettingToggleRow } from '../components/settings/SettingToggleRow';

/** The Settings route. Each row writes its field of SETTINGS_STORE on change. */
export function SettingsScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('title')}>
      <ScreenContent>
        <LocationGroup />
        <CardGroup title={t('groups.privacy')}>
          <CloudSharingRow />
        </CardGroup>
        <CardGroup title={t('groups.sky')}>
          <MagnitudeLimitRow />
          <SettingToggleRow name="showLines" />
          <SettingToggleRow name="showDeepSky" />
          <SettingToggleRow name="showSatellites" />
        </CardGroup>
        <CardGroup title={t('groups.outdoors')}>
          <SettingToggleRow name="voiceDefault" subtitle={t('voiceDefaultHint')} />
          <SettingToggleRow name="nightMode" subtitle={t('nightModeHint')} />
        </CardGroup>
      </ScreenContent>
    </Screen>
  );
}
