import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { MINUTE_MS } from '../../utils/math/duration';
import { ThemedSlider } from '../ThemedSlider';

/** `Slider` treats a `value` of 0 as unset, so the range is centered on 720 instead. */
const CENTER_MINUTES = 12 * 60;
const RANGE_MINUTES = { minimum: 0, maximum: 2 * CENTER_MINUTES };

/** A ±12 h slider. Its center follows `timeMs` until the first drag, and is then fixed. */
export function TimeSlider({ timeMs, onChange }) {
  const { t } = useTranslation('time');
  const { formatTime } = useTimeFormat();
  const [fixedCenterTimeMs, setFixedCenterTimeMs] = useState(null);
  const centerTimeMs = fixedCenterTimeMs ?? timeMs;

  function handleValueChange(minutes) {
    setFixedCenterTimeMs(centerTimeMs);
    onChange(centerTimeMs + (minutes - CENTER_MINUTES) * MINUTE_MS);
  }

  return (
    <View className="px-1">
      <ThemedSlider
        label={t('sliderLabel')}
        range={RANGE_MINUTES}
        value={CENTER_MINUTES}
        hasFill={false}
        captions={[t('earliest'), formatTime(centerTimeMs), t('latest')]}
        onValueChange={handleValueChange}
      />
    </View>
  );
}
