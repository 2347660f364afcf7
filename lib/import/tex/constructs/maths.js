import {message} from '../../../work';
import {collectMath} from '../collect-math';
import {each, rowsFrom} from '../../rows';
import {stepCounter} from '../numbering';

const LONGEST_DISPLAY = 20000;

const ONLY_A_TABLE = /^\s*\\begin\{tabular\}[^]*\\end\{tabular\}\s*$/;

const INNER = {keepsName: true};

const MATH_ENVIRONMENTS = {
  ...each('equation dmath', {numbering: 'whole'}),
  displaymath: {},
  empheq: {signature: '[{'},
  multline: {numbering: 'whole', keepsName: true},
  ...each('align alignat flalign gather eqnarray', {
    numbering: 'rows',
    keepsName: true,
  }),
  ...each('IEEEeqnarray xalignat', {numbering: 'rows', signature: '[{'}),
  ...each(
    `aligned alignedat gathered split multlined array subarray cases dcases rcases
    matrix pmatrix bmatrix Bmatrix vmatrix Vmatrix smallmatrix CD`,
    INNER,
  ),
};

export const isMathEnvironment = (name) =>
  Object.hasOwn(MATH_ENVIRONMENTS, name.replace(/[* ]/g, ''));

/** One that is part of a formula, such as a matrix. */
export const isInnerMathEnvironment = (name) =>
  MATH_ENVIRONMENTS[name] === INNER;

function numberOf({numbers}) {
  if (numbers.length === 0) return null;
  return numbers.length === 1
    ? `(${numbers[0]})`
    : `(${numbers[0]}–${numbers.at(-1)})`;
}

function addDisplay(reader, formula, latex = formula.latex) {
  const repair = formula.isClosed ? null : message('importing.closedFormula');
  // A display is a common way to centre a table, whose cells are still prose.
  if (ONLY_A_TABLE.test(latex)) reader.read(latex);
  else if (formula.latex.trim())
    reader.draft.formula(latex, {number: numberOf(formula), repair});
}

/** A blank line ends a formula only if its own end isn't coming. */
function lacksEnd({scanner}, opening, closing) {
  const rest = scanner.ahead(LONGEST_DISPLAY);
  const end = rest.indexOf(closing);
  return end < 0 || rest.slice(0, end).includes(`\n${opening}`);
}

function readEnvironment({numbering, keepsName, signature = ''}) {
  return function* read(reader, name) {
    const [opening, closing] = [`\\begin{${name}}`, `\\end{${name}}`];
    reader.scanner.skip(signature);
    const formula = yield* collectMath(reader, {
      environment: name,
      numbering: name.endsWith('*') ? undefined : numbering,
      endsAtBlankLine: lacksEnd(reader, opening, closing),
    });
    addDisplay(
      reader,
      formula,
      keepsName ? opening + formula.latex + closing : formula.latex,
    );
  };
}

function closesSoon(scanner) {
  const [latex] = /^[^$]*(?=\$\$)/.exec(scanner.ahead(LONGEST_DISPLAY)) ?? [];
  return latex !== undefined && !/\n\n[ \t]*[A-Za-z]{2,}[ ,:\n]/.test(latex);
}

export function* readDollar(reader) {
  const {scanner, draft} = reader;
  const isDisplay = scanner.peek() === '$';
  if (isDisplay) scanner.at++;
  const goBack = scanner.bookmark();
  const formula = yield* collectMath(reader, {
    closer: '$',
    isDisplay,
    endsAtBlankLine: !(isDisplay && closesSoon(scanner)),
  });
  if (isDisplay) {
    scanner.take(/\$/y);
    addDisplay(reader, formula);
  } else if (formula.isClosed) {
    draft.math(formula.latex);
  } else {
    draft.text('$');
    reader.job.spend(formula.latex.length);
    goBack();
  }
}

/** Commands of siunitx, mhchem and the like, which are maths wherever they stand. */
const quantity = (count) => (reader, name) => {
  reader.scanner.skip('[');
  const values = Array.from(
    {length: count},
    () => `{${reader.scanner.argument()}}`,
  );
  reader.read(`\\(${name}${values.join('')}\\)`);
};

function* readInline(reader, extent) {
  reader.draft.math((yield* collectMath(reader, extent)).latex);
}

function* readBracketed(reader) {
  const endsAtBlankLine = lacksEnd(reader, '\\[', '\\]');
  addDisplay(
    reader,
    yield* collectMath(reader, {closer: '\\]', endsAtBlankLine}),
  );
}

export const commands = {
  '(': (reader) => readInline(reader, {closer: '\\)', endsAtBlankLine: true}),
  '[': readBracketed,
  ...each(') ]', () => {}),
  ensuremath: (reader) => reader.read(`\\(${reader.scanner.argument()}\\)`),
  ...each('si unit num np numprint nombre ang ce systeme', quantity(1)),
  ...each(
    'SI qty qtyproduct numrange opadd opsub opmul opdiv opidiv longdiv longdivision intlongdivision polylongdiv',
    quantity(2),
  ),
  ...each('SIrange qtyrange', quantity(3)),
};

export const environments = {
  ...rowsFrom(MATH_ENVIRONMENTS, readEnvironment),
  ...each('numcases subnumcases', (reader, name) => {
    const lead = reader.scanner.argument();
    const rows = reader.scanner.until(`\\end{${name}}`);
    reader.read(`\\begin{equation}${lead}\\cases{${rows}}\\end{equation}`);
    reader.close(name);
  }),
  subequations(reader) {
    const {job} = reader;
    job.currentNumber = stepCounter(reader, 'equation');
    const outer = job.counters.value('equation');
    const body = `${job.currentNumber}\\alph{equation}`;
    job.counters.set('equation', 0);
    reader.defineLocally('\\theequation', {parameters: [], body});
    reader.atClose(() => job.counters.set('equation', outer));
  },
  math: (reader) => readInline(reader, {environment: 'math'}),
};
