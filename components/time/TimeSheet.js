import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChosenTimeMs, useSkyTime } from '../../hooks/time/useSkyTime';
import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { MINUTE_MS } from '../../utils/math/duration';
import { clampSkyTime } from '../../utils/skyTime';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ThemedSlider } from '../ThemedSlider';
import { DatePicker } from './DatePicker';

/** The slider treats a `value` of 0 as unset, so its range is not centered on 0. */
const CENTER_MINUTES = 12 * 60;
const SLIDER_RANGE_MINUTES = { minimum: 0, maximum: 2 * CENTER_MINUTES };

/**
 * Chooses the sky's time: ±12 h around a base time with the slider, and any date with the picker.
 */
export function TimeSheet({ onClose }) {
  const { t } = useTranslation('time');
  const { formatTime } = useTimeFormat();
  const { getSkyTimeMs, chooseTime, resetTime } = useSkyTime();
  const [baseTimeMs, setBaseTimeMs] = useState(getSkyTimeMs);
  const [openPart, setOpenPart] = useState(null);
  const timeMs = useChosenTimeMs() ?? baseTimeMs;

  function changeDate(newTimeMs) {
    setBaseTimeMs(clampSkyTime(newTimeMs));
    chooseTime(newTimeMs);
  }

  function changeOpenPart(part) {
    // The slider unmounts while a grid shows, and returns centered on the base time.
    setBaseTimeMs(getSkyTimeMs());
    setOpenPart(part);
  }

  function returnToNow() {
    resetTime();
    onClose();
  }

  return (
    <BottomSheet
      overline={t('title')}
      title={formatTime(timeMs)}
      controls={
        <Button variant="secondary" isCompact label={t('common:now')} onPress={returnToNow} />
      }
      onClose={onClose}
      // Outside the scroll view, which would take a drag that drifts vertically.
      footer={
        !openPart && (
          <View className="px-1">
            <ThemedSlider
              key={baseTimeMs}
              label={t('sliderLabel')}
              range={SLIDER_RANGE_MINUTES}
              value={CENTER_MINUTES}
              hasFill={false}
              captions={[t('earliest'), formatTime(baseTimeMs), t('latest')]}
              onValueChange={(minutes) =>
                chooseTime(baseTimeMs + (minutes - CENTER_MINUTES) * MINUTE_MS)
              }
            />
          </View>
        )
      }
    >
      <DatePicker
        timeMs={timeMs}
        openPart={openPart}
        onOpenPart={changeOpenPart}
        onChange={changeDate}
      />
    </BottomSheet>
  );
}
