// The state of the guidance reducer. A `timeMs` is monotonic unless its comment says "epoch".
import { DEFAULT_CONDITIONS } from './conditions';
import { INITIAL_SPEECH } from './speechSchedule';

/** The fields of a session that the start and the end of a run reset. */
export const EMPTY_RUN = {
  /** The target, or null outside a run. */
  skyObject: null,
  /** 'idle', 'guiding', 'onTarget', 'found' or `blockingState`. */
  state: 'idle',
  /** The result of `selectBlockingState`. */
  blockingState: null,
  /** False only while a satellite has had an `invisibilityReason` since the 'start' event. */
  requiresVisiblePass: false,
  /** The result of `computeConditions`, and when it was computed. */
  conditions: DEFAULT_CONDITIONS,
  conditionsTimeMs: null,
  /** The result of `trackDestination`. Null while paused, or without an arrow or an orientation. */
  tracking: null,
  speech: INITIAL_SPEECH,
  /** The `timeMs` at which the hold completed. Null before that, and after RESUME_GUIDANCE. */
  foundTimeMs: null,
  /** The result of `createFind`. A run saves at most one. */
  find: null,
  /** The epoch `chosenTimeMs` of this run's 'chooseTime' event. The end of the run releases it. */
  runChosenTimeMs: null,
  /** See alignmentSteps.js. Null unless Align is open. */
  alignment: null,
};

export const INITIAL_SESSION = {
  ...EMPTY_RUN,
  isVoiceOn: true,
  /** True while the sky is hidden or a sheet covers the card. */
  isPaused: true,
  isDragMode: false,
  /** The latest `{ deviceToEnu, timeMs }`. */
  orientation: null,
  /** Whether the orientation includes a correction from Align. */
  isAligned: false,
};
