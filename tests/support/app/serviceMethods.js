/** Returns "<service>.<method>" for every method of `services`. */
export function listServiceMethods(services) {
  return Object.entries(services).flatMap(([serviceName, service]) =>
    Object.keys(service)
      .filter((key) => typeof service[key] === 'function')
      .map((methodName) => `${serviceName}.${methodName}`)
  );
}

/** Makes the method at `methodPath`, "<service>.<method>", reject. Returns its spy. */
export function failServiceMethod(services, methodPath) {
  const [serviceName, methodName] = methodPath.split('.');
  return jest
    .spyOn(services[serviceName], methodName)
    .mockRejectedValue(new Error(`Injected failure of ${methodPath}`));
}
