// Damage done on the way here, by Markdown, HTML, JSON or a chat's Copy button.
import {
  commandSet,
  insertAt,
  rename,
  replaceNode,
  replaceRange,
} from '../syntax';
import {after, before, isInside, matchAt} from './sites';
import {
  coreOf,
  decodeEntities,
  isDigit,
  isKnownCommand,
  isLetter,
  isSign,
  isSpace,
} from './vocabulary';

export const doubledBackslashes = {
  code: 'repairs.doubledBackslashes',
  on: ['root'],
  mend({node}, source) {
    if (!source.includes('\\\\')) return null;
    const words = source.match(/\\+[a-zA-Z]*/g);
    const isDoubled = (word) => word.lastIndexOf('\\') % 2 === 1;
    const namesCommand = (word) => {
      const name = word.slice(word.lastIndexOf('\\'));
      return name.length > 2 && isKnownCommand(name);
    };
    return (
      words.every(isDoubled) &&
      words.some(namesCommand) &&
      replaceNode(node, source.replace(/\\\\/g, '\\'))
    );
  },
};

const ESCAPE_LETTERS = {'\f': 'f', '\b': 'b', '\t': 't', '\r': 'r', '\v': 'v'};
const READ_AS_ESCAPE =
  /[\b\f\v](?=[a-z]{2})|\t(?=imes|heta|ext|ilde|frac|riangle|a[nu]\b)|\r(?=ight|ho\b|angle)/g;

/** In a string literal, the \f of \frac becomes a form feed. */
export const escapeCharacters = {
  code: 'repairs.lostBackslash',
  on: ['root'],
  mend({node}, source) {
    const text = source.replace(
      READ_AS_ESCAPE,
      (character) => `\\${ESCAPE_LETTERS[character]}`,
    );
    return text !== source && replaceNode(node, text);
  },
};

const ENTITY = /&(?:#\d{1,7}|#x[\da-f]{1,6}|[a-z]{2,8}\d{0,2});/iy;

export const htmlEntity = {
  code: 'repairs.htmlEntity',
  on: ['&'],
  mend({node}, source) {
    const [written] = matchAt(ENTITY, source, node.start) ?? [];
    if (!written) return null;
    const text = decodeEntities(written);
    return (
      text !== written &&
      replaceRange(node.start, node.start + written.length, text)
    );
  },
};

const HALVED_BREAK = /\\(?:[ \t]*\r?\n|\[[\d.]+[a-z]{2}\])/y;

/** Whether `\ ` cuts a table into rows of equal length. */
function spacesMakeRows(body) {
  const [first, ...others] = body
    .map(({name}) => (name === '&' || name === '\\ ' ? name : ''))
    .join('')
    .split('\\ ');
  return first !== '' && others.every((separators) => separators === first);
}

export const halvedRowBreak = {
  code: 'repairs.halvedRowBreak',
  on: ['environment'],
  mend({node: {body}}, source) {
    // Copying halves every break, so one whole break clears the table.
    if (body.some((node) => node.name === '\\\\')) return null;
    const spacesAreBreaks = spacesMakeRows(body);
    return body
      .filter(
        (node) =>
          (spacesAreBreaks && node.name === '\\ ') ||
          (node.type === 'command' &&
            matchAt(HALVED_BREAK, source, node.start)),
      )
      .map((node) => insertAt(node.start, '\\'));
  },
};

const canTakeSubscript = (node) =>
  node !== undefined && !node.sub && !isSign(node) && !isSpace(node);

const FACTORS = commandSet('frac dfrac tfrac sqrt');

export const asteriskSubscript = {
  code: 'repairs.markdownSubscript',
  on: ['*'],
  mend(site, source) {
    const {node} = site;
    const base = before(site);
    const next = after(site) && coreOf(after(site));
    if (!next || source[node.end] === ' ' || !canTakeSubscript(base))
      return null;
    if (isDigit(coreOf(base)) || FACTORS.has(base.name)) return null;
    // Markdown takes underscores in pairs, so `\bar{v}*1` has a partner `*{`.
    const isSubscript =
      next.type === 'group'
        ? !FACTORS.has(next.body[0]?.name)
        : base.args?.length === 1 &&
          /[^\d^]\*\{/.test(source.slice(node.end, node.end + 200));
    return isSubscript && replaceNode(node, '_');
  },
};

const NAME_FONTS = commandSet('mathrm mathit mathtt mathsf operatorname');

export const escapedSubscript = {
  code: 'repairs.markdownSubscript',
  on: ['\\_'],
  mend(site, source) {
    const {node, row, index} = site;
    const base = before(site);
    const next = after(site) && coreOf(after(site));
    if (!canTakeSubscript(base) || !canTakeSubscript(next)) return null;
    const isBlank = base.name === '\\_' || next.name === '\\_';
    const joinsWords =
      isLetter(base) &&
      isLetter(row[index - 2]) &&
      (matchAt(/[a-z]{3}/iy, source, node.end) ||
        (isLetter(next) && isInside(site, ({name}) => NAME_FONTS.has(name))));
    return !isBlank && !joinsWords && replaceNode(node, '_');
  },
};

export const escapedSign = {
  code: 'repairs.escapedSign',
  on: ['\\*', '\\+', '\\-', '\\=', '\\<', '\\^', '\\?'],
  mend: ({node}) => rename(node, node.name[1]),
};

const BARE_SPACING = {
  ',': /(?<=[^\s,] ), ?(?=(?:d|\\mathrm\{d\}) ?(?:[a-z]|\\theta)(?![a-z,]))/y,
  ';': /;(?=(?:[=+<>-]|\\[a-zA-Z]+);)|(?<=;(?:[=+<>-]|\\[a-zA-Z]+));/y,
  '!': /(?<=\\(?:(?:arc)?(?:sin|cos|tan)h?|ln|log|exp|det) ?)!/y,
};

/** Markdown takes the backslashes of `\int x \, dx`, `\;=\;` and `\sin\!`. */
export const bareSpacing = {
  code: 'repairs.lostBackslash',
  on: Object.keys(BARE_SPACING),
  mend: ({node: {name, start}}, source) =>
    matchAt(BARE_SPACING[name], source, start) &&
    (name !== ',' || /\\[io]*int/.test(source)) &&
    insertAt(start, '\\'),
};

const SET_SIGNS = commandSet('cup cap setminus subset subseteq');
const BEFORE_SET = new Set(['=', '\\in', '\\notin', ...SET_SIGNS]);
// One comma between digits may be a decimal's, and a recogniser's groups start with a blank.
const LIST =
  /^(?! |\d{1,3}(?:,\d{3})+(?:\.|$))[^{}()[\]]+(?:,[^,{}]+,|, )[^{}]+$/;
const SET_BUILDER =
  /^[a-z](?: ?\\in [^|{}]+)? ?(?:\||\\mid\b)[^|]*(?:[=<>]|\\[gln]eq?\b)/;
const LONGEST_SET = 200;

/** And those of `A=\{1,2,3\}`, which people also type with no backslashes. */
export const bareSetBraces = {
  code: 'repairs.setBraces',
  on: ['group'],
  mend(site, source) {
    const {node, row, index, parent} = site;
    const startsFormula = index === 0 && parent.node.type === 'root';
    if (row?.[index] !== node || node.end - node.start > LONGEST_SET)
      return null;
    if (!startsFormula && !BEFORE_SET.has(before(site)?.name)) return null;
    const inner = source.slice(node.start + 1, node.end - 1);
    const isBesideSign = [before(site), after(site)].some((other) =>
      SET_SIGNS.has(other?.name),
    );
    const isSet =
      !/\\(?:over|atop|choose|rm|[a-z]+style)/.test(inner) &&
      ((LIST.test(inner) && !inner.includes('=')) ||
        SET_BUILDER.test(inner) ||
        (isBesideSign && /^\d+(?:,\d+)?$/.test(inner)));
    return isSet && [insertAt(node.start, '\\'), insertAt(node.end - 1, '\\')];
  },
};

const WORD_FORMS = [
  [
    /\(([^()¦]+)¦([^()¦]+)\)/g,
    (all, above, below) => `\\binom{${above}}{${below}}`,
  ],
  [
    /([■█])\(((?:[^()]|\([^()]*\))*[&@](?:[^()&@]|\([^()]*\))*)\)/g,
    (all, mark, rows) => {
      const name = mark === '■' ? 'matrix' : 'aligned';
      return `\\begin{${name}}${rows.replaceAll('@', '\\\\ ')}\\end{${name}}`;
    },
  ],
  [/[┬┴]/g, (mark) => (mark === '┬' ? '_' : '^')],
];

/** The signs that only Word's linear equations have. */
export const wordSigns = {
  on: ['root'],
  mend(site, source) {
    const [form, latexOf] =
      WORD_FORMS.find(([pattern]) => source.search(pattern) >= 0) ?? [];
    return (
      form && replaceRange(0, source.length, source.replace(form, latexOf))
    );
  },
};

const followsNumber = (site) => isDigit(before(site)) || isSpace(before(site));

export const comment = {
  code: 'repairs.comment',
  on: ['%'],
  mend(site, source) {
    const {start, end, lead} = site.node;
    const lineEnd = source.indexOf('\n', end);
    const isPercentage =
      followsNumber(site) && !(lead && matchAt(/ ?[a-z]{3}/iy, source, end));
    return lineEnd >= 0 && !isPercentage && replaceRange(start, lineEnd, '');
  },
};

/** With no line end in sight, what follows a % may well be the formula. */
export const strayPercent = {
  code: 'repairs.strayPercent',
  on: ['%'],
  mend: (site) => !followsNumber(site) && replaceNode(site.node, '\\%'),
};

export const numberSign = {
  on: ['#'],
  mend: ({node}) => replaceNode(node, '\\#'),
};

export const loneBackslash = {
  on: ['\\', '\\/'],
  mend: ({node}) => replaceNode(node, ''),
};
