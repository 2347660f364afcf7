import {escapeInline, escapeLineStart} from './escape';
import {mathAt, trimLatex} from './rules/maths';

const SPELLINGS = {
  strong: {fences: ['**', '__'], tag: 'b'},
  emphasis: {fences: ['*', '_'], tag: 'i'},
  strike: {fences: ['~~'], tag: 's'},
};

const isWordChar = (char) => /[^\s\p{P}\p{S}]/u.test(char);

/** Backticks enough to enclose the text. */
export function backticksAround(text, least) {
  const longest = (text.match(/`+/g) ?? []).reduce(
    (most, run) => Math.max(most, run.length),
    0,
  );
  return '`'.repeat(Math.max(least, longest + 1));
}

/** Whether a reader would take the fence between these two characters for one. */
function canStand(fence, outside, inside) {
  const [sign] = fence;
  if (outside === sign || inside === sign) {
    return false;
  }
  return !isWordChar(outside) || (sign !== '_' && isWordChar(inside));
}

function writeSpan({type, children}, place) {
  const {before, after, within} = place;
  const written = writeRow(children, {...place, within: [...within, type]});
  const inner = written.trim();
  if (!inner) {
    return written;
  }
  const lead = written.slice(0, written.indexOf(inner));
  const trail = written.slice(lead.length + inner.length);
  const {fences, tag} = SPELLINGS[type];
  const fence = fences.find(
    (candidate) =>
      canStand(candidate, lead || before.slice(-1), inner[0]) &&
      canStand(candidate, trail || after, inner.slice(-1)),
  );
  return lead + (fence ?? `<${tag}>`) + inner + (fence ?? `</${tag}>`) + trail;
}

function writeMath({latex, display}, {before, after}) {
  const body = trimLatex(latex.replace(/(?<!\s)\s*\n\s*/g, ' '));
  if (!body) {
    return '';
  }
  const written = display ? `$$${body}$$` : `$${body}$`;
  // Blanks keep it from being read as a price.
  return mathAt(before + written + after, before.length)
    ? written
    : `$ ${body} $`;
}

const escapeBrackets = (text) =>
  text.replace(/\\.|[[\]]/g, (found) => found.padStart(2, '\\'));

const destination = (address) =>
  `(${address.replace(/[\\()<>]/g, '\\$&').replace(/\s/g, encodeURIComponent)})`;

const INLINES = {
  text({text}, {within, isOneLine, after}) {
    const escaped = escapeInline(text).replace(
      /(?<![ \t])[ \t]*\n\s*/g,
      isOneLine ? ' ' : '\n',
    );
    const safe = after === '[' ? escaped.replace(/!$/, '\\!') : escaped;
    return within.includes('link') ? escapeBrackets(safe) : safe;
  },
  code({text}) {
    const fence = backticksAround(text, 1);
    const padding = /^`|`$|^ +\S.* $/.test(text) ? ' ' : '';
    return (
      text && fence + padding + text.replaceAll('\n', ' ') + padding + fence
    );
  },
  break: (_, {isOneLine, after}) =>
    isOneLine || !after.trim() ? '<br>' : '\\\n',
  link: ({href, children}, place) =>
    `[${writeRow(children, {...place, within: [...place.within, 'link']})}]${destination(href)}`,
  image: ({source, alt}) =>
    `![${escapeBrackets(escapeInline(alt))}]${destination(source)}`,
  math: writeMath,
  strong: writeSpan,
  emphasis: writeSpan,
  strike: writeSpan,
};

/** The first character that a node writes, or one of the same kind. */
function openingOf(node) {
  // At the start of a line, a display would be a block.
  if (!node || node.display) {
    return '';
  }
  return {text: node.text?.charAt(0), link: '['}[node.type] ?? '<';
}

/** Markup could form across two texts that were escaped apart. */
function joinTexts(nodes) {
  const joined = [];
  for (const node of nodes) {
    const continues =
      node.text !== undefined && joined[joined.length - 1]?.type === node.type;
    joined.push(
      continues ? {...node, text: joined.pop().text + node.text} : node,
    );
  }
  return joined;
}

/** A span inside one of its own kind is only its contents. */
const withoutRepeats = (nodes, within) =>
  nodes.flatMap((node) =>
    within.includes(node.type) ? withoutRepeats(node.children, within) : node,
  );

function writeRow(nodes, {within, isOneLine}) {
  let before = '';
  return joinTexts(withoutRepeats(nodes, within))
    .map((node, at, row) => {
      const written = INLINES[node.type](node, {
        within,
        isOneLine,
        before,
        after: openingOf(row[at + 1]),
      });
      before = (before + written).slice(-2);
      return written;
    })
    .join('');
}

/** For a heading or a table's cell, which can't run over lines. */
export const writeOneLine = (nodes) =>
  writeRow(nodes, {within: [], isOneLine: true});

export const writeInlines = (nodes) =>
  writeRow(nodes, {within: [], isOneLine: false})
    .split('\n')
    .map(escapeLineStart)
    .join('\n');
