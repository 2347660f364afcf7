import {
  build,
  findNode,
  freeSymbols,
  isConstantName,
  substitute,
} from '../expression';
import {readValue} from './arithmetic';
import {isPlain, piecesOf, place} from './pieces';
import {forDisplay} from './trouble';

// A number can't simply take the variable's place in these.
const resistsValues = ({type, name}) =>
  type === 'derivative' || type === 'integral' || name === 'infty';

/** A limit written as 2 or as x=2. */
function readEnd(nodes, context) {
  const pieces = piecesOf(nodes);
  const isNamed = isPlain(pieces[0], 'letter') && pieces[1]?.text === '=';
  const rest = isNamed ? pieces.slice(2) : pieces;
  if (rest.length === 0) throw forDisplay(nodes[0]);
  return {name: isNamed && pieces[0].text, value: readValue(rest, context)};
}

function variableOf(body, ends) {
  const free = freeSymbols(body).filter((name) => !isConstantName(name));
  const named = [...new Set(ends.map(({name}) => name).filter(Boolean))];
  const implied = free.filter(
    (name) => free.length === 1 || /^[txyz]$/.test(name),
  );
  const names = named.length === 0 && ends.length === 2 ? implied : named;
  return names.length === 1 && free.includes(names[0]) ? names[0] : null;
}

/** [F]_a^b is F(b) − F(a), and [F]_{x=a} is F(a). */
export function readEvaluated(bracket, context) {
  const {sub, sup, primes} = bracket.scripts;
  // Each level of nesting would double the expression.
  if (context.isInEvaluation || primes > 0 || bracket.body.length === 0)
    throw forDisplay(bracket);
  context.isInEvaluation = true;
  const body = readValue(bracket.body, context);
  const ends = (sup ? [sup, sub] : [sub]).map((nodes) =>
    readEnd(nodes, context),
  );
  context.isInEvaluation = false;
  // [A]_0^2 is a concentration squared, and (a)_n a rising factorial.
  if (
    body.type === 'symbol' &&
    (bracket.text === '(' || /^[A-Z]/.test(body.name))
  )
    throw forDisplay(bracket);
  const variable = variableOf(body, ends);
  const parts = [body, ...ends.map(({value}) => value)];
  if (!variable || parts.some((part) => findNode(part, resistsValues)))
    throw forDisplay(bracket);
  const values = ends.map(({value}) => substitute(body, {[variable]: value}));
  return place(sup ? build.sub(...values) : {...values[0]}, bracket);
}
