import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useGuidanceController } from '../../hooks/guidance/useGuidance';
import { useSaveStatus } from '../../hooks/guidance/useSaveStatus';
import { formatPhrase } from '../../localization/guidanceText';
import { formatFact } from '../../localization/successText';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ObjectPicture } from '../ObjectPicture';
import { CardNote } from './CardNote';
import { NowButton } from './NowButton';
import { RunSheet } from './RunSheet';

const NOTE_PROPS_BY_SAVE_STATUS = {
  chosenTime: { icon: 'time-outline' },
  saving: { icon: 'checkmark-circle-outline' },
  saved: { icon: 'checkmark-circle' },
  failed: { icon: 'alert-circle-outline', tone: 'warning' },
};

/** In a shorter window the card uses COMPACT_SIZES, so that it fits below the screen center. */
const MIN_REGULAR_HEIGHT_PT = 700;
const REGULAR_SIZES = { pictureSizePt: 56, lineVariant: 'body', noteVariant: 'caption' };
const COMPACT_SIZES = { pictureSizePt: 40, lineVariant: 'caption', noteVariant: 'footnote' };

/** The result of a run. While the target is out of view, it offers the way back. */
export function SuccessCard({ status, onOpenDetails }) {
  const { t } = useTranslation('guidance');
  const navigation = useNavigation();
  const controller = useGuidanceController();
  const { saveStatus, retrySave } = useSaveStatus(status);
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT_PT;
  const { pictureSizePt, lineVariant, noteVariant } = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const { skyObject, successLine, hasArrow: canResume, noticeType } = status;
  const hasSaveFailed = saveStatus === 'failed';
  const isAimNearSun = noticeType === 'sunWarning';

  function openCloserLook() {
    if (skyObject.kind === 'planet') navigation.navigate('Globe', { planetId: skyObject.id });
    else onOpenDetails(skyObject);
  }

  const buttons = (
    <ButtonRow>
      {status.chosenTimeMs !== null && <NowButton />}
      {hasSaveFailed && (
        <Button variant="secondary" isCompact label={t('common:retry')} onPress={retrySave} />
      )}
      {!canResume && successLine.isObservable && !status.isDragMode && (
        <Button
          variant="secondary"
          isCompact
          label={t('notThere')}
          onPress={controller.openAlignment}
        />
      )}
      {canResume && <Button isCompact label={t('guideBack')} onPress={controller.resumeRun} />}
      <Button
        variant={canResume ? 'secondary' : 'primary'}
        isCompact
        label={t('lookCloser')}
        onPress={openCloserLook}
      />
    </ButtonRow>
  );

  return (
    <RunSheet
      skyObject={skyObject}
      picture={<ObjectPicture skyObject={skyObject} sizePt={pictureSizePt} />}
      overline={t('foundOverline')}
      isEmphasized
      closeLabel={t('done')}
      footer={buttons}
      onOpenDetails={onOpenDetails}
    >
      <View className="gap-1">
        <AppText
          variant={lineVariant}
          tone={isAimNearSun || successLine.hint.key === 'nearSun' ? 'warning' : 'primary'}
        >
          {formatPhrase(t, { type: isAimNearSun ? 'sunWarning' : 'successLine' }, status)}
        </AppText>
        <CardNote
          icon="sparkles-outline"
          variant={noteVariant}
          text={formatFact(t, successLine.fact)}
        />
        {saveStatus && (hasSaveFailed || !canResume) && (
          <CardNote
            {...NOTE_PROPS_BY_SAVE_STATUS[saveStatus]}
            variant={noteVariant}
            text={t(`saveStatus.${saveStatus}`)}
          />
        )}
      </View>
    </RunSheet>
  );
}
