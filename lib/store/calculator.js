import {newId} from '../document';
import {refuseAs} from './failure';
import {createRecord} from './record';

const MOST_ENTRIES = 200;

/** The Calculator's `{history, memory}`. The history has the newest entry first. */
export function createCalculator(storage) {
  const {change, ...record} = createRecord(storage, 'calculator', {
    history: [],
    memory: null,
  });
  const revise = (fieldsOf) =>
    change((stored) => ({...stored, ...fieldsOf(stored)})).catch(
      refuseAs('calculator.notSaved'),
    );

  return {
    ...record,
    add(calculation) {
      const entry = {id: newId(), ...calculation, at: new Date().toISOString()};
      return revise(({history}) => ({
        history: [entry, ...history].slice(0, MOST_ENTRIES),
      }));
    },
    clearHistory: () => revise(() => ({history: []})),
    setMemory: (memory) => revise(() => ({memory})),
  };
}
