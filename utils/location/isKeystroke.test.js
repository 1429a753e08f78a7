import { isKeystroke } from './isKeystroke';

test.each([
  ['', '5', true],
  ['51.5, -0', '51.5, -0.', true],
  ['51.5, 0.1', '51.5, -0.1', true],
  ['51.5, -0.12', '51.5, -0.1', true],
  ['', '51.5, -0.1', false],
  ['51.507351', '48.9, 2.35', false],
])('isKeystroke(%j, %j) is %p', (previousText, text, expected) => {
  expect(isKeystroke(previousText, text)).toBe(expected);
});
