import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createTimeFormatters } from '../../localization/timeText';
import { useSettings } from '../useSettings';

/**
 * Returns the formatters of `createTimeFormatters`. They name the device's time zone when
 * `locationMode` is 'manual', because that location can be in another zone.
 */
export function useTimeFormat() {
  const { t } = useTranslation();
  const hasZoneName = useSettings().locationMode === 'manual';
  return useMemo(() => createTimeFormatters(t, hasZoneName), [hasZoneName, t]);
}
