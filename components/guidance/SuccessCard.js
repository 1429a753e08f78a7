import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncer } from '../../hooks/guidance/useAnnouncer';
import { useClockTimeMs } from '../../hooks/time/useClockTimeMs';
import { formatSuccessLine } from '../../localization/successText';
import { computeSuccessLine } from '../../utils/guidance/successLine';
import { SECOND_MS } from '../../utils/math/duration';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { CardNote } from './CardNote';
import { NowButton } from './NowButton';

const NOTE_PROPS_BY_SAVE_STATUS = {
  none: { icon: 'time-outline' },
  saving: { icon: 'checkmark-circle-outline' },
  saved: { icon: 'checkmark-circle' },
  failed: { icon: 'alert-circle-outline', tone: 'warning' },
};

/** The user is looking up, so the line is spoken again when its `hintKey` changes. */
function useAnnouncedChange({ hintKey, text, isVoiceOn, isActive }) {
  const { announceText } = useAnnouncer();
  const previousKeyRef = useRef(hintKey);
  const announceChange = useEffectEvent(() => {
    if (isActive && hintKey !== previousKeyRef.current) announceText(text, isVoiceOn);
    previousKeyRef.current = hintKey;
  });
  useEffect(() => announceChange(), [hintKey]);
}

/** The name of the found target and a line that stays true as time passes. */
export function SuccessCard({ guidance, isActive, onAlign, onClose }) {
  const { t } = useTranslation('guidance');
  const { textContext, isVoiceOn, saveStatus, retrySave } = guidance;
  const context = { ...textContext, realTimeMs: useClockTimeMs(SECOND_MS) };
  const line = computeSuccessLine(context);
  const text = formatSuccessLine(t, line, context);
  const hasSaveFailed = saveStatus === 'failed';
  useAnnouncedChange({ hintKey: line.hint.key, text, isVoiceOn, isActive });

  return (
    <BottomSheet
      overline={t('foundOverline')}
      title={context.skyObject.name}
      isEmphasized
      closeLabel={t('done')}
      onClose={onClose}
    >
      <AppText tone={line.hint.key === 'nearSun' ? 'warning' : 'primary'}>{text}</AppText>
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View className={hasSaveFailed ? 'w-full' : 'flex-1'}>
          <CardNote
            {...NOTE_PROPS_BY_SAVE_STATUS[saveStatus]}
            text={t(`saveStatus.${saveStatus}`)}
          />
        </View>
        {hasSaveFailed && (
          <Button variant="secondary" isCompact label={t('common:retry')} onPress={retrySave} />
        )}
        {line.isObservable && !context.isDragMode && (
          <Button variant="secondary" isCompact label={t('notThere')} onPress={onAlign} />
        )}
        {context.chosenTimeMs !== null && <NowButton />}
      </View>
    </BottomSheet>
  );
}
