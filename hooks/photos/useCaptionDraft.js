import { useState } from 'react';

import { parseCaption } from '../../utils/photos/caption';

/**
 * Returns the edit state `{ text, setText, caption, excessCount, isValid, isDirty }`. `caption` and
 * `excessCount` are from `parseCaption(text)`. `isDirty` compares `caption` with `savedCaption`.
 */
export function useCaptionDraft(savedCaption = '') {
  const [text, setText] = useState(savedCaption);
  const { caption, excessCount } = parseCaption(text);
  return {
    text,
    setText,
    caption,
    excessCount,
    isValid: excessCount === 0,
    isDirty: caption !== savedCaption,
  };
}
