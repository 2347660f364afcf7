import path from 'node:path';
import {readSource} from '../../lib/import';
import {standardLatex} from '../../lib/latex';
import {typesetFormula} from '../../lib/typeset';
import {readJsonLines} from '../cases';

const TARGET = 0.995;

// What draws no symbol of its own: names for references, tables' frames,
// delimiters, sizes and spacing.
const SCAFFOLDING = new RegExp(
  [
    /\\begin\s*\{array\}\s*(?:\[\w\])?\s*\{[^}]*\}/,
    /\\(?:left|right)\s*\./,
    /\\(?:label|begin|end)\s*\{[^}]*\}/,
    /\\(?:operatorname\s*\*?|tag|left|right|[bB]igg?[lrm]?|q?quad|limits)(?![a-z])/,
    /\\[[\](),;:! ]/,
    /[\\{}^_&~$\s]/,
  ]
    .map(({source}) => source)
    .join('|'),
  'g',
);

// Repairs that write the same symbol in another way.
const RESPELLINGS = [
  [/s ?q ?r ?t ?\(([^()]*)\)/g, '\\sqrt{$1}'],
  [/\\mid\b/g, '|'],
  [/x(?=10\^)/g, '\\times'],
];

const symbolsOf = (latex) => [
  ...RESPELLINGS.reduce(
    (text, [pattern, spelling]) => text.replace(pattern, spelling),
    standardLatex(latex),
  ).replace(SCAFFOLDING, ''),
];

function droppedSymbols(source, imported) {
  const left = symbolsOf(imported);
  return symbolsOf(source).filter((symbol) => {
    const at = left.indexOf(symbol);
    if (at >= 0) left.splice(at, 1);
    return at < 0;
  });
}

function faultOf(latex) {
  const {blocks} = readSource(latex.startsWith('\\[') ? latex : `$$${latex}$$`);
  const [block] = blocks;
  if (blocks.length !== 1 || block.kind !== 'formula') return 'not one formula';
  const [error] = typesetFormula(block.latex).errors;
  if (error) return `${error.code} ${JSON.stringify(error.values)}`;
  const dropped = droppedSymbols(
    latex,
    [block.label, block.latex, block.number].join(' '),
  );
  return dropped.length > 0 ? `dropped ${dropped.join('')}` : null;
}

export function score(casesDir) {
  const cases = readJsonLines(path.join(casesDir, 'latex/formulas.jsonl'));
  const failures = cases.flatMap(({id, latex}) => {
    const fault = faultOf(latex);
    return fault ? `${id}: ${fault}: ${latex}` : [];
  });
  const whole = cases.length - failures.length;
  const share = whole / cases.length;
  return [
    {
      name: 'Formulas typeset after import, with no symbol dropped',
      figure: `${(share * 100).toFixed(2)}% (${whole} of ${cases.length})`,
      target: `${TARGET * 100}%`,
      met: share >= TARGET,
      failures,
    },
  ];
}
