import dayjs from 'dayjs';
import {createContext, useContext} from 'react';

/** Holds the Services of core/ports/services.js. */
export const ServicesProvider = createContext(null);

export function useServices() {
    return useContext(ServicesProvider);
}

export function getTimestamp() {
    return dayjs().toISOString();
}
