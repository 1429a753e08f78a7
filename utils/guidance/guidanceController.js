import { computeConditions } from './conditions';
import { reduceGuidance } from './guidanceReducer';
import { selectGuidanceStatus } from './guidanceStatus';
import { createOverlay } from './overlay';
import { INITIAL_SESSION } from './session';
import { createObservable } from '../observable';

function hasEqualFields(first, second) {
  for (const key in first) {
    if (first[key] !== second[key]) return false;
  }
  return true;
}

/**
 * Creates the guidance controller. It turns commands, orientation samples and scene updates into
 * events for `reduceGuidance`, performs the effects, and publishes two observables: `status` for
 * the cards (see guidanceStatus.js) and `overlay` for the canvas (see overlay.js).
 *
 * @param skyTime the result of `useSkyTime`
 * @param findsStore the persistent store of FINDS_STORE
 * @param orientationPipeline the result of `createOrientationPipeline`, which Align corrects
 */
export function createGuidanceController({ services, skyTime, findsStore, orientationPipeline }) {
  const { accessibility, audio, clock, haptics, logger, speech } = services;
  let session = INITIAL_SESSION;
  let environment = { observer: null };
  const status = createObservable(selectGuidanceStatus(session));
  const overlay = createObservable(null);
  const startSignal = createObservable();

  const effectHandlers = {
    announce({ phrases }) {
      const context = { ...status.getValue(), position: session.conditions.position };
      const text = environment.formatUtterance(phrases, context);
      if (environment.isScreenReaderEnabled) return accessibility.announceText(text);
      return session.isVoiceOn ? speech.speakText(text) : undefined;
    },
    stopSpeech: () => speech.stopSpeech(),
    playHaptic: () => haptics.playSuccess(),
    playChime: () => audio.playChime(),
    saveFind: ({ find }) => findsStore.updateValue((finds) => [...finds, find]),
    chooseTime: ({ chosenTimeMs }) => skyTime.chooseTime(chosenTimeMs),
    releaseTime({ chosenTimeMs }) {
      // If `skyTime` no longer has `chosenTimeMs`, the user changed it, so it is not reset.
      if (skyTime.getChosenTimeMs() === chosenTimeMs) skyTime.resetTime();
    },
    addCorrection: ({ correctionDeg }) => orientationPipeline.addAzimuthCorrection(correctionDeg),
    showMilestone: (effect) => environment.showMilestone(effect),
    resetCorrection: () => orientationPipeline.resetCorrection(),
  };

  /** A failed effect does not stop the run. The success card reports a failed `saveFind`. */
  async function performEffect(effect) {
    try {
      await effectHandlers[effect.type](effect);
    } catch (error) {
      logger.logError(`guidance.${effect.type}`, error);
    }
  }

  function dispatchEvent(type, fields) {
    const event = { type, timeMs: clock.getElapsedMs(), ...fields };
    const result = reduceGuidance(session, event);
    session = result.session;
    overlay.setValue(createOverlay(session, event.timeMs, overlay.getValue()));
    const nextStatus = selectGuidanceStatus(session);
    if (!hasEqualFields(nextStatus, status.getValue())) status.setValue(nextStatus);
    result.effects.forEach(performEffect);
  }

  function isActive() {
    return session.skyObject !== null || session.alignment !== null;
  }

  function dispatchConditions() {
    const { observer, findSkyObject } = environment;
    if (!observer) return;
    const target = session.skyObject;
    const input = {
      // A refresh of the orbital data replaces a satellite's sky object during a run.
      skyObject: target && (findSkyObject(target.id) ?? target),
      observer,
      realTimeMs: clock.getTimeMs(),
      chosenTimeMs: skyTime.getChosenTimeMs(),
    };
    dispatchEvent('conditions', { conditions: computeConditions(input, session.conditions) });
  }

  return {
    status,
    overlay,
    /** Calls a listener whenever a run or Align starts. Returns an unsubscribe function. */
    subscribeToStart: startSignal.subscribe,

    /**
     * Sets the values that come from React: `{ observer, findSkyObject(id), isScreenReaderEnabled,
     * formatUtterance(phrases, context), showMilestone({ milestone, correctionDeg }) }`.
     */
    setEnvironment(nextEnvironment) {
      environment = nextEnvironment;
    },
    refreshConditions() {
      if (isActive()) dispatchConditions();
    },
    applySample({ deviceToEnu, timeMs }) {
      if (isActive()) dispatchEvent('sample', { deviceToEnu, timeMs });
    },
    setDragMode: (isDragMode) => dispatchEvent('setDragMode', { isDragMode }),
    setPaused: (isPaused) => dispatchEvent(isPaused ? 'pause' : 'unpause'),
    setVoice: (isVoiceOn) => dispatchEvent(isVoiceOn ? 'unmute' : 'mute'),

    /** Replaces any run. The optional epoch time `chosenTimeMs` is shown until the run ends. */
    startRun(skyObject, chosenTimeMs) {
      dispatchEvent('start', { skyObject });
      if (chosenTimeMs !== undefined) dispatchEvent('chooseTime', { chosenTimeMs });
      dispatchConditions();
      startSignal.setValue();
    },
    endRun: () => dispatchEvent('end'),
    resumeRun: () => dispatchEvent('resume'),
    chooseRunTime: (chosenTimeMs) => dispatchEvent('chooseTime', { chosenTimeMs }),

    openAlignment() {
      dispatchConditions();
      dispatchEvent('openAlignment');
      startSignal.setValue();
    },
    skipReference: () => dispatchEvent('skipReference'),
    startSighting: () => dispatchEvent('startSighting'),
    confirmAlignment: () => dispatchEvent('confirmAlignment'),
    closeAlignment: () => dispatchEvent('closeAlignment'),
    resetAlignment: () => dispatchEvent('resetAlignment'),
  };
}
