export {runCommand, startEditing} from './commands';
export {geometryOf} from './geometry';
export {commandOfKey} from './hardware-keys';
export {
  hasSelection,
  selectedLatex,
  selectedRange,
  spanOf,
  spanOfRow,
} from './places';
export {cellAround} from './tables';
