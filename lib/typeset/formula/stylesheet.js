// What katex.css says about each class. Lengths are in ems.
import tinycolor from 'tinycolor2';
import {createMemory} from '../../work';
import {faceOf} from '../fonts/glyphs';

export const LEFT = 0;
export const CENTER = 0.5;
const RIGHT = 1;

const SIZES = [0.5, 0.6, 0.7, 0.8, 0.9, 1, 1.2, 1.44, 1.728, 2.074, 2.488];

const INHERITED = {
  textbf: {bold: true},
  textit: {italic: true},
  textrm: {family: 'Main'},
  'textsf mathsf': {family: 'SansSerif'},
  'texttt mathtt': {family: 'Typewriter'},
  mathnormal: {family: 'Math', italic: true},
  mathit: {family: 'Main', italic: true},
  mathrm: {italic: false},
  mathbf: {family: 'Main', bold: true},
  boldsymbol: {family: 'Math', bold: true, italic: true},
  'amsrm mathbb textbb': {family: 'AMS'},
  mathcal: {family: 'Caligraphic'},
  'mathfrak textfrak': {family: 'Fraktur'},
  'mathboldfrak textboldfrak': {family: 'Fraktur', bold: true},
  'mathscr textscr': {family: 'Script'},
  'mathboldsf textboldsf': {family: 'SansSerif', bold: true},
  'mathsfit mathitsf textitsf': {family: 'SansSerif', italic: true},
  mainrm: {family: 'Main', italic: false},
  'small-op delim-size1': {family: 'Size1'},
  'large-op': {family: 'Size2'},
  'delim-size4': {family: 'Size4'},
  'msupsub col-align-l svg-align': {align: LEFT},
  'mfrac op-limits katex-accent col-align-c x-arrow mover munder': {
    align: CENTER,
  },
  'col-align-r': {align: RIGHT},
};

// `overhang` makes a box zero wide, with that share of its content to the left.
const OWN = {
  'vlist-t': {isStack: true},
  'katex-strut katex-fix': {isBlank: true},
  nulldelimiter: {width: 0.12},
  'rlap accent-body': {overhang: LEFT},
  clap: {overhang: CENTER},
  llap: {overhang: RIGHT},
  'accent-full': {overhang: null},
  'cd-label-left': {overhang: RIGHT, before: -0.63, after: 0.63},
  'cd-label-right': {overhang: LEFT},
  'katex-root': {before: 5 / 18, after: -10 / 18},
  'x-arrow-pad': {before: 0.5, after: 0.5},
  'cd-arrow-pad': {before: 5 / 18, after: 10 / 18},
  boxpad: {before: 0.3, after: 0.3},
  'cancel-pad': {before: 0.2, after: 0.2},
  'cancel-lap': {before: -0.2, after: -0.2},
  anglpad: {before: 0.03889, after: 0.03889},
  'frac-line overline-line underline-line katex-hline katex-sout': {
    figure: 'line',
  },
  'katex-hdashline': {figure: 'dashedLine'},
  'fbox fcolorbox colorbox': {figure: 'frame'},
  angl: {figure: 'angle'},
  'katex-rule': {figure: 'block'},
  'vertical-separator': {figure: 'separator'},
  'halfarrow-left': {part: [0, 0.502]},
  'halfarrow-right': {part: [0.498, 1]},
  'brace-left': {part: [0, 0.251]},
  'brace-center': {part: [0.25, 0.75]},
  'brace-right': {part: [0.749, 1]},
  'mord minner': {role: 'operand'},
  mop: {role: 'function'},
  mbin: {role: 'operator'},
  mrel: {role: 'relation'},
  mpunct: {role: 'punctuation'},
  mopen: {role: 'open'},
  mclose: {role: 'close'},
  mspace: {role: 'space'},
  'katex-newline': {role: 'newline'},
  'katex-tag': {role: 'tag'},
};

const byClass = (table) =>
  new Map(
    Object.entries(table).flatMap(([names, rule]) =>
      names.split(' ').map((name) => [name, rule]),
    ),
  );
const inheritedByClass = byClass(INHERITED);
const ownByClass = byClass(OWN);

function combineRules(classes) {
  const classList = classes.join(' ');
  const inherited = classes
    .map((name) => inheritedByClass.get(name))
    .filter(Boolean);
  const delimiter = /delimsizing size(\d)/.exec(classList);
  if (delimiter) {
    inherited.push({family: `Size${delimiter[1]}`});
  }
  const resize = /reset-size(\d+) size(\d+)/.exec(classList);
  const defaults = {
    inherited: inherited.length > 0 ? Object.assign({}, ...inherited) : null,
    scale: resize ? SIZES[resize[2] - 1] / SIZES[resize[1] - 1] : 1,
    before: 0,
    after: 0,
    width: 0,
    overhang: null,
    role: null,
    figure: null,
    part: [0, 1],
    isStack: false,
    isBlank: false,
    longer: Object.create(null),
  };
  return Object.assign(
    defaults,
    ...classes.map((name) => ownByClass.get(name)),
  );
}

// KaTeX has few combinations of classes. Each rule leads to those with one class more.
const CLASSLESS_RULE = combineRules([]);

/** All that the stylesheet says about a node with these classes. */
export function ruleFor(classes) {
  let rule = CLASSLESS_RULE;
  for (let at = 0; at < classes.length; at++) {
    const {longer} = rule;
    rule = longer[classes[at]];
    if (!rule) {
      rule = combineRules(classes.slice(0, at + 1));
      longer[classes[at]] = rule;
    }
  }
  return rule;
}

const rememberLook = createMemory(500);

/** The font and alignment that a node hands down. Equal looks are one object. */
export const lookOf = ({family, bold, italic, align}) =>
  rememberLook(`${family} ${bold} ${italic} ${align}`, () => ({
    family,
    bold,
    italic,
    align,
    font: faceOf(family, bold, italic),
    changed: new WeakMap(),
  }));

export function changeLook(look, changes) {
  let next = look.changed.get(changes);
  if (!next) {
    next = lookOf({...look, ...changes});
    look.changed.set(changes, next);
  }
  return next;
}

const rememberColor = createMemory(200);

function hexOf(name) {
  const color = tinycolor(name);
  return (
    color.isValid() && (color.getAlpha() === 0 ? null : color.toHexString())
  );
}

/** A CSS colour as hex; null for a phantom's, which draws nothing. */
export function inkColor(name, inheritedColor) {
  const hex = rememberColor(name, hexOf);
  return hex === false ? inheritedColor : hex;
}

export const ems = (length) => (length ? parseFloat(length) : 0);
