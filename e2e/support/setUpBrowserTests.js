const { closeBrowser, closePages } = require('./browser');
const { pageErrors } = require('./openApp');

afterEach(async () => {
  await closePages();
  expect(pageErrors.splice(0)).toEqual([]);
});
afterAll(closeBrowser);
