import {build, freeSymbols, isLetterless, parseFormula} from '../../latex';
import {Refusal} from '../../work';

// A definition is {expression, parameters}; a variable has no parameters.

const FUNCTION_LETTER = /^[fgh](_|$)/;

/** What a statement such as g=9.81 or f(x)=x^2 defines, with its `name`, or null. */
export function definitionIn({type, operators, args}) {
  if (
    type !== 'relation' ||
    operators.some((sign) => sign !== '=' && sign !== 'approx')
  )
    return null;
  const [left] = args;
  const isFunction =
    left.type === 'apply' &&
    !left.order &&
    left.args.every((arg) => arg.type === 'symbol');
  if (left.type !== 'symbol' && !isFunction) return null;
  // What follows ≈ has been rounded.
  const expression = args.at(operators.indexOf('approx') || 1);
  if (freeSymbols(expression).includes(left.name)) return null;
  return {
    name: left.name,
    expression,
    parameters: left.args?.map((arg) => arg.name),
  };
}

/** The x or t that a value such as 3t² varies with, if it has just one of them. */
export function argumentOf(expression) {
  const names = freeSymbols(expression).filter((name) => /^[xt]$/.test(name));
  return names.length === 1 ? names[0] : null;
}

/** A variable table, `{name: latex}`, whose entries are read when first used. */
export function readVariables(variables = {}) {
  const names = Object.keys(variables).filter(
    (name) => String(variables[name]).trim() !== '',
  );
  const isFunctionOfX = (name) => {
    const ast =
      FUNCTION_LETTER.test(name) && parseFormula(String(variables[name])).ast;
    return Boolean(ast) && freeSymbols(ast).includes('x');
  };
  const valueNames = names.filter((name) => !isFunctionOfX(name));
  const read = new Map();

  function varies(name) {
    const ast =
      valueNames.includes(name) && parseFormula(String(variables[name])).ast;
    const argument = ast && argumentOf(ast);
    if (!argument) return false;
    // With a value for t, d/t is a measured quantity.
    const isMeasured =
      names.includes(argument) &&
      ast.type === 'div' &&
      !freeSymbols(ast.args[0]).includes(argument) &&
      !isLetterless(ast.args[0]);
    return !isMeasured;
  }

  const parse = (latex) => parseFormula(latex, {variables: valueNames, varies});

  function define(name) {
    if (Number.isFinite(variables[name]))
      return {expression: build.number(variables[name])};
    const {ast} = parse(String(variables[name]));
    if (!ast) throw new Refusal('maths.badVariable', {name});
    return {
      expression: ast,
      parameters: valueNames.includes(name) ? undefined : ['x'],
    };
  }

  return {
    /** The letters that multiply a bracket. */
    valueNames,
    /** `parseFormula` for a formula that uses the table. */
    parse,
    definitionOf(name) {
      if (!read.has(name) && names.includes(name)) read.set(name, define(name));
      return read.get(name);
    },
  };
}
