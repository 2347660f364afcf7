import {functionSpelled} from '../../../numbers';
import {contentOf, parseSyntax} from '../../syntax';
import {
  STACKED_SCRIPTS,
  addEscapedSubscript,
  addStacked,
  addScripts,
  scriptsOf,
} from './flatten-scripts';
import {isPlain} from './piece';
import {createRow, enclose, push} from './row';
import {typedSign} from './typed';
import {broken} from '../trouble';
import {
  IGNORED,
  SPACES,
  STRIKES,
  TEXT_COMMANDS,
  VOCABULARY,
  WIDE_GAP,
  WRAPPERS,
} from './vocabulary';

const INFIX_KINDS = new Map([
  ['\\over', 'fraction'],
  ['\\choose', 'binomial'],
]);
const HAS_WORDS = /[a-z]{2}|[^ -~]/i;
const WORD_GAP = SPACES.get('~');

function addKnown(row, {kind, text}, node) {
  const {last} = row;
  const typed =
    kind !== 'letter' && kind !== 'number' && typedSign(row, text, node);
  if (kind === 'number' && row.gap === 0 && isPlain(last, 'number')) {
    if (node.lead) last.blankAt = last.text.length;
    last.text += text;
    last.end = node.end;
  } else if (typed) {
    Object.assign(last, VOCABULARY.get(typed), {end: node.end});
  } else {
    push(row, kind, text, node);
  }
}

/** Braces and fonts don't show, so their contents join the row around them. */
function addInside(row, wrapper, nodes, upright = row.upright) {
  const count = row.pieces.length;
  const outerUpright = row.upright;
  row.upright = upright;
  addNodes(row, nodes);
  row.upright = outerUpright;
  if (row.pieces.length === count + 1) {
    row.last.start = wrapper.start;
    row.last.end = wrapper.end;
  }
}

function addGroup(row, group) {
  if (!group.close) throw broken({start: group.start, end: group.start + 1});
  const count = row.pieces.length;
  const isArgument = row.last?.kind === 'function';
  addInside(row, group, group.body);
  if (group.body.length === 1 && group.body[0].name === ',') {
    row.last.isBraced = true;
  } else if (isArgument && group.body.some(isSign)) {
    enclose(row, count, group);
  }
}

function isSign({name}) {
  return name === '+' || name === '-';
}

function addText(row, node) {
  const written = (node.args[0].text ?? '').replace(/~|\\[ ,;]/g, ' ');
  const text = written.trim().replace(/\s+/g, ' ');
  if (/^\s/.test(written)) row.gap += WORD_GAP;
  if (HAS_WORDS.test(text.replace(/\\[a-z]+/gi, ''))) {
    push(row, 'words', text, node);
  } else {
    const {start, end} = node;
    flatten(parseSyntax(text).body).forEach((inner) => {
      const placed = {...inner.node, start, end, lead: ''};
      const piece = push(row, inner.kind, inner.text, placed);
      Object.assign(piece, {
        scripts: inner.scripts,
        upright: true,
        isText: true,
      });
    });
  }
  if (/\S\s+$/.test(written)) row.gap += WORD_GAP;
}

function addOperatorName(row, node) {
  const content = contentOf(node.args[0]);
  const letters = flatten(content);
  const word = letters.map(({text}) => text).join('');
  if (functionSpelled(word)) push(row, 'function', word, node);
  else if (word === 'lim' || word.length === 1) {
    addInside(row, node, content, true);
  } else push(row, 'other', word, node);
  if (letters.length > 1) row.last.scripts = letters.at(-1).scripts;
}

/** What is cancelled still counts, but its digits don't join those written beside it. */
function addCancelled(row, node) {
  const count = row.pieces.length;
  row.gap++;
  addInside(row, node, contentOf(node.args[0]));
  row.gap++;
  row.pieces.slice(count).forEach((piece) => {
    piece.strike = node;
  });
}

function addOther(row, node) {
  const {name} = node;
  if (SPACES.has(name)) row.gap += SPACES.get(name);
  else if (name === '&') row.gap = Math.max(row.gap, WIDE_GAP);
  else if (name === '\\mathrm') {
    addInside(row, node, contentOf(node.args[0]), true);
  } else if (name === '\\rm') row.upright = true;
  else if (name === '\\operatorname') addOperatorName(row, node);
  else if (name === '\\\\') push(row, 'break', name, node);
  else if (name === '}') throw broken(node);
  else if (name === '\\prime' && row.last) scriptsOf(row.last).primes++;
  else if (name === '\\mod') {
    push(row, 'divide', 'mod', node);
    addNodes(row, contentOf(node.args[0]));
  } else if (TEXT_COMMANDS.has(name)) addText(row, node);
  else if (STACKED_SCRIPTS.has(name)) addStacked(row, node);
  else if (STRIKES.has(name)) addCancelled(row, node);
  else if (WRAPPERS.has(name))
    addInside(row, node, contentOf(node.args.at(-1)));
  else if (functionSpelled(name.slice(1))) {
    push(row, 'function', name.slice(1), node);
  } else if (!IGNORED.has(name)) {
    push(row, 'other', name, node).end = Math.min(
      node.end,
      node.start + name.length,
    );
  }
}

function addDelimiter(row, side, name, command) {
  const known = VOCABULARY.get(name);
  if (known?.kind === 'bar' || known?.kind === side) {
    push(row, side, known.text, command);
  } else if (name !== '.' && name !== '') push(row, 'other', name, command);
}

const holdsTable = (nodes) =>
  nodes.some(
    ({type, body}) =>
      type === 'environment' || (type === 'group' && holdsTable(body)),
  );

function addFence(row, {open, close, left, body, right}) {
  const visible = [open, close].filter((name) => name !== '.' && name !== '');
  const isSystemBrace =
    visible.length > 0 &&
    visible.every((name) => VOCABULARY.get(name)?.text === '{') &&
    holdsTable(body);
  if (!isSystemBrace) addDelimiter(row, 'open', open, left);
  const count = row.pieces.length;
  addNodes(row, body);
  if (!isSystemBrace) addDelimiter(row, 'close', close, right);
  else {
    row.pieces.slice(count).forEach((piece) => {
      piece.isBraced = piece.kind === 'table';
    });
  }
}

export function addNode(row, node) {
  const {type} = node;
  if (type === 'char' || type === 'command') {
    const known = VOCABULARY.get(node.name);
    if (known) addKnown(row, known, node);
    else addOther(row, node);
  } else if (type === 'scripts') addScripts(row, node);
  else if (type === 'group') addGroup(row, node);
  else if (type === 'fence') addFence(row, node);
  else if (type === 'environment') push(row, 'table', node.name, node);
  else throw broken(node);
}

export function addNodes(row, nodes) {
  const infixAt = nodes.findIndex(isInfixCommand);
  if (infixAt === -1) {
    for (let at = 0; at < nodes.length; at++) {
      if (nodes[at].name === '\\_' && addEscapedSubscript(row, nodes[at + 1]))
        at++;
      else addNode(row, nodes[at]);
    }
    return;
  }
  const last = nodes.findLast(isInfixCommand);
  if (last !== nodes[infixAt]) throw broken(last);
  const range = {start: nodes[0].start, end: nodes.at(-1).end};
  const args = [nodes.slice(0, infixAt), nodes.slice(infixAt + 1)].map(
    (body) => ({type: 'group', body, close: '}', ...range}),
  );
  push(row, INFIX_KINDS.get(nodes[infixAt].name), '', {...range, args});
}

function isInfixCommand(node) {
  return node.type === 'command' && INFIX_KINDS.has(node.name);
}

/** Syntax nodes as a flat row of pieces, brackets not yet paired. */
export function flatten(nodes) {
  const row = createRow();
  addNodes(row, nodes);
  return row.pieces;
}
