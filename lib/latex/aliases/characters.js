import {characterEnd} from '../syntax';
import {signLatex} from './signs';

const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁼⁽⁾ᵃᵇᶜᵈᵉⁱʲᵏᵐⁿᵖʳˢᵗˣʸᶻᵀ';
const SUBSCRIPTS = '₀₁₂₃₄₅₆₇₈₉₊₋₌₍₎ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜₓ';

/** Combining marks, which follow the letter that they stand on. */
export const ACCENTS = new Map([
  ['\u0302', '\\hat'],
  ['\u0303', '\\tilde'],
  ['\u0304', '\\bar'],
  ['\u0305', '\\overline'],
  ['\u0307', '\\dot'],
  ['\u0308', '\\ddot'],
  ['\u20d7', '\\vec'],
  ['\u0301', '\\acute'],
  ['\u0300', '\\grave'],
]);

/** Consumes the characters that pass `test`; gives them with the first one. */
function takeRun(call, test) {
  const {source, node} = call;
  while (call.at < source.length) {
    const end = characterEnd(source, call.at);
    if (!test(source.slice(call.at, end))) break;
    call.at = end;
  }
  return source.slice(node.start, call.at);
}

/** A root sign covers the whole number after it, where `\sqrt` takes a digit. */
const root = (command) => (call) => {
  const number = call.take(/\s*(\d+(?:\.\d+)?)/y);
  if (number) return `${command}{${number[1]}}`;
  return '√∛∜'.includes(call.peek()) ? command : `${command}{#}`;
};

// With nothing before it to raise, the ³ of ³√8 is the root's index.
const STARTS_TERM = /(?:^|[\s=+({−-])$/;

const script = (mark, characters) => (call) => {
  const run = takeRun(call, (next) => characters.includes(next));
  const plain = run.normalize('NFKC');
  const isIndex =
    mark === '^' &&
    STARTS_TERM.test(
      call.source.slice(Math.max(0, call.node.start - 2), call.node.start),
    ) &&
    call.take(/√/y);
  return isIndex ? root(`\\sqrt[${plain}]`)(call) : `${mark}{${plain}}`;
};

const primes = (count) => (call) =>
  (call.isRaised ? '\\prime' : "'").repeat(count);

export const degrees = (scale) => (call) =>
  (call.isRaised ? '\\circ' : '^{\\circ}') + scale;

const IN_CONTEXT = new Map(
  [
    [SUPERSCRIPTS, script('^', SUPERSCRIPTS)],
    [SUBSCRIPTS, script('_', SUBSCRIPTS)],
    ['√', root('\\sqrt')],
    ['∛', root('\\sqrt[3]')],
    ['∜', root('\\sqrt[4]')],
    ['′’‘ʹ´', primes(1)],
    ['″', primes(2)],
    ['‴', primes(3)],
    ['°º˚', degrees('')],
    ['℃', degrees('\\mathrm{C}')],
    ['℉', degrees('\\mathrm{F}')],
  ].flatMap(([signs, alias]) => [...signs].map((sign) => [sign, alias])),
);

const aliasOf = (character) =>
  IN_CONTEXT.get(character) ?? signLatex(character);

/** TeX sets the letters of other languages only as text. */
function words(call) {
  const isWordy = (next) => next > '\x7f' && aliasOf(next) === undefined;
  return `\\text{${takeRun(call, isWordy)}}`;
}

/** What a character stands for, as in the table of commands; or undefined. */
export function characterAlias(character) {
  if (character <= '\x7f' && character !== '%') return undefined;
  return aliasOf(character) ?? words;
}
