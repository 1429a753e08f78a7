import { useTranslation } from 'react-i18next';

import { useGuidanceController } from '../../hooks/guidance/useGuidance';
import { BottomSheet } from '../BottomSheet';
import { VoiceToggle } from './VoiceToggle';

/** The BottomSheet of a run to `skyObject`. Its title opens the details. Closing ends the run. */
export function RunSheet({ skyObject, overline, onOpenDetails, ...sheetProps }) {
  const { t } = useTranslation('guidance');
  const controller = useGuidanceController();
  return (
    <BottomSheet
      overline={overline}
      title={skyObject.name}
      titleAction={{
        label: t('openDetails', { overline, name: skyObject.name }),
        onPress: () => onOpenDetails(skyObject),
      }}
      controls={<VoiceToggle />}
      onClose={controller.endRun}
      {...sheetProps}
    />
  );
}
