import {hideBars, showBars} from './rules/maths';

// markdown-it is slow to load, and a page of formulas never needs it.
let loaded;

function tokenizer() {
  loaded ??= require('./tokenizer').tokenizer;
  return loaded;
}

const textNode = (text) => ({type: 'text', text: showBars(text)});

const INLINE_LEAVES = {
  text: ({content}) => textNode(content),
  text_special: ({content}) => textNode(content),
  softbreak: () => textNode('\n'),
  hardbreak: () => ({type: 'break'}),
  code_inline: ({content}) => ({type: 'code', text: showBars(content)}),
  math: ({meta}) => ({
    type: 'math',
    latex: showBars(meta.latex),
    display: meta.display,
  }),
  image: (token) => ({
    type: 'image',
    source: token.attrGet('src'),
    alt: plainText(inlinesOf(token)),
  }),
};

const INLINE_SPANS = {
  strong: 'strong',
  em: 'emphasis',
  s: 'strike',
  link: 'link',
};

function appendLeaf(siblings, node) {
  const last = siblings[siblings.length - 1];
  if (node.type === 'text' && last?.type === 'text') {
    last.text += node.text;
  } else if (node.text !== '') {
    siblings.push(node);
  }
}

function inlinesOf({children: tokens}) {
  const open = [{children: [], types: []}];
  for (const token of tokens ?? []) {
    const {children, types} = open[open.length - 1];
    if (INLINE_LEAVES[token.type]) {
      appendLeaf(children, INLINE_LEAVES[token.type](token));
      continue;
    }
    const [name, edge] = token.type.split('_');
    const type = INLINE_SPANS[name];
    if (edge === 'open' && types.includes(type)) {
      // A span inside one of its own kind adds nothing, and the tree stays shallow.
      open.push({children, types});
    } else if (edge === 'open') {
      const span = {
        type,
        ...(type === 'link' && {href: token.attrGet('href')}),
        children: [],
      };
      children.push(span);
      open.push({children: span.children, types: [...types, type]});
    } else if (open.length > 1) {
      open.pop();
    }
  }
  return open[0].children;
}

/** Nests the flat tokens: each opening token gets those up to its partner as `inner`. */
function nest(tokens) {
  const open = [[]];
  for (const token of tokens) {
    if (token.nesting < 0) {
      open.pop();
      continue;
    }
    const branch = {token, inner: []};
    open[open.length - 1].push(branch);
    if (token.nesting > 0) {
      open.push(branch.inner);
    }
  }
  return open[0];
}

const contentOf = ({inner}) => inlinesOf(inner[0].token);

function tableOf({inner: sections}) {
  const [header, ...rows] = sections
    .flatMap(({inner}) => inner)
    .map(({inner}) => inner);
  return {
    type: 'table',
    align: header.map(
      ({token}) => token.attrGet('style')?.split(':')[1] ?? null,
    ),
    header: header.map(contentOf),
    rows: rows.map((cells) => cells.map(contentOf)),
  };
}

const BLOCKS = {
  paragraph_open: (branch) => ({
    type: 'paragraph',
    children: contentOf(branch),
  }),
  heading_open: (branch) => ({
    type: 'heading',
    level: Number(branch.token.tag[1]),
    children: contentOf(branch),
  }),
  item_open: ({token, inner}) => ({
    type: 'list',
    items: [{label: token.info, blocks: blocksOf(inner)}],
  }),
  blockquote_open: ({inner}) => ({type: 'quote', blocks: blocksOf(inner)}),
  fence: ({token}) => ({
    type: 'codeBlock',
    language: token.info.trim(),
    text: showBars(token.content).replace(/\n$/, ''),
  }),
  math_block: ({token}) => ({
    type: 'mathBlock',
    latex: showBars(token.content),
  }),
  hr: () => ({type: 'rule'}),
  table_open: tableOf,
};

function blocksOf(branches) {
  const blocks = [];
  for (const branch of branches) {
    const block = BLOCKS[branch.token.type](branch);
    const last = blocks[blocks.length - 1];
    if (block.type === 'list' && last?.type === 'list') {
      last.items.push(...block.items);
    } else {
      blocks.push(block);
    }
  }
  return blocks;
}

/** For a part of a longer text, `capitalLabels` are those of the whole. */
export const parseMarkdown = (text, capitalLabels) =>
  blocksOf(nest(tokenizer().parse(hideBars(text), {capitalLabels})));

export const parseInlines = (text) =>
  inlinesOf(tokenizer().parseInline(text, {})[0]);

const PLAIN_BLOCKS = {
  paragraph: ({children}, maths) => plainText(children, maths),
  heading: ({children}, maths) => plainText(children, maths),
  list: ({items}, maths) =>
    items
      .map(({label, blocks}) => `${label} ${plainText(blocks, maths)}`)
      .join('\n'),
  quote: ({blocks}, maths) => plainText(blocks, maths),
  codeBlock: ({text}) => text,
  mathBlock: ({latex}, maths) => maths(latex),
  rule: () => '',
  table: ({header, rows}, maths) =>
    [header, ...rows]
      .map((cells) => cells.map((cell) => plainText(cell, maths)).join('\t'))
      .join('\n'),
};

function plainInline({children, text, latex, alt}, maths) {
  if (children) return plainText(children, maths);
  return latex === undefined ? (text ?? alt ?? '\n') : maths(latex);
}

/** The words of some blocks or inlines, with each formula as `maths` writes it. */
export function plainText(nodes, maths = (latex) => latex) {
  return PLAIN_BLOCKS[nodes[0]?.type]
    ? nodes.map((block) => PLAIN_BLOCKS[block.type](block, maths)).join('\n')
    : nodes.map((node) => plainInline(node, maths)).join('');
}
