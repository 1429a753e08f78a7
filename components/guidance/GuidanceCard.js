import { useTranslation } from 'react-i18next';

import { useGuidance } from '../../hooks/useGuidance';
import { useGuidanceRun } from '../../hooks/useGuidanceRun';
import { useFindSkyObject, useSatellites } from '../../hooks/useSatellites';
import { useChosenTimeMs, useSkyTime } from '../../hooks/useSkyTime';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { formatNameInSentence, formatUnavailableReason } from '../../localization/objectText';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ToolbarButton } from '../ToolbarButton';
import { BelowHorizonMessage } from './BelowHorizonMessage';
import { CardNote } from './CardNote';
import { Directions } from './Directions';
import { SuccessFooter } from './SuccessFooter';

function ChosenTimeNote() {
  const { t } = useTranslation('guidance');
  const { resetTime } = useSkyTime();
  const { formatFullTime } = useTimeFormat();
  const chosenTimeMs = useChosenTimeMs();
  if (chosenTimeMs === null) return null;
  return (
    <CardNote
      icon="time-outline"
      text={t('chosenTime', { time: formatFullTime(chosenTimeMs) })}
      action={{ label: t('common:now'), onPress: resetTime }}
    />
  );
}

function StateContent({ skyObject, guidance, isDragMode, onAlign }) {
  const { t } = useTranslation('guidance');
  const { orbitalDataStatus } = useSatellites();
  switch (guidance.status.state) {
    case 'belowHorizon':
      return <BelowHorizonMessage skyObject={skyObject} appearance={guidance.appearance} />;
    case 'solarExclusion':
      return (
        <AppText tone="warning">
          {t('solarExclusion', { name: formatNameInSentence(t, skyObject) })}
        </AppText>
      );
    case 'unavailable':
      return <AppText>{formatUnavailableReason(t, skyObject, orbitalDataStatus)}</AppText>;
    default:
      return <Directions status={guidance.status} isDragMode={isDragMode} onAlign={onAlign} />;
  }
}

/**
 * One run of Take me to, from its start until it is cancelled or its success is dismissed. While
 * another sheet covers it (`isCovered`), the run is paused and nothing is rendered.
 */
export function GuidanceCard({ target, sky, isCovered, onAlign }) {
  const { t } = useTranslation('guidance');
  const { endRun } = useGuidanceRun();
  const { chooseTime } = useSkyTime();
  // A refresh during the run replaces a satellite's orbit, or gives the station its first one.
  const skyObject = useFindSkyObject()(target.id) ?? target;
  const guidance = useGuidance({ skyObject, sky, isPaused: isCovered });
  const { successText, appearance, isVoiceOn } = guidance;
  if (isCovered) return null;

  if (successText) {
    const retryAfterAlign = () => {
      guidance.restartSession();
      onAlign();
    };
    return (
      <BottomSheet
        // A new instance, so that the card fades in.
        key="success"
        overline={t('foundOverline')}
        title={skyObject.name}
        isEmphasized
        closeLabel={t('done')}
        onClose={endRun}
        footer={
          <SuccessFooter guidance={guidance} onNotThere={sky.isDragMode ? null : retryAfterAlign} />
        }
      >
        <AppText>{successText}</AppText>
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      overline={t('common:takeMeTo')}
      title={skyObject.name}
      closeLabel={t('cancel')}
      onClose={endRun}
      controls={
        <ToolbarButton
          icon={isVoiceOn ? 'volume-high' : 'volume-mute'}
          label={t('voice')}
          isOn={isVoiceOn}
          onPress={guidance.toggleVoice}
        />
      }
      footer={
        appearance && (
          <Button
            variant="secondary"
            isCompact
            icon="time-outline"
            label={t('showSkyThen')}
            onPress={() => chooseTime(appearance.timeMs)}
          />
        )
      }
    >
      <StateContent
        skyObject={skyObject}
        guidance={guidance}
        isDragMode={sky.isDragMode}
        onAlign={onAlign}
      />
      <ChosenTimeNote />
    </BottomSheet>
  );
}
