import fc from 'fast-check';
import {createInstance} from 'i18next';
import {languages} from '../../lib/app/languages';
import {spokenFormula} from '../../lib/ui/speech/formula';
import {spokenProse} from '../../lib/ui/speech/prose';
import {SIGNS} from '../../lib/ui/speech/signs';

const {raw} = String;

const translator = createInstance();
translator.init({
  resources: {
    en: {translation: languages.en},
    es: {translation: languages.es},
  },
  interpolation: {escapeValue: false},
});
const [en, es] = ['en', 'es'].map((code) => translator.getFixedT(code));

test.each([
  ['x^2+1', 'x, squared, plus, 1'],
  ['12.5^2 3', '12.5, squared, 3'],
  [raw`\frac{1}{}`, 'start fraction, 1, divided by, blank, end fraction'],
  [raw`\sqrt[5]{x}`, 'root with index, 5, of, x, end root'],
  [raw`\int_0^2 x\,dx`, 'integral, from, 0, to, 2, of, x, d, x'],
  [raw`f''\left.x\right|`, 'f, prime, prime, x, vertical bar'],
  [raw`\varphi\ne 30^\circ`, 'phi, does not equal, 30, degrees'],
  [raw`\vec v\in\mathbb{R}`, 'vector, v, is in, R'],
  [raw`\textcolor{red}{3\,\mathrm{kg}}`, '3, kg'],
  [raw`\boldsymbol{a}\text{ if $x<1$}`, 'a, if, x, is less than, 1'],
  [
    raw`\frac{\text{$t(a) {{1}}}}2`,
    'start fraction, $t(a) {{1}}, divided by, 2, end fraction',
  ],
  [
    raw`\begin{bmatrix}1&2\\3&4\end{bmatrix}`,
    'matrix, row 1, 1, 2, row 2, 3, 4',
  ],
  [raw`\mathstrut\foo`, 'foo'],
])('%s is spoken as "%s"', (latex, words) => {
  expect(spokenFormula(en, latex)).toBe(words);
});

test('a formula is spoken in the language of the app', () => {
  expect(spokenFormula(es, raw`\sin x^2=\frac12`)).toBe(
    'seno, x, al cuadrado, igual a, fracción, 1, entre, 2, fin de la fracción',
  );
});

test('the maths in prose is spoken', () => {
  expect(spokenProse(en, '- **If $x^2$** then\n\n$$a<b$$')).toMatch(
    /If x, squared then\na, is less than, b$/,
  );
});

test('every sign has a word', () => {
  expect([...SIGNS.values()].filter((key) => en(key) === key)).toEqual([]);
});

test('broken, deep and long LaTeX is spoken too', () => {
  const pieces = raw`\frac \sqrt \left \right \text \begin{cases} \end{cases} \operatorname { } [ ^ _ ' & \\ 1 x`;
  const latex = fc.array(fc.constantFrom(...pieces.split(' ')));
  fc.assert(
    fc.property(latex, (parts) => {
      expect(spokenFormula(en, parts.join(' '))).not.toMatch(/undefined|false/);
    }),
    {seed: 1, numRuns: 300},
  );
  expect(spokenFormula(en, raw`\sqrt{`.repeat(5000))).toMatch(/and so on$/);
});
