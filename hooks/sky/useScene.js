import { useEffect, useState } from 'react';

import { createObservable } from '../../utils/observable';
import { computeScene, SCENE_INTERVAL_MS } from '../../utils/scene';
import { useSkyTime } from '../time/useSkyTime';
import { useSatellites } from '../useSatellites';
import { useServices } from '../useServices';
import { useSettings } from '../useSettings';

/**
 * Returns an observable of the scene, with the monotonic `elapsedMs` of its creation.
 * While `isActive`, it updates every SCENE_INTERVAL_MS and on each change of `skyTime`, without a
 * React render. Otherwise its value is null, so that no reader gets a stale time or `observer`.
 */
export function useScene({ observer, isActive }) {
  const { clock } = useServices();
  const skyTime = useSkyTime();
  const { satellites } = useSatellites();
  const { showSatellites } = useSettings();
  const [scene] = useState(() => createObservable(null));

  useEffect(() => {
    if (!isActive) return undefined;
    function updateScene() {
      const clockTimeMs = clock.getTimeMs();
      scene.setValue({
        elapsedMs: clock.getElapsedMs(),
        ...computeScene({
          observer,
          timeMs: skyTime.getChosenTimeMs() ?? clockTimeMs,
          clockTimeMs,
          satellites: showSatellites ? satellites : [],
        }),
      });
    }
    updateScene();
    const timer = setInterval(updateScene, SCENE_INTERVAL_MS);
    const unsubscribe = skyTime.subscribe(updateScene);
    return () => {
      clearInterval(timer);
      unsubscribe();
      scene.setValue(null);
    };
  }, [clock, isActive, observer, satellites, scene, showSatellites, skyTime]);

  return scene;
}
