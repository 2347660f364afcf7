import {each, rows} from './rows';
import {quantity} from './siunitx';

const TEMPLATES = rows`
  \vb \vectorbold => \mathbf{#}
  \va \vectorarrow => \vec{#}
  \vu \vectorunit => \hat{\mathbf{#}}
  \pqty => \left(#\right)
  \bqty => \left[#\right]
  \Bqty => \left\{#\right\}
  \vqty => \left|#\right|
  \eval \evaluated => \left.#\right|
  \order => \mathcal{O}\left(#\right)
  \comm \commutator => \left[#,#\right]
  \acomm \anticommutator => \left\{#,#\right\}
  \bra \Bra => \left\langle#\right|
  \ket \Ket => \left|#\right\rangle
  \expval \expectationvalue \ev \Braket => \left\langle#\right\rangle
  \ip \innerproduct => \left\langle#\middle|#\right\rangle
  \qc \qcomma => ,\quad
  \qq \qqtext => \quad\text{#}\quad
  \ketbra \dyad \outerproduct => \left|#\right\rangle\left\langle#\right|
  \mel \matrixel => \left\langle#\middle|#\middle|#\right\rangle
  \pmqty => \begin{pmatrix}#\end{pmatrix}
  \bmqty => \begin{bmatrix}#\end{bmatrix}
  \vmqty \mdet => \begin{vmatrix}#\end{vmatrix}
  \gradient => \nabla
  \divergence => \nabla\cdot
  \laplacian => \nabla^{2}
`;

const BRACKETS = {
  '(': {fence: '\\left(#\\right)', matrix: 'pmatrix'},
  '[': {fence: '\\left[#\\right]', matrix: 'bmatrix'},
  '|': {fence: '\\left|#\\right|', matrix: 'vmatrix'},
  '{': {fence: '\\left\\{#\\right\\}', matrix: 'matrix'},
};
const bracketsOf = (call) => BRACKETS[call.peek()] ?? BRACKETS['{'];

function orderOf(call) {
  call.star();
  const order = call.option();
  return order && `^{${order}}`;
}

const derivative = (sign) => (call) => {
  const order = orderOf(call);
  const count = call.countGroups(sign === '\\partial' ? 3 : 2);
  if (count === 3) return `\\frac{${sign}^{2}#}{${sign}#${sign}#}`;
  if (count < 2) return `\\frac{${sign}${order}}{${sign}#${order}}`;
  const body = call.raw();
  const below = `{${sign}#${order}}`;
  const isName = /^(?:\\?[a-zA-Z]+(?:\{\w\})?(?:_\w|_\{\w+\})?)?$/.test(body);
  return isName
    ? `\\frac{${sign}${order} ${body}}${below}`
    : `\\frac{${sign}${order}}${below}\\left(${body}\\right)`;
};

/** physics writes `\qty(x)` for brackets, siunitx `\qty{5}{m}` for 5 metres. */
function quantityOrBrackets(call) {
  const {at} = call;
  call.option();
  const hasUnit = call.countGroups(2) === 2;
  call.at = at;
  return hasUnit ? quantity(call) : bracketsOf(call).fence;
}

export const PHYSICS = [
  ...TEMPLATES,
  ...each(
    'qif qthen qelse qotherwise qfor qand qor qsince qwhere qgiven',
    (name) => `\\quad\\text{${name.slice(1)}}\\quad`,
  ),
  ...Object.entries({
    '\\dv': derivative('\\mathrm{d}'),
    '\\odv': derivative('\\mathrm{d}'),
    '\\derivative': derivative('\\mathrm{d}'),
    '\\pdv': derivative('\\partial'),
    '\\partialderivative': derivative('\\partial'),
    '\\dd': (call) => `\\mathrm{d}${orderOf(call)}`,
    '\\qty': quantityOrBrackets,
    '\\quantity': quantityOrBrackets,
    '\\mqty': (call) => {
      const {matrix} = bracketsOf(call);
      return `\\begin{${matrix}}#\\end{${matrix}}`;
    },
    '\\braket': (call) =>
      call.countGroups(2) === 2
        ? '\\left\\langle#\\middle|#\\right\\rangle'
        : '\\left\\langle#\\right\\rangle',
  }),
];
