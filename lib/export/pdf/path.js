import {stepsOf} from '../path-data';
import {decimal} from './file';

const OPERATORS = {M: 'm', L: 'l', C: 'c', Z: 'h'};

export const writePath = (d) =>
  stepsOf(d)
    .map(({command, numbers}) =>
      [...numbers.map(decimal), OPERATORS[command]].join(' '),
    )
    .join(' ');
