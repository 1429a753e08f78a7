import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatSuccessHint, formatUtterance } from '../localization/guidanceText';
import { listBrightObjects } from '../utils/catalog/brightObjects';
import { findNextAppearance } from '../utils/catalog/nextAppearance';
import { computeObjectPosition } from '../utils/catalog/objectPosition';
import { getSkyObject } from '../utils/catalog/skyObjects';
import { createOverlay } from '../utils/guidance/overlay';
import { NEIGHBOR_MAX_MAGNITUDE, selectSuccessHint } from '../utils/guidance/successHint';
import { MINUTE_MS } from '../utils/math/duration';
import { useAnnouncer } from './useAnnouncer';
import { useSkyTimeMs } from './useClockTimeMs';
import { useFindLog } from './useFindLog';
import { useGuidanceSession } from './useGuidanceSession';
import { useServices } from './useServices';
import { useTargetSamples } from './useTargetSamples';
import { useTimeFormat } from './useTimeFormat';

function computeSuccess(skyObject, observer, timeMs) {
  const position = computeObjectPosition(skyObject, observer, timeMs);
  const sunPosition = computeObjectPosition(getSkyObject('sun'), observer, timeMs);
  const neighbors = listBrightObjects({ observer, timeMs, maxMagnitude: NEIGHBOR_MAX_MAGNITUDE });
  return { position, hint: selectSuccessHint({ skyObject, position, sunPosition, neighbors }) };
}

/**
 * Runs Take me to for `skyObject` until the caller unmounts: it connects the samples of `sky` (see
 * `useSky`) to the reducer, performs the effects, and publishes the overlay.
 *
 * @returns the result of `useGuidanceSession` and `useFindLog`, with `successText` (null before
 *   success) and `appearance` (see `findNextAppearance`; null unless the target is down).
 */
export function useGuidance({ skyObject, sky, isPaused }) {
  const { observer, scene, overlay, isActive, isDragMode } = sky;
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const { announceText, stopSpeech } = useAnnouncer();
  const { formatEventTime } = useTimeFormat();
  const findLog = useFindLog();
  const [successText, setSuccessText] = useState(null);
  // The next effect and the next sample read the success before React has rendered it.
  const successRef = useRef(null);

  function setSuccess(success) {
    successRef.current = success;
    setSuccessText(success?.text ?? null);
  }

  function celebrateSuccess() {
    const success = computeSuccess(skyObject, observer, scene.getValue().timeMs);
    setSuccess({
      timeMs: clock.getElapsedMs(),
      text: formatSuccessHint(t, { ...success, isDragMode }),
    });
    // The success moment is complete without the haptic.
    haptics.playSuccess().catch(() => {});
  }

  function announcePhrases(phrases, isVoiceOn) {
    const { timeMs } = scene.getValue();
    const isDown = phrases.some(({ type }) => type === 'belowHorizon');
    const appearance = isDown ? findNextAppearance(skyObject, observer, timeMs) : null;
    const context = {
      skyObject,
      appearance,
      timeMs,
      formatEventTime,
      successText: successRef.current?.text,
    };
    announceText(formatUtterance(t, phrases, context), isVoiceOn);
  }

  const session = useGuidanceSession({
    targetId: skyObject.id,
    isPaused: isPaused || !isActive,
    onEffect(effect, { voice }) {
      if (effect.type === 'announce') announcePhrases(effect.phrases, voice);
      if (effect.type === 'stopSpeech') stopSpeech();
      if (effect.type === 'celebrate') celebrateSuccess();
      if (effect.type === 'logFind') findLog.logFind(effect.targetId);
    },
  });

  const skyTimeMs = useSkyTimeMs(MINUTE_MS);
  const isDown = session.status.state === 'belowHorizon';
  const appearance = useMemo(
    () => (isDown ? findNextAppearance(skyObject, observer, skyTimeMs) : null),
    [isDown, observer, skyObject, skyTimeMs]
  );

  useTargetSamples({
    ...sky,
    skyObject,
    onSample(sample) {
      const currentSession = session.applySample(sample);
      const successAgeMs = successRef.current && sample.timeMs - successRef.current.timeMs;
      const state = {
        skyObject,
        position: sample.target,
        session: currentSession,
        appearance,
        successAgeMs,
      };
      overlay.setValue(createOverlay(state, overlay.getValue()));
    },
  });
  useEffect(() => () => overlay.setValue(null), [overlay]);

  function restartSession() {
    setSuccess(null);
    session.restartSession();
  }

  return { ...session, ...findLog, restartSession, successText, appearance };
}
