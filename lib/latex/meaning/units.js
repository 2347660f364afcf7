import {functionNamed} from '../../numbers';
import {findNode, isLetterless} from '../expression';
import {contentOf} from '../syntax';
import {
  endsOperand,
  flatten,
  isPlain,
  isRoundBracket,
  isUnitName,
  place,
  startsOperand,
} from './pieces';
import {isDegreeSign} from './powers';
import {forDisplay} from './trouble';

const UNIT_LINKS = new Map([
  ['/', '/'],
  ['cdot', '\\cdot'],
]);

const isLetter = (piece, text) =>
  piece?.kind === 'letter' && piece.text === text;

const isUprightLatin = (piece) =>
  piece?.kind === 'letter' && piece.upright && piece.text.length === 1;

function scanName(pieces, from) {
  const first = pieces[from];
  if (first?.kind === 'words') {
    return {latex: `\\text{${first.text}}`, after: from + 1};
  }
  if (isLetter(first, 'Omega')) return {latex: '\\Omega', after: from + 1};
  if (/^[kMm]$/.test(first?.text) && isLetter(pieces[from + 1], 'Omega')) {
    return first.scripts
      ? null
      : {latex: `\\mathrm{${first.text}}\\Omega`, after: from + 2};
  }
  const isMicro = isLetter(first, 'mu') && !first.scripts;
  let after = isMicro ? from + 1 : from;
  let word = '';
  while (isUprightLatin(pieces[after]) && (!word || pieces[after].gap === 0)) {
    word += pieces[after].text;
    if (pieces[after++].scripts) break;
  }
  const latex = `${isMicro ? '\\mu' : ''}\\mathrm{${word}}`;
  return isUnitName(word) ? {latex, after} : null;
}

function scanFraction({node, scripts}, from) {
  const [top, bottom] = node.args.map((argument) => {
    const pieces = flatten(contentOf(argument));
    const unit = scanUnit(pieces, 0);
    return unit?.after === pieces.length ? unit.latex : null;
  });
  const isUnit = top && bottom && !scripts;
  return isUnit ? {latex: `\\frac{${top}}{${bottom}}`, after: from + 1} : null;
}

function scanPoweredName(pieces, from) {
  if (pieces[from]?.kind === 'fraction')
    return scanFraction(pieces[from], from);
  const name = scanName(pieces, from);
  const scripts = name && pieces[name.after - 1].scripts;
  if (!scripts) return name;
  if (scripts.sub || scripts.primes > 0) return null;
  const power = flatten(scripts.sup)
    .map(({text}) => text)
    .join('');
  return /^-?\d$/.test(power)
    ? {...name, latex: `${name.latex}^{${power}}`}
    : null;
}

/** The longest unit that starts at `from`: its LaTeX, and the index after it. */
function scanUnit(pieces, from) {
  const unit = scanPoweredName(pieces, from);
  while (unit) {
    const link = pieces[unit.after];
    const isLinked = UNIT_LINKS.has(link?.text);
    const next = scanPoweredName(pieces, unit.after + (isLinked ? 1 : 0));
    if (!next) break;
    unit.latex += (UNIT_LINKS.get(link.text) ?? '\\,') + next.latex;
    unit.after = next.after;
  }
  return unit;
}

function scanTemperature({pieces, at}, factors) {
  const hasOwnSign =
    pieces[at].kind === 'prescript' && isDegreeSign(pieces[at].scripts?.sup);
  const after = at + (hasOwnSign ? 2 : 1);
  const scale = pieces[after - 1];
  const isScale =
    (isLetter(scale, 'C') || isLetter(scale, 'F')) && !scale.scripts;
  if (!isScale || !(hasOwnSign || factors.at(-1).type === 'degrees'))
    return null;
  if (!hasOwnSign) factors.push(factors.pop().args[0]);
  return {latex: `{}^{\\circ}\\mathrm{${scale.text}}`, after};
}

function isInSum({pieces, at}) {
  for (
    let back = at - 1;
    back > 0 && pieces[back].kind !== 'relation';
    back--
  ) {
    if (pieces[back].kind === 'sign' && endsOperand(pieces[back - 1]))
      return true;
  }
  return false;
}

/** Recognisers also set variables upright, so the surroundings decide. */
function readsAsUnit(cursor, factors, after) {
  const {pieces, at, context} = cursor;
  const first = pieces[at];
  // The degrees of sin 30 deg belong to the angle, not to the sine.
  const written = pieces
    .slice(at, after)
    .map(({text}) => text)
    .join('');
  if (
    /^(deg|rad)/.test(written) &&
    functionNamed(factors.at(-1).name)?.angle === 'takes'
  )
    throw forDisplay(first);
  if (first.kind === 'words') {
    // Other words, such as "million" or "squared", would change a calculation.
    const countsThings =
      at === 1 && factors[0].type === 'number' && after === pieces.length;
    return (
      countsThings ||
      first.text
        .split(/[\s/^\d]+/)
        .filter(Boolean)
        .every(isUnitName)
    );
  }
  if (startsOperand(pieces[after]) && pieces[after].kind !== 'number')
    return false;
  if (first.isText) return factors.at(-1).type !== 'symbol' || first.gap > 0;
  const isOneLetter = after === at + 1 && first.kind === 'letter';
  if (context.hasUprightVariables) {
    return (
      first.gap > 0 &&
      factors.every(isLetterless) &&
      !(isOneLetter && (context.depth > 0 || isInSum(cursor)))
    );
  }
  if (first.gap > 0) return true;
  const letters = pieces.slice(at, after);
  if (letters.every(({text}) => context.variables.includes(text))) return false;
  if (letters.at(-1).text === 'Omega') return pieces[at - 1].kind === 'number';
  return (
    factors.every(isLetterless) &&
    (!isOneLetter || (after === pieces.length && context.depth === 0))
  );
}

/** The (cm) or (个) that closes a line of school arithmetic. */
function scanBracketedUnit({pieces, at, context}) {
  const bracket = pieces[at];
  const closesLine =
    at === pieces.length - 1 &&
    context.depth === 0 &&
    isPlain(pieces[at - 1], 'number');
  if (!closesLine || !isRoundBracket(bracket) || bracket.scripts) return null;
  const {body} = bracket;
  const isVariable = ({kind, text}) =>
    kind === 'letter' &&
    (context.hasUprightVariables || context.variables.includes(text));
  const isQuantity = ({kind, text}) =>
    kind === 'words' && /^[a-z ]+$/i.test(text) && !isUnitName(text);
  const unit =
    !body.some(isVariable) && !body.some(isQuantity) && scanUnit(body, 0);
  return unit?.after === body.length ? {...unit, after: at + 1} : null;
}

const MAY_START_UNIT = /^(Omega|mu|[kMmCF])$/;

/** Reads the unit after `factors`, if there is one, and gives its LaTeX. */
export function readUnit(cursor, factors) {
  const {pieces, at} = cursor;
  const {kind, text, upright} = pieces[at];
  const isCandidate =
    kind === 'letter'
      ? upright || MAY_START_UNIT.test(text)
      : /^(words|fraction|prescript|bracket)$/.test(kind);
  if (!isCandidate) return null;
  const sureUnit =
    kind === 'bracket'
      ? scanBracketedUnit(cursor)
      : scanTemperature(cursor, factors);
  const unit = sureUnit ?? scanUnit(pieces, at);
  if (!unit || !(sureUnit || readsAsUnit(cursor, factors, unit.after))) {
    return null;
  }
  cursor.at = unit.after;
  cursor.context.hasUnits = true;
  return unit.latex;
}

const isUnit = ({type}) => type === 'unit';

function liftUnit(node) {
  if (node.type === 'neg' || node.type === 'plusMinus') {
    const inner = liftUnit(node.args[0]);
    if (!isUnit(inner)) return node;
    return place({...inner, args: [{...node, args: inner.args}]}, node);
  }
  if (node.type !== 'add') return node;
  const terms = node.args.map(liftUnit);
  const last = terms.at(-1);
  const others = terms.slice(0, -1);
  const sharesUnit =
    others.every(({unit}) => unit === last.unit) || !others.some(isUnit);
  if (!isUnit(last) || !sharesUnit) return node;
  const args = terms.map((term) => (isUnit(term) ? term.args[0] : term));
  return place({...last, args: [{...node, args}]}, node);
}

/** Leaves at most one unit, around the whole side, or refuses. */
export function settleUnits(sides) {
  const lifted = sides.map(liftUnit);
  const [first, ...others] = lifted.filter(isUnit);
  const stray =
    others.find(({unit}) => unit !== first.unit) ??
    lifted
      .map((side) => findNode(isUnit(side) ? side.args[0] : side, isUnit))
      .find(Boolean);
  if (stray) throw forDisplay(stray);
  return lifted;
}
