import {build, freeSymbols, parseFormula} from '../../latex';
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

  function define(name) {
    if (Number.isFinite(variables[name]))
      return {expression: build.number(variables[name])};
    const {ast} = parseFormula(String(variables[name]), {
      variables: valueNames,
    });
    if (!ast) throw new Refusal('maths.badVariable', {name});
    return {
      expression: ast,
      parameters: valueNames.includes(name) ? undefined : ['x'],
    };
  }

  return {
    /** For `parseFormula`: the letters that multiply a bracket. */
    valueNames,
    definitionOf(name) {
      if (!read.has(name) && names.includes(name)) read.set(name, define(name));
      return read.get(name);
    },
  };
}
