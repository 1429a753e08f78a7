import { useRef, useState } from 'react';

import { usePermissions } from '../usePermissions';

/**
 * Decides whether the camera runs. In drag mode it does not, because its image would not match the
 * labels. After a failure it is tried again on the next activation.
 *
 * @returns `{ previewRef, isRunning, hasFailed, reportFailure }`
 */
export function useSkyCamera({ isActive, isDragMode }) {
  const isGranted = usePermissions().cameraPermission.status === 'granted';
  const previewRef = useRef(null);
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed && !isActive) setHasFailed(false);

  return {
    previewRef,
    isRunning: isActive && isGranted && !isDragMode && !hasFailed,
    hasFailed,
    reportFailure: () => setHasFailed(true),
  };
}
