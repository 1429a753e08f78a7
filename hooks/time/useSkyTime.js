import { createContext, useContext, useState, useSyncExternalStore } from 'react';

import { createObservable } from '../../utils/observable';
import { clampSkyTime } from '../../utils/skyTime';
import { useServices } from '../useServices';
import { useClockTimeMs } from './useClockTimeMs';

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

/** Returns the chosen time in epoch ms, or null. Each `chooseTime` call renders the caller. */
export function useChosenTimeMs() {
  const { subscribe, getChosenTimeMs } = useSkyTime();
  return useSyncExternalStore(subscribe, getChosenTimeMs);
}

/** Returns `useChosenTimeMs()` unless it is null, otherwise `useClockTimeMs(intervalMs)`. */
export function useSkyTimeMs(intervalMs) {
  const clockTimeMs = useClockTimeMs(intervalMs);
  return useChosenTimeMs() ?? clockTimeMs;
}
