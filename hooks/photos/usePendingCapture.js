import { createContext, useContext, useEffect, useState } from 'react';

import { createObservable } from '../../utils/observable';

const PendingCaptureContext = createContext(null);

/**
 * Passes a capture from the Sky screen to the Capture screen. It is not a route parameter, because
 * its still is a base64 JPEG of several megabytes.
 */
export function PendingCaptureProvider({ children }) {
  const [pendingCapture] = useState(() => createObservable(null));
  return <PendingCaptureContext value={pendingCapture}>{children}</PendingCaptureContext>;
}

/** Returns `setPendingCapture(capture)`. Call it before navigating to the Capture route. */
export function useSetPendingCapture() {
  return useContext(PendingCaptureContext).setValue;
}

/**
 * Moves the pending capture into the caller's state, so that it is released on unmount.
 *
 * @returns `{ frameInput, takenAtMs, still, turnAngleDeg }`. `frameInput` is the input of `drawSky`
 *   at the tap. `still` is null if the camera was not running. `turnAngleDeg` is the phone's
 *   maximum rotation from `frameInput.deviceToEnu` until `still` was delivered.
 */
export function usePendingCapture() {
  const pendingCapture = useContext(PendingCaptureContext);
  const [capture] = useState(pendingCapture.getValue);
  useEffect(() => {
    pendingCapture.setValue(null);
  }, [pendingCapture]);
  return capture;
}
