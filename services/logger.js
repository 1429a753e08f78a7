import { formatError } from '../utils/logging/formatError';

/**
 * Writes to the device's system log (logcat or os_log), in release builds too. The app stores and
 * sends no log. `operationName` must not contain user data, because only `error` is redacted.
 */
export const logger = {
  logError(operationName, error) {
    console.error(`[Upyonder] ${operationName}: ${formatError(error)}`);
  },
};

/**
 * Passes each unhandled promise rejection to `logger`, such as that of a Skia asset that fails to
 * load. React Native enables the Hermes rejection tracker only in development builds.
 */
export function logUnhandledRejections() {
  globalThis.HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => logger.logError('unhandledRejection', error),
  });
}
