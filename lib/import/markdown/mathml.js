// MathML, as Word and web pages copy it. Most of it carries its own TeX.
import {each} from '../rows';

const ACCENTS = new Map(
  Object.entries({
    '^': '\\hat',
    '¯': '\\overline',
    '~': '\\tilde',
    '˙': '\\dot',
    '→': '\\vec',
    '⃗': '\\vec',
  }),
);

export const textOf = (node) =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

const escaped = (element) => textOf(element).replace(/[#$%&_{}]/g, '\\$&');

const FONTS = new Map([
  ['bold', '\\mathbf'],
  ['double-struck', '\\mathbb'],
  ['script', '\\mathcal'],
  ['fraktur', '\\mathfrak'],
]);

/** A base that has a power of its own takes the next as a whole. */
const whole = (base) =>
  base.includes('^') && base.endsWith('}') ? `{${base}}` : base;

// Each row takes the LaTeX of the element's children, and the element.
const LAYOUTS = new Map(
  Object.entries({
    ...each('mn mo', (_, element) => escaped(element)),
    mi(_, element) {
      const name = escaped(element).trim();
      const font = FONTS.get(element.attributes.mathvariant);
      if (font) return `${font}{${name}}`;
      return name.replace(/^[a-zA-Z]{2,}$/, '\\operatorname{$&}');
    },
    mtext: (_, element) => `\\text{${escaped(element)}}`,
    mfrac: ([above = '', below = ''], {attributes}) =>
      parseFloat(attributes.linethickness) === 0
        ? `{{${above}}\\atop{${below}}}`
        : `\\frac{${above}}{${below}}`,
    menclose: (parts, {attributes: {notation = 'longdiv'}}) =>
      notation === 'radical'
        ? `\\sqrt{${parts.join('')}}`
        : `\\enclose{${notation}}{${parts.join('')}}`,
    msqrt: (parts) => `\\sqrt{${parts.join('')}}`,
    mroot: ([base = '', degree = '']) => `\\sqrt[${degree}]{${base}}`,
    msup: ([base = '', above = '']) => `${whole(base)}^{${above}}`,
    mover: ([base = '', above = '']) =>
      `${ACCENTS.get(above) ?? `\\overset{${above}}`}{${base}}`,
    ...each('msub munder', ([base = '', below = '']) => `${base}_{${below}}`),
    ...each(
      'msubsup munderover',
      ([base = '', below = '', above = '']) => `${base}_{${below}}^{${above}}`,
    ),
    mfenced: (parts, {attributes: {open = '(', close = ')'}}) => {
      const [left, right] = [open, close].map(
        (fence) => fence.replace(/[{}]/, '\\$&') || '.',
      );
      return `\\left${left}${parts.join(',')}\\right${right}`;
    },
    mtable: (rows) => `\\begin{matrix}${rows.join('\\\\')}\\end{matrix}`,
    mtr: (cells) => cells.join('&'),
    ...each('annotation annotation-xml mphantom', () => ''),
  }),
);

export function latexOfMathMl(element) {
  const children = element.children.filter(
    (child) => child.name && !child.name.startsWith('loc_'),
  );
  const tex = children.find(
    ({attributes}) => attributes.encoding === 'application/x-tex',
  );
  if (tex) return textOf(tex);
  const layout = LAYOUTS.get(element.name);
  const parts = children.map(latexOfMathMl);
  if (layout) return layout(parts, element);
  return children.length > 0 ? parts.join('') : textOf(element);
}
