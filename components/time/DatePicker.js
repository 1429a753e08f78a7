import { addDays } from 'date-fns/addDays';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getDateParts,
  getNextDatePart,
  listDatePartValues,
  setDatePart,
} from '../../utils/datePicker';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { SpringPressable } from '../SpringPressable';
import { ToolbarButton } from '../ToolbarButton';

/** Each button displays `part`, and opens the grid of `firstPart`. */
const PART_BUTTONS = [
  { part: 'day', firstPart: 'day' },
  { part: 'month', firstPart: 'month' },
  { part: 'year', firstPart: 'decade' },
];

function formatPartValue(t, part, value) {
  if (part === 'month') return t('months', { returnObjects: true })[value];
  return part === 'decade' ? t('decade', { year: value }) : String(value);
}

function ValueGrid({ timeMs, part, onSelect }) {
  const { t } = useTranslation('time');
  const currentValue = getDateParts(timeMs)[part];
  return (
    <View className="flex-row flex-wrap">
      {listDatePartValues(timeMs, part).map((value) => (
        <View key={`${part}-${value}`} className={part === 'day' ? 'w-[16.66%]' : 'w-1/4'}>
          <SpringPressable
            aria-selected={value === currentValue}
            className={`h-11 items-center justify-center rounded-full border-hairline ${value === currentValue ? 'border-accent bg-accentSoft' : 'border-transparent bg-transparent'}`}
            onPress={() => onSelect(value)}
          >
            <AppText maxFontSizeMultiplier={1.2}>{formatPartValue(t, part, value)}</AppText>
          </SpringPressable>
        </View>
      ))}
    </View>
  );
}

/**
 * Changes the date of `timeMs`. `openPart` is the part whose grid is showing, or null. The native
 * date picker cannot be tinted for night mode.
 */
export function DatePicker({ timeMs, openPart, onOpenPart, onChange }) {
  const { t } = useTranslation('time');
  const parts = getDateParts(timeMs);

  function selectValue(value) {
    onChange(setDatePart(timeMs, openPart, value));
    onOpenPart(getNextDatePart(openPart));
  }

  const shiftDate = (dayCount) => onChange(addDays(timeMs, dayCount).getTime());

  return (
    <>
      <View className="flex-row items-center gap-1">
        <ToolbarButton
          icon="chevron-back"
          label={t('previousDay')}
          isRepeatable
          onPress={() => shiftDate(-1)}
        />
        <View className="flex-1 flex-row flex-wrap gap-1">
          {PART_BUTTONS.map(({ part, firstPart }) => {
            const isOpen = openPart === part || openPart === firstPart;
            const label = formatPartValue(t, part, parts[part]);
            return (
              <View key={part} className="min-w-11 grow">
                <Button
                  variant={isOpen ? 'primary' : 'secondary'}
                  isCompact
                  label={label}
                  aria-label={t(`change.${part}`, { value: label })}
                  aria-expanded={isOpen}
                  onPress={() => onOpenPart(isOpen ? null : firstPart)}
                />
              </View>
            );
          })}
        </View>
        <ToolbarButton
          icon="chevron-forward"
          label={t('nextDay')}
          isRepeatable
          onPress={() => shiftDate(1)}
        />
      </View>
      {openPart && <ValueGrid timeMs={timeMs} part={openPart} onSelect={selectValue} />}
    </>
  );
}
