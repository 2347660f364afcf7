// School maths as it is typed on one line, where TeX would read something else.
import {replaceNode, replaceRange} from '../syntax';
import {before, isInside, matchAt} from './sites';
import {isDigit} from './vocabulary';

const FRACTION_AFTER_WHOLE =
  /(?<=(?:^|[^\w.^/])\d+ (\d{1,3}))\/(\d{1,3})(?![\d^]|\.\d)/y;

/** TeX ignores the blank of `1 1/2`, and would make it eleven halves. */
export const mixedNumber = {
  code: 'repairs.mixedNumber',
  on: ['/'],
  mend({node: {start}}, source) {
    const [written, above, below] =
      matchAt(FRACTION_AFTER_WHOLE, source, start) ?? [];
    return (
      written &&
      Number(above) < Number(below) &&
      replaceRange(
        start - above.length - 1,
        start + written.length,
        `\\frac{${above}}{${below}}`,
      )
    );
  },
};

// In a+-b the minus may be the sign of b.
const PLUS_MINUS = /\+\/-|(?<=(?:^|=) ?)\+-|\+-(?= ?\\?sqrt)/y;

export const plusMinus = {
  code: 'repairs.typedRelation',
  on: ['+'],
  mend({node: {start}}, source) {
    const [written] = matchAt(PLUS_MINUS, source, start) ?? [];
    return written && replaceRange(start, start + written.length, '\\pm');
  },
};

const BASE = /(?<=\\log)(2|10)(?=\()/y;

/** As in `log2(8)`. */
export const logarithmBase = {
  code: 'repairs.typedSubscript',
  on: ['\\log'],
  mend({node: {end}}, source) {
    const [base] = matchAt(BASE, source, end) ?? [];
    return base && replaceRange(end, end + base.length, `_{${base}}`);
  },
};

const LARGE_OPERATOR = /(?<![a-zA-Z])(int|sum|prod)(?:egral)?(?=_[{\d])/y;

/** As AsciiMath and Wolfram Alpha write them: `sum_(i=1)^n`. */
export const largeOperator = {
  code: 'repairs.bareFunctionName',
  on: ['i', 's', 'p'],
  mend(site, source) {
    const {start} = site.node;
    const [written, name] = matchAt(LARGE_OPERATOR, source, start) ?? [];
    return (
      written &&
      !isInside(site, ({type}) => type === 'command' || type === 'mark') &&
      replaceRange(start, start + written.length, `\\${name}`)
    );
  },
};

const LONGEST_SUM = 200;
const BEFORE_POWER_OF_TEN = /[xX](?=\s*1\s*0\s*\^)/y;
// Recognisers put blanks between all tokens, so `2 x 3` must have no algebra beside it.
const BETWEEN_NUMBERS = /(?<=\d ?)xx(?= ?\d)|(?<=\d )[xX](?= \d)/y;
const ALGEBRA = /[a-wyzA-WYZ^_]|[xX](?! ?\d|x)|(?<!\d ?|x)[xX]/;

export const letterAsTimes = {
  code: 'repairs.letterAsTimes',
  on: ['x', 'X'],
  mend(site, source) {
    if (!isDigit(before(site))) return null;
    const {start} = site.node;
    if (matchAt(BEFORE_POWER_OF_TEN, source, start))
      return replaceNode(site.node, '\\times');
    const [written] = matchAt(BETWEEN_NUMBERS, source, start) ?? [];
    return (
      written &&
      source.length < LONGEST_SUM &&
      !ALGEBRA.test(source.replace(/\\[a-z]+/g, '')) &&
      replaceRange(start, start + written.length, '\\times')
    );
  },
};
