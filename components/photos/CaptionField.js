import { useTranslation } from 'react-i18next';

import { MAX_CAPTION_LENGTH } from '../../utils/photos/caption';
import { TextField } from '../TextField';
import { EmojiNightFilter } from './EmojiNightFilter';

/** The input for `draft` (from `useCaptionDraft`). `maxLength` is unset: it would truncate text. */
export function CaptionField({ draft, error, readOnly, backgroundClass }) {
  const { t } = useTranslation('photos');
  const { text, setText, excessCount } = draft;
  return (
    <EmojiNightFilter text={text} backgroundClass={backgroundClass}>
      <TextField
        label={t('caption.label')}
        placeholder={t('caption.placeholder')}
        returnKeyType="done"
        readOnly={readOnly}
        value={text}
        onChangeText={setText}
        error={
          excessCount > 0
            ? t('caption.tooLong', { limit: MAX_CAPTION_LENGTH, count: excessCount })
            : error
        }
      />
    </EmojiNightFilter>
  );
}
