import {exactValue, solveLinear} from '../../algebra';
import {
  build,
  findNode,
  freeSymbols,
  holdsMatrix,
  symbolLatex,
} from '../../latex';
import {Complex} from '../../numbers';
import {Refusal, message} from '../../work';
import {statementsIn} from '../statements';
import {isAngleIn, withAngleUnit} from './degrees';
import {isEquation, sidesOf} from './equations';
import {
  isUsualUnknown,
  likeliestFirst,
  plainLetters,
  runOnLetters,
  unknownsOf,
} from './letters';
import {isPlainUnknown, unitIn} from './units';
import {listed, writerFor} from './writing';

const LARGEST = 10;
const MOST_ON_A_LINE = 4;

/** Each equation as what must be zero. A chain a = b = c is two of them. */
const gapsIn = (ast) =>
  statementsIn(ast).flatMap((statement) => {
    if (!isEquation(statement) || ast.joiner)
      throw new Refusal('solving.notEquation_system');
    const sides = sidesOf(statement);
    return sides.slice(1).map((side, at) => build.sub(sides[at], side));
  });

/** In ax + by = c, x - y = 1 these are x and y.  */
function likelyUnknowns(ast, count) {
  const letters = unknownsOf(ast);
  const usual = letters.filter(isUsualUnknown);
  if (usual.length >= count) return usual;
  return likeliestFirst([...letters, ...runOnLetters(ast)]);
}

const RESTRICTED_PARTS = {
  div: ({args}) => args[1],
  pow: ({args}) => !Number.isInteger(args[1].value) && args[0],
  call: (node) => !holdsMatrix(node) && node,
};

/** x²/x and (√x)² reduce to x, but don't allow every value of it. */
function restricts(node, unknowns) {
  const part = RESTRICTED_PARTS[node.type]?.(node);
  return (
    Boolean(part) && freeSymbols(part).some((name) => unknowns.includes(name))
  );
}

/** The unit of every unknown, if all the equations have the same one. */
function sharedUnit(ast) {
  const [unit, ...others] = new Set(statementsIn(ast).map(unitIn));
  return unit && others.length === 0 && unknownsOf(ast).every(isPlainUnknown)
    ? unit
    : null;
}

function noUniqueSolution(rank, solutions, latex) {
  const reason = message(
    solutions === 'none'
      ? 'solving.noUniqueSolution_none'
      : 'solving.noUniqueSolution_infinite',
    {rank},
  );
  return {
    status: 'no-unique-solution',
    rank,
    solutions,
    latex,
    message: reason,
    notes: [reason],
  };
}

const together = (lines) =>
  lines.length <= MOST_ON_A_LINE
    ? listed(lines)
    : `\\begin{cases}${lines.join('\\\\ ')}\\end{cases}`;

function* solveFor(unknowns, ast, options) {
  const gaps = gapsIn(ast);
  const letters = plainLetters(options, unknowns);
  const forms = [];
  for (const gap of gaps)
    forms.push(
      ...[yield* exactValue(letters.hide(gap), options.budget)].flat(2),
    );
  if (unknowns.length === 0) throw new Refusal('solving.noUnknown');
  if (Math.max(unknowns.length, forms.length) > LARGEST)
    throw new Refusal('solving.tooLarge', {largest: LARGEST});
  if (findNode(ast, (node) => restricts(node, unknowns)))
    throw new Refusal('solving.notLinear');
  yield;
  const names = unknowns.map(letters.nameOf);
  const {rank, values, divisor} = yield* solveLinear(
    forms,
    names,
    options.budget,
  );
  if (!values) {
    const written = unknowns.map(symbolLatex).join(',');
    return noUniqueSolution(
      rank,
      'none',
      `${unknowns.length > 1 ? `(${written})` : written}\\in\\varnothing`,
    );
  }

  const unit = sharedUnit(ast);
  const isAngle = unknowns.every((name) => isAngleIn(ast, name));
  const writer = writerFor(ast, {...options, unit, isAngle}, letters);
  const solved = values.map((entry) => ({
    ...entry,
    name: unknowns[names.indexOf(entry.name)],
  }));
  const free = unknowns.filter(
    (unknown) => !solved.some(({name}) => name === unknown),
  );
  const latex = together([
    ...solved.map((entry) => symbolLatex(entry.name) + writer.equals(entry)),
    ...free.map((name) => `${symbolLatex(name)}\\in\\mathbb{R}`),
    ...(divisor ? [writer.notZero(divisor)] : []),
  ]);
  if (free.length > 0) return noUniqueSolution(rank, 'many', latex);
  return {
    latex,
    rank,
    solution: solved.map(({name, form, value}) => ({
      name,
      latex: form ? writer.latex(form) : writer.decimal(value),
      value: value && Complex.toPair(value),
    })),
    notes: [],
  };
}

export function* systemTask(question, options) {
  const ast = withAngleUnit(question, options);
  // A list under `variables` names the unknowns; a table there gives values.
  const chosen = Array.isArray(options.variables)
    ? options.variables
    : options.unknowns;
  const count = gapsIn(ast).length;
  const unknowns = chosen ?? likelyUnknowns(ast, count);
  const answer = yield* solveFor(unknowns, ast, options);
  // i + j = 3, i - j = 1 has a solution once i is an unknown too.
  const widened = likeliestFirst(
    new Set([
      ...unknowns,
      ...freeSymbols(ast).filter((name) => /^[ei]$/.test(name)),
    ]),
  );
  const lacksUnknowns =
    !chosen &&
    answer.solutions === 'none' &&
    unknowns.length < count &&
    widened.length === count &&
    !unknowns.some(isUsualUnknown);
  return lacksUnknowns ? yield* solveFor(widened, ast, options) : answer;
}
