import {runTask} from '../../lib/solver';

test.each([
  ["y'=2xy", 'separable', 'y=Ce^{x^2}'],
  ['\\dot{x}=-kx', 'separable', 'x=Ce^{-kt}'],
  ['x\\,dx+y\\,dy=0', 'separable', 'y^2=C-x^2'],
  ["y'=xy^2+x", 'separable', 'y=\\tan(\\frac{x^2}{2}+C)'],
  ["y'=y^2", 'separable', 'y=\\frac{1}{C-x},\\quad y=0'],
  ["y'=y\\ln y", 'separable', 'y=e^{Ce^x}'],
  ["y'=\\cos^2y", 'separable', '\\tan y=x+C,\\quad \\cos y=0'],
  ["2xy'=y", 'separable', 'y=C\\sqrt{|x|}'],
  [
    '\\frac{dP}{dt}=kP(1-\\frac{P}{M})',
    'separable',
    'P=\\frac{M}{1-Ce^{-kt}},\\quad P=0',
  ],
  ["y'=2y,\\ y(0)=3", 'separable', 'y=3e^{2x}'],
  ["y'=y^2,\\ y(0)=0", 'separable', 'y=0'],
  ["y'=\\frac{x}{y},\\ y(0)=-2", 'separable', 'y=-\\sqrt{x^2+4}'],
  ["yy'=x,\\ y(0)=0", 'separable', 'y^2=x^2'],
  ["yy'=-x,\\ y(0)=a", 'separable', 'y=\\sqrt{a^2-x^2},\\quad a>0'],
  ["y'=y(1-y),\\ y(0)=\\frac12", 'separable', 'y=\\frac{1}{e^{-x}+1}'],
  ['\\frac{di}{dt}=i^2,\\ i(0)=1', 'separable', 'i=\\frac{1}{1-t}'],
  ["y'+2y=e^{-x}", 'linear', 'y=e^{-x}+Ce^{-2x}'],
  ["xy'+5y=7x^2", 'linear', 'y=x^2+\\frac{C}{x^5}'],
  ['RC\\frac{dV}{dt}+V=E', 'linear', 'V=E+Ke^{-\\frac{t}{CR}}'],
  ["y''-8y'+15y=0", 'second-order', 'y=C_1e^{5x}+C_2e^{3x}'],
  ["y''+6y'+9y=0", 'second-order', 'y=(C_1+C_2x)e^{-3x}'],
  [
    "y''+\\omega^2y=0",
    'second-order',
    'y=C_1\\cos(\\omega x)+C_2\\sin(\\omega x)',
  ],
  ["y''+y=0,\\ y(0)=1,\\ y'(0)=2", 'second-order', 'y=\\cos x+2\\sin x'],
])('%s is %s, and gives %s', (latex, type, solution) => {
  const result = runTask('ode', latex);
  expect(result).toMatchObject({status: 'ok', type});
  expect(result.latex.replace(/\\left|\\right/g, '')).toBe(solution);
});

test.each([
  ["y''+y'=0,\\ y(0)=1,\\ y(\\infty)=0", 'not-fitted'],
  ["y'=x^2+y^2", 'not-recognised'],
  ["y''+y=x", 'not-recognised'],
  ["y''+xy=0", 'not-recognised'],
  ["y'''=y", 'not-recognised'],
  ["(y')^2=y", 'not-recognised'],
  ["x'=y,\\ y'=-x", 'not-recognised'],
  ['x^2=4', 'not-recognised'],
  ["y''+y=0,\\ y(0)=0,\\ y(\\pi)=1", 'not-fitted'],
  ["xy'=y,\\ y(0)=1", 'not-fitted'],
  ["y'=y,\\ y(0)=y(1)", 'bad-condition'],
])('%s is refused as %s', (latex, status) => {
  expect(runTask('ode', latex).status).toBe(status);
});

test('an integral with no closed form is left standing', () => {
  expect(runTask('ode', "y'=e^{x^2}")).toMatchObject({
    status: 'no-closed-form',
    type: 'separable',
    latex: 'y=\\int e^{x^2}\\,dx+C',
  });
});
