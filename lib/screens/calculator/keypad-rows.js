// Beyond the fields of any key: `action` names what the Calculator does for it, `mode` is
// what it switches, and a key that `continues` goes on from the last answer.
import {ANSWER} from '../../solver';
import {KEYS, digitKeys, functionKey, inverseKey} from '../../ui';

const {raw} = String;

const continuing = (key) => ({...key, continues: true});
const actionKey = (name, text, action) => ({name, text, action, look: 'dim'});
const countingKey = (text, template) =>
  continuing({text, command: ['insertAround', template]});

const MEMORY_KEYS = [
  actionKey('calculator.memoryClear', 'MC', 'clearMemory'),
  actionKey('calculator.memoryRecall', 'MR', 'recallMemory'),
  actionKey('calculator.memoryAdd', 'M+', 'addToMemory'),
  actionKey('calculator.memorySubtract', 'M−', 'takeFromMemory'),
];

const FIRST = {
  logarithms: [
    functionKey('ln'),
    functionKey('log'),
    continuing({...KEYS.factorial, latex: undefined, text: 'n!'}),
  ],
  powers: [
    continuing(KEYS.square),
    continuing(KEYS.power),
    KEYS.squareRoot,
    continuing(KEYS.fraction),
    countingKey('nCr', raw`\binom{#}{}`),
    countingKey('nPr', raw`{}_{#}\mathrm{P}_{}`),
  ],
  constants: [KEYS.pi, KEYS.e],
  complex: [KEYS.i, {text: 'Ans', command: ['insert', ANSWER]}],
};

const SECOND = {
  logarithms: [
    KEYS.exponential,
    {
      name: 'calculator.tenToThe',
      latex: '10^■',
      command: ['insertFactor', '10^{}'],
    },
    continuing(KEYS.percent),
  ],
  powers: [
    continuing(KEYS.reciprocal),
    continuing(KEYS.powerOfTen),
    KEYS.root,
    KEYS.absolute,
    KEYS.logBase,
    continuing(KEYS.degrees),
  ],
  constants: [functionKey('re'), functionKey('im')],
  complex: [functionKey('arg'), KEYS.overline],
};

export function keypadRows({isSecond, isHyperbolic}) {
  const layer = isSecond ? SECOND : FIRST;
  const trigonometry = ['sin', 'cos', 'tan']
    .map((name) => (isHyperbolic ? `${name}h` : name))
    .map(isSecond ? inverseKey : functionKey);
  return [
    [
      {text: '2nd', look: 'dim', mode: 'isSecond', selected: isSecond},
      {text: 'hyp', look: 'dim', mode: 'isHyperbolic', selected: isHyperbolic},
      ...MEMORY_KEYS,
    ],
    [...trigonometry, ...layer.logarithms],
    layer.powers,
    [KEYS.open, KEYS.close, ...digitKeys('789'), continuing(KEYS.divide)],
    [...layer.constants, ...digitKeys('456'), continuing(KEYS.times)],
    [...layer.complex, ...digitKeys('123'), continuing(KEYS.minus)],
    [
      actionKey('calculator.clear', 'AC', 'clear'),
      KEYS.backspace,
      ...digitKeys('0'),
      KEYS.point,
      {...actionKey('keys.equals', '=', 'submit'), look: 'primary'},
      continuing(KEYS.plus),
    ],
  ];
}
