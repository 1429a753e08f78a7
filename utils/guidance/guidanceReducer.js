// The state machine of Take me to, from the pick until the run is dismissed. An event's handler
// changes the session (see session.js), and `advanceSession` then derives the rest from it.
import {
  checkConfirmation,
  enterStep,
  hasReachedReference,
  isSighting,
  refreshAlignment,
  selectNextReference,
  startAlignment,
} from './alignmentSteps';
import { selectBlockingState } from './blockingState';
import { EMPTY_RUN } from './session';
import { INITIAL_SPEECH, restartSpeech, scheduleSpeech } from './speechSchedule';
import { selectDestination, trackDestination } from './tracking';
import { createFind } from '../storage/finds';

export const FOUND_DURATION_MS = 3000;

/** An older `session.orientation` counts as unknown. */
const MAX_ORIENTATION_AGE_MS = 1000;

const STOP_SPEECH = { type: 'stopSpeech' };

/** Changes that leave the 'found' state. `find` is kept, so that no second Find is saved. */
const RESUME_GUIDANCE = { foundTimeMs: null, tracking: null };

/** Returns changes that close Align and resume guidance with `milestone` and a new opening. */
function restartGuidance(milestone) {
  return { ...RESUME_GUIDANCE, alignment: null, speech: { ...INITIAL_SPEECH, milestone } };
}

function listEndEffects({ runChosenTimeMs }) {
  return runChosenTimeMs === null
    ? [STOP_SPEECH]
    : [STOP_SPEECH, { type: 'releaseTime', chosenTimeMs: runChosenTimeMs }];
}

function reduceConditions(session, { conditions, timeMs }) {
  const blockingState = session.skyObject && selectBlockingState(session, conditions);
  const hasTimeChanged = conditions.chosenTimeMs !== session.conditions.chosenTimeMs;
  const hasPassStarted =
    session.state === 'awaitingPass' && blockingState === null && !hasTimeChanged;
  return {
    changes: {
      conditions,
      conditionsTimeMs: timeMs,
      blockingState,
      requiresVisiblePass: session.requiresVisiblePass || !conditions.invisibilityReason,
      alignment: session.alignment && refreshAlignment({ ...session, conditions }, timeMs),
      ...(hasTimeChanged && RESUME_GUIDANCE),
      ...(hasPassStarted && restartGuidance('passStart')),
    },
  };
}

function reduceConfirmAlignment(session, { timeMs }) {
  const { alignment, tracking } = session;
  if (!alignment || !isSighting(alignment) || !tracking) return {};
  const { rejectionStep, correctionDeg, milestone } = checkConfirmation(session);
  if (rejectionStep) return { changes: { alignment: enterStep(alignment, rejectionStep, timeMs) } };
  return {
    // `orientation` lacks the correction, so it would give a wrong first instruction.
    changes: { ...restartGuidance(milestone), orientation: null, isAligned: true },
    effects: [
      { type: 'addCorrection', correctionDeg },
      { type: 'showMilestone', milestone, correctionDeg },
    ],
  };
}

/** Handlers by `event.type`. Each returns `{ changes, effects }`, and both are optional. */
const EVENT_HANDLERS = {
  start: (session, { skyObject }) => ({
    changes: { ...EMPTY_RUN, skyObject },
    effects: listEndEffects(session),
  }),
  end: (session) => ({ changes: EMPTY_RUN, effects: listEndEffects(session) }),
  resume: () => ({ changes: RESUME_GUIDANCE }),
  chooseTime: (_session, { chosenTimeMs }) => ({
    changes: { runChosenTimeMs: chosenTimeMs },
    effects: [{ type: 'chooseTime', chosenTimeMs }],
  }),

  conditions: reduceConditions,
  sample: (_session, { deviceToEnu, timeMs }) => ({
    changes: { orientation: { deviceToEnu, timeMs } },
  }),
  setDragMode: (_session, { isDragMode }) => ({ changes: { isDragMode } }),
  pause: ({ speech }) => ({
    changes: { isPaused: true, speech: restartSpeech(speech) },
    effects: [STOP_SPEECH],
  }),
  unpause: () => ({ changes: { isPaused: false } }),

  mute: () => ({ changes: { isVoiceOn: false }, effects: [STOP_SPEECH] }),
  // Nothing was audible while `isVoiceOn` was false, so every phrase is due again.
  unmute: () => ({ changes: { isVoiceOn: true, speech: INITIAL_SPEECH } }),

  openAlignment: (session, { timeMs }) => ({
    changes: { alignment: startAlignment(session, timeMs), tracking: null },
  }),
  skipReference: (session, { timeMs }) => ({
    changes: { alignment: selectNextReference(session, timeMs), tracking: null },
  }),
  startSighting: ({ alignment }, { timeMs }) => ({
    changes: { alignment: enterStep(alignment, 'alignSighting', timeMs) },
  }),
  confirmAlignment: reduceConfirmAlignment,
  closeAlignment: () => ({ changes: { alignment: null, tracking: null }, effects: [STOP_SPEECH] }),
  resetAlignment: () => ({
    changes: { ...restartGuidance('alignmentReset'), orientation: null, isAligned: false },
    effects: [{ type: 'resetCorrection' }, { type: 'showMilestone', milestone: 'alignmentReset' }],
  }),
};

function computeTracking(session, timeMs) {
  const { orientation, isPaused } = session;
  const destination = selectDestination(session);
  const hasOrientation = orientation && timeMs - orientation.timeMs <= MAX_ORIENTATION_AGE_MS;
  return destination && hasOrientation && !isPaused ? trackDestination(session, destination) : null;
}

function selectState({ skyObject, foundTimeMs, blockingState, tracking }, timeMs) {
  if (!skyObject) return 'idle';
  if (foundTimeMs !== null) return timeMs - foundTimeMs < FOUND_DURATION_MS ? 'found' : 'idle';
  return blockingState ?? (tracking?.hold ? 'onTarget' : 'guiding');
}

/** Records the success at `timeMs` in `draft`, and returns its effects. */
function completeHold(draft, timeMs) {
  const effects = [{ type: 'playHaptic' }];
  if (draft.isVoiceOn) effects.push({ type: 'playChime' });
  draft.foundTimeMs = timeMs;
  draft.speech = { ...draft.speech, milestone: 'found' };
  if (!draft.find && draft.conditions.chosenTimeMs === null) {
    draft.find = createFind(draft.skyObject, draft.conditions.realTimeMs);
    effects.push({ type: 'saveFind', find: draft.find });
  }
  return effects;
}

/** Updates the derived fields of `draft`, a session that is not yet shared. Returns the effects. */
function advanceSession(draft, timeMs) {
  const tracking = computeTracking(draft, timeMs);
  draft.tracking = tracking;
  const effects = tracking?.hold?.fraction === 1 ? completeHold(draft, timeMs) : [];
  if (tracking && draft.alignment && hasReachedReference(draft.alignment, tracking.route)) {
    draft.alignment = enterStep(draft.alignment, 'alignSighting', timeMs);
  }
  draft.state = selectState(draft, timeMs);

  const { speech, phrases } = scheduleSpeech(draft, timeMs);
  draft.speech = speech;
  if (phrases.length > 0) effects.push({ type: 'announce', phrases });
  return effects;
}

/**
 * Returns `{ session, effects }` after `event`, whose `type` is a key of EVENT_HANDLERS and whose
 * `timeMs` is monotonic. guidanceController.js performs the effects.
 */
export function reduceGuidance(session, event) {
  const { changes, effects = [] } = EVENT_HANDLERS[event.type](session, event);
  const draft = { ...session, ...changes };
  return { session: draft, effects: effects.concat(advanceSession(draft, event.timeMs)) };
}
