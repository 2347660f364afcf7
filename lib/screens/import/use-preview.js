import {
  startTransition,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {useWork} from '../../services';
import {Refusal} from '../../work';
import {readPreview, withChange} from './preview';

const TYPING_PAUSE_MS = 150;
const NOTHING_READ = {title: null, rows: [], notes: [], problem: null};

/** The preview that follows a source, with what the user has changed in it. */
export function usePreview({text, isTyped}) {
  const {run, cancel, progress} = useWork();
  const [options, setOptions] = useState({});
  const [reading, setReading] = useState({...NOTHING_READ, text: '', options});
  const [changes, setChanges] = useState(() => new Map());

  const settle = useCallback(
    (outcome) => setReading({...NOTHING_READ, ...outcome, text, options}),
    [text, options],
  );

  useEffect(() => {
    const read = () =>
      run(readPreview(text, options)).then(
        (outcome) => outcome && startTransition(() => settle(outcome)),
        (problem) => settle({problem}),
      );
    const timer = setTimeout(read, isTyped ? TYPING_PAUSE_MS : 0);
    return () => {
      clearTimeout(timer);
      cancel();
    };
  }, [text, isTyped, options, run, cancel, settle]);

  const rows = useMemo(
    () => reading.rows.map((row) => withChange(row, changes.get(row.key))),
    [reading, changes],
  );

  const changeRow = useCallback(
    (key, change) =>
      setChanges((all) => new Map(all).set(key, {...all.get(key), ...change})),
    [],
  );

  return {
    title: reading.title,
    notes: reading.notes,
    problem: reading.problem,
    rows,
    changeRow,
    isChanged: changes.size > 0,
    liftInline: options.liftInline ?? reading.liftInline,
    setLiftInline: (liftInline) => setOptions({liftInline}),
    isReading: reading.text !== text || reading.options !== options,
    progress,
    cancel() {
      cancel();
      settle({problem: new Refusal('common.cancelled')});
    },
    readAgain: () => setOptions({...options}),
  };
}
