import { useTranslation } from 'react-i18next';

import { formatShareMessage } from '../../utils/format/shareMessage';
import { useServices } from '../useServices';
import { useShowToast } from '../useToast';

/**
 * Returns `sharePhoto(photo)`, which shares a photo with its caption and the store links. It
 * resolves to whether the share sheet opened, and reports a failure.
 */
export function useSharePhoto() {
  const { t } = useTranslation('photos');
  const { config, photoStorage, sharing } = useServices();
  const showToast = useShowToast();
  return async function sharePhoto({ fileName, caption }) {
    try {
      await sharing.sharePhoto({
        fileUri: photoStorage.getFileUri(fileName),
        message: formatShareMessage([caption, t('shareCredit')], config),
      });
      return true;
    } catch {
      showToast(t('shareFailed'));
      return false;
    }
  };
}
