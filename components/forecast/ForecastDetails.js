import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { useForecast } from '../../hooks/tonight/useForecast';
import { CC_BY_URL } from '../../localization/licenseUrls';
import { MAX_CLEAR_CLOUD_PCT } from '../../utils/forecast/summarizeForecast';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { CardGroup } from '../CardGroup';
import { LinkRow } from '../LinkRow';
import { StatusMessage } from '../StatusMessage';
import { CloudChart } from './CloudChart';
import { VerdictCard } from './VerdictCard';

const FAILURE_STATUSES = ['failed', 'refused', 'clockMismatch'];

/** The forecast for `observer`, or its loading or error state. Requires `cloudSharing`. */
export function ForecastDetails({ observer }) {
  const { t } = useTranslation('forecast');
  const { formatTime, formatFullTime } = useTimeFormat();
  const { forecastStatus, summary, backoffMinutes, retryRequest } = useForecast(observer);
  const hasFailed = FAILURE_STATUSES.includes(forecastStatus);
  const failureMessage = hasFailed && t(`failures.${forecastStatus}`, { backoffMinutes });
  const canRetry = hasFailed && backoffMinutes === 0;

  if (!summary && !hasFailed) return <StatusMessage isLoading title={t('loading')} />;
  if (!summary) {
    return (
      <StatusMessage icon="cloud-offline-outline" title={t('unavailable')} message={failureMessage}>
        <Button disabled={!canRetry} label={t('common:retry')} onPress={retryRequest} />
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
            message={t(hasFailed ? 'expired.failed' : 'expired.loading', { time: fetchedTime })}
          />
          {hasFailed && (
            <AppText variant="caption" tone="secondary" className="px-1">
              {failureMessage}
            </AppText>
          )}
          <Button
            variant="secondary"
            isCompact
            disabled={!canRetry}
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
