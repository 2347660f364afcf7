import {ANSWER_BLANK} from '../aliases';
import {contentOf, replaceNode, replaceRange, surround} from '../syntax';
import {after, before, closingBracket, matchAt, textOf} from './sites';
import {isDigit, takesLimits} from './vocabulary';

const isSecondScript = (node) => node?.type === 'scripts' && !node.base;

const isPrimes = (argument) =>
  contentOf(argument).every(({name}) => name === '\\prime');

const innerText = (source, argument) =>
  argument.type === 'group'
    ? source.slice(argument.start + 1, argument.end - 1)
    : textOf(source, argument);

/** A chain is mended from its right end, one link in each pass. */
export const doubleScript = {
  code: 'repairs.doubleScript',
  on: ['scripts'],
  mend(site, source) {
    const first = !site.node.base && before(site)?.marks?.at(-1);
    if (!first || isSecondScript(after(site))) return null;
    const [second] = site.node.marks;
    if (first.name !== second.name) return surround(before(site), '{', '}');
    const [upper, lower] = [first, second].map(({arg}) =>
      innerText(source, arg),
    );
    const joined = isPrimes(first.arg)
      ? `${upper} ${lower}`
      : upper + textOf(source, second);
    return replaceRange(first.arg.start, second.end, `{${joined}}`);
  },
};

/** Primes must touch each other and the superscript that follows them. */
export const scatteredPrimes = {
  on: ['scripts'],
  mend({node: {base, primes, marks, start, end}}, source) {
    if (primes === 0) return null;
    const raised = marks.filter(({name}) => name !== '_');
    if (
      raised.every((mark, at) => at === 0 || mark.start === raised[at - 1].end)
    )
      return null;
    const ordered = [...marks.filter(({name}) => name === '_'), ...raised];
    return replaceRange(
      base?.end ?? start,
      end,
      ordered.map((mark) => textOf(source, mark)).join(''),
    );
  },
};

export const raisedPrime = {
  on: ['^'],
  mend({node}, source) {
    const [inner, other] = contentOf(node.arg);
    if (inner?.name === "'") return replaceNode(node, "'");
    const text = inner?.primes && !other && textOf(source, inner);
    return text && /^['\s]+$/.test(text) && replaceNode(node, text);
  },
};

function bracketedScript({node, row, index}) {
  const closer = closingBracket(row, index);
  return closer && [replaceNode(node.arg, '{'), replaceNode(closer, '}')];
}

// Nobody raises to 1 or 0, or writes a factor 0. In `2^32` the 2 may be a factor.
const SURE_EXPONENT =
  /-\d+(?:\.\d+)?|(?:[01]\d+|\d0\d*|[01](?=\.\d))(?:\.\d+)?(?!\.?\d|[\^_])/y;
const SURE_WITH_BASE =
  /(?<=(?:^|[^a-zA-Z])e\^)-[\d.]*[a-z]{1,2}(?:\^\d)?(?![\w^/])|1\/[2-9](?![\w^.])/y;
const POWER_OF_TEN = /(?<=(?:^|[^\d.])10\^)\d\d+(?![\d^_])/y;

function numberExponent({node: {arg}, row, index}, source) {
  const {base, sub} = row[index];
  // As in \int_0^12x and \sin^20.
  if (isDigit(arg) && (sub || !/^(?:[a-z\d)]|\\pi)$/i.test(base?.name)))
    return null;
  const {start} = arg;
  const match =
    matchAt(SURE_WITH_BASE, source, start) ??
    matchAt(SURE_EXPONENT, source, start) ??
    matchAt(POWER_OF_TEN, source, start);
  return match && surround({start, end: start + match[0].length}, '{', '}');
}

/** As typed on a calculator: `10^-3`, `2^10`, `e^(x+1)`. */
export const typedExponent = {
  code: 'repairs.typedExponent',
  on: ['^'],
  mend(site, source) {
    const {arg} = site.node;
    if (arg.name === '(') return bracketedScript(site);
    return (arg.name === '-' || isDigit(arg)) && numberExponent(site, source);
  },
};

/** As in `a_(n+1)` and `\log_10 x`: no logarithm has the base 1. */
export const typedSubscript = {
  code: 'repairs.typedSubscript',
  on: ['_'],
  mend(site, source) {
    const {
      node: {arg},
      row,
      index,
    } = site;
    if (arg.name === '(') return bracketedScript(site);
    const isTen =
      row[index].base?.name === '\\log' &&
      matchAt(/10(?!\d)/y, source, arg.start);
    return isTen && surround({start: arg.start, end: arg.start + 2}, '{', '}');
  },
};

/** TeX takes the root of only the 2 in `\sqrt25`. */
export const typedRoot = {
  code: 'repairs.typedRoot',
  on: ['\\sqrt'],
  mend(
    {
      node: {
        args: [{start}],
      },
    },
    source,
  ) {
    const [number] = matchAt(/\d+\.\d+|\d\d+/y, source, start) ?? [];
    return number && surround({start, end: start + number.length}, '{', '}');
  },
};

/** A row of underscores is a blank to fill in. */
export const answerBlank = {
  on: ['_'],
  mend({node: {start}}, source) {
    const match = matchAt(
      /(?<!_)(?:___+|__(?![\w{]))|(?<=(?:^|[=+-]) ?)_(?= ?(?:[=+-]|$))/y,
      source,
      start,
    );
    return match && replaceRange(start, start + match[0].length, ANSWER_BLANK);
  },
};

export const limitsWithoutOperator = {
  on: ['\\limits', '\\nolimits'],
  mend(site) {
    const previous = before(site);
    const isOperator =
      previous?.type === 'command' && takesLimits(previous.name);
    if (isOperator) return null;
    const isName = previous?.type === 'group' || previous?.args?.length === 1;
    return isName
      ? surround(previous, '\\mathop{', '}')
      : replaceNode(site.node, '');
  },
};
