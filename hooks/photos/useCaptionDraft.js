import { useState } from 'react';

import { parseCaption } from '../../utils/photos/caption';

/**
 * Returns `{ text, setText, caption, excessCount, isValid, isDirty }` of a caption being edited.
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
