import {
  insertAt,
  replaceNode,
  replaceRange,
  surround,
  wordsOf,
} from '../syntax';
import {after, before, matchAt} from './sites';
import {isDigit, isSeparator} from './vocabulary';

const ENVIRONMENTS = new Set(
  wordsOf(`array subarray aligned alignedat gathered cases rcases drcases CD
    smallmatrix matrix pmatrix bmatrix Bmatrix vmatrix Vmatrix matrix* pmatrix*
    bmatrix* Bmatrix* vmatrix* Vmatrix*`),
);

const spanOf = (row) => ({start: row[0].start, end: row.at(-1).end});
const hasCells = (body) => body.some(({name}) => name === '&');

const renameEnvironment = ({begin, finish}, name) => [
  replaceNode(begin, name && `\\begin{${name}}`),
  replaceNode(finish, name && `\\end{${name}}`),
];

export const unclosedEnvironment = {
  code: 'repairs.unclosedEnvironment',
  on: ['environment'],
  mend({node: {name, begin, finish, end}}) {
    const {open, close, start, text} = begin.args[0];
    if (open && !close)
      return insertAt(start + 1 + text.search(/[^a-zA-Z*]|$/), '}');
    const closer = `\\end{${name}}`;
    if (!finish) return insertAt(end, closer);
    const closed = finish.args[0].text?.replace(/\s/g, '');
    return closed !== name && replaceNode(finish, closer);
  },
};

export const unopenedEnvironment = {
  code: 'repairs.unclosedEnvironment',
  on: ['\\end'],
  wholeRow: true,
  mend({node, row, index}) {
    const name = node.args[0].text;
    return ENVIRONMENTS.has(name) && row.slice(0, index).some(isSeparator)
      ? insertAt(row[0].start, `\\begin{${name}}`)
      : replaceNode(node, '');
  },
};

const isSetting = (node) =>
  node.type === 'group' && !node.lead && node.body.every(isDigit);

/** Home-made augmented matrices are told the columns left of their bar. */
function nearestEnvironment(node, settings, source) {
  if (/case/i.test(node.name)) return renameEnvironment(node, 'cases');
  if (!/mat/i.test(node.name)) return renameEnvironment(node, '');
  // The gauss package names the brackets in an option.
  const [option, kind] =
    matchAt(/\[([pbBvV])\]/y, source, node.begin.end) ?? [];
  if (kind)
    return [
      ...renameEnvironment(node, `${kind}matrix`),
      replaceRange(node.begin.end, node.begin.end + option.length, ''),
    ];
  const columns = node.name[0] === 'a' && settings[0]?.body[0]?.name;
  if (!columns) return renameEnvironment(node, 'pmatrix');
  return [
    replaceNode(node.begin, `\\left(\\begin{array}{${'c'.repeat(columns)}|c}`),
    replaceNode(node.finish, '\\end{array}\\right)'),
  ];
}

export const unknownEnvironment = {
  code: 'repairs.unknownEnvironment',
  on: ['environment'],
  values: ({node}) => ({name: node.name}),
  mend({node}, source) {
    if (ENVIRONMENTS.has(node.name)) return null;
    const firstContent = node.body.findIndex((inner) => !isSetting(inner));
    const isAllSettings =
      firstContent < 0 || isSeparator(node.body[firstContent]);
    const settings = isAllSettings ? [] : node.body.slice(0, firstContent);
    return [
      ...nearestEnvironment(node, settings, source),
      ...settings.map((setting) => replaceNode(setting, '')),
    ];
  },
};

export const environmentHead = {
  on: ['environment'],
  mend({node}) {
    const {name, begin, option, body, finish} = node;
    if (option && !name.endsWith('*')) return replaceNode(option, '');
    if (name === 'gathered' && hasCells(body))
      return renameEnvironment(node, 'aligned');
    const isSpelledOut = [begin, finish].some(
      ({args}) => args[0].text !== name,
    );
    return isSpelledOut && renameEnvironment(node, name);
  },
};

export const braceAcrossCells = {
  code: 'repairs.strayBrace',
  on: ['&'],
  wholeRow: true,
  mend({parent}) {
    let outer = parent;
    while (outer.node.type === 'group') outer = outer.parent;
    if (outer === parent || outer.node.type !== 'environment') return null;
    const {start, end} = parent.node;
    return [replaceRange(start, start + 1, ''), replaceRange(end - 1, end, '')];
  },
};

function tableKind(holder, row) {
  if (holder.type !== 'fence') return hasCells(row) ? 'aligned' : 'gathered';
  return holder.open === '.' || holder.close === '.' ? 'array' : 'matrix';
}

export const rowsWithoutTable = {
  on: ['&', '\\\\'],
  wholeRow: true,
  mend({row, parent: {node: holder}}) {
    const isStack = holder.type === 'group' && !hasCells(row);
    if (holder.type === 'environment' || isStack) return null;
    const kind = tableKind(holder, row);
    // A leading [ would be taken for the table's position.
    const guard = row[0].name === '[' ? '{}' : '';
    const head = kind === 'array' ? '{l}' : guard;
    return surround(spanOf(row), `\\begin{${kind}}${head}`, `\\end{${kind}}`);
  },
};

/** TeX takes a [ at the start of a row for the height of the break. */
export const bracketAfterBreak = {
  on: ['\\\\'],
  mend: (site) => after(site)?.name === '[' && insertAt(site.node.end, '{}'),
};

export const strayRule = {
  on: ['\\hline'],
  mend(site) {
    const previous = before(site)?.name;
    if (site.parent.node.type !== 'environment')
      return replaceNode(site.node, '');
    const startsRow =
      site.index === 0 || previous === '\\\\' || previous === '\\hline';
    return !startsRow && insertAt(site.node.start, '\\\\');
  },
};
