import {definitionIn, readVariables, unlessRefused} from '../algebra';
import {
  build,
  freeSymbols,
  holdsMatrix,
  isConstantName,
  mapArgs,
  printExpression,
} from '../latex';
import {statementsIn} from '../solver';
import {COMPLEX_LETTERS, isCall} from './nodes';

// While rules are at work, this ending tells an index i or a charge e from the constants.
const PLAIN = '_plain';

// Over other letters a bar is part of the name, as in a mean.
const CONJUGATES = new Map(
  COMPLEX_LETTERS.map((name) => [`bar:${name}`, name]),
);

function asMeant(node, names) {
  if (CONJUGATES.has(node.name))
    return {
      ...node,
      ...build.call('conj', build.symbol(CONJUGATES.get(node.name))),
    };
  if (node.type === 'symbol')
    return names.includes(node.name)
      ? {...node, name: node.name + PLAIN}
      : node;
  if (!isConstantName(node.variable))
    return mapArgs(node, (arg) => asMeant(arg, names));
  return {
    ...mapArgs(node, (arg) => asMeant(arg, [...names, node.variable])),
    variable: node.variable + PLAIN,
  };
}

export const writtenName = (name) => name && name.replace(PLAIN, '');

function asWritten(node) {
  if (isCall(node, 'conj') && COMPLEX_LETTERS.includes(node.args[0].name))
    return build.symbol(`bar:${node.args[0].name}`);
  return {
    ...mapArgs(node, asWritten),
    name: writtenName(node.name),
    variable: writtenName(node.variable),
  };
}

export const print = (node) => printExpression(asWritten(node));

const BOLD_LETTER = /\\(?:mathbf|boldsymbol|bm)\s*\{?\s*([a-z])\b/gi;

/** Two bold letters may be vectors or matrices, whose order matters. */
function boldNames(latex) {
  const names = new Set(
    [...latex.matchAll(BOLD_LETTER)].map(([, name]) => name),
  );
  return names.size > 1 ? [...names] : [];
}

function matrixNames(ast, definitionOf) {
  const definitions = statementsIn(ast).map(definitionIn);
  return freeSymbols(ast).filter((name) => {
    const definition =
      definitions.find((one) => one?.name === name) ??
      unlessRefused(() => definitionOf(name));
    return Boolean(definition) && holdsMatrix(definition.expression);
  });
}

/**
 * A formula to transform, as its document's variables have it: `{latex, ast,
 * matrices, read}`, or `{error}`. `read` parses other LaTeX the same way.
 */
export function readSubject(latex, variables = {}) {
  const {valueNames, parse, definitionOf} = readVariables(variables);
  function read(source) {
    const {ast, error} = parse(source);
    return {ast: ast && asMeant(ast, valueNames.filter(isConstantName)), error};
  }
  const {ast, error} = read(latex);
  return ast
    ? {
        latex,
        ast,
        read,
        matrices: [...matrixNames(ast, definitionOf), ...boldNames(latex)],
      }
    : {error};
}
