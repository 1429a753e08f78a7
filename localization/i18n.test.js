import { i18n } from './i18n';

test.each([
  ['05:10', 'Passing over since 05:10.'],
  ['05:10 a. m.', 'Passing over since 05:10 a. m.'],
  ['wow.. nice...', 'Passing over since wow.. nice...'],
])('a sentence that ends with the value "%s" reads "%s"', (start, expected) => {
  expect(i18n.t('highlights:pass.now', { start })).toBe(expected);
});
