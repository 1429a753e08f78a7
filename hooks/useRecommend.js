import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import { useShowToast } from './useToast';

/** Returns `recommendApp()`. It shares both store links, because the recipient may have either phone. */
export function useRecommend() {
  const { t } = useTranslation('more');
  const { config, sharing } = useServices();
  const showToast = useShowToast();
  return function recommendApp() {
    const lines = [t('recommendation'), config.appStoreUrl, config.playStoreUrl];
    sharing.shareText(lines.filter(Boolean).join('\n')).catch(() => showToast(t('shareFailed')));
  };
}
