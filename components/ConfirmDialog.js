import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';

/** A `Dialog` that confirms a destructive action. It calls `onConfirm` or `onCancel`. */
export function ConfirmDialog({ title, message, confirmLabel, onConfirm, onCancel }) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onCancel={onCancel}>
      <AppText tone="secondary">{message}</AppText>
      <ButtonRow>
        <Button variant="secondary" label={t('cancel')} onPress={onCancel} />
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      </ButtonRow>
    </Dialog>
  );
}
