import {build, findNode, freeSymbols, nodesIn} from '../latex';
import {settle} from './conditions';
import {lostRestrictions} from './domain';
import {findMatch, parsed, patternsFor} from './matching';
import {
  isNegated,
  isNumeric,
  operandsOf,
  opposite,
  remembered,
  shapeOf,
} from './nodes';
import {collect, product, tidied} from './tidy';

// Under d/dx, ∫ or Σ these must hold the variable, v may, and no other letter does.
const VARYING = ['u', 'w'];
const UNRESTRICTED = ['v', 'x', 'k'];
// In the user's formula these usually stand for functions of the variable.
const FUNCTION_LETTERS = ['y', 'u', 'v'];

const templatesOf = remembered((rule) => ({
  replacement: parsed(rule.replacement),
  conditions: rule.conditions.map((condition) =>
    condition.split(' or ').map(parsed),
  ),
}));

function varies(node, {variable, partial, args}) {
  const hasFunctions =
    args.length === 1 && !partial && !FUNCTION_LETTERS.includes(variable);
  return (
    findNode(
      node,
      (part) => part.variable === variable && part.args.length === 1,
    ) !== null ||
    freeSymbols(node).some(
      (name) =>
        name === variable || (hasFunctions && FUNCTION_LETTERS.includes(name)),
    )
  );
}

const respectsVariable = (bound, operator) =>
  Object.entries(bound).every(
    ([letter, node]) =>
      UNRESTRICTED.includes(letter) ||
      varies(node, operator) === VARYING.includes(letter),
  );

function filled(template, filling, isOutermost = false) {
  const {bound, operator, isVerbatim} = filling;
  if (template.type === 'symbol' && bound[template.name]) {
    const node = bound[template.name];
    const hasCoefficient =
      node.isRest && node.type === 'mul' && isNumeric(node.args[0]);
    return hasCoefficient ? product(node.args) : node;
  }
  if (!template.args) return template;
  const node = {
    ...template,
    ...(template.variable && {
      variable: operator.variable,
      partial: operator.partial,
    }),
    args: template.args.map((arg) => filled(arg, filling)),
  };
  return isVerbatim && isOutermost
    ? build.mul(...operandsOf(node, 'mul').filter(({value}) => value !== 1))
    : tidied(node, isOutermost);
}

/** One filling for each term or factor that the template's repeated letters took. */
function repetitions(template, filling, letters) {
  return letters
    .filter(
      (letter) =>
        filling.bound[letter].isRest && freeSymbols(template).includes(letter),
    )
    .reduce(
      (fillings, letter) =>
        fillings.flatMap((one) =>
          one.bound[letter].args.map((operand) => ({
            ...one,
            bound: {...one.bound, [letter]: operand},
          })),
        ),
      [filling],
    );
}

function resultOf(rule, filling) {
  const {replacement} = templatesOf(rule);
  if (rule.repeated.length === 0) return filled(replacement, filling, true);
  const args = replacement.args.flatMap((operand) =>
    repetitions(operand, filling, rule.repeated).map((one) =>
      filled(operand, one),
    ),
  );
  return tidied({type: replacement.type, args}, true);
}

/** Of alternatives, one that is known to hold is enough. Otherwise the last is asked for. */
function conditionsOf(rule, filling) {
  const remaining = templatesOf(rule).conditions.flatMap((alternatives) =>
    repetitions(alternatives.at(-1), filling, rule.repeated).map((one) => {
      const settled = alternatives.map((each) => settle(filled(each, one)));
      return settled.find((open) => open?.length === 0) ?? settled.at(-1);
    }),
  );
  return remaining.includes(null) ? null : remaining.flat();
}

/** The nodes whose domain a rule's own conditions don't speak of: ln x in ln x - ln x, and any power. */
function nodesAtRisk(rule, bound, before) {
  const used = freeSymbols(templatesOf(rule).replacement);
  const dropped = Object.keys(bound).filter((letter) => !used.includes(letter));
  return [
    ...dropped.flatMap((letter) => nodesIn(bound[letter])),
    ...nodesIn(before).filter(({type}) => type === 'pow'),
  ];
}

/** What changes, and the whole node with that change where its first operand stood. */
function amongOthers(node, others, result) {
  if (others.length === 0)
    return {before: node, after: result, replacement: result};
  const operands = operandsOf(node, node.type);
  const at = operands.findIndex((operand) => !others.includes(operand));
  const joined = [...others.slice(0, at), result, ...others.slice(at)];
  if (node.type === 'mul') {
    const replacement = product(joined);
    return {before: node, after: replacement, replacement};
  }
  return {
    before: build.add(...operands.filter((term) => !others.includes(term))),
    after: result,
    replacement: isNumeric(result)
      ? collect(joined, isNumeric)
      : build.add(...joined),
  };
}

function stepBy({rule, pattern}, node) {
  const hasVariable = ({variable}) => Boolean(variable);
  return findMatch(pattern, node, ({bound, others, isNegative}) => {
    const variable = bound[findNode(pattern, hasVariable)?.variable]?.name;
    const operator =
      variable && findNode(node, (part) => part.variable === variable);
    if (operator && !respectsVariable(bound, operator)) return null;
    const filling = {bound, operator, isVerbatim: rule.isVerbatim};
    const conditions = conditionsOf(rule, filling);
    if (!conditions) return null;
    const result = resultOf(rule, filling);
    const change = amongOthers(
      node,
      others,
      isNegative ? opposite(result) : result,
    );
    if (shapeOf(change.replacement) === shapeOf(node)) return null;
    const atRisk = operator ? [] : nodesAtRisk(rule, bound, change.before);
    return {
      ...change,
      rule,
      node,
      conditions: [...conditions, ...lostRestrictions(atRisk, change.after)],
      isPartial: others.length > 0,
      hidesSign: Boolean(isNegative) || Object.values(bound).some(isNegated),
    };
  });
}

const withoutSigns = ({rule}) => rule.pattern.replaceAll('-', '+');

/** The steps that the library's rules make on a node itself, of those rules that are `wanted`. */
export function* ruleSteps(node, wanted = () => true) {
  const steps = [];
  for (const entry of yield* patternsFor(node)) {
    if (!wanted(entry.rule)) continue;
    const step = stepBy(entry, node);
    if (step) steps.push(step);
    yield;
  }
  // (x-1)² is the square of a difference, and not also that of a sum.
  const direct = steps.filter((step) => !step.hidesSign).map(withoutSigns);
  return steps.filter(
    (step) => !step.hidesSign || !direct.includes(withoutSigns(step)),
  );
}
