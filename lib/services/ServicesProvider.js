import {useEffect, useState} from 'react';
import {createStore} from '../store';
import {ServicesContext, useObserved} from './context';

/** Hands the platform and the store to the screens, once Settings are read. */
export function ServicesProvider({platform, children}) {
  const [services] = useState(() => ({platform, store: createStore(platform)}));
  const {store} = services;
  const settings = useObserved(store.settings);
  const {Backstage, watchForeground} = platform;

  useEffect(() => {
    store.load();
    return store.followTabs();
  }, [store]);

  useEffect(
    () =>
      watchForeground((isInFront) =>
        isInFront ? store.resume() : store.leave(),
      ),
    [watchForeground, store],
  );

  return (
    <ServicesContext value={services}>
      {Backstage && <Backstage />}
      {settings && children}
    </ServicesContext>
  );
}
