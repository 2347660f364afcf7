import {build, findNode, freeSymbols, holdsMatrix} from '../expression';
import {readScript} from './arithmetic';
import {flatten} from './pieces';
import {forDisplay} from './trouble';

const TRANSPOSE_SIGNS = new Set(['\\top', '\\intercal']);

/** The one sign or letter that a script holds, whatever its font. */
function soleSign(nodes) {
  if (nodes?.length !== 1) return '';
  if (nodes[0].type === 'char') return nodes[0].name;
  const pieces = flatten(nodes);
  return pieces.length === 1 && !pieces[0].scripts ? pieces[0].text : '';
}

export const isDegreeSign = (nodes) => soleSign(nodes) === '\\circ';

const isScalarLeaf = ({type, name}) =>
  type === 'number' || (type === 'symbol' && !/^([A-Z](_|$)|vec:)/.test(name));

function isTranspose(base, sign, context) {
  if (sign !== 'T' && sign !== 't') return TRANSPOSE_SIGNS.has(sign);
  if (holdsMatrix(base)) return true;
  return (
    sign === 'T' &&
    !context.variables.includes('T') &&
    !findNode(base, isScalarLeaf)
  );
}

/** On anything but a complex number, a star may be a mere mark. */
const isConjugate = (base, sup) =>
  /^(\*|\\ast)$/.test(sup[0].name) &&
  sup.length === 1 &&
  base.type !== 'symbol' &&
  freeSymbols(base).includes('i') &&
  !holdsMatrix(base);

/** Keyboards have no degree sign, so people type 30^o and sin 30^0. */
const standsForDegrees = (sign, {type, value}, context) =>
  type === 'number' &&
  (sign === 'o' || (sign === '0' && value >= 10 && context.isInAngle));

export const endsInDegrees = ({scripts}) =>
  Boolean(scripts?.sup) && soleSign(scripts.sup) === '\\circ';

/** Applies a piece's superscript alone: a power, degrees, a transpose or a conjugate. */
export function applySuperscript(base, piece, context) {
  const sup = piece.scripts?.sup;
  if (!sup) return base;
  const sign = soleSign(sup);
  let node;
  if (sign === '\\circ' || standsForDegrees(sign, base, context)) {
    node = {type: 'degrees', args: [base]};
    context.hasDegrees = true;
  } else if (isTranspose(base, sign, context)) {
    node = build.call('transpose', base);
  } else if (isConjugate(base, sup)) {
    node = build.call('conj', base);
  } else {
    node = build.pow(base, readScript(sup, context));
  }
  node.start = Math.min(base.start, piece.start);
  node.end = Math.max(base.end, piece.end);
  return node;
}

/** Applies the scripts of a piece on which only a superscript has a meaning. */
export function raise(base, piece, {context}) {
  const {scripts} = piece;
  if (!scripts) return base;
  if (scripts.sub || scripts.primes > 0) throw forDisplay(piece);
  return applySuperscript(base, piece, context);
}
