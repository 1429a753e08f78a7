import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { CaptionField } from '../components/photos/CaptionField';
import { CapturePreview } from '../components/photos/CapturePreview';
import { PhotoControls } from '../components/photos/PhotoControls';
import { PhotoFrame } from '../components/photos/PhotoFrame';
import { usePhotoPicture } from '../components/photos/usePhotoPicture';
import { Screen } from '../components/Screen';
import { useCaptionDraft } from '../hooks/photos/useCaptionDraft';
import { useCaptureSave } from '../hooks/photos/useCaptureSave';
import { usePendingCapture } from '../hooks/photos/usePendingCapture';

/** Above this `turnAngleDeg`, labels can be visibly offset from the objects in the still. */
const MAX_TURN_ANGLE_DEG = 3;

/** Previews `usePendingCapture()`. A back action needs confirmation while `phase` is 'unsaved'. */
export function CaptureScreen({ navigation }) {
  const { t } = useTranslation('photos');
  const capture = usePendingCapture();
  const { frameInput, takenAtMs, turnAngleDeg } = capture;
  const { viewport, deviceToEnu } = frameInput;
  const { status, picture, labels } = usePhotoPicture(capture);
  const { capturedViewRef, phase, saveCapture } = useCaptureSave();
  const draft = useCaptionDraft();
  const [blockedAction, setBlockedAction] = useState(null);
  const isUnsaved = phase === 'unsaved';
  const canSave = isUnsaved && status === 'ready' && draft.isValid;

  usePreventRemove(phase === 'saving' || (isUnsaved && status !== 'unreadable'), ({ data }) => {
    Keyboard.dismiss();
    if (isUnsaved) setBlockedAction(data.action);
  });
  useEffect(() => {
    if (phase === 'finished') navigation.goBack();
  }, [navigation, phase]);

  function submitCapture(options) {
    Keyboard.dismiss();
    saveCapture({ takenAtMs, deviceToEnu, labels, caption: draft.caption }, options);
  }

  return (
    <Screen
      title={t('skyPhoto')}
      dialog={
        blockedAction && (
          <ConfirmDialog
            title={t('discard.photoTitle')}
            message={t('discard.photoMessage')}
            confirmLabel={t('discard.action')}
            onConfirm={() => navigation.dispatch(blockedAction)}
            onCancel={() => setBlockedAction(null)}
          />
        )
      }
    >
      <PhotoFrame
        status={status}
        photoSize={viewport}
        renderPhoto={({ width }) => (
          <CapturePreview
            capturedViewRef={capturedViewRef}
            picture={picture}
            viewport={viewport}
            widthPt={width}
          />
        )}
      />
      <PhotoControls>
        {turnAngleDeg > MAX_TURN_ANGLE_DEG && (
          <Banner
            message={t('turned')}
            action={{ label: t('retake'), onPress: () => navigation.goBack() }}
          />
        )}
        <CaptionField draft={draft} backgroundClass="bg-background" readOnly={!isUnsaved} />
        <ButtonRow>
          <Button
            variant="danger"
            label={t('discard.action')}
            disabled={!isUnsaved}
            onPress={() => navigation.goBack()}
          />
          <Button
            variant="secondary"
            label={t('share')}
            disabled={!canSave}
            onPress={() => submitCapture({ shouldShare: true })}
          />
          <Button
            label={t('save')}
            disabled={!canSave}
            onPress={() => submitCapture({ shouldShare: false })}
          />
        </ButtonRow>
      </PhotoControls>
    </Screen>
  );
}
