import { clampValue } from '../../../utils/math/scalar';
import { measureTextWidthPt } from '../../../utils/projection/labelLayout';
import { SYMBOL_GAP_PT } from '../../../utils/projection/labelPlacement';

const LINE_HEIGHT_EM = 1.2;
const BASELINE_EM = 0.96;

/** A star's `rank` is its magnitude. These are the ranks of other objects on the same scale. */
export const LABEL_RANKS = {
  brightSceneObject: -2,
  constellation: 2.51,
  faintSceneObject: 2.52,
  nakedEyeDeepSky: 2.53,
  faintDeepSky: 3.01,
};

/** Multiplies an index to break ties in `rank`, so that the order is the same in every frame. */
export const RANK_PER_INDEX = 1e-7;

/**
 * Returns a candidate for `layoutLabels`.
 *
 * @param fields.id the id of the sky object that a tap on the label selects
 * @param fields.key identifies the label between frames; the default is `id`
 * @param fields.role a key of `style.textStyles`
 * @param fields.textWidthPt the width of `fields.text`; it is measured if omitted
 * @param fields.noteKey an optional key of `style.notes`, for a second line
 * @param fields.radiusPt the radius of the symbol at `fields.point`; 0 if there is none
 * @param fields.rank a lower rank is placed earlier; the default is LABEL_RANKS.brightSceneObject
 */
export function createLabelCandidate(style, fields) {
  'worklet';
  const { id, key = id, text, noteKey, role, point, radiusPt } = fields;
  const rank = fields.rank ?? LABEL_RANKS.brightSceneObject;
  const { textStyles } = style;
  const textStyle = textStyles[role];
  const note = noteKey ? style.notes[noteKey] : null;
  const textWidthPt = fields.textWidthPt ?? measureTextWidthPt(text, textStyle);
  return {
    id,
    key,
    rank,
    isBright: rank < LABEL_RANKS.constellation,
    x: point.x,
    y: point.y,
    radiusPt,
    widthPt: note ? Math.max(textWidthPt, measureTextWidthPt(note, textStyles.note)) : textWidthPt,
    heightPt: (textStyle.sizePt + (note ? textStyles.note.sizePt : 0)) * LINE_HEIGHT_EM,
    role,
    text,
    note,
  };
}

/** Draws `text` with a dark outline, which keeps it legible over a bright camera image. */
function drawOutlinedText({ canvas, style }, text, left, baseline, { paint, font }) {
  'worklet';
  canvas.drawText(text, left, baseline, style.paints.textOutline, font);
  canvas.drawText(text, left, baseline, paint, font);
}

/** Draws a horizontal or vertical line from the symbol of `label.candidate` to `label`. */
function drawLeader({ canvas, style }, label) {
  'worklet';
  const { x, y, radiusPt } = label.candidate;
  const endX = clampValue(x, label.left - SYMBOL_GAP_PT, label.right + SYMBOL_GAP_PT);
  const endY = clampValue(y, label.top, label.bottom);
  const startFraction = (radiusPt + SYMBOL_GAP_PT) / Math.hypot(endX - x, endY - y);
  const startX = x + (endX - x) * startFraction;
  const startY = y + (endY - y) * startFraction;
  canvas.drawLine(startX, startY, endX, endY, style.paints.leader);
}

/** Returns the left edge of one line of a two-line `label`, which is aligned toward its symbol. */
function computeLineLeft({ left, right, candidate }, text, textStyle) {
  'worklet';
  const slackPt = candidate.widthPt - measureTextWidthPt(text, textStyle);
  if (candidate.x < left) return left;
  return candidate.x > right ? left + slackPt : left + slackPt / 2;
}

/** Draws the results of `layoutLabels`. A deep-sky object's circle is part of its label. */
export function drawLabels(frame, labels) {
  'worklet';
  const { textStyles, paints } = frame.style;
  labels.forEach((label) => {
    const { x, y, radiusPt, role, text, note } = label.candidate;
    if (role === 'deepsky') frame.canvas.drawCircle(x, y, radiusPt, paints.deepSky);
    if (label.placement.leaderPt > 0) drawLeader(frame, label);

    const textStyle = textStyles[role];
    const baseline = label.top + textStyle.sizePt * BASELINE_EM;
    if (!note) {
      drawOutlinedText(frame, text, label.left, baseline, textStyle);
      return;
    }
    const noteStyle = role === 'deepsky' ? textStyle : textStyles.note;
    const noteBaseline = baseline + noteStyle.sizePt * LINE_HEIGHT_EM;
    drawOutlinedText(frame, text, computeLineLeft(label, text, textStyle), baseline, textStyle);
    drawOutlinedText(frame, note, computeLineLeft(label, note, noteStyle), noteBaseline, noteStyle);
  });
}
