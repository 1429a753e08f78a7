import { useTranslation } from 'react-i18next';

import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { useHighlights } from '../../hooks/tonight/useHighlights';
import { useOpenHighlight } from '../../hooks/tonight/useOpenHighlight';
import { CardGroup } from '../CardGroup';
import { ListRow } from '../ListRow';
import { StatusMessage } from '../StatusMessage';
import { HighlightCard, StationDataCard } from './HighlightCard';

/** The `tonightCards` and `eclipseCards` of `findHighlights` for `observer`. */
export function HighlightList({ observer }) {
  const { t } = useTranslation('highlights');
  const { formatRelativeTime } = useTimeFormat();
  const highlights = useHighlights(observer);
  const openHighlight = useOpenHighlight();
  if (!highlights) return <StatusMessage isLoading title={t('loading')} />;

  const { timeMs, night, tonightCards, eclipseCards, stationDataError } = highlights;
  const hasNight = night.kind !== 'midnightSun';
  const nightTimes = {
    start: formatRelativeTime(night.startTimeMs, timeMs),
    end: formatRelativeTime(night.endTimeMs, timeMs),
  };
  const renderCard = (card) => (
    <HighlightCard key={card.id} card={card} timeMs={timeMs} onOpen={openHighlight} />
  );
  return (
    <>
      <CardGroup
        title={t('tonightTitle')}
        footer={hasNight && t(`nightSpan.${night.kind}`, nightTimes)}
      >
        {!hasNight && <ListRow icon="sunny-outline" title={t('midnightSun')} />}
        {hasNight && tonightCards.length === 0 && (
          <ListRow icon="sparkles-outline" title={t('empty')} />
        )}
        {tonightCards.map(renderCard)}
        {stationDataError && <StationDataCard stationDataError={stationDataError} />}
      </CardGroup>
      {eclipseCards.length > 0 && (
        <CardGroup title={t('eclipsesTitle')}>{eclipseCards.map(renderCard)}</CardGroup>
      )}
    </>
  );
}
