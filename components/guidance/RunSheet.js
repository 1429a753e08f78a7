import { useTranslation } from 'react-i18next';

import { useGuidanceController } from '../../hooks/guidance/useGuidance';
import { BottomSheet } from '../BottomSheet';
import { ToolbarButton } from '../ToolbarButton';

/** A BottomSheet for the run in `status`. Its title opens the details, and closing ends the run. */
export function RunSheet({ status: { skyObject, isVoiceOn }, onOpenDetails, ...sheetProps }) {
  const { t } = useTranslation('guidance');
  const controller = useGuidanceController();
  return (
    <BottomSheet
      title={skyObject.name}
      titleAction={{
        label: t('openDetails', { name: skyObject.name }),
        onPress: () => onOpenDetails(skyObject),
      }}
      controls={
        <ToolbarButton
          icon={isVoiceOn ? 'volume-high' : 'volume-mute'}
          label={t('voice')}
          isOn={isVoiceOn}
          onPress={() => controller.setVoice(!isVoiceOn)}
        />
      }
      onClose={controller.endRun}
      {...sheetProps}
    />
  );
}
