import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlignment } from '../../hooks/guidance/useAlignment';
import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useToast';
import { formatDirection, formatNameInSentence } from '../../localization/objectText';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

function toOffsetParameters(offsetDeg) {
  return { offsetDeg: Math.abs(offsetDeg).toFixed(1) };
}

/** Corrects the compass from an object that the user centers by eye. */
export function AlignSheet({ sky, onClose }) {
  const { t } = useTranslation('guidance');
  const { accessibility } = useServices();
  const showToast = useShowToast();
  const { reference, hasOtherReferences, selectNextReference, applyAlignment } = useAlignment(sky);
  const [rejectedReference, setRejectedReference] = useState(null);
  const isRejected = rejectedReference === reference;
  const hasOffset = sky.alignmentOffsetDeg !== 0;
  const referenceTexts = reference && {
    name: formatNameInSentence(t, reference.skyObject),
    direction: formatDirection(t, reference.position),
  };

  function confirmAlignment() {
    const { isAccepted, offsetDeg } = applyAlignment();
    if (isAccepted) {
      showToast(t('align.aligned', toOffsetParameters(offsetDeg)), 'accent');
      onClose();
    } else {
      setRejectedReference(reference);
      accessibility.announceText(t('align.mismatch', referenceTexts));
    }
  }

  return (
    <BottomSheet
      overline={t('align.button')}
      title={
        hasOffset ? t('align.offset', toOffsetParameters(sky.alignmentOffsetDeg)) : t('align.title')
      }
      onClose={onClose}
      controls={
        hasOffset && (
          <Button
            variant="secondary"
            isCompact
            label={t('align.reset')}
            onPress={() => sky.setAlignmentOffsetDeg(0)}
          />
        )
      }
      footer={
        reference && (
          <ButtonRow>
            {hasOtherReferences && (
              <Button
                variant="secondary"
                isCompact
                label={t('align.useAnother')}
                onPress={selectNextReference}
              />
            )}
            <Button isCompact label={t('align.confirm')} onPress={confirmAlignment} />
          </ButtonRow>
        )
      }
    >
      <AppText tone={isRejected ? 'warning' : 'primary'}>
        {reference
          ? t(isRejected ? 'align.mismatch' : 'align.instruction', referenceTexts)
          : t('align.noReference')}
      </AppText>
    </BottomSheet>
  );
}
