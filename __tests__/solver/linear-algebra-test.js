import fc from 'fast-check';

import {repairFormula} from '../../lib/latex';
import {runTask} from '../../lib/solver';
import {answerOf, rows} from './answers';

const range = (length) => Array.from({length}, (_, at) => at + 1);

describe('systems', () => {
  test.each(rows`
    x+y=3,x-y=1 → x=2,y=1
    x+y=3,2x+2y=6 → x=3-y,y\in\mathbb{R}
    x+y=3,x+y=4 → (x,y)\in\varnothing
    x+iy=1,x-y=i → x=0,y=-i
    x+y=a,x-y=b → x=\frac{a+b}{2},y=\frac{a-b}{2}
    kx+y=1,x-y=0 → x=\frac{1}{k+1},y=\frac{1}{k+1},k+1\ne0
    \sqrt2x+2y=0,x+\sqrt2y=1 → (x,y)\in\varnothing
    \begin{pmatrix}1&2\\3&4\end{pmatrix}\begin{pmatrix}x\\y\end{pmatrix}=\begin{pmatrix}5\\6\end{pmatrix} → x=-4,y=\frac{9}{2}
    xy=1,x+y=2 → not-linear
    \frac{x^2}{x}=0,y=1 → not-linear
    x+y=a,x+y=1 → not-solved
  `)('%s gives %s', (latex, answer) => {
    expect(answerOf('system', latex)).toBe(answer);
  });

  test('decimals are exact, so rounding leaves no false pivot', () => {
    const latex = '0.1x+0.7y+0.3z=1, 0.2x+0.1y+0.9z=2, 0.3x+0.8y+1.2z=4';
    expect(runTask('system', latex)).toMatchObject({
      status: 'no-unique-solution',
      rank: 2,
      solutions: 'none',
    });
  });

  test('a braced array from a photo app is a system', () => {
    const {latex} = repairFormula(
      String.raw`\left\{ \begin{array} { l } { 2 x + y = 1 1 } \\ { x - y = 1 } \end{array} \right.`,
    );
    expect(answerOf('system', latex)).toBe('x=4,y=3');
  });

  const hilbert = (size) =>
    range(size)
      .map(
        (row) =>
          `${range(size)
            .map((at) => `\\frac{x_{${at}}}{${row + at - 1}}`)
            .join('+')}=1`,
      )
      .join(', ');

  test('ten ill-conditioned equations are solved exactly, and eleven refused', () => {
    expect(runTask('system', hilbert(10)).solution.at(-1)).toMatchObject({
      name: 'x_10',
      latex: '923780',
    });
    expect(runTask('system', hilbert(11)).status).toBe('too-large');
  });
});

describe('matrices', () => {
  test.each(rows`
    1&2\\3&4 → inverse → A^{-1}=-2&1\\\frac{3}{2}&-\frac{1}{2}
    1&2\\2&4 → inverse → singular
    1&2&3\\4&5&6 → det → dimension
    a&b\\c&d → det → \detA=ad-bc
    1+i&2\\3&i → det → \detA=-7+i
    \cos t&-\sin t\\\sin t&\cos t → inverse → A^{-1}=\cost&\sint\\-\sint&\cost
    \ln6&1\\\ln2+\ln3&1 → inverse → singular
    0&-1\\1&0 → eigenvalues → \lambda=\pmi
    2&1&0\\0&2&0\\0&0&3 → eigenvalues → \lambda=2\text{(mult.2)},\lambda=3
    a&b\\b&a → eigenvalues → \lambda=a-b,\lambda=a+b
    1\\2\\3 → norm → \|A\|=\sqrt{14}\approx3.741657
  `)('of %s, %s gives %s', (entries, operation, answer) => {
    expect(
      answerOf('matrix', `A=\\begin{pmatrix}${entries}\\end{pmatrix}`, {
        operation,
      }),
    ).toBe(answer);
  });

  test('letters stand for the matrices of the variable table, and I for the identity', () => {
    const variables = {A: String.raw`\begin{pmatrix}1&2\\3&4\end{pmatrix}`};
    expect(answerOf('matrix', String.raw`\det(A-tI)`, {variables})).toBe(
      String.raw`\det(A-tI)=t^2-5t-2`,
    );
  });

  test('a characteristic equation can be solved', () => {
    const variables = {A: String.raw`\begin{pmatrix}1&2\\3&2\end{pmatrix}`};
    expect(answerOf('solve', String.raw`\det(A-tI)=0`, {variables})).toBe(
      't=-1,t=4',
    );
  });

  test('eigenvalues add up to the trace', () => {
    const four = (part) => fc.array(part, {minLength: 4, maxLength: 4});
    fc.assert(
      fc.property(four(four(fc.integer({min: -5, max: 5}))), (matrix) => {
        const latex = `\\begin{pmatrix}${matrix.map((row) => row.join('&')).join('\\\\')}\\end{pmatrix}`;
        const {value} = runTask('matrix', latex, {operation: 'eigenvalues'});
        expect(value).toHaveLength(4);
        expect(
          value.reduce((total, [re], at) => total + re - matrix[at][at], 0),
        ).toBeCloseTo(0, 8);
      }),
      {seed: 2, numRuns: 60},
    );
  });
});

test('fractions too long to read are shown as decimals', () => {
  expect(
    answerOf(
      'matrix',
      String.raw`\begin{pmatrix}0.9&0.1\\0.5&0.5\end{pmatrix}^{50}`,
    ),
  ).toContain(String.raw`\approx0.833333&0.166667\\0.833333&0.166667`);
});

test.each(rows`
  (1,0,0)\cdot(0,1,0)\times(0,0,1) → (1,0,0)\cdot((0,1,0)\times(0,0,1))=1
  a\times b\cdot a → (a\timesb)\cdota=0
  \langle1,2\rangle\cdot\langle3,4\rangle → (1,2)\cdot(3,4)=11
  \det2\begin{pmatrix}1&2\\3&4\end{pmatrix} → \det(21&2\\3&4)=-8
  \operatorname{rank}\begin{pmatrix}1&k\\2&4\end{pmatrix} → \operatorname{rank}1&k\\2&4=2,4-2k\ne0
`)('%s is written and worked out as %s', (latex, answer) => {
  const variables = {a: '(1,2,3)', b: '(0,1,0)'};
  expect(answerOf('matrix', latex, {variables})).toBe(answer);
});

describe('complex entries whose exact working is too long', () => {
  const entry = (row, column) =>
    `(${row === column ? 60 : (row * column * 7) % 11}.${row - 1}+${(row + column ** 2) % 7}i)`;
  const entries = range(10).map((row) =>
    range(10).map((column) => entry(row, column)),
  );

  test('a system is solved in decimals', () => {
    const latex = entries
      .map((row) => {
        const left = row.map((value, at) => `${value}x_${at}`).join('+');
        return `${left}=${row.map((value, at) => `${value}\\cdot${at + 1}`).join('+')}`;
      })
      .join(',');
    const result = runTask('system', latex);
    expect(result.latex).toContain('x_9\\approx 10');
    expect(result.solution.map(({value}) => value[0])).toEqual(
      range(10).map((value) => expect.closeTo(value, 8)),
    );
  });

  test('a determinant is that which Evaluate gives', () => {
    const latex = `\\det\\begin{pmatrix}${entries.map((row) => row.join('&')).join('\\\\')}\\end{pmatrix}`;
    const {value, latex: answer} = runTask('matrix', latex);
    expect(value).toEqual(runTask('evaluate', latex).value);
    expect(answer).toContain('\\approx');
  });
});
