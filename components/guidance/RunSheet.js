import { useTranslation } from 'react-i18next';

import { useGuidanceController } from '../../hooks/guidance/useGuidance';
import { BottomSheet } from '../BottomSheet';
import { VoiceToggle } from './VoiceToggle';

/** A run's BottomSheet. Its title calls `onOpenDetails(skyObject)`, and closing calls `endRun`. */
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
