import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { set } from 'date-fns/set';

import { clampSkyTime, FIRST_YEAR, LAST_YEAR } from './skyTime';

/** The order in which `DatePicker` shows its grids. Any date takes at most four selections. */
const DATE_PARTS = ['decade', 'year', 'month', 'day'];

function listIntegers(first, last, step = 1) {
  return Array.from({ length: (last - first) / step + 1 }, (_value, index) => first + index * step);
}

/** Returns `{ decade, year, month, day }` of `timeMs` in the device's zone. January is month 0. */
export function getDateParts(timeMs) {
  const date = new Date(timeMs);
  const year = date.getFullYear();
  return { decade: year - (year % 10), year, month: date.getMonth(), day: date.getDate() };
}

/** Returns the entry of DATE_PARTS after `part`, or null if `part` is 'day'. */
export function getNextDatePart(part) {
  return DATE_PARTS[DATE_PARTS.indexOf(part) + 1] ?? null;
}

/** Returns the values that `part` of `timeMs` can take. */
export function listDatePartValues(timeMs, part) {
  const { decade } = getDateParts(timeMs);
  if (part === 'decade') return listIntegers(FIRST_YEAR, LAST_YEAR, 10);
  if (part === 'year') return listIntegers(decade, Math.min(decade + 9, LAST_YEAR));
  return part === 'month' ? listIntegers(0, 11) : listIntegers(1, getDaysInMonth(timeMs));
}

/**
 * Returns `timeMs` with `part` set to `value`. The local time of day is unchanged, and the day is
 * clamped to the length of the month.
 */
export function setDatePart(timeMs, part, value) {
  const changedPart = part === 'decade' ? 'year' : part;
  const { year, month, day } = { ...getDateParts(timeMs), [changedPart]: value };
  const date = Math.min(day, getDaysInMonth(new Date(year, month)));
  return set(timeMs, { year, month, date }).getTime();
}

/** Returns the local time of day of `timeMs` on the date of `dateMs`, clamped to 1900–2100. */
export function setCalendarDate(timeMs, dateMs) {
  return addDays(timeMs, differenceInCalendarDays(clampSkyTime(dateMs), timeMs)).getTime();
}
