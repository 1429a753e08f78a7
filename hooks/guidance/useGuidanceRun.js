import { createContext, useContext, useMemo, useState } from 'react';

const GuidanceRunContext = createContext(null);

/** Holds the requested run of Take me to, so that any screen can start one for the Sky screen. */
export function GuidanceRunProvider({ children }) {
  const [run, setRun] = useState(null);
  const value = useMemo(
    () => ({
      run,
      startRun: (skyObject) => setRun({ runId: (run?.runId ?? 0) + 1, skyObject }),
      endRun: () => setRun(null),
    }),
    [run]
  );
  return <GuidanceRunContext value={value}>{children}</GuidanceRunContext>;
}

/** Returns `{ run, startRun(skyObject), endRun() }`. `run` is `{ runId, skyObject }` or null. */
export function useGuidanceRun() {
  return useContext(GuidanceRunContext);
}
