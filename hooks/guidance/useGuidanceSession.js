import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { IDLE_SESSION, reduceGuidance } from '../../utils/guidance/guidanceReducer';
import { useSettings } from '../useSettings';

/** The fields that the card shows. The others change on every sample. */
const STATUS_FIELDS = ['state', 'instruction', 'isAimNearSun', 'isInShadow', 'isScreenRelative'];

/**
 * Runs the guidance reducer for `targetId` from mount. `onEffect(effect, session)` performs each of
 * its effects. While `isPaused`, samples do not reach it.
 *
 * @returns `status`, the session as of the last change to STATUS_FIELDS; `applySample(sample)`,
 *   which returns the current session; `isVoiceOn`, `toggleVoice()` and `restartSession()`.
 */
export function useGuidanceSession({ targetId, isPaused, onEffect }) {
  const [isVoiceOn, setIsVoiceOn] = useState(useSettings().voiceDefault);
  const startEvent = { type: 'start', targetId, voice: isVoiceOn };
  const [status, setStatus] = useState(() => reduceGuidance(IDLE_SESSION, startEvent).session);
  const sessionRef = useRef(status);

  function dispatchEvent(event) {
    const previous = sessionRef.current;
    const { session, effects } = reduceGuidance(previous, event);
    sessionRef.current = session;
    if (STATUS_FIELDS.some((field) => session[field] !== previous[field])) setStatus(session);
    effects.forEach((effect) => onEffect(effect, session));
    return session;
  }

  const dispatchFromEffect = useEffectEvent(dispatchEvent);
  useEffect(() => {
    if (isPaused) dispatchFromEffect({ type: 'pause' });
  }, [isPaused]);
  useEffect(() => () => dispatchFromEffect({ type: 'cancel' }), []);

  return {
    status,
    isVoiceOn,
    applySample: (sample) => (isPaused ? sessionRef.current : dispatchEvent(sample)),
    restartSession: () => dispatchEvent(startEvent),
    toggleVoice() {
      setIsVoiceOn(!isVoiceOn);
      dispatchEvent({ type: 'setVoice', voice: !isVoiceOn });
    },
  };
}
