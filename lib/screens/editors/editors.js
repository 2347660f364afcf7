import {FormulaEditor} from './formula/FormulaEditor';
import {TextEditor} from './text/TextEditor';

/**
 * The editor of each kind of item. A draft has the fields of `blank`, and is
 * empty when its `content` field is. `Body` gets {draft, target, error,
 * onChange(fields), onSave(derivedItem)}.
 */
export const EDITORS = {
  formula: {
    title: 'canvas.formula',
    blank: {latex: '', lastResult: null},
    content: 'latex',
    Body: FormulaEditor,
  },
  text: {
    title: 'canvas.text',
    blank: {markdown: '', fontSize: 16},
    content: 'markdown',
    Body: TextEditor,
  },
};

export const hasEditor = (kind) => kind in EDITORS;
