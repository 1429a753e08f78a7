import { useTranslation } from 'react-i18next';

import { useGuidanceController } from '../../hooks/guidance/useGuidance';
import { formatPhrase } from '../../localization/guidanceText';
import { QUESTION_STEPS } from '../../utils/guidance/alignmentSteps';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { VoiceToggle } from './VoiceToggle';

/** The values of `alignmentStep` after `confirmAlignment` has applied no correction. */
const WARNING_STEPS = ['alignMismatch', ...QUESTION_STEPS];

function AlignButtons({ status: { alignmentStep, isSighting, hasOtherReferences } }) {
  const { t } = useTranslation('guidance', { keyPrefix: 'align' });
  const controller = useGuidanceController();
  return (
    <ButtonRow>
      {hasOtherReferences && (
        <Button
          variant="secondary"
          isCompact
          label={t('skipReference')}
          onPress={controller.skipReference}
        />
      )}
      {isSighting ? (
        <Button
          isCompact
          label={t(QUESTION_STEPS.includes(alignmentStep) ? 'confirmAgain' : 'confirm')}
          onPress={controller.confirmAlignment}
        />
      ) : (
        <Button
          variant="secondary"
          isCompact
          label={t('startSighting')}
          onPress={controller.startSighting}
        />
      )}
    </ButtonRow>
  );
}

/** The card for `status.alignmentStep`; see utils/guidance/alignmentSteps.js. */
export function AlignCard({ status }) {
  const { t } = useTranslation('guidance');
  const controller = useGuidanceController();
  const { alignmentStep, reference, instruction, noticeType, isAligned } = status;
  const messageType = noticeType === 'sunWarning' ? noticeType : alignmentStep;
  const isWarning = messageType === 'sunWarning' || WARNING_STEPS.includes(messageType);
  return (
    <BottomSheet
      overline={reference && t('align.overline')}
      title={reference ? reference.skyObject.name : t('align.title')}
      controls={
        <>
          {isAligned && (
            <Button
              variant="secondary"
              isCompact
              label={t('align.reset')}
              onPress={controller.resetAlignment}
            />
          )}
          <VoiceToggle />
        </>
      }
      footer={reference && <AlignButtons status={status} />}
      onClose={controller.closeAlignment}
    >
      {instruction && (
        <AppText variant="instruction" tone="accent">
          {formatPhrase(t, instruction)}
        </AppText>
      )}
      <AppText variant="caption" tone={isWarning ? 'warning' : 'primary'}>
        {formatPhrase(t, { type: messageType }, status)}
      </AppText>
    </BottomSheet>
  );
}
