import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { useForecast } from '../../hooks/tonight/useForecast';
import { formatClearRanges } from '../../localization/forecastText';
import { ListRow } from '../ListRow';

function formatSubtitle(t, { forecastStatus, summary }, { formatFullTime, formatTimeRange }) {
  if (forecastStatus === 'off') return t('offSubtitle');
  if (forecastStatus === 'clockMismatch') return t('clockSubtitle');
  if (!summary) return t(forecastStatus === 'loading' ? 'loading' : 'unavailable');

  const verdict = t(`verdicts.${summary.verdict}`);
  if (summary.isExpired) {
    return t('expiredVerdict', { verdict, time: formatFullTime(summary.fetchedTimeMs) });
  }
  const clearRanges = formatClearRanges(t, summary, formatTimeRange);
  return clearRanges ? t('verdictWithRanges', { verdict, clearRanges }) : verdict;
}

/** A row with the forecast verdict for `observer`. A press opens the Forecast route. */
export function ForecastRow({ observer }) {
  const { t } = useTranslation('forecast');
  const navigation = useNavigation();
  const forecast = useForecast(observer);
  const timeFormat = useTimeFormat();
  const subtitle = formatSubtitle(t, forecast, timeFormat);
  return (
    <ListRow
      aria-label={`${t('title')}. ${subtitle}`}
      icon="cloudy-night-outline"
      title={t('title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Forecast')}
    />
  );
}
