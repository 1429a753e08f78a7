import { isSighting } from './alignmentSteps';
import { getEventDelayMs } from './blockingState';
import { listNotices, selectInstruction } from './speechSchedule';

/**
 * Returns the values of `session` that the cards and speech use. A field keeps its identity across
 * orientation samples until its displayed value changes. See session.js and conditions.js.
 */
export function selectGuidanceStatus(session) {
  const { alignment, conditions, foundTimeMs, tracking } = session;
  const instruction = selectInstruction(session);
  const isTargetInView = tracking?.isTargetInView ?? false;
  return {
    skyObject: session.skyObject,
    state: session.state,
    isVoiceOn: session.isVoiceOn,
    isDragMode: session.isDragMode,
    chosenTimeMs: conditions.chosenTimeMs,

    hasArrow: tracking !== null && (foundTimeMs === null || !isTargetInView),
    instruction,
    noticeType: listNotices(session, instruction)[0] ?? null,

    nextEvent: conditions.nextEvent,
    eventDelayMs: conditions.nextEvent && getEventDelayMs(conditions),
    pass: conditions.passSearch?.pass ?? null,
    invisibilityReason: conditions.invisibilityReason,

    foundTimeMs,
    find: session.find,
    successLine: foundTimeMs === null ? null : conditions.successLine,
    isPointingAtTarget: isTargetInView && !session.isDragMode,

    alignmentStep: alignment?.step ?? null,
    isSighting: alignment !== null && isSighting(alignment),
    reference: alignment?.reference ?? null,
    hasOtherReferences: conditions.references.length > 1,
    isAligned: session.isAligned,
  };
}
