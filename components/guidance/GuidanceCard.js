import { useTranslation } from 'react-i18next';

import { useGuidance } from '../../hooks/guidance/useGuidance';
import { useGuidanceRun } from '../../hooks/guidance/useGuidanceRun';
import { useFindSkyObject } from '../../hooks/useSatellites';
import { BottomSheet } from '../BottomSheet';
import { ToolbarButton } from '../ToolbarButton';
import { BlockedMessage } from './BlockedMessage';
import { Directions } from './Directions';
import { SuccessCard } from './SuccessCard';

/**
 * One run of Take me to, from its start until it is cancelled or its success is dismissed. While
 * another sheet covers it (`isCovered`), the run is paused and nothing is rendered.
 */
export function GuidanceCard({ target, sky, isCovered, onAlign }) {
  const { t } = useTranslation('guidance');
  const { endRun } = useGuidanceRun();
  const findSkyObject = useFindSkyObject();
  // A refresh during the run replaces a satellite's orbit, or gives the station its first one.
  const skyObject = findSkyObject(target.id) ?? target;
  const guidance = useGuidance({ skyObject, sky, isPaused: isCovered });
  const { status, textContext, isVoiceOn, toggleVoice } = guidance;
  const { chosenTimeMs, formatFullTime } = textContext;

  if (isCovered) return null;
  // The session turns idle 3 s after success, and the card stays.
  if (status.state === 'found' || status.state === 'idle') {
    return (
      <SuccessCard guidance={guidance} isActive={sky.isActive} onAlign={onAlign} onClose={endRun} />
    );
  }
  return (
    <BottomSheet
      overline={chosenTimeMs === null ? t('common:takeMeTo') : formatFullTime(chosenTimeMs)}
      title={skyObject.name}
      closeLabel={t('cancel')}
      onClose={endRun}
      controls={
        <ToolbarButton
          icon={isVoiceOn ? 'volume-high' : 'volume-mute'}
          label={t('voice')}
          isOn={isVoiceOn}
          onPress={toggleVoice}
        />
      }
    >
      {status.state === 'guiding' || status.state === 'onTarget' ? (
        <Directions status={status} textContext={textContext} onAlign={onAlign} />
      ) : (
        <BlockedMessage state={status.state} textContext={textContext} />
      )}
    </BottomSheet>
  );
}
