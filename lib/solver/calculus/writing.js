import {Form, partsOf} from '../../algebra';
import {build, freeSymbols, printExpression} from '../../latex';
import {Rational} from '../../numbers';
import {lettersOf} from './subject';

const CONSTANT_LETTERS = ['C', 'K', 'c', 'A', 'B'];

/** A letter for the constant of integration that the formula doesn't use. */
export function constantLetterFor(node) {
  const taken = freeSymbols(node).map((name) => name.split('_')[0]);
  return CONSTANT_LETTERS.find((letter) => !taken.includes(letter)) ?? 'kappa';
}

const compared = (sign, form) =>
  printExpression(
    build.relation([sign], [Form.toExpression(form), build.number(0)]),
  );

/** That a form is positive, unless that goes without saying. */
export const positivityOf = (form) =>
  Form.isNeverNegative(form) || lettersOf(Form.toExpression(form)).length === 0
    ? []
    : [compared('>', form)];

/** What an answer assumes of its constant letters that the question didn't, such as n+1≠0. */
export function assumptionsOf(answer, question, variables) {
  const isOfLetters = (form) =>
    form.type === 'power' &&
    Form.isRational(form.args[1]) &&
    !Form.isRational(form.args[0]) &&
    !variables.some((name) => Form.dependsOn(form, name)) &&
    lettersOf(Form.toExpression(form)).length > 0;
  const assumedIn = (form) =>
    partsOf(form, isOfLetters).flatMap(({args: [base, {value}]}) => {
      if (!Rational.hasOddDenominator(value))
        return Form.isNeverNegative(base) ? [] : compared('>', base);
      return Rational.isNegative(value) &&
        base.type === 'sum' &&
        !Form.isNeverNegative(base)
        ? compared('!=', base)
        : [];
    });
  const assumed = assumedIn(answer);
  const given = assumed.length > 0 ? assumedIn(question) : [];
  return assumed.filter((assumption) => !given.includes(assumption));
}

/** Statements, as LaTeX, side by side in one formula. */
export const sideBySide = (statements) =>
  [...new Set(statements)].join(',\\quad ');
