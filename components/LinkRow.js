import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { useServices } from '../hooks/useServices';
import { useShowToast } from '../hooks/useToast';

/** A `ListRow` that opens `url` in the browser. */
export function LinkRow({ url, ...rowProps }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useShowToast();
  const openLink = () => sharing.openUrl(url).catch(() => showToast(t('linkFailed', { url })));
  return (
    <ListRow role="link" onPress={openLink} {...rowProps}>
      <Icon name="open-outline" tone="secondary" sizePt={18} />
    </ListRow>
  );
}
