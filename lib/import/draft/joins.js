// Pieces that belong with the one before them. Each rule folds `piece` into
// `last` if it applies, and says whether it did.
import {FORMULA_TAIL} from './lines';

const CAPTION =
  /^(?:Fig(?:\.|ure|ura)|Abb(?:\.|ildung)|Рис(?:\.|унок)|[图図]) ?\d[\d.-]*(?:[.:：]|$)/i;

/** An item that opens with a list shares a line with it: "1. (a) Find…" */
function innerItem(last, piece) {
  const isEmptyItem =
    last.type === 'paragraph' && last.label && last.runs.length === 0;
  if (!isEmptyItem || !piece.label || piece.depth !== last.depth + 1)
    return false;
  // marker writes "- 1." for "1."
  last[last.label === '•' ? 'label' : 'innerLabel'] = piece.label;
  last.runs = piece.runs;
  return true;
}

/** A full stop or a number that was set after a display's closing delimiter. */
function formulaTail(last, {label, runs}) {
  if (
    last.type !== 'formula' ||
    label ||
    runs.length > 1 ||
    runs[0].type !== 'text'
  )
    return false;
  const tail = FORMULA_TAIL.exec(runs[0].text);
  if (!tail || (tail[1] && last.number)) return false;
  last.number ??= tail[1];
  return true;
}

function caption(last, {label, runs}) {
  if (
    last.type !== 'figure' ||
    last.runs.length > 0 ||
    label ||
    !CAPTION.test(runs[0].text)
  )
    return false;
  last.runs = runs;
  return true;
}

const JOINS = [innerItem, formulaTail, caption];

export const joinPieces = (last, piece) =>
  last?.gap === 0 &&
  piece.type === 'paragraph' &&
  piece.runs.length > 0 &&
  JOINS.some((join) => join(last, piece));
