import { logger, logUnhandledRejections } from './logger';

const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

beforeEach(() => consoleError.mockClear());

test('writes the tag, the operation name and the redacted error to console.error', () => {
  logger.logError('forecastSource.get', 'GET /compact?lat=51.5: status 503');
  expect(consoleError.mock.calls).toEqual([
    ['[Upyonder] forecastSource.get: GET /compact?lat=#: status 503'],
  ]);
});

test('logs a rejection that the Hermes tracker reports as unhandled', () => {
  globalThis.HermesInternal = {
    enablePromiseRejectionTracker: ({ onUnhandled }) => onUnhandled(0, 'Could not load data'),
  };
  logUnhandledRejections();
  expect(consoleError.mock.calls).toEqual([['[Upyonder] unhandledRejection: Could not load data']]);
});
