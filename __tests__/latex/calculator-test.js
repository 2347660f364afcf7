import {standardLatex} from '../../lib/latex';

const {raw} = String;

test.each([
  ['2^10', '2^{10}'],
  ['10^−3', '10^{-3}'],
  ['e^(2x)', 'e^{(2x)}'],
  [raw`\frac{e^-x}{2}`, raw`\frac{e^{-x}}{2}`],
  [raw`\sqrt[3](2^10+(1))^2`, raw`\sqrt[3]{2^{10}+(1)}^2`],
])('%s is drawn as it is computed, %s', (typed, latex) => {
  expect(standardLatex(typed)).toBe(latex);
});

test.each([
  '2^32',
  'Cl^-(aq)',
  'f^-(x)',
  'e^-p',
  'e^-2x',
  raw`\int_0^12x\,dx`,
  raw`\sqrt(2`,
])('%s is left as TeX reads it', (latex) =>
  expect(standardLatex(latex)).toBe(latex),
);
