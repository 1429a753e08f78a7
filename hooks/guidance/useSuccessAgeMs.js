import { useEffect } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { useGuidanceField } from './useGuidance';
import { FOUND_DURATION_MS } from '../../utils/guidance/guidanceReducer';
import { useServices } from '../useServices';

/**
 * Returns a shared value of the time since the hold completed, from 0 to FOUND_DURATION_MS. It
 * advances on the UI thread at the display's frame rate.
 */
export function useSuccessAgeMs() {
  const { clock } = useServices();
  const foundTimeMs = useGuidanceField('foundTimeMs');
  const successAgeMs = useSharedValue(0);

  useEffect(() => {
    if (foundTimeMs === null) return undefined;
    // After a remount `remainingMs` is 0, so the animation does not repeat.
    const remainingMs = Math.max(foundTimeMs + FOUND_DURATION_MS - clock.getElapsedMs(), 0);
    // `drawSuccess` applies Reduce Motion itself, as a fade.
    const options = {
      duration: remainingMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    successAgeMs.set(withTiming(FOUND_DURATION_MS, options));
    return () => successAgeMs.set(0);
  }, [clock, foundTimeMs, successAgeMs]);

  return successAgeMs;
}
