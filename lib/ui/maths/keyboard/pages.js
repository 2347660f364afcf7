import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import Space from 'lucide-react-native/icons/space';
import {GREEK_LETTERS} from '../../../latex';
import {
  KEYS,
  digitKeys,
  functionKey,
  inverseKey,
  letterKey,
  powerKey,
  signKey,
  templateKey,
} from './keys';

const {raw} = String;

const CONTROLS = [KEYS.undo, KEYS.left, KEYS.right, KEYS.backspace];
const LESS = signKey('keys.less', '<');
const DOT = signKey('keys.dot', raw`\cdot`);

const shiftKey = (selected) => ({
  name: 'keys.shift',
  icon: ArrowBigUp,
  look: 'dim',
  selected,
});

const numbers = () => [
  [
    letterKey('x'),
    letterKey('y'),
    KEYS.fraction,
    ...digitKeys('789'),
    KEYS.divide,
  ],
  [KEYS.square, KEYS.power, KEYS.squareRoot, ...digitKeys('456'), KEYS.times],
  [KEYS.open, KEYS.close, KEYS.absolute, ...digitKeys('123'), KEYS.minus],
  [
    KEYS.pi,
    KEYS.e,
    KEYS.i,
    ...digitKeys('0'),
    KEYS.point,
    KEYS.equals,
    KEYS.plus,
  ],
  [KEYS.subscript, LESS, KEYS.comma, ...CONTROLS],
];

const functions = () => [
  [...['sin', 'cos', 'tan', 'cot', 'ln', 'log'].map(functionKey), KEYS.logBase],
  [
    ...['sin', 'cos', 'tan'].map(inverseKey),
    functionKey('sec'),
    KEYS.exponential,
    KEYS.powerOfTen,
    KEYS.root,
  ],
  [
    ...['sinh', 'cosh', 'tanh', 'csc'].map(functionKey),
    KEYS.factorial,
    KEYS.binomial,
    KEYS.percent,
  ],
  [
    templateKey('keys.function', 'f(■)', raw`f\left(#\right)`),
    {...signKey('keys.prime', "'"), latex: "■'"},
    KEYS.degrees,
    KEYS.reciprocal,
    KEYS.overline,
    templateKey(
      'keys.floor',
      raw`\lfloor■\rfloor`,
      raw`\left\lfloor#\right\rfloor`,
    ),
    templateKey(
      'keys.ceiling',
      raw`\lceil■\rceil`,
      raw`\left\lceil#\right\rceil`,
    ),
  ],
  [KEYS.open, KEYS.close, letterKey('x'), ...CONTROLS],
];

const calculus = () => [
  [
    templateKey('keys.integral', raw`\int■`, raw`\int{#}\,dx`),
    templateKey('keys.definiteIntegral', raw`\int_■^■`, raw`\int_{}^{}{#}\,dx`),
    templateKey('keys.sum', raw`\sum\limits_■^■`, raw`\sum_{}^{}#`),
    templateKey('keys.product', raw`\prod\limits_■^■`, raw`\prod_{}^{}#`),
    templateKey('keys.limit', raw`\lim\limits_■`, raw`\lim_{}#`),
    signKey('keys.tendsTo', raw`\to`),
    signKey('keys.infinity', raw`\infty`),
  ],
  [
    templateKey(
      'keys.derivative',
      raw`\frac{d}{dx}`,
      raw`\frac{d}{dx}\left(#\right)`,
    ),
    templateKey(
      'keys.secondDerivative',
      raw`\frac{d^2}{dx^2}`,
      raw`\frac{d^{2}}{dx^{2}}\left(#\right)`,
    ),
    templateKey(
      'keys.partialDerivative',
      raw`\frac{\partial}{\partial x}`,
      raw`\frac{\partial}{\partial x}\left(#\right)`,
    ),
    ...[...'xkn'].map((letter) => letterKey(letter)),
    KEYS.equals,
  ],
  [
    LESS,
    signKey('keys.greater', '>'),
    signKey('keys.atMost', raw`\le`),
    signKey('keys.atLeast', raw`\ge`),
    signKey('keys.unequal', raw`\ne`),
    signKey('keys.about', raw`\approx`),
    signKey('keys.plusMinus', raw`\pm`),
  ],
  [
    signKey('keys.element', raw`\in`),
    signKey('keys.subset', raw`\subset`),
    signKey('keys.union', raw`\cup`),
    signKey('keys.intersection', raw`\cap`),
    signKey('keys.reals', raw`\mathbb{R}`),
    signKey('keys.implies', raw`\Rightarrow`),
    signKey('keys.equivalent', raw`\Leftrightarrow`),
  ],
  [
    DOT,
    signKey('keys.colon', ':'),
    signKey('keys.ellipsis', raw`\ldots`),
    ...CONTROLS,
  ],
];

// Where TeX has no Greek capital, the Latin one has its shape.
const LATIN_CAPITALS = {eta: 'H', rho: 'P', chi: 'X'};

function greekKey(name, isShifted) {
  const capital = name[0].toUpperCase() + name.slice(1);
  const word = isShifted ? capital : name;
  const latex = GREEK_LETTERS.has(word)
    ? `\\${word}`
    : (LATIN_CAPITALS[name] ?? word[0]);
  return {...letterKey(word, latex), look: 'paper'};
}

function greek({isShifted}) {
  const letters = (names) =>
    names.split(' ').map((name) => greekKey(name, isShifted));
  return [
    letters('alpha beta gamma delta epsilon zeta eta'),
    letters('theta iota kappa lambda mu nu xi'),
    letters('omicron pi rho sigma tau upsilon phi'),
    [
      ...letters('chi psi omega'),
      ...['varepsilon', 'varphi', 'hbar', 'nabla'].map((name) =>
        letterKey(name, `\\${name}`),
      ),
    ],
    [shiftKey(isShifted), KEYS.subscript, KEYS.equals, ...CONTROLS],
  ];
}

function tableKey(name, environment, rows, columns) {
  const table = (cell) => {
    const body = Array(rows).fill(Array(columns).fill(cell).join('&'));
    return raw`\begin{${environment}}${body.join('\\\\')}\end{${environment}}`;
  };
  return templateKey(name, table('■'), table(''));
}

const TABLE_COMMANDS = [
  {name: 'keys.addRow', label: 'keys.moreRows', command: ['addRow']},
  {name: 'keys.removeRow', label: 'keys.fewerRows', command: ['removeRow']},
  {name: 'keys.addColumn', label: 'keys.moreColumns', command: ['addColumn']},
  {
    name: 'keys.removeColumn',
    label: 'keys.fewerColumns',
    command: ['removeColumn'],
  },
];

const matrices = ({isInTable}) => [
  [
    tableKey('keys.matrix2', 'pmatrix', 2, 2),
    tableKey('keys.matrix3', 'pmatrix', 3, 3),
    tableKey('keys.squareMatrix', 'bmatrix', 2, 2),
    tableKey('keys.determinant', 'vmatrix', 2, 2),
    tableKey('keys.columnVector', 'pmatrix', 2, 1),
    tableKey('keys.system', 'cases', 2, 1),
    tableKey('keys.piecewise', 'cases', 2, 2),
  ],
  TABLE_COMMANDS.map((key) => ({...key, disabled: !isInTable})),
  [
    signKey('keys.openSquare', '['),
    signKey('keys.closeSquare', ']'),
    templateKey('keys.braces', raw`\{■\}`, raw`\left\{#\right\}`),
    templateKey('keys.norm', raw`\|■\|`, raw`\left\|#\right\|`),
    powerKey('keys.transpose', 'T'),
    KEYS.reciprocal,
    functionKey('det'),
  ],
  [
    templateKey('keys.vector', raw`\vec■`, raw`\vec{#}`),
    templateKey('keys.hat', raw`\hat■`, raw`\hat{#}`),
    templateKey('keys.dotAbove', raw`\dot■`, raw`\dot{#}`),
    signKey('keys.angle', raw`\angle`),
    signKey('keys.triangle', raw`\triangle`),
    signKey('keys.perpendicular', raw`\perp`),
    signKey('keys.parallel', raw`\parallel`),
  ],
  [DOT, KEYS.times, KEYS.comma, ...CONTROLS],
];

function latin({isShifted}) {
  const letters = (row) =>
    [...(isShifted ? row.toUpperCase() : row)].map((letter) => ({
      ...letterKey(letter),
      look: 'paper',
      command: ['type', letter],
    }));
  return [
    digitKeys('1234567890').map((key) => ({...key, look: 'plain'})),
    letters('qwertyuiop'),
    [...letters('asdfghjkl'), KEYS.minus],
    [shiftKey(isShifted), ...letters('zxcvbnm'), KEYS.equals, KEYS.plus],
    [
      templateKey('keys.upright', raw`\mathrm{kg}`, raw`\,\mathrm{#}`),
      KEYS.square,
      {name: 'keys.space', icon: Space, command: ['enter', '\\ ']},
      ...CONTROLS,
    ],
  ];
}

/** `rows({isShifted, isInTable})` gives a page's keys. */
export const PAGES = [
  {name: 'keys.numbers', text: '123', rows: numbers},
  {name: 'keys.functions', text: 'f(x)', rows: functions},
  {name: 'keys.calculus', text: '∫ ∑ ≤', rows: calculus},
  {name: 'keys.greek', text: 'αβγ', rows: greek},
  {name: 'keys.matrices', text: '[ ]', rows: matrices},
  {name: 'keys.latin', text: 'abc', rows: latin},
];
