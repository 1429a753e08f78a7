import { logger } from './logger';

test('writes the tag, the operation name and the redacted error to console.error', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  logger.logError('forecastSource.get', 'GET /compact?lat=51.5: status 503');
  expect(consoleError.mock.calls).toEqual([
    ['[Upyonder] forecastSource.get: GET /compact?lat=#: status 503'],
  ]);
});
