import {rename, replaceRange} from '../syntax';
import {matchAt} from './sites';
import {isKnownCommand} from './vocabulary';

const TEXT_ACCENTS = new Map([
  ['\\.', '\\dot'],
  ['\\"', '\\ddot'],
  ["\\'", '\\acute'],
  ['\\`', '\\grave'],
  ['\\~', '\\tilde'],
  ['\\u', '\\breve'],
]);
const ONE_LETTER = /^\\[a-zA-OQRT-Z]$/;

/** `\L` and `\d` belong to text, and `\X` to a preamble that is not here. */
export const textLetter = {
  code: 'repairs.textLetter',
  on: ['command'],
  values: ({node}) => ({command: node.name}),
  mend({node}, source) {
    if (node.name.length !== 2) return null;
    const accent = TEXT_ACCENTS.get(node.name);
    if (accent && /[a-z{]/i.test(source.charAt(node.end)))
      return rename(node, accent);
    return (accent || ONE_LETTER.test(node.name)) && rename(node, node.name[1]);
  },
};

/** Spanish babel has `\lím` and `\máx`. */
export const accentedOperator = {
  on: ['\\l', '\\m', '\\í'],
  mend({node: {start}}, source) {
    const [name] = matchAt(/\\(?:lím|máx|mín|ínf)/y, source, start) ?? [];
    const plain = name?.normalize('NFD').replace('\u0301', '');
    return name && replaceRange(start, start + name.length, plain);
  },
};

// These begin many words, so `\inv` is not taken for `\in v`.
const WORD_BEGINNINGS = /^\\(?:in|to|le|ge|ne|not|int|sup|sec|dim|mod|exp)$/;
const LONGEST_GLUED = 24;

function isLikelyRest(command, rest) {
  if (WORD_BEGINNINGS.test(command)) return /^[A-Znxyz]$/.test(rest);
  return rest.length === 1 || (rest.length === 2 && command.length > 4);
}

export const gluedCommand = {
  code: 'repairs.gluedCommand',
  on: ['command'],
  values: ({node}) => ({command: node.name}),
  mend({node}) {
    const {name} = node;
    if (name.length > LONGEST_GLUED || isKnownCommand(name)) return null;
    const cut = [name.length - 1, name.length - 2].find(
      (at) =>
        at > 2 &&
        isLikelyRest(name.slice(0, at), name.slice(at)) &&
        isKnownCommand(name.slice(0, at)),
    );
    return cut && rename(node, `${name.slice(0, cut)} ${name.slice(cut)}`);
  },
};
