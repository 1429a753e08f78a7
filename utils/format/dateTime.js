/** `hour` is '2-digit' because "4:15" on a 24-hour clock can be read as 16:15. */
const TIME_FIELDS = { hour: '2-digit', minute: '2-digit' };
const DAY_FIELDS = { day: 'numeric', month: 'short' };
const DATE_FIELDS = { ...DAY_FIELDS, year: 'numeric' };

const FIELDS_BY_STYLE = {
  time: TIME_FIELDS,
  day: DAY_FIELDS,
  date: DATE_FIELDS,
  dateTime: { ...DATE_FIELDS, ...TIME_FIELDS },
};

/** The Unicode blocks from Hebrew to Arabic Extended-A. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff]/;

/** Constructing an Intl.DateTimeFormat takes milliseconds on Android, so instances are reused. */
const formatterCache = new Map();

/**
 * Returns `deviceLocale` with the Gregorian calendar and Latin digits, which `DatePicker` uses.
 * They are set in the locale tag because Hermes on iOS can ignore the equivalent options.
 */
function toGregorianLocale(deviceLocale) {
  const [baseLocale] = deviceLocale.split('-u-');
  return `${baseLocale}-u-ca-gregory-nu-latn`;
}

function createFormatter(style, hasZoneName) {
  const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale;
  const fields = FIELDS_BY_STYLE[style];
  return new Intl.DateTimeFormat(
    toGregorianLocale(deviceLocale),
    hasZoneName ? { ...fields, timeZoneName: 'short' } : fields
  );
}

/**
 * Encloses right-to-left `text` in U+2067 and U+2069. Without this isolate, an English sentence
 * displays the day, the month and the year out of order.
 */
function isolateRightToLeftText(text) {
  return RIGHT_TO_LEFT_PATTERN.test(text) ? `\u2067${text}\u2069` : text;
}

/**
 * Formats `timeMs` in the device's locale and time zone, with the Gregorian calendar.
 *
 * @param style a key of FIELDS_BY_STYLE
 * @param hasZoneName whether the text names the time zone
 */
export function formatDateTime(timeMs, style, hasZoneName = false) {
  // A formatter keeps the time zone of its construction, so `cacheKey` includes the UTC offset.
  const cacheKey = `${style} ${hasZoneName} ${new Date(timeMs).getTimezoneOffset()}`;
  if (!formatterCache.has(cacheKey)) {
    formatterCache.set(cacheKey, createFormatter(style, hasZoneName));
  }
  return isolateRightToLeftText(formatterCache.get(cacheKey).format(timeMs));
}
