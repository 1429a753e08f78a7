const { listBundleErrors } = require('./bundleErrors');

const VALID_BUNDLE = {
  bytes: Buffer.from('c61fbc03c103191f', 'hex'),
  sources: ['/App.js', '/node_modules/library/dev/index.js'],
};

test('returns no error for a valid bundle', () => {
  expect(listBundleErrors(VALID_BUNDLE)).toEqual([]);
});

test.each([
  ['/dev/scenario.js', { sources: ['/App.js', '/dev/scenario.js'] }],
  ['lacks /App.js', { sources: ['App.js'] }],
  ['not Hermes bytecode', { bytes: Buffer.from('var bundle;') }],
  ['6000001 bytes', { bytes: Buffer.concat([VALID_BUNDLE.bytes], 6000001) }],
])('returns one error that contains "%s"', (expectedText, changes) => {
  expect(listBundleErrors({ ...VALID_BUNDLE, ...changes })).toEqual([
    expect.stringContaining(expectedText),
  ]);
});
