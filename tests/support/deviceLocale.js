const NativeDateTimeFormat = Intl.DateTimeFormat;

/** Makes `deviceLocale` the default locale of every later `Intl.DateTimeFormat`. */
export function mockDeviceLocale(deviceLocale) {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new NativeDateTimeFormat(locale ?? deviceLocale, options)
    );
}
