import { useTranslation } from 'react-i18next';

import { CardGroup } from '../components/CardGroup';
import { ForecastRow } from '../components/forecast/ForecastRow';
import { HighlightList } from '../components/highlights/HighlightList';
import { LocationNeeded } from '../components/location/LocationNeeded';
import { StaleLocationBanner } from '../components/location/StaleLocationBanner';
import { Screen, ScreenContent } from '../components/Screen';
import { useObserver } from '../hooks/location/useObserver';

/** The Highlights route. Its cards use `useClockTimeMs`, never `useChosenTimeMs`. */
export function HighlightsScreen() {
  const { t } = useTranslation('highlights');
  const { observer } = useObserver();
  return (
    <Screen title={t('title')}>
      {observer ? (
        <ScreenContent>
          <StaleLocationBanner />
          <CardGroup>
            <ForecastRow observer={observer} />
          </CardGroup>
          <HighlightList observer={observer} />
        </ScreenContent>
      ) : (
        <LocationNeeded />
      )}
    </Screen>
  );
}
