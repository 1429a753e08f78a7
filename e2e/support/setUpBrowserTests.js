const { closeBrowser } = require('./browser');
const { pageErrors, releasePages } = require('./pagePool');

afterEach(async () => {
  await releasePages();
  expect(pageErrors.splice(0)).toEqual([]);
});
afterAll(closeBrowser);
