/** Two digits, because on a 24-hour clock "4:15" reads as either morning or afternoon. */
const TIME_FIELDS = { hour: '2-digit', minute: '2-digit' };
const DAY_FIELDS = { day: 'numeric', month: 'short' };
const DATE_FIELDS = { ...DAY_FIELDS, year: 'numeric' };

const FIELDS_BY_STYLE = {
  time: TIME_FIELDS,
  day: DAY_FIELDS,
  date: DATE_FIELDS,
  dateTime: { ...DATE_FIELDS, ...TIME_FIELDS },
};

/** Constructing an Intl.DateTimeFormat takes milliseconds on Android, so instances are reused. */
const formatterCache = new Map();

/**
 * Formats `timeMs` in the device's locale and time zone.
 *
 * @param style a key of FIELDS_BY_STYLE
 * @param hasZoneName whether the text names the time zone
 */
export function formatDateTime(timeMs, style, hasZoneName = false) {
  // A formatter keeps the zone in which it was constructed. The offset in the key replaces it when
  // the device moves to another zone.
  const cacheKey = `${style} ${hasZoneName} ${new Date(timeMs).getTimezoneOffset()}`;
  if (!formatterCache.has(cacheKey)) {
    const fields = { ...FIELDS_BY_STYLE[style], ...(hasZoneName && { timeZoneName: 'short' }) };
    formatterCache.set(cacheKey, new Intl.DateTimeFormat(undefined, fields));
  }
  return formatterCache.get(cacheKey).format(timeMs);
}
