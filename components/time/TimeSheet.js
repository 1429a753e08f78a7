import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSkyTime, useSkyTimeMs } from '../../hooks/time/useSkyTime';
import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { useHiddenSatellitesNote } from '../../hooks/useHiddenSatellitesNote';
import { setCalendarDate } from '../../utils/datePicker';
import { SECOND_MS } from '../../utils/math/duration';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { DatePicker } from './DatePicker';
import { TimeSlider } from './TimeSlider';

/** Sets the chosen time: ±12 h with `TimeSlider`, and the date with `DatePicker`. */
export function TimeSheet({ onClose }) {
  const { t } = useTranslation('time');
  const { formatTime } = useTimeFormat();
  const { chooseTime, resetTime } = useSkyTime();
  const timeMs = useSkyTimeMs(SECOND_MS);
  const hiddenSatellitesNote = useHiddenSatellitesNote();
  const [openPart, setOpenPart] = useState(null);
  // Consecutive date changes take their time of day from `originTimeMs`, because a daylight saving
  // transition can shift that of `timeMs` by 1 h.
  const [originTimeMs, setOriginTimeMs] = useState(null);
  // The `key` of TimeSlider, so that each date change recenters it.
  const [dateChangeCount, setDateChangeCount] = useState(0);

  function changeDate(dateMs) {
    const timeOfDayMs = originTimeMs ?? timeMs;
    setOriginTimeMs(timeOfDayMs);
    setDateChangeCount(dateChangeCount + 1);
    chooseTime(setCalendarDate(timeOfDayMs, dateMs));
  }

  function changeTime(newTimeMs) {
    setOriginTimeMs(null);
    chooseTime(newTimeMs);
  }

  function resetTimeAndClose() {
    resetTime();
    onClose();
  }

  return (
    <BottomSheet
      overline={t('title')}
      title={formatTime(timeMs)}
      controls={
        <Button variant="secondary" isCompact label={t('common:now')} onPress={resetTimeAndClose} />
      }
      onClose={onClose}
      // `footer` is outside the ScrollView, which would capture a drag with a vertical component.
      footer={
        !openPart && <TimeSlider key={dateChangeCount} timeMs={timeMs} onChange={changeTime} />
      }
    >
      {hiddenSatellitesNote && !openPart && (
        <AppText variant="caption" tone="secondary">
          {hiddenSatellitesNote}
        </AppText>
      )}
      <DatePicker
        timeMs={timeMs}
        openPart={openPart}
        onOpenPart={setOpenPart}
        onChange={changeDate}
      />
    </BottomSheet>
  );
}
