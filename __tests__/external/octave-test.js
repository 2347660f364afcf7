import {execFileSync} from 'node:child_process';

import {documentFromBlocks} from '../../lib/document';
import {writeMatlab} from '../../lib/export';
import {runTask} from '../../lib/solver';
import {readJsonLines} from '../../scripts/cases';
import {formula, graphsDocument} from '../export/documents';
import {casesDir, folderWith, hasCases} from './programs';

const TOLERANCE = 1e-6;

const runMain = (cwd) =>
  execFileSync('octave-cli', ['--quiet', '--norc', 'main.m'], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
  });

/** Runs each script, and gives the numbers of its `result` as re, im, row by row. */
function runInOctave(scripts) {
  const files = scripts.map((bytes, index) => ({
    name: `case${index}.m`,
    bytes,
  }));
  const main = files.map(
    ({name}) =>
      `clear; try, evalc('source("${name}")'); z = reshape(result.', 1, []); printf('%.17g ', [real(z); imag(z)]); catch, printf('NaN'); end; printf('\\n');`,
  );
  const cwd = folderWith([...files, {name: 'main.m', bytes: main.join('\n')}]);
  return runMain(cwd)
    .trimEnd()
    .split('\n')
    .map((line) => line.trim().split(' ').map(Number));
}

/** The cases for which Octave's value is not the app's. */
async function disagreements(cases) {
  const scripts = await Promise.all(
    cases.map(({latex, options: {variables, angle} = {}}) =>
      writeMatlab(
        documentFromBlocks({
          title: 'Case',
          blocks: [formula(latex)],
          variables,
        }),
        {angle},
      ),
    ),
  );
  const outputs = runInOctave(scripts);
  return cases
    .map(({latex, options}, index) => ({
      script: scripts[index],
      ours: runTask('evaluate', latex, options).value?.flat(2) ?? [NaN],
      octave: outputs[index],
    }))
    .filter(({ours, octave}) => {
      const distance = Math.hypot(
        ...ours.map((part, index) => part - octave[index]),
      );
      return !(distance <= TOLERANCE * (Math.hypot(...ours) || 1));
    });
}

test("Octave gives the app's value where the two notations differ", async () => {
  const cases = [
    ['2^{3^{2}}'],
    ['-2^2+(-2)^2+2^{-1}'],
    ['\\sqrt[3]{-125}+(-8)^{2/3}+\\sqrt[4]{-16}+\\sqrt[3]{8i}'],
    ['\\log_{5}625'],
    ['\\gamma\\cdot\\Gamma(5)', {variables: {gamma: '1.4'}}],
    ['e^2+i+a', {variables: {a: '2b', b: 'e+1', e: '3', i: '5'}}],
    ["f(2)+f'(3)", {variables: {f: 'x^3'}}],
    ['\\sin30+\\cos60^\\circ+\\arctan1+2\\angle90', {angle: 'deg'}],
    ['\\sin\\theta', {angle: 'deg', variables: {theta: '30^\\circ'}}],
    ['0.5!+7!!+\\binom{0.5}{2}+\\gcd(12,18,8)'],
    ['\\binom{0.1}{2}'],
    ['\\arg(-1+i)', {angle: 'deg'}],
    ['\\operatorname{artanh}2+2\\operatorname{arcoth}0.1'],
    ['\\operatorname{artanh}(-2)'],
    ['\\int_0^2 3\\,dx+\\int_0^1\\int_0^x xy\\,dy\\,dx'],
    ['\\int_{0}^{5000} e^{-3x^{2}}\\,dx'],
    ['\\int_0^\\pi e^{ix}\\,dx'],
    ['\\sum_{k=0}^{5}\\binom{5}{k}+\\prod_{i=1}^{4}i'],
    ['\\sum_{n=1}^{\\infty}\\frac{(-1)^n}{\\sqrt n}'],
    ['\\begin{cases}-x&x<0\\\\x^2&x\\ge0\\end{cases}', {variables: {x: '3'}}],
    [
      'A^2-2A^{-1}A^T',
      {variables: {A: '\\begin{pmatrix}1&-2\\\\i&4\\end{pmatrix}'}},
    ],
    ['(1,i,3)\\cdot(i,2,1)+|(3,4)|'],
  ].map(([latex, options]) => ({latex, options}));
  expect(await disagreements(cases)).toEqual([]);
});

test('each graph opens a figure with its curves or surfaces', async () => {
  const report =
    "for n = 1:5, printf('%d ', numel(findobj(get(n, 'CurrentAxes'), '-depth', 1, '-property', 'XData'))); end";
  const script = `graphics_toolkit gnuplot; set(0, 'DefaultFigureVisible', 'off');\n${await writeMatlab(graphsDocument())}${report}`;
  const cwd = folderWith([{name: 'main.m', bytes: script}]);
  expect(runMain(cwd).trim()).toBe('5 1 1 1 2');
});

(hasCases ? test : test.skip).each(['evaluate', 'matrix'])(
  "Octave gives the app's value for the %s cases",
  async (task) => {
    const cases = readJsonLines(`${casesDir}/maths/${task}.jsonl`).filter(
      (each) => !each.expect.error,
    );
    expect(await disagreements(cases)).toEqual([]);
  },
);
