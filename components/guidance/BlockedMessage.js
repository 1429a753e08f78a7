import { useTranslation } from 'react-i18next';

import { useClockTimeMs } from '../../hooks/time/useClockTimeMs';
import { useSkyTime } from '../../hooks/time/useSkyTime';
import {
  formatCountdown,
  formatPhrase,
  getAppearanceDelayMs,
} from '../../localization/guidanceText';
import { SECOND_MS } from '../../utils/math/duration';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { TABULAR_NUMBERS_STYLE } from '../theme';
import { NowButton } from './NowButton';

/** Says why `state` gives no guidance, and when a target that is down appears. */
export function BlockedMessage({ state, textContext }) {
  const { t } = useTranslation('guidance');
  const { chooseTime } = useSkyTime();
  const context = { ...textContext, realTimeMs: useClockTimeMs(SECOND_MS) };
  const { skyObject, appearance, chosenTimeMs } = context;
  const hasCountdown = Boolean(appearance) && skyObject.kind === 'satellite';
  const isLive = chosenTimeMs === null;
  return (
    <>
      {hasCountdown && (
        <AppText variant="instruction" tone="accent" role="timer" style={TABULAR_NUMBERS_STYLE}>
          {formatCountdown(t, getAppearanceDelayMs(context))}
        </AppText>
      )}
      <AppText
        variant={hasCountdown ? 'caption' : 'body'}
        tone={state === 'solarExclusion' ? 'warning' : 'primary'}
      >
        {formatPhrase(t, { type: state }, context)}
      </AppText>
      {(appearance || !isLive) && (
        <ButtonRow>
          {appearance && (
            <Button
              variant="secondary"
              isCompact
              icon="time-outline"
              label={t('showSkyThen')}
              onPress={() => chooseTime(appearance.timeMs)}
            />
          )}
          {!isLive && <NowButton />}
        </ButtonRow>
      )}
    </>
  );
}
