import { useTranslation } from 'react-i18next';

import { useGuidanceController, useGuidanceField } from '../../hooks/guidance/useGuidance';
import { ToolbarButton } from '../ToolbarButton';

/** Turns the voice and the chime on or off until the app restarts. */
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
