import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../components/AppText';
import { GlobeViewer } from '../components/globe/GlobeViewer';
import { JupiterMoons } from '../components/globe/JupiterMoons';
import { Screen } from '../components/Screen';
import { CARD_CLASSES } from '../components/theme';
import { useChosenTimeMs, useSkyTimeMs } from '../hooks/time/useSkyTime';
import { useTimeFormat } from '../hooks/time/useTimeFormat';
import { getSkyObject } from '../utils/catalog/skyObjects';
import { MINUTE_MS } from '../utils/math/duration';

function MoonsCard() {
  const { formatFullTime } = useTimeFormat();
  const isTimeChosen = useChosenTimeMs() !== null;
  // MINUTE_MS is sufficient: Io takes 7 minutes to move 0.1 radii, the displayed precision.
  const timeMs = useSkyTimeMs(MINUTE_MS);
  return (
    <ScrollView
      className={`max-h-[45%] grow-0 ${CARD_CLASSES}`}
      contentContainerClassName="gap-2 p-3"
      alwaysBounceVertical={false}
      showsVerticalScrollIndicator={false}
    >
      {isTimeChosen && (
        <AppText variant="label" tone="warning">
          {formatFullTime(timeMs)}
        </AppText>
      )}
      <JupiterMoons timeMs={timeMs} />
    </ScrollView>
  );
}

/** The globe of the planet `route.params.planetId`, and for Jupiter its moons at the sky time. */
export function GlobeScreen({ route }) {
  const { t } = useTranslation('globe');
  const { planetId } = route.params;
  return (
    <Screen title={getSkyObject(planetId).name}>
      <View className="flex-1 gap-3 px-4 pb-3">
        <GlobeViewer key={planetId} planetId={planetId} />
        {planetId === 'jupiter' && <MoonsCard />}
        {planetId === 'venus' && (
          <AppText variant="footnote" tone="secondary" className="px-1">
            {t('venusNote')}
          </AppText>
        )}
      </View>
    </Screen>
  );
}
