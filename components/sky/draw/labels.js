import { measureTextWidthPt } from '../../../utils/projection/labelLayout';

const LINE_HEIGHT_EM = 1.25;
const BASELINE_EM = 1;

/** Distance from the edge of an object's symbol to its label. */
const SYMBOL_GAP_PT = 2;

/**
 * Returns a candidate for `layoutLabels`. `role` is a key of `style.textStyles`,
 * and the optional `noteKey` selects a second line from `style.notes`.
 */
export function createLabelCandidate(style, { id, text, noteKey, role, point, radiusPt, rank }) {
  'worklet';
  const { textStyles, notes } = style;
  const textStyle = textStyles[role];
  const note = noteKey ? notes[noteKey] : null;
  const textWidthPt = measureTextWidthPt(text, textStyle);
  const noteWidthPt = note ? measureTextWidthPt(note, textStyles.note) : 0;
  return {
    id,
    rank,
    isSelectable: role !== 'constellation',
    // Stars are so dense that a label above one could be read as below another.
    canBeAbove: role !== 'star' && role !== 'constellation' && role !== 'target',
    x: point.x,
    y: point.y,
    offsetPt: radiusPt + SYMBOL_GAP_PT,
    widthPt: Math.max(textWidthPt, noteWidthPt),
    heightPt: (textStyle.sizePt + (note ? textStyles.note.sizePt : 0)) * LINE_HEIGHT_EM,
    role,
    text,
    textWidthPt,
    note,
    noteWidthPt,
  };
}

/** Draws `text` with a dark outline, which keeps it legible over a bright camera image. */
function drawOutlinedText(frame, text, left, baseline, textStyle) {
  'worklet';
  frame.canvas.drawText(text, left, baseline, frame.style.paints.textOutline, textStyle.font);
  frame.canvas.drawText(text, left, baseline, textStyle.paint, textStyle.font);
}

/** Draws the results of `layoutLabels`. */
export function drawLabels(frame, labels) {
  'worklet';
  const { textStyles } = frame.style;
  for (let index = 0; index < labels.length; index++) {
    const { left, right, top, candidate } = labels[index];
    const textStyle = textStyles[candidate.role];
    const centerX = (left + right) / 2;
    const baseline = top + textStyle.sizePt * BASELINE_EM;
    drawOutlinedText(
      frame,
      candidate.text,
      centerX - candidate.textWidthPt / 2,
      baseline,
      textStyle
    );
    if (candidate.note) {
      const noteBaseline = baseline + textStyles.note.sizePt * LINE_HEIGHT_EM;
      drawOutlinedText(
        frame,
        candidate.note,
        centerX - candidate.noteWidthPt / 2,
        noteBaseline,
        textStyles.note
      );
    }
  }
}
