import {useEffect} from 'react';
import {useObserved, useStore} from './context';

/** The Calculator's `{history, memory}`, null until read, and the part of the store that changes them. */
export function useCalculatorRecord() {
  const {calculator} = useStore();
  useEffect(() => {
    calculator.load();
  }, [calculator]);
  return [useObserved(calculator.state), calculator];
}
