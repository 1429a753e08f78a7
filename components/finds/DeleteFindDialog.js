import { useTranslation } from 'react-i18next';

import { useFindDetails } from '../../hooks/useFindDetails';
import { ConfirmDialog } from '../ConfirmDialog';

/** Requests confirmation before `find` is deleted. */
export function DeleteFindDialog({ find, onConfirm, onCancel }) {
  const { t } = useTranslation('finds', { keyPrefix: 'delete' });
  const { name, time } = useFindDetails(find);
  return (
    <ConfirmDialog
      title={t('title')}
      message={t('message', { name, time })}
      confirmLabel={t('action')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
