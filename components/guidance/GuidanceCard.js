import { useTranslation } from 'react-i18next';

import { AlignCard } from './AlignCard';
import { BlockedMessage } from './BlockedMessage';
import { Directions } from './Directions';
import { PassCountdown } from './PassCountdown';
import { RunSheet } from './RunSheet';
import { SuccessCard } from './SuccessCard';
import { useGuidanceStatus } from '../../hooks/guidance/useGuidance';

const CONTENT_BY_STATE = {
  unavailable: BlockedMessage,
  belowHorizon: BlockedMessage,
  solarExclusion: BlockedMessage,
  awaitingPass: PassCountdown,
  guiding: Directions,
  onTarget: Directions,
};

/** The card for the controller's run or alignment. Its title calls `onOpenDetails(skyObject)`. */
export function GuidanceCard({ onOpenDetails }) {
  const { t } = useTranslation();
  const status = useGuidanceStatus();
  const { chosenTimeMs, formatFullTime } = status;

  if (status.alignmentStep) return <AlignCard status={status} />;
  if (!status.skyObject) return null;
  if (status.successLine) return <SuccessCard status={status} onOpenDetails={onOpenDetails} />;

  const Content = CONTENT_BY_STATE[status.state];
  return (
    <RunSheet
      skyObject={status.skyObject}
      overline={chosenTimeMs === null ? t('takeMeTo') : formatFullTime(chosenTimeMs)}
      closeLabel={t('cancel')}
      onOpenDetails={onOpenDetails}
    >
      <Content status={status} />
    </RunSheet>
  );
}
