/** A method's name starts in lower case. A component's name, such as `Preview`, does not. */
const METHOD_NAME_PATTERN = /^[a-z]/;

function wrapMethod(service, methodName, logError) {
  function logAndRethrow(error) {
    logError(error);
    throw error;
  }

  return function callMethod(...args) {
    try {
      const result = service[methodName](...args);
      return typeof result?.catch === 'function' ? result.catch(logAndRethrow) : result;
    } catch (error) {
      return logAndRethrow(error);
    }
  };
}

function wrapService(serviceName, service, logger) {
  const wrappedService = { ...service };
  for (const [propertyName, value] of Object.entries(service)) {
    if (typeof value === 'function' && METHOD_NAME_PATTERN.test(propertyName)) {
      const logError = (error) => logger.logError(`${serviceName}.${propertyName}`, error);
      wrappedService[propertyName] = wrapMethod(service, propertyName, logError);
    }
  }
  return wrappedService;
}

/**
 * Returns a copy of `services` in which a method that throws or rejects first passes the error to
 * `services.logger`, with the operation name "<service>.<method>". The caller still receives it.
 */
export function addErrorLogging({ logger, ...services }) {
  const wrappedServices = { logger };
  for (const [serviceName, service] of Object.entries(services)) {
    wrappedServices[serviceName] = wrapService(serviceName, service, logger);
  }
  return wrappedServices;
}

/** Rejection handler for an error that `addErrorLogging` has logged and that needs no message. */
export function ignoreLoggedError() {}
