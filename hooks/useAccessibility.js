import { createContext, useContext, useEffect, useState } from 'react';

import { useServices } from './useServices';

const ScreenReaderContext = createContext(false);
const ReduceMotionContext = createContext(false);

function useSubscribedFlag(subscribe) {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => subscribe(setIsEnabled), [subscribe]);
  return isEnabled;
}

/** Subscribes to `accessibility` at launch, so that both flags are set before a route mounts. */
export function AccessibilityProvider({ children }) {
  const { accessibility } = useServices();
  const isScreenReaderEnabled = useSubscribedFlag(accessibility.subscribeToScreenReader);
  const isMotionReduced = useSubscribedFlag(accessibility.subscribeToReduceMotion);
  return (
    <ScreenReaderContext value={isScreenReaderEnabled}>
      <ReduceMotionContext value={isMotionReduced}>{children}</ReduceMotionContext>
    </ScreenReaderContext>
  );
}

/** Returns whether VoiceOver or TalkBack is running. */
export function useIsScreenReaderEnabled() {
  return useContext(ScreenReaderContext);
}

/** Returns the system's Reduce Motion setting. */
export function useIsMotionReduced() {
  return useContext(ReduceMotionContext);
}
