// KaTeX forgives much that LaTeX doesn't. This prints a syntax tree so that
// LaTeX takes it too, and leaves all else as it was written.
import {max} from 'd3-array';
import tinycolor from 'tinycolor2';

import {childrenOf, printSyntax, tableOf} from '../../latex';

const TEXT_ONLY = /^\\(i|j|o|O|ss|ae|AE|oe|OE|aa|AA|textcircled)$/;

// Row breaks and text accents, as they are written in maths.
const IN_MATHS = {
  '\\newline': '\\\\',
  '\\cr': '\\\\',
  '\\"': '\\ddot',
  "\\'": '\\acute',
  '\\`': '\\grave',
  '\\^': '\\hat',
  '\\~': '\\tilde',
  '\\=': '\\bar',
  '\\.': '\\dot',
  '\\u': '\\breve',
  '\\v': '\\check',
  '\\r': '\\mathring',
  '\\H': '\\overset{\\prime\\prime}',
  '\\c': '\\underset{\\lrcorner}',
};

// Environments that make a display of their own, and their twins for inside one.
const INNER_ENVIRONMENTS = {
  align: 'aligned',
  alignat: 'alignedat',
  split: 'aligned',
  gather: 'gathered',
  equation: 'gathered',
  darray: 'array',
};

const IN_MATHTOOLS = /^(d?r?cases|.?matrix\*)$/;
const ONE_SYMBOL =
  /^([a-z\d*+=-]|\\(prime|infty|circ|ast|times|top|dagger|(var)?(alpha|beta|gamma|delta|epsilon|theta|lambda|mu|nu|pi|rho|sigma|tau|phi|omega)))$/i;
const MATRIX_COLUMNS = 10;
const TAKES_DELIMITER = /^\\(left|right|middle|[bB]igg?[lrm]?)$/;
const TAKES_BARE_LENGTH = /^\\(kern|mkern|hskip|mskip)$/;
const COLOUR_ARGUMENTS = {
  '\\color': 1,
  '\\textcolor': 1,
  '\\colorbox': 1,
  '\\fcolorbox': 2,
};

export const isRowBreak = (node) =>
  node.name === '\\\\' || node.name === '\\newline';

const printAsWritten = (node) => printSyntax(node).slice(node.lead.length);

const printChildren = (node, preamble) =>
  printPortable(childrenOf(node), preamble);

/** LaTeX takes one token where KaTeX takes a command with its arguments. */
function printArgument(node, preamble) {
  const text = printPortable([node], preamble);
  const isWhole =
    node.type === 'group' ||
    node.type === 'text' ||
    ONE_SYMBOL.test(text.trim());
  return isWhole ? text : `{${text.trim()}}`;
}

function printCommand(node, preamble) {
  const {name, star, option, args} = node;
  if (TAKES_DELIMITER.test(name)) return printAsWritten(node);
  if (TAKES_BARE_LENGTH.test(name)) {
    const isInMu = /mu\s*$/.test(args[0].text);
    const kern = isInMu ? '\\mkern' : '\\kern';
    return `${isInMu === name.startsWith('\\m') ? name : kern}${args[0].text}`;
  }
  if (IN_MATHS[name])
    return `${IN_MATHS[name]} ${printChildren(node, preamble)}`;

  const colours = args.slice(0, COLOUR_ARGUMENTS[name] ?? 0);
  const rest = args
    .slice(colours.length)
    .map((arg) => printArgument(arg, preamble))
    .join('');
  if (colours.length > 0) {
    const codes = colours.map(
      ({text}) => `{${tinycolor(text).toHex().toUpperCase()}}`,
    );
    return `${name}[HTML]${codes.join('')}${rest}`;
  }
  // The script font has capitals only.
  if (name === '\\mathscr' && /[a-z\d]/.test(rest)) return `\\mathit${rest}`;

  const text =
    name + star + (option ? printPortable([option], preamble) : '') + rest;
  return TEXT_ONLY.test(name) ? `\\text{${text}}` : text;
}

function printEnvironment(node, preamble) {
  const name = INNER_ENVIRONMENTS[node.name.replace('*', '')] ?? node.name;
  const columns = max(tableOf(node.body), (row) => row.length);
  const body = printPortable(node.body, preamble).replace(/^ ?\[/, '{}[');
  const wrap = (environment, args) =>
    `\\begin{${environment}}${args}${body}${node.finish.lead && ' '}\\end{${environment}}`;

  if (name.endsWith('cases') && columns > 2) {
    return `\\left\\{${wrap('array', `{${'l'.repeat(columns)}}`)}\\right.`;
  }
  if (name === 'array') {
    const given = node.args[0].text.replaceAll(':', '|');
    const missing = Math.max(0, columns - (given.match(/[lcr]/g)?.length ?? 0));
    return wrap(name, `{${given}${'c'.repeat(missing)}}`);
  }
  if (name !== 'cases' && IN_MATHTOOLS.test(name))
    preamble.packages.add('mathtools');
  if (name === 'CD') preamble.packages.add('amscd');
  if (name.includes('matrix') && columns > MATRIX_COLUMNS) {
    preamble.definitions.add('\\setcounter{MaxMatrixCols}{200}');
  }
  return wrap(
    name,
    printPortable([node.option ?? [], node.args].flat(), preamble),
  );
}

const PRINTERS = {
  char: ({name}) => (name > '~' ? `\\text{${name}}` : name),
  command: printCommand,
  group: (node, preamble) =>
    node.open + printChildren(node, preamble) + (node.tail && ' ') + node.close,
  // After a prime, a blank would end its superscript.
  scripts: ({base, marks}, preamble) =>
    printPortable(
      [
        base ?? [],
        marks.map((mark, at) =>
          marks[at - 1]?.name === "'" ? {...mark, lead: ''} : mark,
        ),
      ].flat(),
      preamble,
    ),
  mark: ({name, arg}, preamble) =>
    name + (arg ? printArgument(arg, preamble) : ''),
  fence: printChildren,
  environment: printEnvironment,
};

/** LaTeX takes a bracket or a star for a row break's option, and refuses a second script. */
const wouldJoin = (before, text) =>
  (isRowBreak(before) && /^[[*]/.test(text)) ||
  (before.type === 'scripts' && /^['^_]/.test(text));

export function printPortable(nodes, preamble) {
  return nodes
    .map((node, index) => {
      const text = (PRINTERS[node.type] ?? printAsWritten)(node, preamble);
      const guard = index > 0 && wouldJoin(nodes[index - 1], text) ? '{}' : '';
      return (node.lead && ' ') + guard + text;
    })
    .join('');
}
