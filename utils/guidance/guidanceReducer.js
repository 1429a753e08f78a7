// The state machine of Take me to. Time enters only through the `timeMs` of samples.
import { toScreenAngleRad } from './bearing';
import { advanceHold } from './hold';
import { advancePhrasing, INITIAL_PHRASING } from './phrases';
import { computeRoute } from './route';
import { isInSolarZone } from './solarZone';
import {
  INITIAL_SPEECH,
  restartSpeech,
  scheduleInstructionSpeech,
  scheduleStateSpeech,
} from './speechSchedule';
import { getCameraDirection } from '../orientation/pose';
import { predictDirection } from '../satellites/predictDirection';

export const FOUND_DURATION_MS = 3000;

/** Instructions aim at where a moving target will be when the next one is spoken. */
const LEAD_TIME_S = 3;

const STOP_SPEECH = { type: 'stopSpeech' };

/** The fields that need both an orientation and a reachable target. */
const NO_GUIDANCE = {
  distanceDeg: null,
  arrowAngleRad: null,
  holdFraction: 0,
  instruction: null,
  isAimNearSun: false,
  isScreenRelative: false,
  isInShadow: false,
  // Internal state of route.js, phrases.js and hold.js.
  route: null,
  phrasing: INITIAL_PHRASING,
  hold: null,
};

export const IDLE_SESSION = {
  targetId: null,
  state: 'idle',
  voice: false,
  ...NO_GUIDANCE,
  speech: INITIAL_SPEECH,
};

/** Returns the state that prevents guidance, or null. */
function findBlockingState({ target, sun }) {
  if (!target) return 'unavailable';
  if (!target.isUp) return 'belowHorizon';
  return isInSolarZone(target.directionEnu, sun) ? 'solarExclusion' : null;
}

function trackTarget(session, { timeMs, deviceToEnu, target, sun, isLiveSky }) {
  const aimEnu = getCameraDirection(deviceToEnu);
  const route = computeRoute(
    { aimEnu, targetEnu: target.directionEnu, sun, timeMs },
    session.route
  );
  // Continuing from `route` keeps the words on the arrow's side of a turn or a detour.
  const leadRoute =
    isLiveSky && target.directionRateEnuPerS
      ? computeRoute(
          { aimEnu, targetEnu: predictDirection(target, LEAD_TIME_S), sun, timeMs },
          route
        )
      : route;
  const phrasing = advancePhrasing(session.phrasing, {
    route: leadRoute,
    targetDistanceDeg: route.distanceDeg,
    deviceToEnu,
    sun,
  });
  const hold = advanceHold(session.hold, route);
  return {
    targetId: session.targetId,
    state: hold ? 'onTarget' : 'guiding',
    voice: session.voice,
    distanceDeg: route.distanceDeg,
    arrowAngleRad: toScreenAngleRad(route.arrowEnu, deviceToEnu),
    holdFraction: hold?.fraction ?? 0,
    instruction: phrasing.instruction,
    isAimNearSun: route.isAimNearSun,
    isScreenRelative: phrasing.isOverhead,
    isInShadow: target.isSunlit === false,
    route,
    phrasing,
    hold,
    speech: session.speech,
  };
}

function applySpeech(session, { speech, phrases }) {
  const effects = phrases.length > 0 ? [{ type: 'announce', phrases }] : [];
  return { session: { ...session, speech }, effects };
}

function enterFound(session, isLiveSky) {
  const { targetId, distanceDeg, hold } = session;
  const effects = [{ type: 'signalSuccess' }, { type: 'announce', phrases: [{ type: 'found' }] }];
  if (isLiveSky) effects.push({ type: 'logFind', targetId });
  return {
    session: { ...session, ...NO_GUIDANCE, state: 'found', distanceDeg, holdFraction: 1, hold },
    effects,
  };
}

function reduceSample(session, sample) {
  if (session.state === 'found') {
    const hasEnded = sample.timeMs - session.hold.lastTimeMs >= FOUND_DURATION_MS;
    return { session: hasEnded ? IDLE_SESSION : session, effects: [] };
  }

  const blockingState = findBlockingState(sample);
  if (blockingState) {
    const blockedSession = { ...session, ...NO_GUIDANCE, state: blockingState };
    return applySpeech(blockedSession, scheduleStateSpeech(session.speech, blockingState));
  }
  if (!sample.deviceToEnu) {
    return { session: { ...session, ...NO_GUIDANCE, state: 'guiding' }, effects: [] };
  }

  const trackedSession = trackTarget(session, sample);
  if (trackedSession.holdFraction === 1) return enterFound(trackedSession, sample.isLiveSky);
  return applySpeech(trackedSession, scheduleInstructionSpeech(trackedSession, sample.timeMs));
}

function pauseSession(session) {
  if (session.state === 'found') return session;
  const state = session.state === 'onTarget' ? 'guiding' : session.state;
  return { ...session, ...NO_GUIDANCE, state, speech: restartSpeech(session.speech) };
}

function setVoice(session, voice) {
  if (voice === session.voice) return { session, effects: [] };
  if (!voice) return { session: { ...session, voice }, effects: [STOP_SPEECH] };
  // The user heard nothing while the voice was off, so the notices are due again.
  return { session: { ...session, voice, speech: INITIAL_SPEECH }, effects: [] };
}

/**
 * Returns `{ session, effects }` after one event:
 * - `{ type: 'start', targetId, voice }`, which also replaces a run
 * - `{ type: 'sample', timeMs, deviceToEnu, target, sun, isLiveSky }`; `timeMs` is monotonic, and
 *   `deviceToEnu` and `target` are null while unknown
 * - `{ type: 'setVoice', voice }`, `{ type: 'pause' }` or `{ type: 'cancel' }`
 *
 * Effects are `announce` (also with the voice off, for screen readers), `stopSpeech`,
 * `signalSuccess` and `logFind`.
 */
export function reduceGuidance(session, event) {
  const isIdle = session.state === 'idle';
  switch (event.type) {
    case 'start':
      return {
        session: {
          ...IDLE_SESSION,
          targetId: event.targetId,
          state: 'guiding',
          voice: event.voice,
        },
        effects: isIdle ? [] : [STOP_SPEECH],
      };
    case 'sample':
      return isIdle ? { session, effects: [] } : reduceSample(session, event);
    case 'setVoice':
      return setVoice(session, event.voice);
    // These two stop speech even when idle, because the success line can outlast `found`.
    case 'pause':
      return { session: pauseSession(session), effects: [STOP_SPEECH] };
    case 'cancel':
      return { session: IDLE_SESSION, effects: [STOP_SPEECH] };
    default:
      throw new Error(`Unknown guidance event.type: ${event.type}`);
  }
}
