import { useTranslation } from 'react-i18next';

import { useGuidanceController, useGuidanceField } from '../../hooks/guidance/useGuidance';
import { ToolbarButton } from '../ToolbarButton';

/** Toggles `isVoiceOn`, which enables speech and the chime. It does not change `voiceDefault`. */
export function VoiceToggle() {
  const { t } = useTranslation('guidance');
  const controller = useGuidanceController();
  const isVoiceOn = useGuidanceField('isVoiceOn');
  return (
    <ToolbarButton
      icon={isVoiceOn ? 'volume-high' : 'volume-mute'}
      label={t('voice')}
      isOn={isVoiceOn}
      onPress={() => controller.setVoice(!isVoiceOn)}
    />
  );
}
