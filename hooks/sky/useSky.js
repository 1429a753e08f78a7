import { useIsFocused } from '@react-navigation/native';

import { useDragOrientation } from './useDragOrientation';
import { useIsForeground } from '../useIsForeground';
import { useKeepAwake } from './useKeepAwake';
import { useOrientation } from './useOrientation';
import { useScene } from './useScene';

/**
 * Returns the live state of the Sky screen. It runs only while that screen is focused and the app
 * is in the foreground (`isActive`). `scene` and `orientation` are observables, so that their
 * updates cause no React render.
 */
export function useSky({ observer, viewport }) {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isActive = isForeground && isFocused;
  const scene = useScene({ observer, isActive });
  const { orientation, sensorSource, needsCalibration } = useOrientation({ observer, isActive });
  const isDragMode = sensorSource === 'none';
  const dragSky = useDragOrientation({
    orientation,
    observer,
    viewport,
    isEnabled: isActive && isDragMode,
  });
  useKeepAwake(isActive);

  return {
    isActive,
    scene,
    orientation,
    sensorSource,
    needsCalibration,
    isDragMode,
    dragSky,
  };
}
