import {message} from '../../work';
import {normalise} from '../normalise';
import {withFormulaOpened} from './cut-start';
import {withLostBackslashes, withoutEscapes} from './escapes';
import {withoutRenderedCopies} from './rendered-copies';

// Anything longer is a file, which no clipboard has damaged.
const LONGEST_PASTE = 20000;

// The heading of a chat app's code box is selected along with the code.
const CODE_BOX = /^(?:latex|tex|math|markdown)\n+Copy(?: code|\n?Edit)?\n/gim;
const withoutCodeBoxes = (text) => text.replace(CODE_BOX, '');

/** In order, each with the note that says when it changed something. */
const MENDS = [
  [withoutEscapes, 'importing.unescaped'],
  [withLostBackslashes, 'repairs.lostBackslash'],
  [normalise],
  [withoutCodeBoxes],
  [withoutRenderedCopies, 'importing.renderedCopies'],
  [withFormulaOpened, 'importing.cutStart'],
];

/** Undoes what copying did to a whole paste. Gives `{text, notes}`. */
export function mendPaste(pasted) {
  let text = pasted;
  const notes = [];
  if (text.length > LONGEST_PASTE) return {text, notes};
  for (const [mend, code] of MENDS) {
    const mended = mend(text);
    if (code && mended !== text) notes.push(message(code));
    text = mended;
  }
  return {text, notes};
}
