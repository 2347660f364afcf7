import {
  Form,
  definitionIn,
  exactValue,
  factorForm,
  isMatrix,
} from '../../algebra';
import {
  build,
  findNode,
  freeSymbols,
  sameExpression,
  substitute,
} from '../../latex';
import {Rational} from '../../numbers';
import {Refusal, message} from '../../work';
import {pickStatement} from '../statements';
import {isEquation, sidesOf} from './equations';
import {plainLetters, unknownsOf} from './letters';
import {writerFor} from './writing';

/** What to factor, and the formula that its factors make: y = … keeps its name, and P = Q becomes (…)(…) = 0. */
function subjectOf(statement) {
  if (statement.type !== 'relation')
    return {
      subject: statement,
      answer: (factored) =>
        sameExpression(statement, factored)
          ? factored
          : build.equation(statement, factored),
    };
  const sides = isEquation(statement) ? sidesOf(statement) : statement.args;
  if (definitionIn(statement))
    return {
      subject: sides[1],
      answer: (factored) => build.equation(sides[0], factored),
    };
  if (sides.length > 2) throw new Refusal('solving.notEquation_chain');
  return {
    subject: build.sub(...sides),
    answer: (factored) =>
      build.relation(statement.operators, [factored, build.number(0)]),
  };
}

const constantTerm = ({form}) =>
  Form.approximate(Form.termsOf(form).find(Form.isRational) ?? Form.ZERO);

const lettersIn = ({form}) => unknownsOf(Form.toExpression(form)).join();

// Single letters come first, in the order in which their product is written.
function inReadingOrder(factors) {
  const singles = factors
    .map(({form}) => form)
    .filter(({type}) => type !== 'sum');
  const written = Form.orderFactors(singles);
  const placeOf = ({form}) =>
    form.type === 'sum' ? singles.length : written.indexOf(form);
  return [...factors].sort(
    (a, b) =>
      placeOf(a) - placeOf(b) ||
      a.degree - b.degree ||
      Math.abs(constantTerm(a)) - Math.abs(constantTerm(b)) ||
      constantTerm(a) - constantTerm(b) ||
      Number(lettersIn(a) > lettersIn(b)) - Number(lettersIn(a) < lettersIn(b)),
  );
}

// A form would multiply the constant back in, so the product is built as an expression.
function productOf(constant, factors) {
  const side = (whole, sign) =>
    build.mul(
      ...(Rational.isOne(whole) ? [] : [build.number(Rational.toText(whole))]),
      ...factors
        .filter(({multiplicity}) => Math.sign(multiplicity) === sign)
        .map(({form, multiplicity}) =>
          Form.toExpression(Form.pow(form, Form.integer(sign * multiplicity))),
        ),
    );
  const top = side(Rational.abs(Rational.numerator(constant)), 1);
  const bottom = side(Rational.denominator(constant), -1);
  const size = bottom.value === 1 ? top : build.div(top, bottom);
  return Rational.isNegative(constant) ? build.neg(size) : size;
}

/** A form as the product of its factors over the rationals. */
export function* factoredExpression(form, budget) {
  const {constant, factors} = yield* factorForm(form, budget);
  return productOf(constant, inReadingOrder(factors));
}

// Only for a polynomial is the search complete: 4^x - 1 has factors that it misses.
const whyNoFactors = (subject) =>
  findNode(
    subject,
    ({type, args}) =>
      (type === 'call' && unknownsOf(args[0]).length > 0) ||
      (type === 'pow' && unknownsOf(args[1]).length > 0),
  )
    ? message('solving.noFactorsFound')
    : message('solving.irreducible');

/** Beside a, b or d, as in ax + dx, the d of dx is one more coefficient. */
function withoutDifferentials(statement) {
  const names = freeSymbols(statement);
  if (!names.some((name) => /^[abd]$/.test(name))) return statement;
  const products = names
    .filter((name) => name.startsWith('d:'))
    .map((name) => [name, build.mul(...name.split(':').map(build.symbol))]);
  return substitute(statement, Object.fromEntries(products));
}

export function* factorTask(ast, options) {
  const letters = plainLetters(options);
  const {subject, answer} = subjectOf(
    letters.hide(withoutDifferentials(pickStatement(ast, options).statement)),
  );
  const form = yield* exactValue(subject, options.budget);
  if (isMatrix(form)) throw new Refusal('maths.dimension_number');
  const {constant, factors} = yield* factorForm(form, options.budget);
  const factored = productOf(constant, inReadingOrder(factors));
  const {print} = writerFor(subject, options, letters);
  const isIrreducible =
    factors.length === 1 && Form.equals(form, factors[0].form);
  return {
    latex: print(answer(factored)),
    expression: print(factored),
    factors: factors.map(({degree, multiplicity, ...factor}) => ({
      latex: print(Form.toExpression(factor.form)),
      degree,
      multiplicity,
    })),
    notes: isIrreducible ? [whyNoFactors(subject)] : [],
  };
}
