// A phone lays views out with Yoga, which differs from a browser's flexbox.
// Given the page's own styles, it shows where a phone would draw another screen.
import {
  Edge,
  Errata,
  Gutter,
  MeasureMode,
  Overflow,
  PositionType,
  loadYoga,
} from 'yoga-layout/load';

// Less than a control, and more than the two differ in sharing out a row.
const TOLERANCE = 32;

const SIDES = ['Top', 'Right', 'Bottom', 'Left'];
const SIZES = [
  'Width',
  'Height',
  'MinWidth',
  'MinHeight',
  'MaxWidth',
  'MaxHeight',
];
const ALIGNS = [
  'auto',
  'flex-start',
  'center',
  'flex-end',
  'stretch',
  'baseline',
];

// Each style's keywords, in the order of Yoga's enum for it.
const KEYWORDS = {
  FlexDirection: ['column', 'column-reverse', 'row', 'row-reverse'],
  FlexWrap: ['nowrap', 'wrap', 'wrap-reverse'],
  JustifyContent: [
    'flex-start',
    'center',
    'flex-end',
    'space-between',
    'space-around',
  ],
  AlignItems: ALIGNS,
  AlignSelf: ALIGNS,
  AlignContent: ALIGNS,
};

const STYLES = [
  ...SIZES,
  ...Object.keys(KEYWORDS),
  ...SIDES.flatMap((side) => [
    side,
    `Margin${side}`,
    `Padding${side}`,
    `Border${side}Width`,
  ]),
  ...'FlexGrow FlexShrink FlexBasis RowGap ColumnGap AspectRatio Position OverflowX OverflowY'.split(
    ' ',
  ),
];

/** Runs in the page: the views of the top screen or sheet, with their styles and sizes. */
function readViews(names) {
  const cssNames = names.map((name) =>
    name.replace(/\B[A-Z]/g, '-$&').toLowerCase(),
  );
  const shrinkers = [...document.styleSheets]
    .flatMap(({cssRules}) => [...cssRules])
    .filter(({style}) => style?.flexShrink === '1')
    .map(({selectorText}) => selectorText)
    .join();

  function contentOf(leaf) {
    const range = new Range();
    range.selectNodeContents(leaf);
    const lines = leaf.matches('[dir=auto]') ? [...range.getClientRects()] : [];
    const {paddingTop, paddingBottom} = getComputedStyle(leaf);
    return {
      width: lines.reduce((sum, {width}) => sum + width, 0),
      height: leaf.matches('input, textarea')
        ? 20
        : leaf.clientHeight -
          parseFloat(paddingTop) -
          parseFloat(paddingBottom),
    };
  }

  function read(element) {
    const computed = element.computedStyleMap();
    const display = String(computed.get('display'));
    const readChildren = () => [...element.children].flatMap(read);
    if (display === 'none') return [];
    if (display === 'contents') return readChildren();
    const style = Object.fromEntries(
      names.map((name, at) => [name, String(computed.get(cssNames[at]))]),
    );
    const isLeaf = element.matches('[dir=auto], svg, iframe, canvas, img');
    // A browser lets a text shrink unasked, and a phone doesn't.
    if (isLeaf && !element.matches(shrinkers)) style.FlexShrink = '0';
    const box = element.getBoundingClientRect();
    return {
      name: (element.ariaLabel ?? element.textContent).slice(0, 40),
      width: element.offsetWidth ?? box.width,
      height: element.offsetHeight ?? box.height,
      style,
      content: isLeaf && contentOf(element),
      children: isLeaf ? [] : readChildren(),
    };
  }
  const tops = document.querySelectorAll('body [lang], [aria-modal]');
  // As one string, the tree reaches the test many times sooner.
  return JSON.stringify(read([...tops].at(-1)));
}

function lengthOf(css) {
  if (/^[-\d.]+%$/.test(css)) return css;
  return css.endsWith('px') ? parseFloat(css) : undefined;
}

function applyStyle(node, style) {
  for (const [name, keywords] of Object.entries(KEYWORDS)) {
    if (keywords.includes(style[name]))
      node[`set${name}`](keywords.indexOf(style[name]));
  }
  for (const name of SIZES) {
    const isUnset = name.startsWith('Min') && style[name] === '0px';
    if (!isUnset) node[`set${name}`](lengthOf(style[name]));
  }
  for (const side of SIDES) {
    node.setMargin(Edge[side], lengthOf(style[`Margin${side}`]) ?? 'auto');
    node.setPadding(Edge[side], lengthOf(style[`Padding${side}`]));
    node.setBorder(Edge[side], lengthOf(style[`Border${side}Width`]));
    node.setPosition(Edge[side], lengthOf(style[side]));
  }
  if (style.FlexBasis === '0%') {
    node.setFlex(Number(style.FlexGrow));
  } else {
    node.setFlexGrow(Number(style.FlexGrow));
    node.setFlexShrink(Number(style.FlexShrink));
    node.setFlexBasis(lengthOf(style.FlexBasis));
  }
  node.setGap(Gutter.Row, lengthOf(style.RowGap));
  node.setGap(Gutter.Column, lengthOf(style.ColumnGap));
  node.setAspectRatio(parseFloat(style.AspectRatio));
  if (/absolute|fixed/.test(style.Position))
    node.setPositionType(PositionType.Absolute);
  if (/auto|scroll/.test(style.OverflowX + style.OverflowY))
    node.setOverflow(Overflow.Scroll);
}

function nodeOf(yoga, config, {style, content, children}) {
  const node = yoga.Node.create(config);
  applyStyle(node, style);
  if (content) {
    node.setMeasureFunc((most, mode) => ({
      width:
        mode === MeasureMode.Undefined
          ? content.width
          : Math.min(most, content.width),
      height: content.height,
    }));
  }
  children.forEach((child, at) =>
    node.insertChild(nodeOf(yoga, config, child), at),
  );
  return node;
}

function differences({name, width, height, children}, node) {
  const phone = node.getComputedLayout();
  const isSame =
    Math.abs(phone.width - width) <= TOLERANCE &&
    Math.abs(phone.height - height) <= TOLERANCE;
  return isSame
    ? children.flatMap((child, at) => differences(child, node.getChild(at)))
    : [
        `${name}: ${width}×${height}, but ${phone.width}×${phone.height} on a phone`,
      ];
}

const loading = loadYoga();

/** The views that a phone would give another size than the page has. */
export async function phoneFaults(page) {
  const yoga = await loading;
  const root = JSON.parse(await page.evaluate(readViews, STYLES));
  const config = yoga.Config.create();
  // React Native keeps all of Yoga's old faults.
  config.setErrata(Errata.All);
  const node = nodeOf(yoga, config, root);
  node.calculateLayout(root.width, root.height);
  const faults = differences(root, node);
  node.freeRecursive();
  config.free();
  return faults;
}
