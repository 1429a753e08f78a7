import { useEffect } from 'react';

import { useGuidanceController } from './useGuidance';

/**
 * Passes the scene updates and orientation samples of `sky` (see `useSky`) to the guidance
 * controller. Guidance is paused unless `sky.isActive`, and while `isCovered`.
 */
export function useGuidanceInput({ scene, orientation, isActive, isDragMode }, isCovered) {
  const controller = useGuidanceController();

  useEffect(() => controller.setDragMode(isDragMode), [controller, isDragMode]);

  useEffect(() => {
    if (!isActive) return undefined;
    controller.refreshConditions();
    const unsubscribeFromScene = scene.subscribe(controller.refreshConditions);
    const unsubscribeFromOrientation = orientation.subscribe(controller.applySample);
    return () => {
      unsubscribeFromScene();
      unsubscribeFromOrientation();
    };
  }, [controller, isActive, orientation, scene]);

  useEffect(() => {
    if (!isActive || isCovered) return undefined;
    controller.setPaused(false);
    return () => controller.setPaused(true);
  }, [controller, isActive, isCovered]);
}
