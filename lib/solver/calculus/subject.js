import {resolveNames, unlessRefused} from '../../algebra';
import {findNode, freeSymbols, isConstantName} from '../../latex';
import {Refusal} from '../../work';

const LIKELY_VARIABLES = ['x', 't', 'theta', 'u', 'y', 'z', 's', 'r'];
const NAMES = new Set(['symbol', 'apply', 'derivative', 'integral']);

export const lettersOf = (node) =>
  freeSymbols(node).filter((name) => !isConstantName(name));

/** A name for a variable while it is worked on, so that a current i isn't the imaginary unit. */
export const plainName = (name) =>
  isConstantName(name) ? `${name}_variable` : name;

const withoutUnit = (node) => (node.type === 'unit' ? node.args[0] : node);

export const holds = (node, type) =>
  findNode(node, (part) => part.type === type) !== null;

/**
 * The `body` that a statement offers to calculus, and its `name` if it has one,
 * as in f(x)=x² or y=x². Null for an equation such as x²+y²=1.
 */
export function subjectOf(statement) {
  if (statement.type !== 'relation')
    return {body: withoutUnit(statement), name: null};
  const {args, operators} = statement;
  const [name] = args;
  const exactSides = operators.findIndex((sign) => sign !== '=');
  const body = withoutUnit(args.at(exactSides));
  const named = name.type === 'derivative' ? name.args[0] : name;
  const isCircular =
    named.type !== 'call' &&
    named.name &&
    findNode(body, (part) => part.name === named.name);
  const isAtPoint =
    name.type === 'apply' && name.args.some(({type}) => type !== 'symbol');
  return NAMES.has(name.type) && body !== name && !isCircular && !isAtPoint
    ? {body, name}
    : null;
}

/** The letters that could be the variable, likeliest first. */
export function variablesOf({body, name}) {
  if (name?.type === 'apply') return lettersOf(name);
  if (name?.variable) return [name.variable];
  const letters = lettersOf(body);
  const likely = LIKELY_VARIABLES.filter((letter) => letters.includes(letter));
  return letters.length > 0
    ? [...new Set([...likely, ...letters])]
    : [name?.name === 'x' ? 't' : 'x'];
}

/** A statement's subject, with the user's own functions written out in its `expression`. */
export function readSubject(statement, definitionOf) {
  const subject = subjectOf(statement);
  if (!subject) throw new Refusal('calculus.notFunction');
  const {body} = subject;
  const resolved =
    holds(body, 'apply') &&
    unlessRefused(() => resolveNames(body, definitionOf, freeSymbols(body)));
  return {...subject, expression: resolved ? resolved.expression : body};
}
