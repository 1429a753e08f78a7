import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGuidanceController } from '../../hooks/guidance/useGuidance';
import { useObjectFacts } from '../../hooks/sky/useObjectFacts';
import { useSkyTimeMs } from '../../hooks/time/useSkyTime';
import { formatObjectType } from '../../localization/objectText';
import { SECOND_MS } from '../../utils/math/duration';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { JupiterMoons } from '../globe/JupiterMoons';

function FactGrid({ facts }) {
  const { t } = useTranslation('details');
  return (
    <View className="flex-row flex-wrap gap-y-2.5 pb-1">
      {Object.entries(facts).map(([labelKey, text]) => (
        <View
          key={labelKey}
          accessible
          className={`grow pr-2 ${labelKey === 'lightAge' ? 'w-full' : 'w-1/2'}`}
        >
          <AppText variant="footnote" tone="secondary">
            {t(`labels.${labelKey}`)}
          </AppText>
          <AppText>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

/** Renders the facts of `skyObject` at `useSkyTimeMs`, with actions unless its `kind` is 'sun'. */
export function DetailSheet({ skyObject, observer, onClose }) {
  const { t } = useTranslation('details');
  const navigation = useNavigation();
  const { startRun } = useGuidanceController();
  const timeMs = useSkyTimeMs(SECOND_MS);
  const facts = useObjectFacts(skyObject, observer, timeMs);
  const { id, kind, name } = skyObject;

  const actions = (
    <ButtonRow>
      {kind === 'planet' && (
        <Button
          variant="secondary"
          isCompact
          icon="globe-outline"
          label={t('openGlobe')}
          onPress={() => navigation.navigate('Globe', { planetId: id })}
        />
      )}
      <Button
        isCompact
        icon="navigate"
        label={t('common:takeMeTo')}
        onPress={() => startRun(skyObject)}
      />
    </ButtonRow>
  );

  return (
    <BottomSheet
      overline={formatObjectType(t, skyObject)}
      title={name}
      footer={kind !== 'sun' && actions}
      onClose={onClose}
    >
      {kind === 'sun' && <AppText tone="warning">{t('sunWarning')}</AppText>}
      <FactGrid facts={facts} />
      {id === 'jupiter' && <JupiterMoons timeMs={timeMs} />}
    </BottomSheet>
  );
}
