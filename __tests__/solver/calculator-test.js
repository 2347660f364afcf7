import {ANSWER, calculate, memorySum} from '../../lib/solver';
import {finish} from '../../lib/work';

const {raw} = String;

/** The outcome of the last of some inputs. 'deg' and 'rad' among them switch the unit. */
function outcomeOf(steps) {
  const setting = {angleUnit: 'rad', decimals: 6};
  let outcome;
  for (const step of steps) {
    if (step === 'deg' || step === 'rad') setting.angleUnit = step;
    else {
      outcome = finish(calculate(step.replaceAll('Ans', ANSWER), setting));
      setting.last = outcome.calculation;
    }
  }
  return outcome;
}

test.each([
  [['(1+2i)(3-i)'], '5+5i'],
  [['Ans+1'], '1'],
  [['10^{20}+1', 'Ans-10^{20}'], '1'],
  [['3', '2Ans'], '6'],
  [['2', 'Ans 3'], '6'],
  [['i', 'Ans -2'], '-2+i'],
  [['1-4', 'Ans^{2}'], '9'],
  [['1+i', 'AnsAns'], '2i'],
  [[raw`1\div3`, raw`Ans\times3-1`], '0'],
  [[raw`-1\div3`, 'Ans', raw`\lfloor-3Ans\rfloor`], '1'],
  [[raw`\sqrt{2}`, 'Ans^{2}-2'], '0'],
  [['2^{70}', 'Ans+1-2^{70}'], '1'],
  [[raw`\arcsin(1)`, raw`\cos(Ans)`], '0'],
  [['deg', raw`\sin(60)`, 'rad', 'Ans'], '0.866025'],
  [[raw`30^{\circ}`, 'deg', raw`\sin(Ans)`], '0.5'],
  [[raw`\int_0^1x^2dx`, '3000000Ans'], '1000000'],
  [[raw`\sqrt{2}`, ...Array(40).fill('Ans+1')], '41.414214'],
])('%j gives %s', (steps, result) => {
  expect(outcomeOf(steps).calculation.result).toBe(result);
});

test.each([
  [raw`1\div0`, 'maths.undefined'],
  ['200!', 'maths.overflow'],
  ['2+', 'calculator.incomplete'],
  [raw`\frac{1}{}`, 'calculator.incomplete'],
  ['2x', 'calculator.hasLetters'],
])('%s is refused as %s', (input, code) => {
  expect(outcomeOf([input]).problem.code).toBe(code);
});

test.each([
  [null, '+', '1-i'],
  [null, '-', '-1+i'],
  ['5', '-', '4+i'],
])('a memory of %s with %s(1-i) is %s', (stored, sign, result) => {
  const sum = memorySum({
    memory: stored && outcomeOf([stored]).calculation,
    sign,
    calculation: outcomeOf(['1-i']).calculation,
    angleUnit: 'rad',
  });
  expect(outcomeOf([sum]).calculation.result).toBe(result);
});
