// The letters of a formula: which can be replaced or solved for, and replacing one.
import {findNode, isCondition, substitute, symbolLatex} from '../latex';
import {statementsIn, unknownsOf} from '../solver';
import {message} from '../work';
import {ungrouped} from './nodes';
import {print, writtenName} from './subject';

/** Likeliest first. The y of y = … is solved for already, and seldom replaced. */
function namesIn(node) {
  const names = unknownsOf(node).filter((name) => !name.startsWith('mathbb:'));
  const isAlone = (name) =>
    node.type === 'relation' && node.args[0].name === name;
  return [...names.filter((name) => !isAlone(name)), ...names.filter(isAlone)];
}

export const lettersOf = ({ast}) =>
  namesIn(ast).map((name) => ({name, latex: symbolLatex(writtenName(name))}));

/** The statements that can be solved for a letter, each `{statement, unknowns}` with its index. */
export const equationsOf = ({ast}) =>
  statementsIn(ast).flatMap((node, statement) => {
    const isEquation = node.type === 'relation' && !isCondition(node);
    const unknowns = isEquation ? namesIn(node).map(writtenName) : [];
    return unknowns.length > 0 ? [{statement, unknowns}] : [];
  });

/** Under d/dx or ∫ dx, replacing x alone would change what is asked. A prime is taken by x. */
const isTakenAlong = (name) => (node) =>
  (node.type === 'derivative' || node.type === 'integral') &&
  node.args.length === 1 &&
  (node.variable ?? 'x') === name;

const refused = (note) => ({status: 'refused', latex: '', notes: [note]});

/** The formula with a value in place of a letter, as an answer: `{status, latex, notes}`. */
export function substituted(subject, name, valueLatex) {
  const {ast: value, error} = subject.read(valueLatex);
  if (error) return refused(error);
  if (value.type === 'relation' || value.type === 'list')
    return refused(message('transform.notExpression'));
  if (findNode(subject.ast, isTakenAlong(name)))
    return refused(message('transform.takenAlong'));
  const latex = print(ungrouped(substitute(subject.ast, {[name]: value})));
  return subject.read(latex).error
    ? refused(message('transform.notReplaceable'))
    : {status: 'ok', latex, notes: []};
}
