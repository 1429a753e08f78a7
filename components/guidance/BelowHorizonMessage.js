import { useTranslation } from 'react-i18next';

import { useSkyTimeMs } from '../../hooks/useClockTimeMs';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { formatBelowHorizon, formatCountdown } from '../../localization/guidanceText';
import { SECOND_MS } from '../../utils/math/duration';
import { AppText } from '../AppText';
import { TABULAR_NUMBERS_STYLE } from '../theme';

/** Says when and where a target that is down appears, and counts down to a satellite's pass. */
export function BelowHorizonMessage({ skyObject, appearance }) {
  const { t } = useTranslation();
  const { formatEventTime } = useTimeFormat();
  const timeMs = useSkyTimeMs(SECOND_MS);
  const hasCountdown = Boolean(appearance) && skyObject.kind === 'satellite';
  return (
    <>
      {hasCountdown && (
        <AppText variant="instruction" tone="accent" role="timer" style={TABULAR_NUMBERS_STYLE}>
          {formatCountdown(t, Math.max(appearance.timeMs - timeMs, 0))}
        </AppText>
      )}
      <AppText variant={hasCountdown ? 'caption' : 'body'}>
        {formatBelowHorizon(t, { skyObject, appearance, timeMs, formatEventTime })}
      </AppText>
    </>
  );
}
