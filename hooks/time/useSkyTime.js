import { createContext, useContext, useState, useSyncExternalStore } from 'react';

import { createObservable } from '../../utils/observable';
import { clampSkyTime } from '../../utils/skyTime';
import { useServices } from '../useServices';

const SkyTimeContext = createContext(null);

function createSkyTime(clock) {
  const chosenTime = createObservable(null);
  return {
    getSkyTimeMs: () => chosenTime.getValue() ?? clock.getTimeMs(),
    getChosenTimeMs: chosenTime.getValue,
    chooseTime: (timeMs) => chosenTime.setValue(clampSkyTime(timeMs)),
    resetTime: () => chosenTime.setValue(null),
    subscribe: chosenTime.subscribe,
  };
}

/** Holds the time that the sky shows: the clock's, or a chosen one that stays fixed. */
export function SkyTimeProvider({ children }) {
  const { clock } = useServices();
  const [skyTime] = useState(() => createSkyTime(clock));
  return <SkyTimeContext value={skyTime}>{children}</SkyTimeContext>;
}

/**
 * Returns `{ getSkyTimeMs, getChosenTimeMs, chooseTime, resetTime, subscribe }`, which is stable.
 */
export function useSkyTime() {
  return useContext(SkyTimeContext);
}

/** Returns the chosen time, or null in the live sky. The caller renders on every scrub step. */
export function useChosenTimeMs() {
  const { subscribe, getChosenTimeMs } = useSkyTime();
  return useSyncExternalStore(subscribe, getChosenTimeMs);
}
