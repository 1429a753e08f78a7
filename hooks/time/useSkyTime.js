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

/** Provides the sky time: the fixed chosen time if one is set, otherwise `clock.getTimeMs()`. */
export function SkyTimeProvider({ children }) {
  const { clock } = useServices();
  const [skyTime] = useState(() => createSkyTime(clock));
  return <SkyTimeContext value={skyTime}>{children}</SkyTimeContext>;
}

/** Returns the stable `{ getSkyTimeMs, getChosenTimeMs, chooseTime, resetTime, subscribe }`. */
export function useSkyTime() {
  return useContext(SkyTimeContext);
}

/** Returns the chosen time, or null in the live sky. The caller renders on every scrub step. */
export function useChosenTimeMs() {
  const { subscribe, getChosenTimeMs } = useSkyTime();
  return useSyncExternalStore(subscribe, getChosenTimeMs);
}
