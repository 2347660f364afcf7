// LaTeX typed into the field. From its backslash until it is whole, the state has
// `raw: {base, text}`, and the formula holds the text with its braces closed.
import {childrenOf, parseSyntax} from '../latex';
import {moveOut} from './moving';
import {spanOf} from './places';
import {fill, moveTo, replace} from './state';

const ENDS_IN_NAME = /(?:^|[^\\])(?:\\\\)*\\[a-zA-Z]*$/;
const CLOSERS = {'{': '}', '[': ']'};

function endingOf({type, open, close, name, right, finish}) {
  if (type === 'missing') return '{}';
  if (type === 'fence') return right ? '' : '\\right.';
  if (type === 'environment') return finish ? '' : `\\end{${name}}`;
  return close === '' ? (CLOSERS[open] ?? '') : '';
}

/** What would close all that a node leaves open, with a slot for each missing argument. */
const completionOf = (node) =>
  childrenOf(node).map(completionOf).join('') + endingOf(node);

const restOf = (text) =>
  text === '\\' ? 'backslash' : completionOf(parseSyntax(text));

export const showRaw = (base, text) =>
  text
    ? {...replace(base, spanOf(base), text, restOf(text)), raw: {base, text}}
    : moveTo(base, base.caret);

export function confirmRaw(state) {
  if (!state.raw) return state;
  const {base, text} = state.raw;
  if (text === '\\') return replace(base, spanOf(base), '\\ ');
  const whole = text + restOf(text);
  // The slot that these braces were typed in has its own.
  return text[0] === '{'
    ? moveOut(replace(base, spanOf(base), whole.slice(1, -1)))
    : fill(base, spanOf(base), whole);
}

/** The state after one more character, or null if that is no part of the LaTeX. */
export function continueRaw(state, character) {
  const {base, text} = state.raw;
  const rest = restOf(text);
  const lacksOnlySlots = /^(?:\{\})*$/.test(rest);
  if (character === ' ' && lacksOnlySlots) return confirmRaw(state);
  if (rest === '' && !/[a-zA-Z]/.test(character)) return null;
  const longer = text + character;
  const next = showRaw(base, longer);
  return restOf(longer) === '' && !ENDS_IN_NAME.test(longer)
    ? confirmRaw(next)
    : next;
}
