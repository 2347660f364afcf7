import path from 'node:path';
import {readJsonLines} from '../../scripts/cases';
import {press} from './press';

const {raw} = String;

test.each(readJsonLines(path.join(__dirname, 'keystrokes.jsonl')))(
  '$behaviour',
  ({keys, latex}) => expect(press(keys).latex).toBe(latex),
);

test.each([
  ['sint', raw`\sin t`],
  ['asinx', raw`a\sin x`],
  ['arcsinx', raw`\arcsin x`],
  ['epsilon', raw`\epsilon`],
  ['costheta', raw`\cos\theta`],
  ['sin^2(x)', raw`\sin^{2}\left(x\right)`],
  ['x_1+x_2', 'x_{1}+x_{2}'],
  ['x_1^2', 'x_{1}^{2}'],
  ['e^2x', 'e^{2x}'],
  ['x^n+1', 'x^{n+1}'],
  ['x^2/3', raw`\frac{x^{2}}{3}`],
  ['x^1/2', raw`x^{\frac{1}{2}}`],
  ['x^2<=4', raw`x^{2}\le4`],
  ['x^2!=4', raw`x^{2}\ne4`],
  ['1/2=0.5', raw`\frac{1}{2}=0.5`],
  ['sum_k=1^n k', raw`\sum_{k=1}^{n}k`],
  ['lim_x->oo 1/x', raw`\lim_{x\to\infty}\frac{1}{x}`],
  ['||x|-1|', raw`\left|\left|x\right|-1\right|`],
  ['y=a+b)', raw`y=\left(a+b\right)`],
  ['{1,2}', raw`\left\{1,2\right\}`],
  ['5%×π', raw`5\%\times\pi`],
  ['#&$', raw`\#\&\$`],
])('typing %s gives %s', (text, latex) => {
  expect(press([...text]).latex).toBe(latex);
});

test.each([
  [raw`\frac{x^2+1}{b}+1`, raw`\frac{x^2+1}{b}+1`],
  [raw`x^{2+n}-1`, raw`x^{2+n}-1`],
  [raw`\int_0^1 x^2 dx`, raw`\int_{0}^{1}x^{2}dx`],
  [raw`\alpha\beta x`, raw`\alpha\beta x`],
  [raw`\sqrt[3]{8}`, raw`\sqrt[3]{8}`],
  [raw`\sqrt x`, raw`\sqrt{x}`],
  [raw`\left(a\right)b`, raw`\left(a\right)b`],
  [raw`2\,\text{per cent}`, raw`2\,\text{per cent}`],
  [
    raw`\begin{cases}a&b\\c&d\end{cases}`,
    raw`\begin{cases}a&b\\c&d\end{cases}`,
  ],
])('LaTeX typed as %s gives %s', (text, latex) => {
  expect(press([...text]).latex).toBe(latex);
});
