// A key shows an `icon`, `latex` (■ is a slot), `text` or the string `label`. It is
// spoken as the string `name`, or else as `word` or its text. `command` is one of lib/editor.
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Delete from 'lucide-react-native/icons/delete';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {functionNamed} from '../../../numbers';

const {raw} = String;

const digitKey = (text) => ({
  text,
  look: 'paper',
  command: ['enter', text],
});

export const digitKeys = (digits) => [...digits].map(digitKey);

export const signKey = (name, latex) => ({
  name,
  latex,
  command: ['enter', latex],
});

export const letterKey = (word, latex = word) => ({
  word,
  latex,
  command: ['enter', latex],
});

export const templateKey = (name, latex, template) => ({
  name,
  latex,
  command: ['insert', template],
});

export const powerKey = (name, exponent) => ({
  name,
  latex: `■^{${exponent}}`,
  command: ['raise', exponent],
});

export function functionKey(name) {
  const {command, spellings} = functionNamed(name);
  return {
    text: spellings[0],
    command: ['insert', raw`${command}\left(#\right)`],
  };
}

/** The inverse of a function, which a key has room for only as a power. */
export function inverseKey(name) {
  const {text, command} = functionKey(functionNamed(name).inverse);
  return {word: text, text: `${name}⁻¹`, command};
}

const controlKey = (name, icon, command) => ({
  name,
  icon,
  look: 'dim',
  repeats: true,
  command: [command],
});

/** The keys that more than one keyboard has. */
export const KEYS = {
  plus: signKey('keys.plus', '+'),
  minus: signKey('keys.minus', '-'),
  times: signKey('keys.times', raw`\times`),
  divide: signKey('keys.divide', raw`\div`),
  equals: signKey('keys.equals', '='),
  open: signKey('keys.open', '('),
  close: signKey('keys.close', ')'),
  comma: signKey('keys.comma', ','),
  percent: signKey('keys.percent', raw`\%`),
  factorial: {...signKey('keys.factorial', '!'), latex: '■!'},
  point: {...digitKey('.'), name: 'keys.point'},
  pi: letterKey('pi', raw`\pi`),
  e: letterKey('e'),
  i: letterKey('i'),
  fraction: {
    name: 'keys.fraction',
    latex: raw`\frac■■`,
    command: ['insertAround', raw`\frac{#}{}`],
  },
  square: powerKey('keys.square', '2'),
  reciprocal: powerKey('keys.reciprocal', '-1'),
  degrees: powerKey('keys.degrees', raw`\circ`),
  power: {name: 'keys.power', latex: '■^■', command: ['enter', '^']},
  subscript: {name: 'keys.subscript', latex: '■_■', command: ['enter', '_']},
  squareRoot: templateKey('keys.squareRoot', raw`\sqrt■`, raw`\sqrt{#}`),
  root: templateKey('keys.root', raw`\sqrt[■]■`, raw`\sqrt[]{#}`),
  absolute: templateKey('keys.absolute', '|■|', raw`\left|#\right|`),
  exponential: templateKey('keys.exponential', 'e^■', 'e^{#}'),
  powerOfTen: templateKey(
    'keys.powerOfTen',
    raw`{\times}10^■`,
    raw`\times10^{}`,
  ),
  logBase: templateKey('keys.logBase', raw`\log_■`, raw`\log_{}\left(#\right)`),
  binomial: templateKey('keys.binomial', raw`\binom■■`, raw`\binom{#}{}`),
  overline: templateKey('keys.overline', raw`\overline■`, raw`\overline{#}`),
  undo: controlKey('keys.undo', Undo2, 'undo'),
  left: controlKey('keys.left', ChevronLeft, 'left'),
  right: controlKey('keys.right', ChevronRight, 'right'),
  backspace: controlKey('keys.backspace', Delete, 'backspace'),
};
