// Decides when to speak. An utterance is zero or more notices followed by the instruction.

const DIRECTION_INTERVAL_MS = 3000;

/** Time to say one notice: about eight words at the default speech rate. */
const NOTICE_DURATION_MS = 3000;

export const INITIAL_SPEECH = {
  /** Type of the last phrase spoken. */
  lastPhraseType: null,
  nextDirectionTimeMs: -Infinity,
  noticeEndTimeMs: -Infinity,
  /** Types of the notices that were spoken and are not to be repeated. */
  spokenNotices: [],
};

/** Returns the types of the notices that apply, most urgent first. */
export function listNotices({ isAimNearSun, isInShadow, isScreenRelative, instruction }) {
  const notices = [];
  if (isAimNearSun) notices.push('sunWarning');
  if (isInShadow) notices.push('inShadow');
  if (isScreenRelative && instruction.type === 'move') notices.push('screenRelative');
  return notices;
}

function isOncePerRun(noticeType) {
  return noticeType === 'screenRelative';
}

function isInstructionDue(speech, instruction, timeMs) {
  if (instruction.type !== 'holdStill') return timeMs >= speech.nextDirectionTimeMs;
  return speech.lastPhraseType !== 'holdStill' && timeMs >= speech.noticeEndTimeMs;
}

/** Returns a schedule that speaks at the next sample, with any warning that still applies. */
export function restartSpeech(speech) {
  return { ...INITIAL_SPEECH, spokenNotices: speech.spokenNotices.filter(isOncePerRun) };
}

/** Returns `{ speech, phrases }` for a state without guidance, which is announced once. */
export function scheduleStateSpeech(speech, state) {
  if (speech.lastPhraseType === state) return { speech, phrases: [] };
  return {
    speech: { ...restartSpeech(speech), lastPhraseType: state },
    phrases: [{ type: state }],
  };
}

/** Returns `{ speech, phrases }` for a session with an instruction. `phrases` may be empty. */
export function scheduleInstructionSpeech(session, timeMs) {
  const { speech, instruction } = session;
  const notices = listNotices(session);
  const spokenNotices = speech.spokenNotices.filter(
    (type) => isOncePerRun(type) || notices.includes(type)
  );
  const newNotices = notices.filter((type) => !spokenNotices.includes(type));
  if (!newNotices.includes('sunWarning') && !isInstructionDue(speech, instruction, timeMs)) {
    return { speech: { ...speech, spokenNotices }, phrases: [] };
  }

  const noticeEndTimeMs = timeMs + newNotices.length * NOTICE_DURATION_MS;
  return {
    speech: {
      lastPhraseType: instruction.type,
      nextDirectionTimeMs: noticeEndTimeMs + DIRECTION_INTERVAL_MS,
      noticeEndTimeMs,
      spokenNotices: [...spokenNotices, ...newNotices],
    },
    phrases: [...newNotices.map((type) => ({ type })), instruction],
  };
}
