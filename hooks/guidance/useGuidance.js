import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncer } from './useAnnouncer';
import { useFindLog } from './useFindLog';
import { useGuidanceSession } from './useGuidanceSession';
import { formatPhrase } from '../../localization/guidanceText';
import { findNextAppearance } from '../../utils/catalog/nextAppearance';
import { createOverlay } from '../../utils/guidance/overlay';
import { MINUTE_MS } from '../../utils/math/duration';
import { useSkyTimeMs } from '../time/useClockTimeMs';
import { useChosenTimeMs, useSkyTime } from '../time/useSkyTime';
import { useTimeFormat } from '../time/useTimeFormat';
import { useSatellites } from '../useSatellites';
import { useServices } from '../useServices';
import { useTargetSamples } from './useTargetSamples';

/** The next rise or pass matters while the target is down, or up but in Earth's shadow. */
function isAwaitingAppearance({ state, isInShadow }) {
  return state === 'belowHorizon' || isInShadow;
}

/**
 * Runs Take me to for `skyObject` until the caller unmounts: it connects the samples of `sky` (see
 * `useSky`) to the reducer, performs the effects, and publishes the overlay.
 *
 * @returns the results of `useGuidanceSession` and `useFindLog`, and `textContext`: the context of
 *   `formatPhrase` without `realTimeMs`.
 */
export function useGuidance({ skyObject, sky, isPaused }) {
  const { observer, overlay, isActive, isDragMode, alignmentOffsetDeg } = sky;
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const { announceText, stopSpeech } = useAnnouncer();
  const { getChosenTimeMs, getSkyTimeMs } = useSkyTime();
  const { orbitalDataStatus } = useSatellites();
  const findLog = useFindLog();
  const successTimeMsRef = useRef(null);
  const baseContext = { skyObject, observer, isDragMode, orbitalDataStatus, ...useTimeFormat() };

  // An effect precedes the render of its state, so it reads the times and the appearance itself.
  function announcePhrases(phrases, session) {
    const context = {
      ...baseContext,
      realTimeMs: clock.getTimeMs(),
      chosenTimeMs: getChosenTimeMs(),
      appearance: isAwaitingAppearance(session)
        ? findNextAppearance(skyObject, observer, getSkyTimeMs())
        : null,
    };
    announceText(
      phrases.map((phrase) => formatPhrase(t, phrase, context)).join(' '),
      session.voice
    );
  }

  function signalSuccess() {
    successTimeMsRef.current = clock.getElapsedMs();
    // The success moment is complete without the haptic.
    haptics.playSuccess().catch(() => {});
  }

  const { applySample, restartSession, ...sessionState } = useGuidanceSession({
    targetId: skyObject.id,
    isPaused: isPaused || !isActive,
    onEffect(effect, session) {
      if (effect.type === 'announce') announcePhrases(effect.phrases, session);
      if (effect.type === 'stopSpeech') stopSpeech();
      if (effect.type === 'signalSuccess') signalSuccess();
      if (effect.type === 'logFind') findLog.logFind(effect.targetId);
    },
  });

  const needsAppearance = isAwaitingAppearance(sessionState.status);
  const skyTimeMs = useSkyTimeMs(MINUTE_MS, needsAppearance);
  const appearance = useMemo(
    () => (needsAppearance ? findNextAppearance(skyObject, observer, skyTimeMs) : null),
    [needsAppearance, observer, skyObject, skyTimeMs]
  );

  useTargetSamples({
    ...sky,
    skyObject,
    onSample(sample) {
      const session = applySample(sample);
      const overlayInput = {
        skyObject,
        sample,
        session,
        appearance,
        successTimeMs: successTimeMsRef.current,
      };
      overlay.setValue(createOverlay(overlayInput, overlay.getValue()));
    },
  });
  useEffect(() => () => overlay.setValue(null), [overlay]);

  // Align, or another chosen time, moves the target away from where it was found.
  const resumeAfterSuccess = useEffectEvent(() => {
    if (successTimeMsRef.current === null) return;
    successTimeMsRef.current = null;
    restartSession();
  });
  const chosenTimeMs = useChosenTimeMs();
  useEffect(() => resumeAfterSuccess(), [alignmentOffsetDeg, chosenTimeMs]);

  const textContext = { ...baseContext, appearance, chosenTimeMs };
  return { ...sessionState, ...findLog, textContext };
}
