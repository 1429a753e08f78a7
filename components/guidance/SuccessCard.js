import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useSaveStatus } from '../../hooks/guidance/useSaveStatus';
import { formatPhrase } from '../../localization/guidanceText';
import { formatFact } from '../../localization/successText';
import { AppText } from '../AppText';
import { ObjectPicture } from '../ObjectPicture';
import { CardNote } from './CardNote';
import { RunSheet } from './RunSheet';
import { SuccessButtons } from './SuccessButtons';

const NOTE_PROPS_BY_SAVE_STATUS = {
  chosenTime: { icon: 'time-outline' },
  saving: { icon: 'checkmark-circle-outline' },
  saved: { icon: 'checkmark-circle' },
  failed: { icon: 'alert-circle-outline', tone: 'warning' },
};

/** In a narrower window the card uses COMPACT_SIZES, so that it fits below the screen center. */
const MIN_REGULAR_WIDTH_PT = 360;
const REGULAR_SIZES = { pictureSizePt: 56, lineVariant: 'body', noteVariant: 'caption' };
const COMPACT_SIZES = { pictureSizePt: 36, lineVariant: 'caption', noteVariant: 'footnote' };

/**
 * Renders `status.successLine` with the target's picture and `saveStatus`. `status.hasArrow` lowers
 * the height limit, so the card then omits a `saveStatus` other than 'failed' and, if `isCompact`,
 * the picture and `successLine.fact`.
 */
export function SuccessCard({ status, onOpenDetails }) {
  const { t } = useTranslation('guidance');
  const { saveStatus, retrySave } = useSaveStatus(status);
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WIDTH_PT;
  const { pictureSizePt, lineVariant, noteVariant } = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const { skyObject, successLine, hasArrow } = status;
  const hasSaveFailed = saveStatus === 'failed';
  const hasPictureAndFact = !(hasArrow && isCompact);
  const isAimNearSun = status.noticeType === 'sunWarning';
  const saveNote = saveStatus && (
    <CardNote
      {...NOTE_PROPS_BY_SAVE_STATUS[saveStatus]}
      variant={noteVariant}
      text={t(`saveStatus.${saveStatus}`)}
    />
  );

  return (
    <RunSheet
      skyObject={skyObject}
      picture={hasPictureAndFact && <ObjectPicture skyObject={skyObject} sizePt={pictureSizePt} />}
      overline={t('foundOverline')}
      isEmphasized
      closeLabel={t('done')}
      footer={
        <SuccessButtons
          status={status}
          isCompact={isCompact}
          onRetrySave={hasSaveFailed ? retrySave : null}
          onOpenDetails={onOpenDetails}
        />
      }
      onOpenDetails={onOpenDetails}
    >
      <View className="gap-1">
        {hasSaveFailed && saveNote}
        <AppText
          variant={lineVariant}
          tone={isAimNearSun || successLine.hint.key === 'nearSun' ? 'warning' : 'primary'}
        >
          {formatPhrase(t, { type: isAimNearSun ? 'sunWarning' : 'successLine' }, status)}
        </AppText>
        {hasPictureAndFact && (
          <CardNote
            icon="sparkles-outline"
            variant={noteVariant}
            text={formatFact(t, successLine.fact)}
          />
        )}
        {!hasSaveFailed && !hasArrow && saveNote}
      </View>
    </RunSheet>
  );
}
