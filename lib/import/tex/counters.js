const ROMAN_TENS = ['', 'x', 'xx', 'xxx', 'xl', 'l', 'lx', 'lxx', 'lxxx', 'xc'];
const ROMAN_ONES = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];

const letter = (value) =>
  'abcdefghijklmnopqrstuvwxyz'[value - 1] ?? String(value);
const roman = (value) =>
  value > 0 && value < 100
    ? ROMAN_TENS[Math.floor(value / 10)] + ROMAN_ONES[value % 10]
    : String(value);

/** Ways to write a number, by how they write the first one. */
export const NUMERALS = {
  1: String,
  a: letter,
  A: (value) => letter(value).toUpperCase(),
  i: roman,
  I: (value) => roman(value).toUpperCase(),
};

export const NUMERAL_COMMANDS = {
  arabic: '1',
  alph: 'a',
  Alph: 'A',
  roman: 'i',
  Roman: 'I',
};

export class Counters {
  values = new Map();

  parents = new Map([
    ['section', 'chapter'],
    ['subsection', 'section'],
    ['subsubsection', 'subsection'],
    ['equation', 'chapter'],
    ['figure', 'chapter'],
    ['table', 'chapter'],
  ]);

  value(name) {
    return this.values.get(name) ?? 0;
  }

  set(name, value) {
    this.values.set(name, value);
  }

  /** Makes `name` start again, and show its parent's number, as in 2.1. */
  numberWithin(name, parent) {
    if (!this.lineage(parent).includes(name)) this.parents.set(name, parent);
  }

  lineage(name) {
    const names = [];
    for (let each = name; each; each = this.parents.get(each)) names.push(each);
    return names.reverse();
  }

  step(name) {
    this.set(name, this.value(name) + 1);
    this.parents.forEach((parent, child) => {
      if (parent === name) this.set(child, 0);
    });
  }

  shown(name) {
    const values = this.lineage(name).map((each) => this.value(each));
    return values.slice(values.findIndex(Boolean)).join('.');
  }

  /** What \the… stands for: the parent's number, once it has one, and then its own. */
  usualFormat(name) {
    const parent = this.parents.get(name);
    const hasParent = this.lineage(parent).some((each) => this.value(each));
    return `${hasParent ? `\\the${parent}.` : ''}${this.value(name)}`;
  }

  /** The value of a number as TeX writes it: 3, or \value{part}. */
  evaluate(text) {
    const name = /\\value ?\{(\w+)\}/.exec(text)?.[1];
    return name ? this.value(name) : parseInt(text, 10) || 0;
  }
}
