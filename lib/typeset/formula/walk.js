// Does for KaTeX's tree what a browser would: moves a pen along it and leaves marks.
import {glyphOf, UNITS_PER_EM} from '../fonts/glyphs';
import {addGlyph, shiftMarks} from '../picture/marks';
import {FIGURES} from './figures';
import {createGaps, innerGaps, noteAtom, noteRole, noteSpace} from './gaps';
import {SVG_FIGURE} from './stretchy';
import {
  CENTER,
  changeLook,
  ems,
  inkColor,
  LEFT,
  lookOf,
  ruleFor,
} from './stylesheet';

const POOR_BOLD = {bold: true};

const UPRIGHT = {family: 'Main', bold: false, italic: false};
const INLINE_LOOK = lookOf({...UPRIGHT, align: LEFT});
const DISPLAY_LOOK = lookOf({...UPRIGHT, align: CENTER});

function walkSymbol({text, italic, style}, {look, size, color, y, gaps}, pen) {
  const chars = text.length === 1 ? text : [...text];
  for (let at = 0; at < chars.length; at++) {
    const char = chars[at];
    if (char === '\u200b') {
      continue;
    }
    const glyph = glyphOf(look.font, char);
    const {x} = pen;
    pen.x += (glyph.advance * size) / UNITS_PER_EM;
    if (color) {
      addGlyph(pen.marks, glyph, x, y, size, color);
    }
    if (gaps && glyph.char === ' ') {
      gaps.lastRole &&= 'word';
      noteSpace(gaps, pen.marks.length, x, pen.x);
    } else if (gaps?.open) {
      noteAtom(gaps, 'operand');
    }
  }
  if (italic > 0 && !style.marginRight) {
    pen.x += italic * size;
  }
}

function walkSpace({style}, {gaps, size}, scale, pen) {
  const {x} = pen;
  pen.x += ems(style.marginRight) * size * scale;
  if (gaps && pen.x !== x) {
    noteSpace(gaps, pen.marks.length, x, pen.x);
  }
}

/** A figure with a width is drawn at once; one without waits for its stack's. */
function placeFigure(figure, node, {size, color, y}, pen, width, part) {
  if (color && width === undefined) {
    pen.stretched.push({figure, node, size, color, y, part, inset: pen.inset});
  } else if (color) {
    pen.marks.push(
      ...figure.draw(node, {x: pen.x, y, width: width * size, size, color}),
    );
  }
  pen.x += (width ?? 0) * size;
}

function drawStretched(
  {figure, node, size, color, y, part, inset},
  stack,
  marks,
) {
  const room = stack.width - inset;
  const x = stack.left + inset + room * part[0];
  const drawn = figure.draw(node, {
    x,
    y,
    width: room * (part[1] - part[0]),
    size,
    color,
  });
  marks.splice(figure.isBehind ? stack.firstMark : marks.length, 0, ...drawn);
}

/** Rows at given heights, as wide as the widest: fractions, scripts, accents, columns. */
function walkStack(node, {look, size, color, y}, pen) {
  const {x: left, marks, stretched, inset} = pen;
  const stack = {left, width: 0, firstMark: marks.length};
  pen.stretched = [];
  const rows = node.children[0].children[0].children.map(
    ({children, classes, style}) => {
      const {inherited} = ruleFor(classes);
      const context = {
        look: inherited ? changeLook(look, inherited) : look,
        size,
        color,
        y: y + (ems(style.top) + ems(children[0].style.height)) * size,
        gaps: null,
      };
      const from = marks.length;
      pen.inset = ems(style.marginLeft) * size;
      pen.x = left + pen.inset;
      walkNode(children[1], context, pen);
      const width =
        Math.max(pen.x - left, pen.inset) + ems(style.marginRight) * size;
      stack.width = Math.max(stack.width, width);
      return {from, to: marks.length, width, align: context.look.align};
    },
  );
  rows.forEach(({from, to, width, align}) => {
    if (align !== LEFT && width < stack.width) {
      shiftMarks(marks, (stack.width - width) * align, 0, from, to);
    }
  });
  pen.stretched.forEach((waiting) => drawStretched(waiting, stack, marks));
  pen.x = left + stack.width;
  pen.stretched = stretched;
  pen.inset = inset;
}

/** It goes before its atom's marks, so that a line break after the atom leaves it behind. */
function openBox(node, rule, {y, size}, pen) {
  const range = node.attributes?.['data-range'];
  if (!range) {
    return null;
  }
  const [start, end] = range.split(':');
  // KaTeX gives a node's height in the ems of its parent.
  const em = size / rule.scale;
  const ascent = node.height * em;
  const height = ascent + node.depth * em;
  const box = {
    type: 'box',
    start: pen.origin + Number(start),
    end: pen.origin + Number(end),
    x: pen.x,
    y: y - ascent,
    width: 0,
    height,
    ascent,
    size,
  };
  pen.marks.push(box);
  return box;
}

/** KaTeX puts the space between two atoms inside the wrapper of the first. */
function spaceAfter({children}) {
  const last = children.length > 1 && children.at(-1);
  const rule = last && ruleFor(last.classes);
  return rule.role === 'space' ? ems(last.style.marginRight) * rule.scale : 0;
}

function walkSpan(node, rule, context, pen) {
  const {children, style} = node;
  const {size} = context;
  const {x: left, marks} = pen;
  const box = openBox(node, rule, context, pen);
  const firstMark = marks.length;
  for (let at = 0; at < children.length; at++) {
    const child = children[at];
    if (child.classes) {
      walkNode(child, context, pen);
    } else {
      placeFigure(
        SVG_FIGURE,
        child,
        context,
        pen,
        style.width && ems(style.width),
        rule.part,
      );
    }
  }
  if (rule.overhang !== null) {
    shiftMarks(marks, (left - pen.x) * rule.overhang, 0, firstMark);
    pen.x = left;
  } else if (rule.width || style.width || style.minWidth) {
    pen.x = left + (rule.width || ems(style.width ?? style.minWidth)) * size;
  }
  if (box) {
    box.width = pen.x - left - spaceAfter(node) * size;
  }
}

function contextInside(node, rule, outer, pen) {
  const {color, top, textShadow} = node.style;
  const inherited = textShadow ? POOR_BOLD : rule.inherited;
  const gaps =
    outer.gaps && noteRole(node, rule, outer, pen) ? outer.gaps : null;
  if (!inherited && rule.scale === 1 && !color && !top && gaps === outer.gaps) {
    return outer;
  }
  const size = outer.size * rule.scale;
  return {
    look: inherited ? changeLook(outer.look, inherited) : outer.look,
    size,
    color: color ? inkColor(color, outer.color) : outer.color,
    y: top ? outer.y + ems(top) * size : outer.y,
    gaps,
  };
}

function walkNode(node, outer, pen) {
  const rule = ruleFor(node.classes);
  if (rule.isBlank) {
    return;
  }
  if (rule.role === 'space' && node.children?.length === 0) {
    walkSpace(node, outer, rule.scale, pen);
    return;
  }
  const context = contextInside(node, rule, outer, pen);
  const {marginLeft, paddingLeft, left, marginRight} = node.style;
  pen.x += rule.before * context.size;
  if (marginLeft || paddingLeft || left) {
    pen.x += (ems(marginLeft) + ems(paddingLeft) + ems(left)) * context.size;
  }
  if (node.text !== undefined) {
    walkSymbol(node, context, pen);
  } else if (rule.isStack) {
    walkStack(node, context, pen);
  } else if (rule.figure) {
    const figure = FIGURES[rule.figure];
    placeFigure(figure, node, context, pen, figure.width?.(node), rule.part);
  } else {
    walkSpan(node, rule, context, pen);
  }
  pen.x += rule.after * context.size;
  if (marginRight || left) {
    pen.x += (ems(marginRight) - ems(left)) * context.size;
  }
}

const hasText = (node) =>
  node.children
    ? node.children.some(hasText)
    : /[^\u200b]/.test(node.text ?? '');

// Numbers that LaTeX would count out belong to a document, not to one formula.
const isDrawn = (node) => !node.hasClass('katex-tag') || hasText(node);

/** The whole formula on one line, whose baseline is y = 0, with the gaps at which it may break. */
export function walkTree(tree, {fontSize, display, color}) {
  const pen = {x: 0, marks: [], stretched: [], inset: 0, origin: 0};
  const gaps = createGaps();
  const context = {
    look: display ? DISPLAY_LOOK : INLINE_LOOK,
    size: fontSize,
    color,
    y: 0,
    gaps,
  };
  tree.children.forEach((node, at) => {
    pen.origin = tree.origins?.[at] ?? 0;
    if (isDrawn(node)) {
      walkNode(node, context, pen);
    }
  });
  return {
    marks: pen.marks,
    width: Math.max(0, pen.x),
    ascent: tree.height * fontSize,
    descent: tree.depth * fontSize,
    gaps: innerGaps(gaps),
  };
}
