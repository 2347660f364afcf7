import {useEffect, useEffectEvent, useState} from 'react';
import {checkSize, readFile} from '../../import';
import {useDrop, usePaste, usePlatform} from '../../services';
import {confirmDiscard} from '../../ui';
import {Refusal} from '../../work';
import {takeHandedSource} from './open-import';

const NO_SOURCE = {text: '', title: null, isTyped: false};

async function sourceOfFile({name, size, readBytes}) {
  checkSize(size ?? 0);
  return readFile({name, bytes: await readBytes()});
}

/** The text to import, and the ways in which it can arrive. */
export function useSource({onArrival}) {
  const platform = usePlatform();
  const [source, setSource] = useState(NO_SOURCE);
  const [problem, setProblem] = useState(null);

  async function accept({text, file}) {
    if (!text && !file) return;
    const arrived = file ? await sourceOfFile(file) : {text};
    if (source.isTyped && !(await confirmDiscard())) return;
    setSource({...NO_SOURCE, ...arrived});
    setProblem(null);
    onArrival();
  }

  const receive = (arriving) =>
    Promise.resolve(arriving).then(accept).catch(setProblem);

  async function readClipboard() {
    const text = await platform.clipboard.read();
    if (!text.trim()) throw new Refusal('importScreen.emptyClipboard');
    return {text};
  }

  const receiveHanded = useEffectEvent(() => receive(takeHandedSource()));
  useEffect(() => {
    receiveHanded();
  }, []);

  useDrop((file) => receive({file}));
  usePaste(({text, inField}) => {
    if (!inField) receive({text});
    return !inField;
  });

  return {
    ...source,
    problem,
    dismissProblem: () => setProblem(null),
    type(text) {
      setSource(text ? {...source, text, isTyped: true} : NO_SOURCE);
      setProblem(null);
    },
    paste: () => receive(readClipboard()),
    pickFile: () => receive(platform.pickTextFile().then((file) => ({file}))),
  };
}
