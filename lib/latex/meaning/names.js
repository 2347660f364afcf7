import {COMMAND_LETTERS, joinLatex, script, symbolLatex} from '../expression';
import {printSyntax} from '../syntax';
import {flatten} from './pieces';
import {forDisplay} from './trouble';

const SPELLED_OUT = new Set(['number', 'words', 'function']);

function spell({kind, text, node, scripts}) {
  let written = text.replace(/ /g, '');
  if (kind === 'letter') written = symbolLatex(text);
  else if (!SPELLED_OUT.has(kind) && node.type) {
    written = printSyntax(node)
      .replace(/\\(left|right)(?![a-z])/gi, '')
      .replace(/(\\[a-z]+\s)\s*(?=[a-z])|\s+/gi, '$1')
      .replace(/([_^])\{(\w)\}/g, '$1$2');
  }
  if (!scripts) return written;
  const {sub, sup, primes} = scripts;
  return [
    written,
    "'".repeat(primes),
    sub ? script('_', spellAll(sub)) : '',
    sup ? script('^', spellAll(sup)) : '',
  ].join('');
}

function spellAll(nodes) {
  return joinLatex(...flatten(nodes).map(spell));
}

/** One spelling for a script, however it was spaced, braced or styled. */
export function scriptText(nodes) {
  if (nodes.length === 1 && nodes[0].type === 'char') return nodes[0].name;
  const text = spellAll(nodes);
  if (text === '') throw forDisplay(nodes[0]);
  if (text[0] === '\\' && COMMAND_LETTERS.has(text.slice(1)))
    return text.slice(1);
  // The Latin letters of v_{xi} must not come back as a Greek one.
  return COMMAND_LETTERS.has(text) ? [...text].join(' ') : text;
}

/** `letters` with the subscript of their piece. */
export function nameWithSubscript(letters, {scripts}) {
  return scripts?.sub ? `${letters}_${scriptText(scripts.sub)}` : letters;
}

const isCapital = (piece) =>
  piece?.kind === 'letter' && /^[A-Z]$/.test(piece.text);

/** The points that `pieces` start with, each with its index and primes: F1, A'. */
export function leadingPoints(pieces) {
  const points = [];
  for (const piece of pieces) {
    const {sub, sup, primes = 0} = piece.scripts ?? {};
    const index = sub ? scriptText(sub) : '';
    if (!isCapital(piece) || sup || !/^\d*$/.test(index)) break;
    points.push(piece.text + index + "'".repeat(primes));
  }
  return points;
}
