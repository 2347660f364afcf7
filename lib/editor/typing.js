// A typed state has `run`: the characters since the caret last moved, each with
// the state that it was typed in, which a shortcut goes back to.
import {standardLatex} from '../latex';
import {closeBracket, openBracket, typeBar} from './brackets';
import {insert, insertAround, openScript} from './building';
import {moveOut} from './moving';
import {atomAfter, isEmpty, sourceOf, spanOf, spanOfRow} from './places';
import {confirmRaw, continueRaw, showRaw} from './raw-typing';
import {LONGEST_SHORTCUT, SHORTCUTS} from './shortcuts';
import {isRelation} from './signs';
import {replace} from './state';

const SPELLINGS = {
  '*': '\\cdot',
  '~': '\\sim',
  '"': "''",
  '#': '\\#',
  '&': '\\&',
  $: '\\$',
};

const isInEmptyScript = ({caret: {row}}) =>
  isEmpty(row) && row.owner?.node.type === 'scripts';

const BUILDERS = {
  ' ': moveOut,
  '/': (state) => insertAround(state, '\\frac{#}{}'),
  '^': (state) => openScript(state, '^'),
  _: (state) => openScript(state, '_'),
  '(': (state) => openBracket(state, '('),
  '[': (state) => openBracket(state, '['),
  '{': (state) =>
    isInEmptyScript(state) ? showRaw(state, '{') : openBracket(state, '\\{'),
  ')': (state) => closeBracket(state, ')'),
  ']': (state) => closeBracket(state, ']'),
  '}': (state) => closeBracket(state, '\\}'),
  '|': typeBar,
  '\\': (state) => showRaw(state, '\\'),
};

const AFTER_NUMBER = new Set([...'+-*/(_', '\\pm', '\\times', '\\div']);
const LEFT_BY_RELATION = new Set(['scripts', 'fraction', 'root']);

/** Whether a sign belongs after the row that is being typed, as in x^2-5x or 1/2=0.5. */
function leavesRow(state, sign) {
  const {row} = state.caret;
  if (!row.owner || atomAfter(state.caret) || isEmpty(row)) return false;
  if (isRelation(sign)) return LEFT_BY_RELATION.has(row.owner.kind);
  if (sign === '^') {
    return row.role === 'below' && row.owner.node.type === 'scripts';
  }
  if (row.owner.kind !== 'scripts' || !AFTER_NUMBER.has(sign)) return false;
  const script = sourceOf(state, spanOfRow(row));
  const opensRoot =
    sign === '/' && row.role === 'above' && /^-?1$/.test(script);
  return /^-?[\d.]+$/.test(script) && !opensRoot;
}

function write(state, sign, isFlowing) {
  if (isFlowing && leavesRow(state, sign)) {
    return write(moveOut(state), sign, isRelation(sign));
  }
  return (
    BUILDERS[sign]?.(state) ??
    replace(state, spanOf(state), SPELLINGS[sign] ?? standardLatex(sign))
  );
}

/** Enters one character or named sign, which takes no part in a shortcut. */
export const enter = (state, sign) => ({
  ...write(state, sign, Boolean(state.run)),
  run: [],
});

const isInWords = ({caret}) => caret.row.owner?.name === '\\mathrm';

const wordOf = (run) => run.map(({text}) => text).join('');

/** Types one character. The longest shortcut that it completes takes effect. */
export function type(state, character) {
  if (state.raw) {
    return continueRaw(state, character) ?? type(confirmRaw(state), character);
  }
  const {run: earlier, ...base} = state;
  const isFlowing = Boolean(earlier);
  const run = [...(earlier ?? []), {text: character, base, isFlowing}].slice(
    -LONGEST_SHORTCUT,
  );
  const at = isInWords(state)
    ? -1
    : run.findIndex((_, from) => SHORTCUTS.has(wordOf(run.slice(from))));
  if (at < 0) return {...write(base, character, isFlowing), run};

  const first = {...run[at], text: wordOf(run.slice(at))};
  const latex = SHORTCUTS.get(first.text);
  const next = latex.includes('{')
    ? insert(first.base, latex.replace('{}', '{#}'))
    : write(first.base, latex, first.isFlowing);
  return {...next, run: [...run.slice(0, at), first]};
}
