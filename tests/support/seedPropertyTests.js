// The factory runs on the first import, so a file without property tests does not load fast-check.
jest.mock('fast-check', () => {
  const fastCheck = jest.requireActual('fast-check');
  fastCheck.configureGlobal({ seed: 20270107 });
  return fastCheck;
});
