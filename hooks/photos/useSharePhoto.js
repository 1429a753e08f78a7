import { useTranslation } from 'react-i18next';

import { useServices } from '../useServices';
import { useShowToast } from '../useToast';

/**
 * Returns `sharePhoto(photo)`, which resolves to whether the share sheet opened, and reports a failure.
 * The text has the caption and both store links, because the recipient may have either phone.
 */
export function useSharePhoto() {
  const { t } = useTranslation('photos');
  const { config, photoStorage, sharing } = useServices();
  const showToast = useShowToast();
  return async function sharePhoto({ fileName, caption }) {
    const lines = [caption, t('shareCredit'), config.appStoreUrl, config.playStoreUrl];
    try {
      await sharing.sharePhoto({
        fileUri: photoStorage.getFileUri(fileName),
        message: lines.filter(Boolean).join('\n'),
      });
      return true;
    } catch {
      showToast(t('shareFailed'));
      return false;
    }
  };
}
