import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { useForecast } from '../../hooks/tonight/useForecast';
import { CC_BY_URL } from '../../localization/licenseUrls';
import { MAX_CLEAR_CLOUD_PCT } from '../../utils/forecast/summarizeForecast';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { CardGroup } from '../CardGroup';
import { LinkRow } from '../LinkRow';
import { StatusMessage } from '../StatusMessage';
import { CloudChart } from './CloudChart';
import { VerdictCard } from './VerdictCard';

/**
 * The verdict, chart and credit for `observer`, or the loading or error state. Sharing must be on.
 */
export function ForecastDetails({ observer }) {
  const { t } = useTranslation('forecast');
  const { formatTime, formatFullTime } = useTimeFormat();
  const { forecastStatus, summary, retryRequest } = useForecast(observer);
  const hasFailed = forecastStatus === 'failed';

  if (!summary && !hasFailed) return <StatusMessage isLoading title={t('statuses.loading')} />;
  if (!summary) {
    return (
      <StatusMessage
        icon="cloud-offline-outline"
        title={t('statuses.failed')}
        message={t('failedMessage')}
      >
        <Button label={t('common:retry')} onPress={retryRequest} />
      </StatusMessage>
    );
  }

  const fetchedTime = formatFullTime(summary.fetchedTimeMs);
  return (
    <>
      {summary.isExpired && (
        <View className="gap-2">
          <Banner
            icon={hasFailed ? 'cloud-offline-outline' : 'refresh'}
            message={t(`expired.${forecastStatus}`, { time: fetchedTime })}
          />
          <Button
            variant="secondary"
            isCompact
            disabled={!hasFailed}
            label={t('common:retry')}
            onPress={retryRequest}
          />
        </View>
      )}
      <VerdictCard summary={summary} />
      <CardGroup
        title={t('chart.title', { time: formatTime(summary.hours[0].timeMs) })}
        footer={t('chart.footer', { percent: MAX_CLEAR_CLOUD_PCT, time: fetchedTime })}
      >
        <CloudChart hours={summary.hours} />
      </CardGroup>
      <CardGroup>
        <LinkRow title={t('credit')} subtitle={t('license')} url={CC_BY_URL} />
      </CardGroup>
    </>
  );
}
