import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClockTimeMs } from '../../hooks/time/useClockTimeMs';
import { formatPhrase } from '../../localization/guidanceText';
import { listNotices } from '../../utils/guidance/speechSchedule';
import { MINUTE_MS } from '../../utils/math/duration';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CardNote } from './CardNote';
import { NowButton } from './NowButton';

const NOTE_PROPS_BY_NOTICE = {
  sunWarning: { icon: 'sunny', tone: 'warning' },
  inShadow: { icon: 'eye-off-outline' },
  screenRelative: { icon: 'phone-portrait-outline' },
};

/** The current instruction and the most urgent notice. More would make the card cover the arrow. */
export function Directions({ status, textContext, onAlign }) {
  const { t } = useTranslation('guidance');
  const context = { ...textContext, realTimeMs: useClockTimeMs(MINUTE_MS) };
  const isLive = context.chosenTimeMs === null;
  const waitingText = t(context.isDragMode ? 'waitingForDrag' : 'waiting');
  const [noticeType] = listNotices(status);
  return (
    <>
      {/* The row fits two lines, so that a longer instruction does not resize the card. */}
      <View className="min-h-11 flex-row items-center gap-2">
        <AppText variant="instruction" tone="accent" className="flex-1">
          {status.instruction ? formatPhrase(t, status.instruction) : waitingText}
        </AppText>
        {!isLive && <NowButton />}
        {isLive && !context.isDragMode && (
          <Button
            variant="secondary"
            isCompact
            icon="locate"
            label={t('align.button')}
            onPress={onAlign}
          />
        )}
      </View>
      {noticeType && (
        <CardNote
          {...NOTE_PROPS_BY_NOTICE[noticeType]}
          text={formatPhrase(t, { type: noticeType }, context)}
        />
      )}
    </>
  );
}
