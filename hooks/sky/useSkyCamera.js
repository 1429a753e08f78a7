import { useEffect, useRef, useState } from 'react';

import { usePermissions } from '../usePermissions';

/**
 * Holds the state of the camera preview. It is disabled in drag mode, where its image would not
 * match the labels. After `onTimeout` it stays mounted, so that `onReady` can still arrive. After
 * `onError` it is unmounted until the next activation.
 *
 * @returns `{ isRunning, hasFailed, previewRef, previewProps }`. `previewProps` are for
 *   `camera.Preview`. `previewRef.current` is null if the preview is not running or has failed.
 */
export function useSkyCamera({ isActive, isDragMode }) {
  const isGranted = usePermissions().cameraPermission.status === 'granted';
  const previewRef = useRef(null);
  const [hasError, setHasError] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isEnabled = isActive && isGranted && !isDragMode;
  const hasFailed = hasError || hasTimedOut;

  // The cleanup runs on each change of `isEnabled`, so the next activation retries the camera.
  useEffect(() => {
    return function resetFailure() {
      setHasError(false);
      setHasTimedOut(false);
    };
  }, [isEnabled]);

  return {
    isRunning: isEnabled && !hasError,
    hasFailed,
    previewRef,
    previewProps: {
      ref: hasFailed ? null : previewRef,
      onError: () => setHasError(true),
      onTimeout: () => setHasTimedOut(true),
      onReady: () => setHasTimedOut(false),
    },
  };
}
