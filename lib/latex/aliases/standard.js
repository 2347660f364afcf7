import {
  applyEdits,
  commandEnd,
  editedPieces,
  joinPieces,
  mathsInText,
  parseSyntax,
  replaceRange,
  walkSyntax,
} from '../syntax';
import {MAY_LACK_BRACES, calculatorEdits} from './calculator';
import {Call} from './call';
import {ACCENTS, characterAlias} from './characters';
import {COMMAND_ALIASES} from './commands';
import {ENVIRONMENT_ALIASES, environmentEdits} from './environments';

const UNUSUAL_CHARACTER = /[%\x80-\uffff]/;
const ENVIRONMENT_NAME = /\s*\{([^{}]{0,40})\}/y;
const ONE_TOKEN = /^(?:\\[a-zA-Z]+|\\?.)?$/;
const OPENS_SUPERSCRIPT = /\^ ?\{? ?$/;
const MAX_NESTING = 8;

function namesAliasedEnvironment(latex, at) {
  ENVIRONMENT_NAME.lastIndex = at;
  const name = ENVIRONMENT_NAME.exec(latex)?.[1];
  return ENVIRONMENT_ALIASES.has(name?.replace(/\s/g, ''));
}

/** A quick look that spares most formulas the work below. */
function mayHaveAliases(latex) {
  let at = latex.indexOf('\\');
  while (at >= 0) {
    const end = commandEnd(latex, at);
    const name = latex.slice(at, end);
    if (COMMAND_ALIASES.has(name)) return true;
    if (name === '\\begin' && namesAliasedEnvironment(latex, end)) return true;
    at = latex.indexOf('\\', end);
  }
  return UNUSUAL_CHARACTER.test(latex) || MAY_LACK_BRACES.test(latex);
}

function aliasEdits(alias, node, parent, {source, inner}) {
  if (alias === undefined) return [];
  const before = source.slice(Math.max(0, node.start - 4), node.start);
  const call = new Call(source, node, OPENS_SUPERSCRIPT.test(before));
  const template = typeof alias === 'string' ? alias : inner(alias(call));
  const isBareArgument = parent.type === 'mark' || parent.type === 'command';
  const needsBraces = isBareArgument && !ONE_TOKEN.test(template);
  return call.edits(needsBraces ? `{${template}}` : template);
}

const EDITS = {
  command: (node, parent, context) =>
    aliasEdits(COMMAND_ALIASES.get(node.name), node, parent, context),
  char(node, parent, context) {
    const accent = ACCENTS.get(context.source[node.end]);
    if (!accent) {
      return aliasEdits(characterAlias(node.name), node, parent, context);
    }
    const latex = `${accent}{${context.inner(node.name)}}`;
    return [replaceRange(node.start, node.end + 1, latex)];
  },
  text(node, parent, {inner}) {
    const offset = node.start + node.open.length;
    return mathsInText(node.text).map((span) => {
      const start = span.start + span.open.length;
      const end = span.end - span.open.length;
      const latex = inner(node.text.slice(start, end));
      return replaceRange(offset + start, offset + end, latex);
    });
  },
  environment: environmentEdits,
};

function standardEdits(source, nesting) {
  const tree = parseSyntax(source);
  if (tree.tooDeep) return [];
  const context = {source, inner: (part) => standardise(part, nesting + 1)};
  const addsBraces = nesting === 0 && MAY_LACK_BRACES.test(source);
  const edits = [];
  const replaced = new Uint8Array(source.length);
  walkSyntax(tree, (node, parent) => {
    if (replaced[node.start] && node.type !== 'text') return;
    if (addsBraces && node.body) edits.push(...calculatorEdits(node.body));
    EDITS[node.type]?.(node, parent, context).forEach((edit) => {
      edits.push(edit);
      replaced.fill(1, edit.start, edit.end);
    });
  });
  return edits;
}

function standardise(latex, nesting) {
  return nesting < MAX_NESTING && mayHaveAliases(latex)
    ? applyEdits(latex, standardEdits(latex, nesting))
    : latex;
}

/** A formula with its shorthands and Unicode signs spelled as usual LaTeX. */
export const withoutAliases = (latex) => standardise(latex, 1);

/** As `withoutAliases`, and with the braces that 2^10 and \sqrt(16) lack. */
export const standardLatex = (latex) => standardise(latex, 0);

/** The tree of `standardLatex(latex)`, with ranges that point into `latex`. */
export function parseStandard(latex) {
  if (!mayHaveAliases(latex)) return parseSyntax(latex);
  const pieces = editedPieces(latex, standardEdits(latex, 0));
  const starts = [];
  const ends = [0];
  pieces.forEach(({start, end, text, isKept}) => {
    for (let index = 0; index < text.length; index++) {
      starts.push(isKept ? start + index : start);
      ends.push(isKept ? start + index + 1 : end);
    }
  });
  const tree = parseSyntax(joinPieces(pieces));
  walkSyntax(tree, (node) => {
    node.end = ends[node.end];
    node.start = Math.min(starts[node.start] ?? latex.length, node.end);
  });
  return tree;
}
