import {capitalLabelsIn, parseInlines, parseMarkdown} from '../../markdown';
import {STYLE, textRun} from '../draft';
import {checkNesting} from '../limits';
import {each} from '../rows';
import {finishRow, stepThrough} from '../steps';
import {readTex} from '../tex';
import {labelLevel} from './labels';
import {
  openTableHead,
  withLineBreaks,
  withProducts,
  withWholeRows,
} from './lines';
import {Page} from './page';

const PART_SIZE = 4000;
const FRONT_MATTER =
  /^--- *\n(?=[a-z][\w-]*:)((?:.*\n){1,60}?)(?:---|\.\.\.) *(?:\n|$)/;
const SHOWN_FIELD =
  /^(title|subtitle|author|date|abstract|description|summary): *(?:[|>]-?$)?(.*(?:\n +.*)*)/gm;
const SOFT_BREAK = /([a-z]-)\n|[\n\t]/g;
const FILE_NAME = /^(?:image|img|figure|picture|\S+\.(?:png|jpe?g))?$/i;

const INLINES = {
  text({text}, reader) {
    for (const part of reader.page.unmask(text)) {
      if (part.write) finishRow(part.write(reader));
      else if (part)
        reader.draft.text(
          part.replace(SOFT_BREAK, (found, hyphenated) => hyphenated ?? ' '),
        );
    }
  },
  ...each('strong emphasis strike', ({type, children}, reader) =>
    reader.styled(STYLE[type], () => reader.inlines(children)),
  ),
  link({href, children}, reader) {
    reader.draft.href = href.startsWith('#') ? null : href;
    reader.inlines(children);
    reader.draft.href = null;
  },
  code: ({text}, {draft, page}) =>
    draft.append([textRun(page.raw(text), STYLE.code)]),
  math: ({latex}, {draft, page}) => draft.math(page.raw(latex)),
  image: ({source, alt}, reader) => reader.image(source, reader.page.raw(alt)),
  break: (node, {draft}) => draft.lineBreak(),
};

const BLOCKS = {
  paragraph({children}, reader) {
    reader.inlines(children);
    reader.draft.blankLine();
  },
  heading({level, children}, reader) {
    reader.labelStyles = [];
    reader.draft.heading(level, reader.runsOf(children));
  },
  list({items}, reader) {
    for (const {label, blocks} of items) {
      reader.listItem(label, labelLevel(label, reader.labelStyles), () =>
        reader.blocks(blocks),
      );
    }
  },
  quote({blocks}, reader) {
    const {quoted} = reader.draft;
    reader.draft.quoted = true;
    reader.blocks(blocks);
    reader.draft.quoted = quoted;
  },
  table({align, header, rows}, reader) {
    const cellsOf = (row) => row.map((cell) => reader.runsOf(cell));
    reader.draft.add({
      type: 'table',
      align,
      header: cellsOf(header),
      rows: rows.map(cellsOf),
    });
  },
  codeBlock: ({language, text}, {draft, page}) =>
    draft.add({
      type: 'codeBlock',
      language: page.raw(language),
      text: page.raw(text),
    }),
  mathBlock: ({latex}, {draft, page}) => draft.formula(page.raw(latex)),
  rule: (node, {draft}) => draft.add({type: 'rule'}),
};

/** Walks parsed Markdown into the job's draft. Islands write through it too. */
class Reader {
  /** The kinds of label that are open in a list that has lost its indents. */
  labelStyles = [];

  constructor(source, job, nesting) {
    checkNesting(nesting);
    this.job = job;
    this.draft = job.draft;
    this.page = new Page(source, job);
    this.nesting = nesting;
  }

  blocks(nodes) {
    nodes.forEach((node) => BLOCKS[node.type](node, this));
  }

  inlines(nodes) {
    nodes.forEach((node) => INLINES[node.type](node, this));
  }

  runsOf(nodes) {
    return this.draft.capture(() => this.inlines(nodes));
  }

  styled(flag, write) {
    const {style} = this.draft;
    this.draft.style |= flag;
    write();
    this.draft.style = style;
  }

  listItem(label, steps, write) {
    const {draft, labelStyles} = this;
    draft.endItem();
    const {depth} = draft;
    draft.depth += steps;
    this.labelStyles = [];
    draft.item(label);
    write();
    draft.endItem();
    this.labelStyles = labelStyles;
    draft.depth = depth;
  }

  image(address, description) {
    const name = address.startsWith('data:') ? '' : address;
    const caption = FILE_NAME.test(description)
      ? []
      : this.draft.capture(() => this.inlineMarkdown(description));
    this.draft.figure({name, caption, source: `![](${name})`});
  }

  /** This and `markdown` give their work, for the caller to run. */
  tex(source, hasComments = false) {
    return readTex(source, this.job, {hasComments});
  }

  markdown(source) {
    this.job.spend(source.length);
    return readMarkdown(source, this.job, this.nesting + 1);
  }

  inlineMarkdown(source) {
    this.job.spend(source.length);
    const inner = new Reader(source, this.job, this.nesting + 1);
    for (const {text} of inner.page.maskedParts(source.length))
      inner.inlines(parseInlines(withProducts(text)));
  }
}

function writeFrontMatter(fields, reader) {
  const {job, draft} = reader;
  for (const [, field, value] of fields.matchAll(SHOWN_FIELD)) {
    const words = value
      .replace(/\s+/g, ' ')
      .trim()
      .replace(/^(["'])(.*)\1$/, '$2');
    const runs = draft.capture(() => reader.inlineMarkdown(words));
    if (field === 'title') {
      job.frontMatter.title = runs;
      draft.heading(1, runs);
    } else {
      draft.append(runs);
      draft.endParagraph();
    }
  }
}

export function* readMarkdown(source, job, nesting = 0) {
  const [frontMatter = '', fields = ''] = FRONT_MATTER.exec(source) ?? [];
  const body = source.slice(frontMatter.length).replace(/^[ \t]+$/gm, '');
  const reader = new Reader(body, job, nesting);
  writeFrontMatter(fields, reader);
  const labels = capitalLabelsIn(body);
  let tableHead = '';
  for (const {text, end, island} of reader.page.maskedParts(PART_SIZE)) {
    const part = withLineBreaks(withProducts(tableHead + text), reader.page);
    reader.blocks(parseMarkdown(withWholeRows(part), labels));
    tableHead = openTableHead(part);
    if (island) {
      yield* stepThrough(island.write(reader), end / body.length);
      job.draft.blankLine();
    }
    yield end / body.length;
  }
}
