// Plain characters that stand for a function or a sign.
import {commandSet, replaceNode, replaceRange, wordsOf} from '../syntax';
import {closingBracket, isInside, matchAt, textOf} from './sites';
import {coreOf, isDigit, isLetter, isSign} from './vocabulary';

const FUNCTIONS = wordsOf(`arcsin arccos arctan sinh cosh tanh coth sin cos tan
  cot sec csc log lim exp ln`);
const OPERATORS = new Set([
  ...FUNCTIONS,
  ...wordsOf('lg max min sup inf det gcd arg deg dim ker liminf limsup'),
]);

export const operatorName = {
  on: ['\\operatorname'],
  mend({node}, source) {
    const name = textOf(source, node.args[0]).replace(/[\s{}]/g, '');
    return OPERATORS.has(name) && replaceNode(node, `\\${name}`);
  },
};

const NAMES = ['sqrt', 'sech', 'csch', 'cosec', ...FUNCTIONS].join('|');

// A factor before the name and an argument after it, as in `isinx`. With other
// letters around it, as in `cost` or `using`, the name may be part of a word.
const CALL = new RegExp(`^([bdiknrxyA-Z]?)(${NAMES})([xzA-Z]?)$`);
const SPACED_CALL = new RegExp(`^([a-zA-Z]?)(${NAMES})([a-zA-Z]?)$`);
const NAMING = new Set([
  '_',
  ...commandSet('operatorname mathrm mathit mathbf mathsf mathtt'),
]);

/** The edits for the letters from `row[first]` to before `row[end]`. */
function callEdits(row, first, end) {
  const letters = row.slice(first, end).map(coreOf);
  const pattern = row[first + 1].lead ? SPACED_CALL : CALL;
  const match = pattern.exec(letters.map(({name}) => name).join(''));
  if (!match) return [];
  const [, factor, name, argument] = match;
  const next = row[end];
  const isUnit =
    name === 'sec' &&
    !argument &&
    next?.name !== '(' &&
    isDigit(row[first - 1]);
  const endsHere = !next || isSign(next) || /^[./)\]]$/.test(next.name);
  if (isUnit || (!argument && endsHere)) return [];
  const {start} = letters[factor.length];
  const edit = replaceRange(
    start,
    letters[factor.length + name.length - 1].end,
    `\\${name}`,
  );
  if (name !== 'sqrt') return [edit];
  const closer = !argument && next.name === '(' && closingBracket(row, end);
  return closer ? [edit, replaceNode(next, '{'), replaceNode(closer, '}')] : [];
}

/** Where the word at `first` ends: its letters are all spaced, or none is. */
function wordEnd(row, first) {
  let end = first + 1;
  const isSpaced = Boolean(row[end]?.lead);
  while (
    end < row.length &&
    row[end - 1].type === 'char' &&
    isLetter(coreOf(row[end])) &&
    Boolean(row[end].lead) === isSpaced
  ) {
    // In `x sin y` the s belongs with the letters that it touches.
    if (
      isSpaced &&
      row[end].type === 'char' &&
      row[end + 1]?.lead === '' &&
      isLetter(coreOf(row[end + 1]))
    )
      break;
    end++;
  }
  return end;
}

export const bareFunctionName = {
  code: 'repairs.bareFunctionName',
  on: ['s', 'l', 't', 'p'],
  wholeRow: true,
  mend(site) {
    const {row} = site;
    if (row.length < 3 || isInside(site, ({name}) => NAMING.has(name)))
      return null;
    const edits = [];
    let first = 0;
    while (first < row.length) {
      const end = isLetter(row[first]) ? wordEnd(row, first) : first + 1;
      if (end - first > 1) edits.push(...callEdits(row, first, end));
      first = end;
    }
    return edits;
  },
};

// `!=` is not here, since `n!=6` has a factorial in it.
const RELATIONS = new Map([
  ['<=>', '\\Leftrightarrow'],
  ['<=', '\\le'],
  ['>=', '\\ge'],
  ['=>', '\\Rightarrow'],
  ['->', '\\to'],
]);
const TYPED_RELATION = new RegExp([...RELATIONS.keys()].join('|'), 'y');

export const typedRelation = {
  code: 'repairs.typedRelation',
  on: ['<', '>'],
  wholeRow: true,
  mend({row}, source) {
    const written = (node) => matchAt(TYPED_RELATION, source, node.start)?.[0];
    // In `<a,b>=0` and `|n>=2|m>` the > closes a bracket.
    let bars = 0;
    const hasBrackets = row.map(coreOf).some((node) => {
      if (node.name === '|') bars++;
      return node.name === '<'
        ? !written(node)
        : node.name === '>' && bars % 2 === 1;
    });
    return (
      !hasBrackets &&
      row
        .filter(written)
        .map((node) =>
          replaceRange(
            node.start,
            node.start + written(node).length,
            RELATIONS.get(written(node)),
          ),
        )
    );
  },
};
