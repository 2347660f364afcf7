import {useEffect, useState} from 'react';
import app from '../../app.json';
import {createStore} from '../store';
import {ServicesContext, useObserved} from './context';
import {OnlineService} from './OnlineService';

/** Hands the platform and the store to the screens, once Settings are read. */
export function ServicesProvider({platform, online, children}) {
  const [services] = useState(() => ({
    platform,
    store: createStore(platform),
    online: online ?? new OnlineService(app.online, platform.connectivity),
  }));
  const {store} = services;
  const settings = useObserved(store.settings);
  const isSavingStuck = useObserved(store.saveProblem) !== null;
  const {Backstage, input, watchForeground} = platform;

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

  // The browser asks before it closes a page whose edits could not be stored.
  useEffect(
    () => (isSavingStuck ? input.listen('unload', () => true) : undefined),
    [input, isSavingStuck],
  );

  return (
    <ServicesContext value={services}>
      {Backstage && <Backstage />}
      {settings && children}
    </ServicesContext>
  );
}
