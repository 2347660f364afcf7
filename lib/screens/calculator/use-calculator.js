import {useEffect, useRef, useState} from 'react';
import {useCalculatorRecord, useSettings, useWork} from '../../services';
import {ANSWER, calculate, memorySum, operandOf} from '../../solver';
import {toastError, useMathEditor} from '../../ui';

const NOTHING_STORED = {history: [], memory: null};

// Any other problem may only mean that the typing isn't finished.
const TOLD_WHILE_TYPING = new Set(['undefined', 'overflow']);

function useLiveOutcome(latex, {last, angleUnit, decimals}) {
  const {run} = useWork();
  const [live, setLive] = useState(null);
  useEffect(() => {
    run(calculate(latex, {last, angleUnit, decimals})).then(
      (outcome) => outcome && setLive({...outcome, latex}),
      toastError,
    );
  }, [run, latex, last, angleUnit, decimals]);
  const isTold = live?.calculation || TOLD_WHILE_TYPING.has(live?.status);
  return isTold && live.latex === latex ? live : null;
}

/** The Calculator's state, and `press(key)` for the keys of keypad-rows.js. */
export function useCalculator() {
  const [{angleUnit, decimals}] = useSettings();
  const [stored, record] = useCalculatorRecord();
  const {history, memory} = stored ?? NOTHING_STORED;
  const work = useWork();
  // `submitted` is the outcome of the = key, which stands until the next edit.
  const [{latex, submitted}, setLine] = useState({latex: ''});
  const editor = useMathEditor(latex, (next) => setLine({latex: next}));
  const setting = {last: history[0], angleUnit, decimals};
  const live = useLiveOutcome(latex, setting);
  // The editor's state after =. The next key may come before the screen is drawn again.
  const answered = useRef(null);

  async function submit() {
    const input = editor.state().latex;
    const last = record.state.get()?.history[0];
    if (!input) return last;
    const outcome = await work.run(calculate(input, {...setting, last}));
    if (!outcome) return undefined;
    const {calculation} = outcome;
    if (calculation) record.add(calculation).catch(toastError);
    if (editor.state().latex === input) {
      if (calculation) editor.run('setLatex', '');
      answered.current = calculation && editor.state();
      setLine({latex: editor.state().latex, submitted: outcome});
    }
    return calculation;
  }

  async function changeMemory(sign) {
    const calculation = await submit();
    if (!calculation) return;
    const sum = memorySum({memory, sign, calculation, angleUnit});
    const outcome = await work.run(calculate(sum, setting));
    if (outcome?.problem) setLine((line) => ({...line, submitted: outcome}));
    else if (outcome) await record.setMemory(outcome.calculation);
  }

  const actions = {
    submit,
    addToMemory: () => changeMemory('+'),
    takeFromMemory: () => changeMemory('-'),
    clearMemory: () => record.setMemory(null),
    recallMemory: async () =>
      editor.run('insertValue', operandOf(memory, angleUnit)),
    async clear() {
      work.cancel();
      setLine({latex: ''});
    },
  };

  function continueFromAnswer() {
    if (answered.current?.root === editor.state().root)
      editor.run('insert', ANSWER);
  }

  function press({action, command, continues}) {
    if (continues) continueFromAnswer();
    if (command) editor.run(...command);
    else actions[action]().catch(toastError);
  }

  return {
    editor,
    history,
    memory,
    work,
    isLoaded: stored !== null,
    outcome: submitted ?? live,
    continueFromAnswer,
    press,
  };
}
