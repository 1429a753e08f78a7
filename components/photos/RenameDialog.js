import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCaptionDraft } from '../../hooks/photos/useCaptionDraft';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ConfirmDialog } from '../ConfirmDialog';
import { Dialog } from '../Dialog';
import { CaptionField } from './CaptionField';

/**
 * Edits `caption`. If `onRename(newCaption)` rejects, the dialog stays open with the typed text.
 */
export function RenameDialog({ caption, onRename, onClose }) {
  const { t } = useTranslation('photos');
  const draft = useCaptionDraft(caption);
  const [hasFailed, setHasFailed] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const requestClose = () => (draft.isDirty ? setIsConfirmingDiscard(true) : onClose());
  const saveCaption = () => onRename(draft.caption).then(onClose, () => setHasFailed(true));
  // `Dialog` does not block the iOS back gesture, which would discard `draft`.
  usePreventRemove(draft.isDirty, requestClose);

  if (isConfirmingDiscard) {
    return (
      <ConfirmDialog
        title={t('discard.captionTitle')}
        message={t('discard.captionMessage')}
        confirmLabel={t('discard.action')}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <Dialog title={t('rename.title')} onCancel={requestClose}>
      <CaptionField
        draft={draft}
        backgroundClass="bg-surface"
        error={hasFailed && t('rename.failed')}
      />
      <ButtonRow>
        <Button variant="secondary" label={t('common:cancel')} onPress={requestClose} />
        <Button label={t('save')} disabled={!draft.isValid} onPress={saveCaption} />
      </ButtonRow>
    </Dialog>
  );
}
