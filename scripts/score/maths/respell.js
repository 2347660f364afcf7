import {tokenize} from '../../../lib/latex';
import {functionSpelled} from '../../../lib/numbers';

const SIZED = {'(': '\\left(', ')': '\\right)', e: '\\mathrm { e }'};
const SIGNS = new Set(['sqrt', 'Gamma']);
const TAKES_NAME = new Set(['\\begin', '\\end']);
const TAKES_WORD = new Set(['\\operatorname', '\\mathrm', '\\text']);

const spaced = (text) => [...text].join(' ');

function respellToken({type, text}, at, tokens) {
  if (type === 'command') {
    const word = text.slice(1);
    return functionSpelled(word) && !SIGNS.has(word)
      ? `\\operatorname { ${spaced(word)} }`
      : text;
  }
  const owner = tokens[at - 2]?.text;
  if (type !== 'text' || TAKES_NAME.has(owner)) return text;
  if (TAKES_WORD.has(owner)) return spaced(text);
  const isSized = ['\\left', '\\right'].includes(tokens[at - 1]?.text);
  return [...text]
    .map((sign, index) =>
      isSized && index === 0 ? sign : (SIZED[sign] ?? sign),
    )
    .join(' ');
}

/** A formula as photo apps spell it: spaced out, with sized brackets and a full stop. */
export function respell(latex) {
  const tokens = tokenize(latex, {comments: false}).filter(
    ({type}) => type !== 'space',
  );
  const words = tokens.map(respellToken).join(' ');
  return `{ ${words.replace(/(\\begin|\\end) \{ (\S+) \}/g, '$1{$2}')} } .`;
}
