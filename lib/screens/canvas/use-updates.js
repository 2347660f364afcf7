import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {hasStaleResults, staleGraphIn, updateResults} from '../../document';
import {usePlatform, useSettings, useStore} from '../../services';
import {toastError} from '../../ui';
import {runInSlices} from '../../work';
import {updateGraphs} from '../graph2d';
import {getSceneUpdate} from '..';

/** What in a document follows from its variables. `update` promises the document with that made true. */
const UPDATES = [
  {
    isStale: hasStaleResults,
    update: (document, {settings, t, signal}) =>
      runInSlices(updateResults(document, {...settings, translate: t}), {
        signal,
      }),
  },
  {
    isStale: (document) => staleGraphIn(document, 'graph3d'),
    update: (document, means) => getSceneUpdate()(document, means),
  },
  {
    isStale: (document) => staleGraphIn(document, 'graph2d'),
    update: updateGraphs,
  },
];

/** Keeps the open document up to date, with no undo step. Gives whether it is at work. */
export function useUpdates({document, edit}) {
  const {t} = useTranslation();
  const store = useStore();
  const platform = usePlatform();
  const [settings] = useSettings();
  const [givenUpOn, setGivenUpOn] = useState(null);
  const due = useMemo(
    () => UPDATES.find(({isStale}) => isStale(document, settings)),
    [document, settings],
  );

  useEffect(() => {
    if (!due) return undefined;
    const running = new AbortController();
    const {signal} = running;
    due.update(document, {settings, store, platform, t, signal}).then(
      (updated) => {
        if (signal.aborted) return;
        edit((current) => (current === document ? updated : current), {
          undoable: false,
        });
      },
      (error) => {
        if (signal.aborted) return;
        setGivenUpOn(document);
        toastError(error);
      },
    );
    return () => running.abort();
  }, [due, document, edit, settings, store, platform, t]);

  return Boolean(due) && givenUpOn !== document;
}
