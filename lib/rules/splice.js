// Writes a change into a formula's source, and leaves the rest as the user wrote it.
import {sameExpression} from '../latex';
import {replaced, ungrouped} from './nodes';
import {print} from './subject';

const OPENING = /(\\left)?\(\s*$/;
const CLOSING = /^\s*(\\right)?\)/;
const POSTFIX = /^\s*[!^]/;
const FUNCTION_NAME =
  /\\(?!cdot|times|div|pm|mp)[a-z]+([_^](\w|\{[^}]*\}))*\s*$/;
const PLUS = /\+\s*$/;

const joined = (left, right) =>
  /\\[a-z]+$/i.test(left) && /^[a-z]/i.test(right)
    ? `${left} ${right}`
    : left + right;

/** Ways to write a node between two pieces of source, from the fewest brackets up. */
function spellings(head, replacement, tail) {
  const middle = print(replacement);
  const runsOn = /[\w})]\s*$/.test(head) && /^(\d|\\frac)/.test(middle);
  const isTall = middle.includes('\\frac');
  const isBracketed = OPENING.test(head) && CLOSING.test(tail);
  const mayStandBefore = (text) => !replacement.args || !POSTFIX.test(text);
  // Nothing would show where the argument of sin ½(x+1) ends.
  const isLongArgument =
    middle.includes('(') && FUNCTION_NAME.test(head.replace(OPENING, ''));
  const mayLoseBrackets =
    isBracketed &&
    !isLongArgument &&
    replacement.type !== 'add' &&
    mayStandBefore(tail.replace(CLOSING, ''));
  return [
    mayLoseBrackets && [
      head.replace(OPENING, ''),
      middle,
      tail.replace(CLOSING, ''),
    ],
    runsOn && [`${head}\\cdot`, middle, tail],
    mayStandBefore(tail) && [head, middle, tail],
    [head, isTall ? `\\left(${middle}\\right)` : `(${middle})`, tail],
  ]
    .filter(Boolean)
    .map(([left, text, right]) =>
      [
        text.startsWith('-') ? left.replace(PLUS, '') : left,
        text,
        right,
      ].reduce(joined),
    );
}

// These read correctly, but nobody writes them.
const CLUMSY = /(-|\\cdot|\\times|\\div|\/)\s*-/g;
const clumsinessOf = (latex) => latex.match(CLUMSY)?.length ?? 0;

/** The formula's LaTeX with one node replaced. A spelling counts only if it reads back as intended. */
export function spliced({latex, ast, read}, node, replacement) {
  const intended = ungrouped(replaced(ast, node, replacement));
  const readsRight = (spelling) => {
    const reading = read(spelling).ast;
    return reading !== null && sameExpression(ungrouped(reading), intended);
  };
  const candidates =
    node.start === undefined
      ? []
      : spellings(
          latex.slice(0, node.start),
          ungrouped(replacement),
          latex.slice(node.end),
        );
  return (
    candidates.find(
      (spelling) =>
        clumsinessOf(spelling) <= clumsinessOf(latex) && readsRight(spelling),
    ) ?? print(intended)
  );
}
