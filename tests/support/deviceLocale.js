const { DateTimeFormat } = Intl;

/** Makes `deviceLocale` the default locale of every `Intl.DateTimeFormat` constructed later. */
export function setDeviceLocale(deviceLocale) {
  Intl.DateTimeFormat = function createFormatter(locale = deviceLocale, options) {
    return new DateTimeFormat(locale, options);
  };
}
