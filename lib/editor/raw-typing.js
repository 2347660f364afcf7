// LaTeX typed into the field. From its backslash until it is whole it stands in
// the formula as typed, and the state has `raw: {base, text}`.
import {parseSyntax, walkSyntax} from '../latex';
import {moveOut} from './moving';
import {spanOf} from './places';
import {fill, moveTo, replace} from './state';

const ENDS_IN_NAME = /(?:^|[^\\])(?:\\\\)*\\[a-zA-Z]*$/;

/** What some LaTeX still lacks: its missing arguments, and whether anything is left open. */
function lackOf(text) {
  const lack = {missing: 0, isOpen: false};
  walkSyntax(parseSyntax(text), (node) => {
    lack.missing += Number(node.type === 'missing');
    lack.isOpen ||=
      node.finish === null || (node.close === '' && node.open !== '');
  });
  return lack;
}

function isWhole(text) {
  const {missing, isOpen} = lackOf(text);
  return missing === 0 && !isOpen;
}

export const showRaw = (base, text) =>
  text
    ? {
        ...replace(base, spanOf(base), text, text === '\\' ? 'backslash' : ''),
        raw: {base, text},
      }
    : moveTo(base, base.caret);

/** Takes the typed LaTeX as finished, with a slot for each argument that it lacks. */
export function confirmRaw(state) {
  if (!state.raw) return state;
  const {base, text} = state.raw;
  if (text === '\\') return replace(base, spanOf(base), '\\ ');
  // The slot that these braces were typed in has its own.
  if (text[0] === '{' && isWhole(text)) {
    return moveOut(replace(base, spanOf(base), text.slice(1, -1)));
  }
  return fill(base, spanOf(base), text + '{}'.repeat(lackOf(text).missing));
}

/** The state after one more character, or null if that is no part of the LaTeX. */
export function continueRaw(state, character) {
  const {base, text} = state.raw;
  const longer = text + character;
  if (character === ' ' && !lackOf(text).isOpen) return confirmRaw(state);
  if (text !== '\\' && isWhole(text) && !/[a-zA-Z]/.test(character))
    return null;
  const next = showRaw(base, longer);
  return isWhole(longer) && !ENDS_IN_NAME.test(longer)
    ? confirmRaw(next)
    : next;
}
