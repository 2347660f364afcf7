import {FormulaEditor} from './formula/FormulaEditor';
import {ImageEditor} from './image/ImageEditor';
import {TextEditor} from './text/TextEditor';

/**
 * The editor of each kind of item. A draft has the fields of `blank`, and is
 * empty when its `content` field is. `Body` gets {draft, target, session,
 * error, onChange(fields), onSave(derivedItem)}.
 */
export const EDITORS = {
  formula: {
    title: 'canvas.formula',
    blank: {latex: '', lastResult: null},
    content: 'latex',
    Body: FormulaEditor,
  },
  image: {
    title: 'drawing.image',
    blank: {
      localUri: '',
      widthPx: 0,
      heightPx: 0,
      mime: '',
      orientation: 1,
      caption: '',
    },
    content: 'localUri',
    Body: ImageEditor,
  },
  text: {
    title: 'canvas.text',
    blank: {markdown: '', fontSize: 16},
    content: 'markdown',
    Body: TextEditor,
  },
};

export const hasEditor = (kind) => kind in EDITORS;
