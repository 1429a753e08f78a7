import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { useForecast } from '../../hooks/tonight/useForecast';
import { ListRow } from '../ListRow';

function useSubtitle({ forecastStatus, summary }) {
  const { t } = useTranslation('forecast');
  const { formatFullTime } = useTimeFormat();
  if (forecastStatus === 'off') return t('offSubtitle');
  if (!summary) return t(`statuses.${forecastStatus}`);
  const verdict = t(`verdicts.${summary.verdict}`);
  if (!summary.isExpired) return verdict;
  return t('expiredVerdict', { verdict, time: formatFullTime(summary.fetchedTimeMs) });
}

/** The row that gives tonight's verdict for `observer` and opens the Forecast screen. */
export function ForecastRow({ observer }) {
  const { t } = useTranslation('forecast');
  const navigation = useNavigation();
  const subtitle = useSubtitle(useForecast(observer));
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
