import { useTranslation } from 'react-i18next';

import { useSkyTime } from '../../hooks/time/useSkyTime';
import { Button } from '../Button';

/** Returns from a chosen time to the live sky. */
export function NowButton() {
  const { t } = useTranslation();
  const { resetTime } = useSkyTime();
  return <Button variant="secondary" isCompact label={t('now')} onPress={resetTime} />;
}
