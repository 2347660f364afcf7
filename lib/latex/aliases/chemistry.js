const SIGNS = new Map([
  ['+', '+'],
  ['=', '='],
  ['->', '\\rightarrow'],
  ['<-', '\\leftarrow'],
  ['<->', '\\leftrightarrow'],
  ['<=>', '\\rightleftharpoons'],
  ['*', '\\cdot'],
  ['^', '\\uparrow'],
  ['v', '\\downarrow'],
]);

const COUNT_OR_CHARGE =
  /[_^]\{[^{}]*\}|(?<=[a-zA-Z)\]])(\d+)|\^(\d*[-+]|\d+)|([-+])(?=$|\()/g;

function speciesLatex(word) {
  const condition = /^->\[(.*)\]$/.exec(word);
  if (condition) return `\\xrightarrow{\\mathrm{${condition[1]}}}`;
  const latex = word.replace(
    COUNT_OR_CHARGE,
    (written, count, charge, sign) => {
      if (count) return `_{${count}}`;
      return charge || sign ? `^{${charge || sign}}` : written;
    },
  );
  return `\\mathrm{${latex}}`;
}

const reaction = (call) =>
  call
    .raw()
    .split(/\s+/)
    .map((word) => SIGNS.get(word) ?? speciesLatex(word))
    .join(' ');

/** The everyday part of mhchem: species, charges and reaction arrows. */
export const CHEMISTRY = [['\\ce', reaction]];
