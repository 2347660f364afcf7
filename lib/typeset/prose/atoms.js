import {LINK, SOFT_INK} from '../colors';
import {addMathAtoms, lineEnd} from './math-atoms';
import {addTextAtoms, styleOf} from './text-atoms';

const span =
  (changes) =>
  (atoms, {children}, style, context) =>
    addInlines(atoms, children, styleOf({...style, ...changes}), context);

const INLINES = {
  text: (atoms, {text}, style) => addTextAtoms(atoms, text, style),
  code: (atoms, {text}, style) =>
    addTextAtoms(atoms, text, styleOf({...style, family: 'Mono'})),
  image: (atoms, {alt}, style) =>
    addTextAtoms(
      atoms,
      alt,
      styleOf({...style, italic: true, color: SOFT_INK}),
    ),
  break: (atoms) => atoms.push(lineEnd(true)),
  math: addMathAtoms,
  strong: span({bold: true}),
  emphasis: span({italic: true}),
  strike: span({isStruck: true}),
  link: span({color: LINK}),
};

function addInlines(atoms, inlines, style, context) {
  inlines.forEach((node) => INLINES[node.type](atoms, node, style, context));
}

/** The inlines as a row of atoms. Errors in their maths go to `context.errors`. */
export function atomsOf(inlines, context) {
  const atoms = [];
  addInlines(atoms, inlines, context.style, context);
  return atoms;
}

export const restyle = (context, changes) => ({
  ...context,
  style: styleOf({...context.style, ...changes}),
});
