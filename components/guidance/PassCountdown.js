import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCountdown, formatPassSummary } from '../../localization/guidanceText';
import { AppText } from '../AppText';
import { TABULAR_NUMBERS_STYLE } from '../theme';
import { InstructionRow } from './InstructionRow';

/** The content of GuidanceCard in the state 'awaitingPass'. */
export function PassCountdown({ status }) {
  const { t } = useTranslation();
  return (
    <>
      <InstructionRow status={status} role="timer" style={TABULAR_NUMBERS_STYLE}>
        {formatCountdown(t, status.eventDelayMs)}
      </InstructionRow>
      <View>
        <AppText variant="caption">
          {t(`guidance:notYetVisible.${status.invisibilityReason ?? 'belowHorizon'}`)}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {formatPassSummary(t, status.pass)}
        </AppText>
      </View>
    </>
  );
}
