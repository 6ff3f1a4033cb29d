import { createContext, useContext } from 'react';

const ServicesContext = createContext(null);

/** The services that the entry point handed to the app. */
const useServices = () => useContext(ServicesContext);

export { ServicesContext, useServices };
