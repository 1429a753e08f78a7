import { useState } from 'react';

import { useGuidanceRun } from './useGuidanceRun';
import { listBrightObjects } from '../../utils/catalog/brightObjects';
import { computeObjectPosition, computeSunPosition } from '../../utils/catalog/objectPosition';
import { sortByKey } from '../../utils/catalog/sortByKey';
import {
  computeAlignment,
  MAX_REFERENCE_MAGNITUDE,
  selectAlignmentReferences,
} from '../../utils/orientation/alignment';
import { getCameraDirection } from '../../utils/orientation/pose';
import { useServices } from '../useServices';

/**
 * The user is looking for `targetId`, so it is suggested last, unless it is the unmistakable Moon.
 */
function listReferences(observer, timeMs, targetId) {
  const references = selectAlignmentReferences(
    listBrightObjects({ observer, timeMs, maxMagnitude: MAX_REFERENCE_MAGNITUDE }),
    computeSunPosition(observer, timeMs)
  );
  return sortByKey(references, ({ skyObject }) => [
    skyObject.id === targetId && skyObject.kind !== 'moon',
  ]);
}

/**
 * Suggests objects to align the compass of `sky` on. It uses the real time, never a chosen one.
 *
 * @returns `reference` (`{ skyObject, position }`, or undefined if none is usable),
 *   `hasOtherReferences`, `selectNextReference()`, and `applyAlignment()`, which returns the result
 *   of `computeAlignment`.
 */
export function useAlignment({ observer, orientation, alignmentOffsetDeg, setAlignmentOffsetDeg }) {
  const { clock } = useServices();
  const { run } = useGuidanceRun();
  const [references] = useState(() =>
    listReferences(observer, clock.getTimeMs(), run?.skyObject.id)
  );
  const [referenceIndex, setReferenceIndex] = useState(0);
  const reference = references[referenceIndex];

  function applyAlignment() {
    if (!orientation.getValue()) return { isAccepted: false };
    const position = computeObjectPosition(reference.skyObject, observer, clock.getTimeMs());
    const alignment = computeAlignment({
      cameraDirectionEnu: getCameraDirection(orientation.getValue().deviceToEnu),
      referenceDirectionEnu: position.directionEnu,
      currentOffsetDeg: alignmentOffsetDeg,
    });
    setAlignmentOffsetDeg(alignment.offsetDeg);
    return alignment;
  }

  return {
    reference,
    hasOtherReferences: references.length > 1,
    selectNextReference: () => setReferenceIndex((referenceIndex + 1) % references.length),
    applyAlignment,
  };
}
