import { useTranslation } from 'react-i18next';

import { CardNote } from './CardNote';
import { InstructionRow } from './InstructionRow';
import { formatPassSummary, formatPhrase } from '../../localization/guidanceText';

const NOTE_PROPS_BY_NOTICE = {
  sunWarning: { icon: 'sunny', tone: 'warning' },
  sunDetour: { icon: 'sunny-outline' },
  inShadow: { icon: 'eye-off-outline' },
  tooLow: { icon: 'eye-off-outline' },
  brightSky: { icon: 'eye-off-outline' },
  screenRelative: { icon: 'phone-portrait-outline' },
};

/** Renders `noticeType` or else `pass`. With both notes, the card would cover the arrow. */
function DirectionsNote({ status }) {
  const { t } = useTranslation();
  const { noticeType, pass, invisibilityReason } = status;
  if (noticeType) {
    const text = formatPhrase(t, { type: noticeType }, status);
    return <CardNote {...NOTE_PROPS_BY_NOTICE[noticeType]} text={text} />;
  }
  const isInPass = pass !== null && !invisibilityReason;
  return isInPass && <CardNote icon="trending-up" text={formatPassSummary(t, pass)} />;
}

/** The content of GuidanceCard in the states 'guiding' and 'onTarget'. */
export function Directions({ status }) {
  const { t } = useTranslation('guidance');
  return (
    <>
      <InstructionRow status={status}>
        {status.instruction ? formatPhrase(t, status.instruction) : t('waiting')}
      </InstructionRow>
      <DirectionsNote status={status} />
    </>
  );
}
