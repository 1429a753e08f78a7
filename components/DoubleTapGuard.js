import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

/** Exceeds Android's 300 ms limit between the two touches of a double tap. */
const DEAD_ZONE_DURATION_MS = 400;

/** ±30 pt contains the second touch, but not the centre of an adjacent 44 pt button. */
const DEAD_ZONE_SIZE_PT = 60;

const TapGuardContext = createContext(null);

function createDeadZone(pageX, pageY) {
  return {
    left: pageX - DEAD_ZONE_SIZE_PT / 2,
    top: pageY - DEAD_ZONE_SIZE_PT / 2,
    width: DEAD_ZONE_SIZE_PT,
    height: DEAD_ZONE_SIZE_PT,
  };
}

function containsPoint({ left, top, width, height }, pageX, pageY) {
  return pageX > left && pageX < left + width && pageY > top && pageY < top + height;
}

/**
 * Discards the second tap of a double tap: each tap on a control leaves a square dead zone around
 * its position for `DEAD_ZONE_DURATION_MS`. An empty view covers the zone, so that it also applies
 * to native controls (sliders, text inputs), which do not call `acceptTap`.
 */
export function DoubleTapGuard({ children }) {
  const [deadZone, setDeadZone] = useState(null);
  // The second tap can arrive before the render that follows `setDeadZone`.
  const deadZoneRef = useRef(null);

  const acceptTap = useCallback(({ pageX, pageY, isRepeatable = false }) => {
    if (pageX === undefined) return true;
    if (deadZoneRef.current && containsPoint(deadZoneRef.current, pageX, pageY)) return false;
    deadZoneRef.current = isRepeatable ? null : createDeadZone(pageX, pageY);
    setDeadZone(deadZoneRef.current);
    return true;
  }, []);

  // `timer` starts after the commit, so that a slow render does not shorten `deadZone`'s duration.
  useEffect(() => {
    if (!deadZone) return undefined;
    const timer = setTimeout(() => {
      deadZoneRef.current = null;
      setDeadZone(null);
    }, DEAD_ZONE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [deadZone]);

  return (
    <TapGuardContext value={acceptTap}>
      {children}
      {deadZone && (
        <View id="tap-dead-zone" className="absolute" style={deadZone} collapsable={false} />
      )}
    </TapGuardContext>
  );
}

/**
 * Returns `acceptTap({ pageX, pageY, isRepeatable })`, which returns false for a tap in the dead
 * zone. An `isRepeatable` tap leaves no dead zone. A TalkBack or keyboard activation has no
 * `pageX`, and is always accepted. VoiceOver sends a touch at the control's centre.
 */
export function useTapGuard() {
  return useContext(TapGuardContext);
}
