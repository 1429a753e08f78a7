import { useTranslation } from 'react-i18next';

import { useGuidanceController } from '../../hooks/guidance/useGuidance';
import { formatCountdown, formatPhrase } from '../../localization/guidanceText';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { TABULAR_NUMBERS_STYLE } from '../theme';
import { NowButton } from './NowButton';

/** The message of a blocking `status.state`, with a button that chooses `nextEvent.timeMs`. */
export function BlockedMessage({ status }) {
  const { t } = useTranslation('guidance');
  const controller = useGuidanceController();
  const { skyObject, state, nextEvent, chosenTimeMs } = status;
  const hasCountdown = nextEvent !== null && skyObject.kind === 'satellite';
  const isLive = chosenTimeMs === null;
  return (
    <>
      {hasCountdown && (
        <AppText variant="instruction" tone="accent" role="timer" style={TABULAR_NUMBERS_STYLE}>
          {formatCountdown(t, status.eventDelayMs)}
        </AppText>
      )}
      <AppText
        variant={hasCountdown ? 'caption' : 'body'}
        tone={state === 'solarExclusion' ? 'warning' : 'primary'}
      >
        {formatPhrase(t, { type: state }, status)}
      </AppText>
      {(nextEvent || !isLive) && (
        <ButtonRow>
          {nextEvent && (
            <Button
              variant="secondary"
              isCompact
              icon="time-outline"
              label={t('showSkyThen')}
              onPress={() => controller.chooseRunTime(nextEvent.timeMs)}
            />
          )}
          {!isLive && <NowButton />}
        </ButtonRow>
      )}
    </>
  );
}
