import {createContext, useContext, useSyncExternalStore} from 'react';

export const ServicesContext = createContext(null);

export const usePlatform = () => useContext(ServicesContext).platform;

export const useStore = () => useContext(ServicesContext).store;

export const useOnlineService = () => useContext(ServicesContext).online;

export const useObserved = ({subscribe, get}) =>
  useSyncExternalStore(subscribe, get);
