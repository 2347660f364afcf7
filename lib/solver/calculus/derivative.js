import {Form, hasDecimals, simplifyForm} from '../../algebra';
import {build, mapArgs, printExpression, substitute} from '../../latex';
import {Refusal} from '../../work';
import {pickStatement} from '../statements';
import {
  asFunctions,
  asLetters,
  dependentsIn,
  refuseUnknownFunctions,
} from './dependents';
import {holds, lettersOf, readSubject, variablesOf} from './subject';
import {tidyDerivative} from './tidy-derivative';

const HIGHEST_ORDER = 100;
const MOST_PRIMES = 3;
const FUNCTION_LETTERS = ['f', 'g', 'h'];
const STEPS_PER_CHARACTER = 4000;

/** What y stands for in dy/dx, or f in f'(x). */
function definedBody({name}, variable, definitionOf) {
  const {expression, parameters} = definitionOf(name) ?? {};
  const body =
    parameters?.length === 1 && variable
      ? substitute(expression, {[parameters[0]]: build.symbol(variable)})
      : expression;
  if (
    !body ||
    !lettersOf(body).some((letter) => letter === (variable ?? letter))
  )
    throw new Refusal('maths.needsFunction', {name});
  return body;
}

/** An expression with each derivative in it worked out, from the inside. */
function* workedOut(node, context) {
  if (!holds(node, 'derivative')) return node;
  const args = [];
  for (const arg of node.args) args.push(yield* workedOut(arg, context));
  if (node.type !== 'derivative') return mapArgs(node, (_, at) => args[at]);
  if (!(node.order <= HIGHEST_ORDER)) throw new Refusal('maths.tooLong');
  const isNamed =
    node.args[0].type === 'symbol' &&
    ![node.variable, 'pi'].includes(node.args[0].name) &&
    (node.args[0].name !== 'e' || node.variable === 't');
  let body =
    isNamed && !context.isPlain
      ? definedBody(args[0], node.variable, context.definitionOf)
      : args[0];
  const variable = node.variable ?? context.variable ?? variablesOf({body})[0];
  if (!node.partial && !context.isPlain && !holds(node.args[0], 'derivative'))
    refuseUnknownFunctions(body, node, variable);
  const dependents =
    node.partial || context.isPlain ? [] : dependentsIn(body, variable);
  body = asFunctions(body, dependents, variable);
  const once = (form, nameOf) => {
    const derivative = tidyDerivative(form, nameOf(variable));
    context.budget.spend(STEPS_PER_CHARACTER * derivative.key.length);
    return derivative;
  };
  for (let done = 0; done < node.order; done++) {
    yield done / node.order;
    body = Form.rewrite(body, once, {
      variables: [variable],
      variable,
      decimals: context.decimals,
    });
  }
  return asLetters(body, dependents, variable);
}

/** f'(x) for f(x), y' for y in x, and ∂z/∂x or ds/dt where primes would not say by what. */
function nameOfDerivative({name, body}, variable, order) {
  if (name.type === 'derivative' && (name.variable ?? variable) === variable) {
    const total = name.order + order;
    const letter = name.args[0].name;
    return FUNCTION_LETTERS.includes(letter) && total <= MOST_PRIMES
      ? {
          type: 'apply',
          name: letter,
          order: total,
          args: [build.symbol(variable)],
        }
      : {...name, order: total};
  }
  const isPrimed =
    order <= MOST_PRIMES &&
    (name.type === 'apply'
      ? name.args.length === 1 && name.args[0].name === variable
      : name.name === 'y' && variable === 'x');
  if (isPrimed && name.type === 'apply')
    return {...name, order: name.order + order};
  const partial =
    name.type === 'apply'
      ? name.args.length > 1
      : ['x', 'y'].every((letter) => lettersOf(body).includes(letter));
  return {
    type: 'derivative',
    variable: isPrimed ? null : variable,
    order,
    partial,
    args: [name],
  };
}

export function* derivativeTask(ast, options) {
  const {statement, definitionOf} = pickStatement(ast, options);
  const subject = readSubject(statement, definitionOf);
  const {body, name, expression} = subject;
  const isPlain = !holds(body, 'derivative');
  const {
    variable = isPlain ? variablesOf(subject)[0] : undefined,
    order = 1,
    budget,
  } = options;
  const asked = (node) =>
    isPlain
      ? {
          type: 'derivative',
          variable,
          order,
          partial:
            dependentsIn(node, variable).length > 0 ||
            (variable === 'y' && lettersOf(node).includes('x')),
          args: [node],
        }
      : node;
  const decimals = hasDecimals(expression);
  const question = asked(expression);
  const worked = yield* workedOut(question, {
    variable,
    definitionOf,
    budget,
    decimals,
    isPlain,
  });
  const answer = printExpression(
    question.type === 'derivative'
      ? worked
      : Form.rewrite(worked, simplifyForm, {decimals}),
  );
  const left =
    name && isPlain
      ? nameOfDerivative(subject, variable, order)
      : (name ?? asked(body));
  return {latex: `${printExpression(left)}=${answer}`, expression: answer};
}
