// Decides when to speak. An utterance is a list of phrases, each `{ type }`: an optional milestone,
// a topic that has changed, new notices, and then the instruction. A Sun warning comes first.

const DIRECTION_INTERVAL_MS = 3000;

/** The duration of a phrase type that is not in PHRASE_DURATIONS_MS, at about 2.7 words/s. */
const DEFAULT_PHRASE_DURATION_MS = 3000;
const PHRASE_DURATIONS_MS = {
  aligned: 1000,
  passStart: 1000,
  chosenTime: 5000,
  alignLeading: 5000,
};

/** 'opening' lasts this long, plus NAME_CHARACTER_DURATION_MS per character of `skyObject.name`. */
const OPENING_BASE_DURATION_MS = 1300;
const NAME_CHARACTER_DURATION_MS = 100;

const ONCE_PER_RUN_NOTICES = ['sunDetour', 'screenRelative'];

export const INITIAL_SPEECH = {
  /** The phrase type of an event, such as 'found' or 'passStart', until it is spoken. */
  milestone: null,
  /** The result of `selectTopic` that was spoken last. */
  topic: null,
  /** Types of the notices that were spoken and are not to be repeated. */
  spokenNotices: [],
  lastInstructionType: null,
  /** Estimated end of the phrases that precede the instruction in the last utterance. */
  preambleEndTimeMs: -Infinity,
};

function isOncePerRun(noticeType) {
  return ONCE_PER_RUN_NOTICES.includes(noticeType);
}

/** Returns whether `session` has an instruction. Otherwise an arrow is drawn without speech. */
function isDirecting({ skyObject, alignment, blockingState, foundTimeMs }) {
  if (alignment) return alignment.step === 'alignLeading';
  return skyObject !== null && !blockingState && foundTimeMs === null;
}

/** Returns the instruction that the card shows and the voice repeats, or null. */
export function selectInstruction(session) {
  const { tracking } = session;
  // With `isAimNearSun`, every arrow has an instruction, which leads out of the Sun's zone.
  const hasInstruction = tracking && (isDirecting(session) || tracking.route.isAimNearSun);
  return hasInstruction ? tracking.instructionState.instruction : null;
}

/** Returns the types of the notices that accompany `instruction`, most urgent first. */
export function listNotices({ alignment, conditions, tracking }, instruction) {
  if (!instruction) return [];
  const { route, instructionState } = tracking;
  const notices = [];
  if (route.isDetour) notices.push(route.isAimNearSun ? 'sunWarning' : 'sunDetour');
  if (conditions.invisibilityReason && !alignment) notices.push(conditions.invisibilityReason);
  if (instructionState.isOverhead && instruction.type === 'move') notices.push('screenRelative');
  return notices;
}

/**
 * Returns the phrase that describes the state of `session`, as `{ type, key, isAtChosenTime }`.
 * It is spoken whenever `type` or `key` changes. Returns null without a run or an alignment.
 */
function selectTopic({ skyObject, alignment, blockingState, foundTimeMs, conditions }) {
  const { successLine, chosenTimeMs } = conditions;
  if (alignment) return { type: alignment.step, key: alignment.stepTimeMs };
  if (!skyObject) return null;
  if (foundTimeMs !== null) return { type: 'successLine', key: successLine.hint.key };
  return {
    type: blockingState ?? 'opening',
    key: chosenTimeMs,
    isAtChosenTime: chosenTimeMs !== null,
  };
}

/** Returns the phrase types for `speech.milestone` and for a change from `speech.topic`. */
function listChangedPhraseTypes(speech, topic) {
  const phraseTypes = speech.milestone ? [speech.milestone] : [];
  if (topic && (topic.type !== speech.topic?.type || topic.key !== speech.topic.key)) {
    if (topic.isAtChosenTime) phraseTypes.push('chosenTime');
    phraseTypes.push(topic.type);
  }
  return phraseTypes;
}

function isInstructionDue({ lastInstructionType, preambleEndTimeMs }, instruction, timeMs) {
  if (instruction.type !== 'holdStill') return timeMs >= preambleEndTimeMs + DIRECTION_INTERVAL_MS;
  return lastInstructionType !== 'holdStill' && timeMs >= preambleEndTimeMs;
}

function estimateDurationMs(phraseTypes, skyObject) {
  const durationsMs = phraseTypes.map((type) =>
    type === 'opening'
      ? OPENING_BASE_DURATION_MS + NAME_CHARACTER_DURATION_MS * skyObject.name.length
      : (PHRASE_DURATIONS_MS[type] ?? DEFAULT_PHRASE_DURATION_MS)
  );
  return durationsMs.reduce((sumMs, durationMs) => sumMs + durationMs, 0);
}

/** Returns a schedule in which the instruction, and any notice that can repeat, is due at once. */
export function restartSpeech({ topic, spokenNotices }) {
  return { ...INITIAL_SPEECH, topic, spokenNotices: spokenNotices.filter(isOncePerRun) };
}

/**
 * Returns `{ speech, phrases }`: the successor of `session.speech`, and the utterance that is due
 * at `timeMs`, which is usually empty.
 */
export function scheduleSpeech(session, timeMs) {
  const { speech } = session;
  // Wait for `tracking`, so that the first instruction is in the same utterance as the topic.
  if (session.isPaused || (isDirecting(session) && !session.tracking)) {
    return { speech, phrases: [] };
  }

  const topic = selectTopic(session);
  const instruction = selectInstruction(session);
  const notices = listNotices(session, instruction);
  const spokenNotices = speech.spokenNotices.filter(
    (type) => isOncePerRun(type) || notices.includes(type)
  );
  const newNotices = notices.filter((type) => !spokenNotices.includes(type));
  const changedTypes = listChangedPhraseTypes(speech, topic);

  const hasNewWarning = newNotices.includes('sunWarning');
  const isDue =
    changedTypes.length > 0 ||
    hasNewWarning ||
    // While `isVoiceOn` is false, a screen reader receives changes but no repeated instruction.
    (session.isVoiceOn && instruction !== null && isInstructionDue(speech, instruction, timeMs));
  if (!isDue) {
    const hasNoticeEnded = spokenNotices.length < speech.spokenNotices.length;
    return { speech: hasNoticeEnded ? { ...speech, spokenNotices } : speech, phrases: [] };
  }

  const preambleTypes = hasNewWarning
    ? [...newNotices, ...changedTypes]
    : [...changedTypes, ...newNotices];
  return {
    speech: {
      milestone: null,
      topic,
      spokenNotices: [...spokenNotices, ...newNotices],
      lastInstructionType: instruction?.type ?? null,
      preambleEndTimeMs: timeMs + estimateDurationMs(preambleTypes, session.skyObject),
    },
    phrases: preambleTypes.map((type) => ({ type })).concat(instruction ?? []),
  };
}
