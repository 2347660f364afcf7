import {isLoneLabel, isOpenEnd, undecorated} from './decorations';
import {
  LINK_WORDS,
  WIDE_GAP,
  endsOperand,
  hasKind,
  isCommaInDigits,
  isRoundBracket,
  isUnitName,
  joinAtCommas,
  splitAt,
  startsOperand,
} from './pieces';
import {forDisplay} from './trouble';

const isRelation = ({kind}) => kind === 'relation' || kind === 'claim';
const isSeparator = ({kind}) => kind === 'separator';
const endsStatement = (piece) => endsOperand(piece) || piece?.kind === 'point';
const isListMark = (link) => link === ',' || link === ';';

const leftSideOf = (part) => part.slice(0, part.findIndex(isRelation));

function isArithmetic(part) {
  const left = leftSideOf(part);
  return (
    left.length > 1 &&
    part[left.length].text === '=' &&
    left.every(({kind}) => /number|times|divide|sign/.test(kind))
  );
}

/** The 5·2=3 of A=1,5·2=3 is the rest of a working. A mere sum can't make a decimal whole. */
const continuesDecimal = (part) =>
  isArithmetic(part) &&
  leftSideOf(part).some(({kind}) => /times|divide/.test(kind));

/** x+y=3,2x-y=1,5 may be two equations or a chain through 3.2x. */
function checkJoinedEquations(row, parts) {
  parts.slice(1).forEach((part, at) => {
    const comma = row.indexOf(part[0]) - 1;
    const isDoubtful =
      isCommaInDigits(row, comma) &&
      [parts[at], part].every(
        (one) =>
          one.some(isRelation) &&
          hasKind(leftSideOf(one), 'sign') &&
          hasKind(leftSideOf(one), 'letter'),
      );
    if (isDoubtful)
      throw forDisplay({start: row[comma - 1].start, end: part[0].end});
  });
}

/** Tells x=1,5 (a decimal) from a>1,0<b<1 and 200,300,500 (lists). */
function settleCommas(row, context) {
  const commaAt = row.findIndex((_, at) => isCommaInDigits(row, at));
  if (commaAt === -1) return row;
  const parts = splitAt(row, isSeparator).filter((part) => part.length > 0);
  const areStatements =
    parts.every((part) => part.some(isRelation)) &&
    (isArithmetic(parts[0]) || !parts.slice(1).some(continuesDecimal));
  if (areStatements) return row;
  const isValueList =
    !row.some(isRelation) &&
    row.some(
      ({text}, at) =>
        text === ',' && at < row.length - 1 && !isCommaInDigits(row, at),
    );
  if (isValueList) return row;
  const isLoneNumber = (part) =>
    part.length === 1 && /^(0|[1-9]\d*)$/.test(part[0].text);
  const isSeries =
    isCommaInDigits(row, commaAt + 2) &&
    parts.slice(1).every(isLoneNumber) &&
    (isLoneNumber(parts[0]) || parts[1][0].text.length !== 3);
  if (isSeries) return row;
  checkJoinedEquations(row, parts);
  return joinAtCommas(row, context);
}

/** An arrow leads from one equation to the next, but in x→0 it is "tends to". */
function settleArrow(row) {
  const arrows = row.filter(({text}) => text === 'to');
  if (arrows.length !== 1 || row.some(isRelation)) return row;
  const tends =
    row[0].kind === 'letter' &&
    !row.some(({text}) => text === ':') &&
    !hasKind(row.slice(0, row.indexOf(arrows[0])), 'sign');
  return row.map((piece) =>
    tends && piece === arrows[0]
      ? {...piece, kind: 'claim', text: 'tendsTo'}
      : piece,
  );
}

/** How words join the statements around them, or null if they name a quantity or a unit. */
function linkOf(row, at) {
  const {text} = row[at];
  const bare = text.toLowerCase().replace(/^[\s,.;:]+|[\s,.;:]+$/g, '');
  if (LINK_WORDS.has(bare)) return LINK_WORDS.get(bare);
  const isProse = /[ :,]/.test(text) && !text.split(/[ /,]+/).some(isUnitName);
  const touchesMaths = endsOperand(row[at - 1]) || startsOperand(row[at + 1]);
  const isUnitPlace = endsOperand(row[at - 1]) && !startsOperand(row[at + 1]);
  return (isProse || (!isUnitPlace && /[ :,]|[^ -~]/.test(text))) &&
    touchesMaths
    ? 'and'
    : null;
}

/** For each piece, whether a relation comes before the next separator. */
function relationsAhead(row) {
  const ahead = new Array(row.length + 1).fill(false);
  for (let at = row.length - 1; at >= 0; at--) {
    ahead[at] = isRelation(row[at]) || (ahead[at + 1] && !isSeparator(row[at]));
  }
  return ahead;
}

/** Whether a wide gap with a relation on each side parts two statements. */
function gapParts(piece, before) {
  const mayStart = startsOperand(piece) || piece.kind === 'sign';
  if (!mayStart || piece.kind === 'words' || !endsStatement(before))
    return false;
  // Recognisers also put wide gaps before brackets and signs inside a formula.
  if (piece.kind === 'bracket' || piece.kind === 'sign')
    throw forDisplay(piece);
  return true;
}

/** The (p>0) that ends y²=2px(p>0), as opposed to the event in P(X>0). */
function isSideCondition(row, at) {
  const next = row[at + 1];
  return (
    isRoundBracket(row[at]) &&
    !row[at].scripts &&
    row[at].body.some(isRelation) &&
    !/^(P|r|mathbb)$/.test(row[at - 1]?.text) &&
    (!next || isSeparator(next) || next.kind === 'point')
  );
}

function split(written, context) {
  const row = hasKind(written, 'separator')
    ? settleArrow(settleCommas(written, context))
    : written;
  const clauses = [];
  let clause;
  let ahead;
  const open = (link, mark) => {
    clause = {pieces: [], link, mark, hasRelation: false};
    clauses.push(clause);
  };
  open(null, null);
  row.forEach((piece, at) => {
    const {kind} = piece;
    const link =
      kind === 'words' ? linkOf(row, at) : kind === 'separator' && piece.text;
    if (link) open(link, piece);
    else if (kind === 'bracket' && isSideCondition(row, at)) {
      clauses.push(...split(piece.body, context));
      open(null, null);
    } else {
      if (piece.gap >= WIDE_GAP && clause.hasRelation) {
        ahead ??= relationsAhead(row);
        if (ahead[at] && gapParts(piece, row[at - 1])) open(',', piece);
      }
      clause.pieces.push(piece);
      clause.hasRelation ||= isRelation(piece);
    }
  });
  return clauses;
}

/** Words and arrows join whole statements. Between values they are operations. */
function checkLinks(clauses) {
  clauses.forEach((clause, at) => {
    if (!clause.link || isListMark(clause.link)) return;
    const before = clauses[at - 1];
    const isValue = ({pieces, hasRelation}) =>
      pieces.length > 0 && !hasRelation && !hasKind(pieces, 'table');
    const onlyLeads = before.pieces.length === 0 && clause.link === 'then';
    if (isValue(before) || (isValue(clause) && !onlyLeads))
      throw forDisplay(clause.mark);
  });
}

/** The statements of a row, each `{pieces, link}` with what joins it to the one before. */
export function clausesOf(row, context) {
  const clauses = split(row, context);
  clauses.forEach((clause, at) => {
    clause.pieces =
      at > 0 && (isLoneLabel(clause.pieces) || isOpenEnd(clause.pieces))
        ? []
        : undecorated(clause.pieces);
  });
  checkLinks(clauses);
  return clauses;
}
