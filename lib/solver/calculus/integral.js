import {Form, antiderivative, hasDecimals} from '../../algebra';
import {
  build,
  findNode,
  mapArgs,
  parseFormula,
  printExpression,
  substitute,
} from '../../latex';
import {Refusal} from '../../work';
import {evaluateTask} from '../evaluate';
import {pickStatement} from '../statements';
import {confirmedValue} from './definite';
import {holds, lettersOf, plainName, readSubject, variablesOf} from './subject';
import {
  assumptionsOf,
  constantLetterFor,
  mustBePositive,
  sideBySide,
} from './writing';

const isIndefinite = ({type, args}) => type === 'integral' && args.length === 1;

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
  if (findNode(node.args[0], isIndefinite))
    throw new Refusal('calculus.needsLimits');
  const variable = plainName(node.variable);
  const body = substitute(args[0], {[node.variable]: build.symbol(variable)});
  const integrand = Form.from(body);
  const found = yield* antiderivative(integrand, variable);
  const result =
    found &&
    (isIndefinite(node)
      ? {value: found.integral, positive: []}
      : yield* confirmedValue(
          {...node, variable, args: [body, ...args.slice(1)]},
          found.integral,
          context.budget,
        ));
  if (!result) return null;
  const bound = [
    variable,
    ...lettersOf(inner).filter((letter) => !context.letters.includes(letter)),
  ];
  context.assumptions.push(
    ...[...found.positive, ...result.positive]
      .filter((letter) => context.letters.includes(letter))
      .map(mustBePositive),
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
    isIndefinite(node)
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
  const question = asked(expression);
  const left = printExpression(name && !isPlain ? name : asked(name ?? body));
  const assumptions = [];
  const letters = lettersOf(question);
  const answer = yield* workedOut(question, {
    assumptions,
    letters,
    budget: options.budget,
    style: {decimals: hasDecimals(question)},
  });
  const indefinite = findNode(question, isIndefinite);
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
  const written = printExpression(answer);
  const constant = indefinite && build.symbol(constantLetterFor(question));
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
