import { SECOND_MS } from '../math/duration';

const CENTRAL_TYPES = ['total', 'annular'];

/**
 * Shortens a total or annular phase at both ends, so that a card never reports totality while part
 * of the Sun is uncovered. It covers a 32 s contact error plus the 10 s update interval.
 */
const CONTACT_MARGIN_MS = 45 * SECOND_MS;

function findStage(eclipse, timeMs) {
  const isCentral = CENTRAL_TYPES.includes(eclipse.visibleType);
  const marginMs = isCentral ? CONTACT_MARGIN_MS : 0;
  const startTimeMs = eclipse.peakPhaseStartTimeMs + marginMs;
  const endTimeMs = eclipse.peakPhaseEndTimeMs - marginMs;

  if (timeMs < startTimeMs) return { stage: 'beforePeakPhase', stageEndTimeMs: startTimeMs };
  if (isCentral && timeMs < endTimeMs) return { stage: 'central', stageEndTimeMs: endTimeMs };
  if (timeMs < eclipse.visiblePeakTimeMs) {
    return { stage: 'beforePeak', stageEndTimeMs: eclipse.visiblePeakTimeMs };
  }
  return { stage: 'afterPeak', stageEndTimeMs: eclipse.visibleEndTimeMs };
}

/**
 * Returns `{ type, obscuration, stage, stageEndTimeMs }` at `timeMs`, which must be the time at
 * which `eclipse` was searched. Returns null before `eclipse.visibleStartTimeMs`. `stage` is:
 * - 'beforePeakPhase': `type` has not reached `eclipse.visibleType`.
 * - 'central': `type` is 'total' or 'annular'.
 * - 'beforePeak' or 'afterPeak' otherwise.
 */
export function computeEclipseProgress(eclipse, timeMs) {
  if (!eclipse.currentPhase) return null;

  const { type, obscuration } = eclipse.currentPhase;
  const { stage, stageEndTimeMs } = findStage(eclipse, timeMs);
  const isWithinMargin = CENTRAL_TYPES.includes(type) && stage !== 'central';
  return { type: isWithinMargin ? 'partial' : type, obscuration, stage, stageEndTimeMs };
}
