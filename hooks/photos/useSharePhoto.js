import { useTranslation } from 'react-i18next';

import { formatShareMessage } from '../../utils/format/shareMessage';
import { useServices } from '../useServices';
import { useShowToast } from '../useToast';

/**
 * Returns `sharePhoto(photo)`, which shares a photo with its caption and the store links. It
 * resolves to true if the share sheet opened. Otherwise it shows a toast and resolves to false.
 */
export function useSharePhoto() {
  const { t } = useTranslation('photos');
  const { config, photoStorage, sharing, logger } = useServices();
  const showToast = useShowToast();
  return async function sharePhoto({ fileName, caption }) {
    try {
      await sharing.sharePhoto({
        fileUri: photoStorage.getFileUri(fileName),
        message: formatShareMessage([caption, t('shareCredit')], config),
      });
      return true;
    } catch (error) {
      logger.logError('sharePhoto', error);
      showToast(t('shareFailed'));
      return false;
    }
  };
}
