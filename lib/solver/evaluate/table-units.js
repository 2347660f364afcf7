// A measure is {powers, sources}: a value's unit, and the units that it was made
// from. It is null where the unit isn't known.
import {Refusal} from '../../work';
import {isCoherent, multiplied, powersOf, unitLatex} from './unit-powers';

const PURE = {powers: {}, sources: []};
const KEEP_UNIT = new Set(['abs', 'max', 'min', 'neg', 'plusMinus', 'add']);

const unconverted = () => new Refusal('maths.mixedUnits_scale');

/** Whether the bare number is one that nobody expects, as that of km over min is. */
const misleads = (measure) =>
  measure?.sources.length > 1 && !isCoherent(measure.powers);

const productOf = (factors) =>
  factors.every(([measure, exponent]) => measure && Number.isFinite(exponent))
    ? {
        powers: multiplied(
          factors.map(([{powers}, exponent]) => [powers, exponent]),
        ),
        sources: [...new Set(factors.flatMap(([{sources}]) => sources))],
      }
    : null;

const quotientOf = (top, bottom) =>
  productOf([
    [top, 1],
    [bottom, -1],
  ]);

function sumOf(terms) {
  const [first, ...others] = terms.filter((term) => term?.sources.length > 0);
  if (others.some((term) => misleads(quotientOf(first, term))))
    throw unconverted();
  if (terms.includes(null)) return null;
  return first
    ? productOf([[first, 1], ...others.map((term) => [term, 0])])
    : PURE;
}

const exponentOf = ({type, value, args}) =>
  type === 'neg' ? -args[0].value : value;

function measureOf(node, measureNamed) {
  const {type, name, value, args = []} = node;
  if (type === 'symbol') return measureNamed(name);
  if (type === 'unit')
    return {powers: powersOf(node.unit), sources: [node.unit]};
  // Any other number may convert, as the 60 of t/60 does, or have a unit, as 9.8 has.
  if (type === 'number')
    return (Number.isInteger(value) && value < 10) || value === 0.5
      ? PURE
      : null;
  if (node.variable || type === 'apply') return null;
  const parts = args.map((arg) => measureOf(arg, measureNamed));
  if (KEEP_UNIT.has(name ?? type)) return sumOf(parts);
  if (type === 'mul') return productOf(parts.map((part) => [part, 1]));
  if (type === 'div') return quotientOf(...parts);
  if (name === 'sqrt') return productOf([[parts[0], 1 / 2]]);
  if (type === 'pow' && !misleads(parts[1]))
    return productOf([[parts[0], exponentOf(args[1])]]);
  if (parts.some(misleads)) throw unconverted();
  return type === 'call' ? PURE : null;
}

/**
 * The unit of a working whose variables have units, where its bare number would
 * mislead. Units that would have to be converted are refused.
 */
export function unitFromTable(working, definitionOf) {
  const measures = new Map([['pi', PURE]]);
  function measureNamed(name) {
    if (!measures.has(name)) {
      const {expression, parameters} = definitionOf(name) ?? {};
      const measure =
        expression && !parameters && measureOf(expression, measureNamed);
      // A value with no unit may have lost one.
      measures.set(name, measure?.sources?.length > 0 ? measure : null);
    }
    return measures.get(name);
  }
  const measure = measureOf(working, measureNamed);
  if (!misleads(measure)) return undefined;
  if (!Object.values(measure.powers).every(Number.isInteger))
    throw unconverted();
  return unitLatex(measure.powers);
}
