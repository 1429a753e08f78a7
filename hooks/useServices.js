import { createContext, useContext, useMemo } from 'react';

import { addErrorLogging } from '../utils/logging/serviceErrors';

const ServicesContext = createContext(null);

/** Provides `services`, wrapped so that every method that throws or rejects is logged. */
export function ServicesProvider({ services, children }) {
  const wrappedServices = useMemo(() => addErrorLogging(services), [services]);
  return <ServicesContext value={wrappedServices}>{children}</ServicesContext>;
}

/** Returns the services that the entry point passed to `App`. */
export function useServices() {
  return useContext(ServicesContext);
}
