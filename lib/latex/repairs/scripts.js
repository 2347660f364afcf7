import {contentOf, replaceNode, replaceRange, surround} from '../syntax';
import {after, before, closingBracket, matchAt, textOf} from './sites';
import {takesLimits} from './vocabulary';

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

function bracketedExponent({node, row, index}) {
  const closer = closingBracket(row, index);
  return closer && [replaceNode(node.arg, '{'), replaceNode(closer, '}')];
}

/** As typed on a calculator: `10^-3`, `e^(x+1)`. */
export const typedExponent = {
  code: 'repairs.typedExponent',
  on: ['^'],
  mend(site, source) {
    const {name, start} = site.node.arg;
    if (name === '(') return bracketedExponent(site);
    const match = name === '-' && matchAt(/-\d+(?:\.\d+)?/y, source, start);
    return match && surround({start, end: start + match[0].length}, '{', '}');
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
