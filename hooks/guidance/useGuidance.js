import { createContext, useContext, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAlignmentResult, formatUtterance } from '../../localization/guidanceText';
import { createGuidanceController } from '../../utils/guidance/guidanceController';
import { createOrientationPipeline } from '../../utils/orientation/orientationPipeline';
import { FINDS_STORE } from '../../utils/storage/finds';
import { useObserver } from '../location/useObserver';
import { useSkyTime } from '../time/useSkyTime';
import { useTimeFormat } from '../time/useTimeFormat';
import { useIsScreenReaderEnabled } from '../useAccessibility';
import { useFindSkyObject, useSatellites } from '../useSatellites';
import { useServices } from '../useServices';
import { useSettings } from '../useSettings';
import { useStore } from '../useStore';
import { useShowToast } from '../useToast';

const ControllerContext = createContext(null);
const OrientationPipelineContext = createContext(null);

/** Returns the fields of `formatPhrase`'s context that are not in `controller.status`. */
function useTextContext() {
  return { ...useTimeFormat(), orbitalDataStatus: useSatellites().orbitalDataStatus };
}

/** Returns the argument of `controller.setEnvironment`. */
function useEnvironment() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const textContext = useTextContext();
  return {
    observer: useObserver().observer,
    findSkyObject: useFindSkyObject(),
    isScreenReaderEnabled: useIsScreenReaderEnabled(),
    formatUtterance: (phrases, context) =>
      formatUtterance(t, phrases, { ...context, ...textContext }),
    showMilestone: (result) => showToast(formatAlignmentResult(t, result), 'accent'),
  };
}

/** Provides `controller` and `orientationPipeline`, which keep their state if SkyView unmounts. */
export function GuidanceProvider({ children }) {
  const services = useServices();
  const skyTime = useSkyTime();
  const findsStore = useStore(FINDS_STORE);
  const environment = useEnvironment();
  const { voiceDefault } = useSettings();
  const [orientationPipeline] = useState(createOrientationPipeline);
  const [controller] = useState(() =>
    createGuidanceController({ services, skyTime, findsStore, orientationPipeline })
  );

  // A layout effect runs before the effects of `children`, which call the controller.
  useLayoutEffect(() => controller.setEnvironment(environment));
  useLayoutEffect(() => controller.setVoice(voiceDefault), [controller, voiceDefault]);

  return (
    <ControllerContext value={controller}>
      <OrientationPipelineContext value={orientationPipeline}>
        {children}
      </OrientationPipelineContext>
    </ControllerContext>
  );
}

/** Returns the result of `createGuidanceController`, which is stable. */
export function useGuidanceController() {
  return useContext(ControllerContext);
}

/** Returns the result of `createOrientationPipeline`, which is stable. */
export function useOrientationPipeline() {
  return useContext(OrientationPipelineContext);
}

/** Returns the field `fieldName` of `controller.status`. Only its change renders the caller. */
export function useGuidanceField(fieldName) {
  const { status } = useGuidanceController();
  return useSyncExternalStore(status.subscribe, () => status.getValue()[fieldName]);
}

/** Returns every field of `controller.status`, merged with the result of `useTextContext`. */
export function useGuidanceStatus() {
  const { status } = useGuidanceController();
  return { ...useSyncExternalStore(status.subscribe, status.getValue), ...useTextContext() };
}
