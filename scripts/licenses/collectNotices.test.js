const { collectNotices } = require('./collectNotices');

const notices = collectNotices([
  { sources: ['/App.js', '/node_modules/@react-native/js-polyfills/console.js'] },
  { sources: ['/node_modules/simple-swizzle/node_modules/is-arrayish/index.js'] },
]);
const findNotice = (name) => notices.find((notice) => notice.name === name);

test('attributes a nested module to the innermost package', () => {
  expect(findNotice('is-arrayish')).toMatchObject({ license: 'MIT' });
});

test.each(['simple-swizzle', 'jest'])('omits %s, which has no module in the bundles', (name) => {
  expect(findNotice(name)).toBeUndefined();
});

test.each([
  ['expo-splash-screen', '650 Industries'],
  ['d3-celestial', 'Olaf Frohn'],
  ['@react-native/js-polyfills', 'Meta Platforms'],
  ['Inter', 'SIL OPEN FONT LICENSE'],
])('the text of %s contains "%s"', (name, expectedText) => {
  expect(findNotice(name).text).toContain(expectedText);
});
