// The steps of Align. An alignment is `{ step, stepTimeMs, reference }`, where `reference` is the
// `{ skyObject, position }` that the user centers. `step` is one of:
// - 'alignLeading': the arrow and the voice lead to `reference`.
// - 'alignSighting': the drawn sky is hidden, and the user centers the real light.
// - 'alignMismatch', 'alignLarge', 'alignUnchanged': the same, after a confirmation that was not
//   applied.
// - 'alignNoReference', 'alignNoSensors': alignment is impossible, and `reference` is null.
import { wrapSignedDegrees } from '../math/angle';

/** 'alignLeading' ends at this distance from the drawn reference. */
const ARRIVAL_RADIUS_DEG = 3;

/** Tilt is accurate to 2°, so a larger error in `aim.altitudeDeg` gives 'alignMismatch'. */
const MAX_ALTITUDE_ERROR_DEG = 5;

/**
 * Maximum plausible `correctionDeg`: about twice the 95th percentile of an undisturbed compass's
 * error.
 */
const LARGE_CORRECTION_DEG = 25;

/** A smaller `correctionDeg` is within the aiming error, and is reported as 'alreadyAligned'. */
const MIN_VISIBLE_CORRECTION_DEG = 1;

/** The steps in which a second confirmation applies the correction. */
export const QUESTION_STEPS = ['alignLarge', 'alignUnchanged'];

/** Returns the alignment that starts at `timeMs` with `conditions.references[referenceIndex]`. */
export function startAlignment({ conditions, isDragMode }, timeMs, referenceIndex = 0) {
  if (isDragMode) return { step: 'alignNoSensors', stepTimeMs: timeMs, reference: null };
  const reference = conditions.references[referenceIndex] ?? null;
  return { step: reference ? 'alignLeading' : 'alignNoReference', stepTimeMs: timeMs, reference };
}

function findReferenceIndex({ alignment, conditions }) {
  const referenceId = alignment.reference?.skyObject.id;
  return conditions.references.findIndex(({ skyObject }) => skyObject.id === referenceId);
}

/** Returns the alignment that starts at `timeMs` with the next of `conditions.references`. */
export function selectNextReference(session, timeMs) {
  const referenceCount = session.conditions.references.length;
  return startAlignment(session, timeMs, (findReferenceIndex(session) + 1) % referenceCount);
}

/**
 * Returns `session.alignment` with its reference's position from `session.conditions`, or a new
 * alignment if that reference is no longer usable.
 */
export function refreshAlignment(session, timeMs) {
  const { alignment, conditions, isDragMode } = session;
  const reference = conditions.references[findReferenceIndex(session)];
  if (reference && !isDragMode) return { ...alignment, reference };
  const restartedAlignment = startAlignment(session, timeMs);
  const isStillImpossible =
    !restartedAlignment.reference && restartedAlignment.step === alignment.step;
  return isStillImpossible ? alignment : restartedAlignment;
}

/** Returns `alignment` in `step` from `timeMs`. */
export function enterStep(alignment, step, timeMs) {
  return { ...alignment, step, stepTimeMs: timeMs };
}

/** Returns whether 'alignLeading' is complete for `route`, which ends at the reference. */
export function hasReachedReference({ step }, route) {
  return step === 'alignLeading' && route.distanceDeg <= ARRIVAL_RADIUS_DEG;
}

/** Returns whether the drawn sky is hidden in `alignment`, so that the user can confirm. */
export function isSighting({ step, reference }) {
  return reference !== null && step !== 'alignLeading';
}

function computeCorrectionDeg(aim, position) {
  return wrapSignedDegrees(position.azimuthDeg - aim.azimuthDeg);
}

function isAtSameAltitude(aim, position) {
  return Math.abs(aim.altitudeDeg - position.altitudeDeg) <= MAX_ALTITUDE_ERROR_DEG;
}

/** Returns whether a typical compass error explains the offset of `aim` from `position`. */
function isAimPlausible(aim, position) {
  const isCorrectionTypical = Math.abs(computeCorrectionDeg(aim, position)) <= LARGE_CORRECTION_DEG;
  return isAtSameAltitude(aim, position) && isCorrectionTypical;
}

function selectRejectionStep({ aim, target, distanceDeg }, references) {
  if (!isAtSameAltitude(aim, target)) return 'alignMismatch';
  if (!isAimPlausible(aim, target)) {
    const isOtherReference = references.some(({ position }) => isAimPlausible(aim, position));
    return isOtherReference ? 'alignMismatch' : 'alignLarge';
  }
  // Following the arrow alone ends within ARRIVAL_RADIUS_DEG, with no real object in the reticle.
  return distanceDeg <= ARRIVAL_RADIUS_DEG ? 'alignUnchanged' : null;
}

/**
 * Checks the user's confirmation that the real reference is at `tracking.route.aim`.
 *
 * @returns `{ rejectionStep }`, or `{ correctionDeg, milestone }`: the azimuth to add, and
 *   'aligned' or 'alreadyAligned'
 */
export function checkConfirmation({ alignment, conditions, tracking: { route } }) {
  const rejectionStep = selectRejectionStep(route, conditions.references);
  const isOverridden = rejectionStep === alignment.step && QUESTION_STEPS.includes(rejectionStep);
  if (rejectionStep && !isOverridden) return { rejectionStep };
  const correctionDeg = computeCorrectionDeg(route.aim, route.target);
  const isVisible = Math.abs(correctionDeg) >= MIN_VISIBLE_CORRECTION_DEG;
  return { correctionDeg, milestone: isVisible ? 'aligned' : 'alreadyAligned' };
}
