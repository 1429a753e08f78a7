import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import { useShowToast } from './useToast';
import { formatShareMessage } from '../utils/format/shareMessage';

/** Returns `recommendApp()`, which opens the share sheet with the store links. */
export function useRecommend() {
  const { t } = useTranslation('more');
  const { config, sharing } = useServices();
  const showToast = useShowToast();
  return function recommendApp() {
    const message = formatShareMessage([t('recommendation')], config);
    sharing.shareText(message).catch(() => showToast(t('shareFailed')));
  };
}
