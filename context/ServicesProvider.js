import { createContext, use } from 'react';

const ServicesContext = createContext(null);

/** Returns `{ calendar, feedback, locale, sensors, storage, system }`. */
export function useServices() {
  return use(ServicesContext);
}

export default function ServicesProvider({ services, children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}
