import {Form, antiderivative, hasDecimals} from '../../algebra';
import {
  build,
  findNode,
  isAntiderivative,
  mapArgs,
  parseFormula,
  printExpression,
  substitute,
} from '../../latex';
import {Refusal} from '../../work';
import {evaluateTask} from '../evaluate';
import {pickStatement} from '../statements';
import {confirmedValue} from './definite';
import {withIntegrandsDefined} from './dependents';
import {holds, lettersOf, plainName, readSubject, variablesOf} from './subject';
import {
  assumptionsOf,
  constantLetterFor,
  positivityOf,
  sideBySide,
} from './writing';

/** Whether the constants of an expression's integrals add up to one at its end. That of x∫x dx doesn't. */
function addsConstants(node, variable) {
  const holdsIndefinite = (part) => findNode(part, isAntiderivative) !== null;
  if (isAntiderivative(node) || !holdsIndefinite(node)) return true;
  const {type, args} = node;
  const varying = args.filter(
    (arg) => holdsIndefinite(arg) || lettersOf(arg).includes(variable),
  );
  const isLinear =
    type === 'add' ||
    type === 'neg' ||
    (varying.length === 1 &&
      (type === 'mul' || (type === 'div' && varying[0] === args[0])));
  return isLinear && varying.every((arg) => addsConstants(arg, variable));
}

/** An expression with a constant of its own beside each indefinite integral. */
function withOwnConstants(question) {
  const letter = constantLetterFor(question);
  let count = 0;
  const withConstant = (node) =>
    isAntiderivative(node)
      ? build.add(node, build.symbol(`${letter}_${++count}`))
      : mapArgs(node, withConstant);
  const numbered = withConstant(question);
  return count > 1
    ? numbered
    : substitute(numbered, {[`${letter}_1`]: build.symbol(letter)});
}

/** An expression with each integral in it worked out, from the inside, or null. */
function* workedOut(node, context) {
  if (!holds(node, 'integral')) return node;
  const args = [];
  for (const arg of node.args) args.push(yield* workedOut(arg, context));
  if (args.includes(null)) return null;
  const inner = mapArgs(node, (_, at) => args[at]);
  if (node.type !== 'integral')
    return Form.toExpression(Form.from(inner), context.style);
  // The inner constant of integration would be lost.
  if (findNode(node.args[0], isAntiderivative))
    throw new Refusal('calculus.needsLimits');
  const variable = plainName(node.variable);
  const body = substitute(args[0], {[node.variable]: build.symbol(variable)});
  const integrand = Form.from(body);
  const found = yield* antiderivative(integrand, variable);
  const result =
    found &&
    (isAntiderivative(node)
      ? {value: found.integral, positive: []}
      : yield* confirmedValue(
          {...node, variable, args: [body, ...args.slice(1)]},
          found.integral,
          context.budget,
        ));
  if (!result) return null;
  yield;
  const bound = [
    variable,
    ...lettersOf(inner).filter((letter) => !context.letters.includes(letter)),
  ];
  context.assumptions.push(
    ...[...found.positive, ...result.positive]
      .filter((letter) => context.letters.includes(letter))
      .flatMap((letter) => positivityOf(Form.symbol(letter))),
    ...assumptionsOf(result.value, integrand, [...bound, ...result.positive]),
  );
  return substitute(
    Form.toExpression(result.value, {...context.style, variable}),
    {[variable]: build.symbol(node.variable)},
  );
}

function readLimit(latex) {
  const {ast} = parseFormula(String(latex));
  if (!ast) throw new Refusal('maths.badLimits');
  return ast;
}

export function* integralTask(ast, options) {
  const {statement, definitionOf} = pickStatement(ast, options);
  // In ∫x dx = x²/2 it is the left side that asks.
  const isAnswered =
    statement.type === 'relation' &&
    statement.args[0].type === 'integral' &&
    !holds(statement.args.at(-1), 'integral');
  const subject = readSubject(
    isAnswered ? statement.args[0] : statement,
    definitionOf,
  );
  const {body, name, expression} = subject;
  const limits =
    options.from === undefined ? [] : [options.from, options.to].map(readLimit);
  const isPlain = !holds(body, 'integral');
  const withLimits = (node) =>
    isAntiderivative(node)
      ? {...node, args: [...node.args, ...limits]}
      : mapArgs(node, withLimits);
  const asked = (node) =>
    withLimits(
      isPlain
        ? {
            type: 'integral',
            variable: options.variable ?? variablesOf(subject)[0],
            args: [node],
          }
        : node,
    );
  const question = asked(withIntegrandsDefined(expression, definitionOf));
  const left = printExpression(name && !isPlain ? name : asked(name ?? body));
  const assumptions = [];
  const letters = lettersOf(question);
  const indefinite = findNode(question, isAntiderivative);
  const endsInConstant =
    indefinite && addsConstants(question, indefinite.variable);
  const answer = yield* workedOut(
    endsInConstant ? question : withOwnConstants(question),
    {
      assumptions,
      letters,
      budget: options.budget,
      style: {decimals: hasDecimals(question)},
    },
  );
  const valueOf = (node) =>
    evaluateTask(node, {...options, definitionOf, angle: 'rad'});
  if (!answer) {
    if (indefinite)
      throw new Refusal('calculus.noClosedForm', {
        variable: indefinite.variable,
      });
    const {latex, value} = yield* valueOf(question);
    return {
      latex: `${left}\\approx ${latex}`,
      expression: latex,
      value,
      isExact: false,
    };
  }
  yield;
  const written = printExpression(answer);
  const constant = endsInConstant && build.symbol(constantLetterFor(question));
  const terms = [
    written === '0' && constant ? '' : written,
    constant && printExpression(constant),
  ];
  return {
    latex: sideBySide([
      `${left}=${terms.filter(Boolean).join('+')}`,
      ...assumptions,
    ]),
    expression: written,
    value:
      indefinite || letters.length > 0 ? null : (yield* valueOf(answer)).value,
    isExact: true,
  };
}
