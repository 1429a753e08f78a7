import { useTranslation } from 'react-i18next';

import { useSkyTime } from '../../hooks/time/useSkyTime';
import { Button } from '../Button';

/** A button that calls `resetTime`, which sets the chosen time to null. */
export function NowButton() {
  const { t } = useTranslation();
  const { resetTime } = useSkyTime();
  return <Button variant="secondary" isCompact label={t('now')} onPress={resetTime} />;
}
