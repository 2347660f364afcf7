import fc from 'fast-check';

import {runTask} from '../../lib/solver';
import {answerOf, rows} from './answers';

const solves = (table) =>
  test.each(table)('%s gives %s', (latex, answer) => {
    expect(answerOf('solve', latex)).toBe(answer);
  });

const notesOf = (latex, options) =>
  runTask('solve', latex, options).notes.map(({code}) => code);

describe('polynomials', () => {
  solves(rows`
    x^2-5x+6=0 → x=2,x=3
    0.5x+0.2=1.3 → x=2.2
    f(x)=x^2-4 → x=-2,x=2
    x^2-x-1=0 → x=\frac{1-\sqrt{5}}{2}\approx-0.618034,x=\frac{1+\sqrt{5}}{2}\approx1.618034
    x^2+x+1=0 → x=-\frac{1}{2}\pm\frac{\sqrt{3}}{2}i
    6x^3-7x^2-16x+12=0 → x=-\frac{3}{2},x=\frac{2}{3},x=2
    x^5-7x^4+16x^3-8x^2-16x+16=0 → x=-1,x=2\text{(mult.4)}
    x^3-6x-6=0 → x=\sqrt[3]{2}+\sqrt[3]{4}\approx2.847322,x\approx-1.423661\pm0.283606i
    x^4-x-1=0 → x\approx-0.724492,x\approx1.220744,x\approx-0.248126\pm1.033982i
    z^3-(1+3i)z^2+(-3+2i)z+1+i=0 → z=i\text{(mult.2)},z=1+i
    \begin{vmatrix}1-t&2\\3&2-t\end{vmatrix}=0 → t=-1,t=4
    2x=\pm4 → x=-2,x=2
  `);

  test('roots that rounding would merge are told apart', () => {
    expect(answerOf('solve', 'x^{20}-2(10x-1)^2=0')).toContain(
      String.raw`x\approx0.09999999999,x\approx0.10000000001`,
    );
  });

  test('a tiny root beside a huge one keeps its digits', () => {
    expect(
      runTask('solve', 'x^2-100000000x+1=0').roots[0].value[0] * 1e8,
    ).toBeCloseTo(1, 12);
  });
});

describe('fractions, roots and absolute values', () => {
  solves(rows`
    \frac{x^2-x-12}{x-4}=0 → x=-3
    \frac{(x^2-2x-1)^2}{x^2-2x-1}=0 → x\in\varnothing
    \sqrt{x+56}=x → x=8
    \sqrt{x-35}=\sqrt{2x-8} → x\in\varnothing
    \sqrt{x+\sqrt{x+11}}=3 → x=5
    \sqrt x+\sqrt[3]x=2 → x=1
    x^{2/3}=4 → x=-8,x=8
    (x^2-4)\sqrt{x}=0 → x=0,x=2
    |x-\sqrt2|=-10^{-18} → x\in\varnothing
    ||x|-2|=1 → x=-3,x=-1,x=1,x=3
  `);

  test('squaring neither loses a root nor adds one', () => {
    const whole = fc.integer({min: -30, max: 30});
    fc.assert(
      fc.property(whole, fc.nat(20), (root, height) => {
        const [inside, outside] = [height ** 2 - root, height - root];
        const {roots} = runTask(
          'solve',
          `\\sqrt{x+(${inside})}=x+(${outside})`,
        );
        const expected = [root, root + 1 - 2 * height].filter(
          (x) => Math.sqrt(x + inside) === x + outside,
        );
        expect(roots.map(({value}) => value[0])).toEqual(
          expected.sort((a, b) => a - b),
        );
      }),
      {seed: 3, numRuns: 60},
    );
  });
});

describe('exponentials and logarithms', () => {
  solves(rows`
    10^x=7 → x=\log7\approx0.845098
    4^x-6\cdot2^x+8=0 → x=1,x=2
    2^{x+1}+2^x=3^x → x=\frac{\ln3}{\ln(\frac{3}{2})}\approx2.709511
    4^{x-4}=0.5^{6-2x} → x\in\varnothing
    e^x=-4 → x\in\varnothing
    xe^x=e^x → x=1
    (x-1)^{x+2}=1 → x=-2,x=0,x=2
    x^{\log x}=100x → x=\frac{1}{10},x=100
    \log x+\log(x-3)=1 → x=5
    \log_2x+\log_4x=3 → x=4
    \log_x8=3 → x=2
    \ln(x-1)=-50 → x=1+\frac{1}{e^{50}}\approx1
  `);

  test('a root is checked even where both sides overflow', () => {
    expect(
      runTask('solve', '12^{2x-7}=5^{3x+9}').roots[0].value[0],
    ).toBeCloseTo(225.296017, 5);
  });
});

describe('trigonometric equations', () => {
  solves(rows`
    \sin x=\frac12 → x=\frac{\pi}{6}+2\pik,x=\frac{5\pi}{6}+2\pik,k\in\mathbb{Z}
    \sin x+\cos x=1 → x=2\pik,x=\frac{\pi}{2}+2\pik,k\in\mathbb{Z}
    2\sin^2x+\cos x=1 → x=\frac{2\pik}{3},k\in\mathbb{Z}
    \frac{\sin2x}{\cos x}=0 → x=\pik,k\in\mathbb{Z}
    \sin5x=\sin3x → x=\pik,x=\frac{\pi}{8}+\frac{\pik}{4},k\in\mathbb{Z}
    \sin x=2 → x\in\varnothing
    \arcsin x=2 → x\in\varnothing
  `);
});

describe('equations that hold along a stretch', () => {
  solves(rows`
    5(x+1)=5x+5 → x\in\mathbb{R}
    \frac{x^2-1}{x-1}=x+1 → x\ne1
    |x-1|+|x-3|=2 → 1\lex\le3
    \ln(x^2)=2\ln x → x>0
    \arcsin x+\arccos x=\pi/2 → -1\lex\le1
    0^x=0 → x>0
  `);
});

describe('conditions beside the equation', () => {
  solves(rows`
    x^2=4, x>0 → x=2
    \sin x=0, 0\le x<2\pi → x=0,x=\pi\approx3.141593
    \cos x=1, x\in(0,2\pi] → x=2\pi\approx6.283185
    \sin x=0, x>0 → x=\pik,k\in\mathbb{Z}
  `);
});

describe('units and degrees', () => {
  solves(rows`
    x+3\,\mathrm{cm}=10\,\mathrm{cm} → x=7\,\mathrm{cm}
    x^2=9\,\mathrm{m}^2 → x=-3\,\mathrm{m},x=3\,\mathrm{m}
    9.8m=49\,\mathrm{N} → m=5
    5t^2=20\,\mathrm{m} → t=-2,t=2
    2x\,\mathrm{m}=10\,\mathrm{m} → x=5
    2x+30^\circ=180^\circ → x=75^{\circ}
    2x+30^\circ=180 → x=75^{\circ}
    x+40+60=180^\circ → x=80^{\circ}
    7x=180^\circ → x=(\frac{180}{7})^{\circ}\approx25.714286^{\circ}
    \sin x=\frac12, 0^\circ\le x<360^\circ → x=30^{\circ},x=150^{\circ}
    \sin x=0.3, 0^\circ<x<90^\circ → x=\arcsin0.3\approx17.457603^{\circ}
    \sin(x+30^\circ)=1 → x=60^{\circ}+360^{\circ}\cdotk,k\in\mathbb{Z}
    x\sin40^\circ=5 → x=\frac{5}{\sin40^{\circ}}\approx7.778619
    (n-2)\cdot180^\circ=1080^\circ → n=8
    x^\circ+30^\circ=90^\circ → x=60
  `);

  test.each(rows`
    x+y=90^\circ, x-y=10^\circ → x=50^{\circ},y=40^{\circ}
    x+y=10\,\mathrm{m}, x-y=2\,\mathrm{m} → x=6\,\mathrm{m},y=4\,\mathrm{m}
    x+y=10, 2x+3y=24\,\mathrm{kg} → x=6,y=4
  `)('the system %s gives %s', (latex, answer) => {
    expect(answerOf('system', latex)).toBe(answer);
  });
});

describe('by search', () => {
  solves(rows`
    \cos x=x → x\approx0.739085,\ldots?
    \sin x=x → x=0,\ldots?
    e^x=x+1 → x=0,\ldots?
    200=\frac{1-(1+r)^{-360}}{r} → r\approx-1.983511,r\approx0.003656,\ldots?
    \cos x=x, x<0 → not-solved
  `);
});

describe('refusals', () => {
  solves(rows`
    x>2 → not-equation
    x+y=2 → needs-unknown
    2=2 → no-unknown
    \int1\,dt=x^3+x → not-solved
    e^x=x → not-solved
    x=\infty → not-solved
    x=\frac10 → undefined
  `);
});

test.each(rows`
  T=2\pi\sqrt{l/g} → g → g=\frac{4\pi^2l}{T^2},T\ge0
  1/f=1/u+1/v → u → u=\frac{fv}{v-f}
  E=\frac12mv^2 → v → v=\pm\sqrt{\frac{2E}{m}}
  F=G\frac{m_1m_2}{r^2} → r → r=\pm\sqrt{\frac{Gm_1m_2}{F}}
  V=\frac43\pi r^3 → r → r=\sqrt[3]{\frac{3V}{4\pi}}
  ax^2+bx+c=0 → x → x=\frac{-b\pm\sqrt{b^2-4ac}}{2a}
  N=N_0e^{-\lambda t} → t → t=-\frac{\ln(\frac{N}{N_0})}{\lambda}
  F=\frac95C+32 → C → C=\frac{5F-160}{9}
  \sqrt x=a → x → x=a^2,a\ge0
  \sqrt{x+a}=x → x → x=\frac{1\pm\sqrt{4a+1}}{2},x\ge0
  \arccos x=a → x → x=\cosa,0\lea\le\pi
  |x|+|2x|=-a → x → x=\pm\frac{a}{3},a\le0
  \sqrt x+\sqrt{x+1}=a → x → x=\frac{a^2}{4}-\frac{1}{2}+\frac{1}{4a^2},\sqrt{x}+\sqrt{x+1}=a
  V=iR → R → R=\frac{V}{i}
  P=i^2R → i → i=\pm\sqrt{\frac{P}{R}}
`)('%s for %s gives %s', (latex, variable, answer) => {
  expect(answerOf('solve', latex, {variable})).toBe(answer);
});

test('roots that were found by search are not called complete', () => {
  expect(answerOf('solve', '2^x=x^2')).toBe(
    String.raw`x\approx-0.766665,x=2,x=4,\ldots?`,
  );
  expect(notesOf('2^x=x^2')).toEqual(['solving.maybeMore']);
});

test('a root that needs another letter to be positive says so', () => {
  expect(notesOf(String.raw`\sqrt x=a`, {variable: 'x'})).toEqual([
    'solving.conditional',
  ]);
});

describe('the set that the unknown belongs to', () => {
  solves(rows`
    x^2+1=0,x\in\mathbb{R} → x\in\varnothing
    x^3=2x,x\in\mathbb{Z} → x=0
    n^2+n=30,n\in\mathbb{N} → n=5
    \exists x\in\mathbb{Z},2x=3 → x\in\varnothing
    \log_x1=0 → 0<x<1\lorx>1
  `);
});

test('a branch that is never real is left out, with no claim that the rest is all', () => {
  expect(
    answerOf('solve', String.raw`y=\frac{e^x-e^{-x}}2`, {variable: 'x'}),
  ).toBe(String.raw`x=\ln(\sqrt{y^2+1}+y),\ldots?`);
});

describe('with the angle unit set to degrees', () => {
  const options = {angle: 'deg'};

  test.each(rows`
    \frac{x}{\sin30}=\frac{10}{\sin45} → x=5\sqrt{2}\approx7.071068
    \tan35=\frac{h}{20} → h=20\tan35^{\circ}\approx14.004151
    \sin x=0.5,0\le x\le360 → x=30^{\circ},x=150^{\circ}
    \sin(2x+30)=1 → x=30^{\circ}+180^{\circ}\cdotk,k\in\mathbb{Z}
    \tan x=2 → x=\arctan2+180^{\circ}\cdotk\approx63.434949^{\circ}+180^{\circ}\cdotk,k\in\mathbb{Z}
    2\arcsin x=60 → x=\frac{1}{2}
    x=\arctan1 → x=45^{\circ}
    2x=4 → x=2
  `)('%s gives %s', (latex, answer) => {
    expect(answerOf('solve', latex, options)).toBe(answer);
    expect(notesOf(latex, options)).toEqual([]);
  });

  test.each([String.raw`\sin x=1,0\le x\le2\pi`, String.raw`\cos x=x`])(
    '%s is solved in radians, and says so',
    (latex) => {
      expect(notesOf(latex, options)).toContain('solving.radians');
    },
  );

  test.each(rows`
    system → a\cos60=b,a\sin30=5 → a=10,b=5
    matrix → \arccos((1,0)\cdot(0,1)) → \arccos((1,0)\cdot(0,1))=90^{\circ}
    matrix → (\cos60,1)\cdot(4,1) → (\cos60,1)\cdot(4,1)=3
  `)('the %s %s gives %s', (task, latex, answer) => {
    expect(answerOf(task, latex, options)).toBe(answer);
  });
});
