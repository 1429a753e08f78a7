import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { ForecastDetails } from '../components/forecast/ForecastDetails';
import { LocationNeeded } from '../components/location/LocationNeeded';
import { StaleLocationBanner } from '../components/location/StaleLocationBanner';
import { Screen, ScreenContent } from '../components/Screen';
import { StatusMessage } from '../components/StatusMessage';
import { useObserver } from '../hooks/location/useObserver';
import { useSettings } from '../hooks/useSettings';

/** The Forecast route: `ForecastDetails`, or a prompt if `cloudSharing` or `observer` is unset. */
export function ForecastScreen({ navigation }) {
  const { t } = useTranslation('forecast');
  const { observer } = useObserver();
  const { cloudSharing } = useSettings();
  return (
    <Screen title={t('title')}>
      {!cloudSharing && (
        <ScreenContent>
          <StatusMessage
            icon="cloud-offline-outline"
            title={t('offTitle')}
            message={t('offMessage')}
          >
            <Button label={t('openSettings')} onPress={() => navigation.navigate('Settings')} />
          </StatusMessage>
        </ScreenContent>
      )}
      {cloudSharing && !observer && <LocationNeeded />}
      {cloudSharing && observer && (
        <ScreenContent>
          <StaleLocationBanner />
          <ForecastDetails observer={observer} />
        </ScreenContent>
      )}
    </Screen>
  );
}
