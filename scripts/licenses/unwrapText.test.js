const { unwrapText } = require('./unwrapText');

test.each([
  ['Permission is\r\n  granted.\n\n\nAs is.\n', 'Permission is granted.\n\nAs is.'],
  ['Copyright (c) 2015 A\nCopyright 2020 B', 'Copyright (c) 2015 A\n\nCopyright 2020 B'],
  ['// Conditions:\n//  * keep\n// this notice', 'Conditions:\n\n* keep this notice'],
  ['# Title\n-----\nText', 'Title\n\nText'],
])('converts %j to %j', (licenseText, expectedText) => {
  expect(unwrapText(licenseText)).toBe(expectedText);
});
