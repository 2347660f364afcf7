import {freeSymbols, isConstantName} from '../expression';
import {hasKind, isPlain, isRoundBracket} from './pieces';

export const isDeclaredFunction = (name, context) =>
  context.functions.includes(name) || /^f(_|$)/.test(name);

const hasLetter = (pieces, name) =>
  pieces.some(({kind, text}) => kind === 'letter' && text === name);

const isLoneLetter = ([first, second]) =>
  !second && first?.kind === 'letter' && !first.scripts?.sup;

const isSignedNumber = (pieces) =>
  pieces.at(-1)?.kind === 'number' &&
  pieces.length === (pieces[0].kind === 'sign' ? 2 : 1);

/** A product would need no brackets around these. */
const isLoneArgument = (pieces) =>
  isLoneLetter(pieces) || isSignedNumber(pieces);

/** Whether two factors, the second read from `piece`, are really (f+g)(2) or fg(2). */
export function combinesFunctions(before, factor, piece, context) {
  if (factor.type === 'apply')
    return (
      /^(fg|gf)$/.test(before.name + factor.name) &&
      before.type === 'symbol' &&
      !context.variables.includes(before.name)
    );
  if (!isRoundBracket(piece) || !isLoneArgument(piece.body)) return false;
  const names = before.args ? freeSymbols(before) : [];
  return (
    names.length > 1 &&
    names.every(
      (name) => /^[fgh]$/.test(name) && !context.variables.includes(name),
    )
  );
}

/** Whether a letter and its bracket are a whole side, as in v(t)=…. */
export const isBeingDefined = ({pieces, context}) =>
  context.depth === 1 &&
  pieces.length === 2 &&
  isLoneLetter(pieces[1].body) &&
  !context.variables.includes(pieces[1].body[0].text);

// The first row that applies decides. With none, the letter multiplies.
const RULES = [
  {isCall: false, when: ({name}) => name === 'pi'},
  {
    // x(x+1)
    isCall: false,
    when: ({name, body}) =>
      hasLetter(body, name) &&
      !hasKind(body, 'bracket') &&
      !hasKind(body, 'separator'),
  },
  {
    isCall: true,
    when: ({scripts, cursor}) => !scripts?.sup && isBeingDefined(cursor),
  },
  {isCall: true, when: ({name, context}) => context.functions.includes(name)},
  {
    // v(2) and v(t), where v is 3t²
    isCall: true,
    when: ({name, scripts, body, context}) =>
      !scripts?.sup && isLoneArgument(body) && context.varies?.(name),
  },
  {
    isCall: false,
    when: ({name, context}) =>
      context.variables.includes(name) || context.indices.includes(name),
  },
  {
    isCall: true,
    when: ({name, context}) =>
      isDeclaredFunction(name, context) || name === 'Gamma',
  },
  {
    // v^2(t)
    isCall: true,
    when: ({name, scripts, body, bracket}) =>
      scripts?.sup &&
      name !== 'e' &&
      isLoneLetter(body) &&
      isPlain(bracket, 'bracket'),
  },
  {isCall: false, when: ({scripts}) => scripts?.sup},
  {
    // v(t), u(x,y) and P(X=1)
    isCall: true,
    when: ({body, context}) =>
      isLoneLetter(body) ||
      hasKind(body, 'relation') ||
      (hasKind(body, 'separator') && !context.hasDecimalCommas),
  },
  {
    // g(x+1), but not the gravity of mg(h-1)
    isCall: true,
    when: ({name, scripts, body}) =>
      /^[gh](_|$)/.test(name) &&
      (scripts?.primes ||
        hasLetter(body, 'x') ||
        !hasKind(body.slice(1), 'sign')),
  },
  {
    // x[n-1], a sample of a signal
    isCall: true,
    when: ({bracket, body}) =>
      bracket.text === '[' && body.length <= 3 && /^[nk]$/.test(body[0]?.text),
  },
  {
    // y(0), but not a(2)^2, where a number took a letter's place
    isCall: true,
    when: ({name, bracket, body}) =>
      isSignedNumber(body) &&
      !bracket.scripts &&
      !isConstantName(name) &&
      name !== 'j',
  },
];

/** Decides between f(x+1), a call, and a(x+1), a product, for the letter just read. */
export function isCall(name, {scripts}, cursor) {
  const bracket = cursor.pieces[cursor.at];
  if (bracket?.kind !== 'bracket') return false;
  const {body, text, close} = bracket;
  if ((text !== '(' && text !== '[') || close !== text) return false;
  const facts = {name, scripts, bracket, body, cursor, context: cursor.context};
  return RULES.find(({when}) => when(facts))?.isCall ?? false;
}
