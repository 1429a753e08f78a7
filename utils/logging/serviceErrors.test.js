import { addErrorLogging, ignoreLoggedError } from './serviceErrors';

const ERROR = new Error('Injected failure');
const logger = { logError: jest.fn() };
const camera = {
  isGainAvailable: true,
  Preview: () => null,
  addNumbers: (first, second) => first + second,
  rejectCall: () => Promise.reject(ERROR),
  throwError() {
    throw ERROR;
  },
};
const services = addErrorLogging({ camera, logger });

beforeEach(() => logger.logError.mockClear());

test('logs a rejection as "<service>.<method>"', async () => {
  await services.camera.rejectCall().catch(ignoreLoggedError);
  expect(logger.logError.mock.calls).toEqual([['camera.rejectCall', ERROR]]);
});

test('passes a rejection to the caller', async () => {
  await expect(services.camera.rejectCall()).rejects.toBe(ERROR);
});

test('logs a synchronous exception before rethrowing it', () => {
  expect(services.camera.throwError).toThrow(ERROR);
  expect(logger.logError.mock.calls).toEqual([['camera.throwError', ERROR]]);
});

test('returns the result of a synchronous method', () => {
  expect(services.camera.addNumbers(2, 3)).toBe(5);
});

test.each(['Preview', 'isGainAvailable'])('does not wrap the property %s', (propertyName) => {
  expect(services.camera[propertyName]).toBe(camera[propertyName]);
});
