import {STYLE, firstLineOf, textRun, withStyle} from '../../draft';
import {SEARCH_COST} from '../../limits';
import {each, rowsFrom} from '../../rows';
import {stepCounter} from '../numbering';
import {startBlock} from './layout';

const HEADING_LEVELS = {
  chapter: 1,
  section: 2,
  subsection: 3,
  subsubsection: 4,
};
const FRONT_MATTER = [
  'title',
  'subtitle',
  'subject',
  'author',
  'institute',
  'date',
];
const BEGINS_DOCUMENT = /\\begin(?<!%[ \t]*\\begin) ?\{document\}/g;

export const heading = (level, counter) => (reader) => {
  const {scanner, job, draft} = reader;
  const deepest = job.counters.values.get('secnumdepth') ?? Infinity;
  const isNumbered = !scanner.accept('*') && counter && level - 1 <= deepest;
  scanner.skip('<[');
  if (isNumbered) job.currentNumber = stepCounter(reader, counter);
  const number = isNumbered
    ? [{...textRun(`${job.currentNumber} `), isLead: true}]
    : [];
  draft.heading(level, [...number, ...reader.runsOf(scanner.argument())]);
};

function showFrontMatter(draft, field, runs = []) {
  const title = field === 'title' ? firstLineOf(runs) : [];
  draft.heading(1, title);
  if (runs.length > title.length)
    draft.add({type: 'paragraph', runs: runs.slice(title.length)});
}

function frontMatter(reader, name) {
  const {scanner, job, draft, context} = reader;
  const field = name.slice(1);
  scanner.skip('[');
  const runs = reader.runsOf(scanner.argument());
  if (field !== 'title' || !job.frontMatter.title)
    job.frontMatter[field] = runs;
  // In a whole file it waits for \maketitle.
  if (context.isWholeFile) job.unshownFields.add(field);
  else showFrontMatter(draft, field, runs);
}

function load({scanner, job}) {
  const names = `${scanner.option()},${scanner.argument()}`;
  names.split(/[,=]/).forEach((name) => job.loaded.add(name.trim()));
}

/** Reads on for definitions, and throws away whatever would show. */
function openPreamble(reader) {
  const {scanner, job, draft, context} = reader;
  load(reader);
  if (context.isPreamble) return;
  BEGINS_DOCUMENT.lastIndex = scanner.at;
  if (!BEGINS_DOCUMENT.test(scanner.source)) {
    job.spend((scanner.source.length - scanner.at) * SEARCH_COST);
    return;
  }
  draft.endParagraph();
  const shown = draft.pieces.length;
  reader.within({isWholeFile: true});
  reader.open('preamble');
  reader.within({isPreamble: true});
  draft.startInline();
  reader.atClose(() => {
    draft.endInline();
    draft.pieces.length = shown;
  });
}

export const commands = {
  ...rowsFrom(HEADING_LEVELS, heading),
  ...each(FRONT_MATTER.join(' '), frontMatter),
  ...each('frametitle addsec', heading(3)),
  framesubtitle: heading(4),
  beginsection: (reader) =>
    reader.draft.heading(2, reader.runsOf(reader.scanner.take(/.*/y))),
  ...each('paragraph subparagraph', (reader) => {
    reader.scanner.skip('*[');
    reader.draft.lead(
      withStyle(reader.runsOf(reader.scanner.argument()), STYLE.strong),
    );
  }),
  ...each('maketitle titlepage', ({draft, job}) => {
    FRONT_MATTER.filter((field) => job.unshownFields.delete(field)).forEach(
      (field) => showFrontMatter(draft, field, job.frontMatter[field]),
    );
  }),
  appendix({job: {counters, macros}}) {
    const counter = counters.value('chapter') ? 'chapter' : 'section';
    counters.set(counter, 0);
    macros.set(`\\the${counter}`, {parameters: [], body: `\\Alph{${counter}}`});
  },
  and: ({draft}) => draft.lineBreak(),
  frame: ({scanner}) => scanner.skip('<['),
  ...each(
    'documentclass documentstyle usepackage RequirePackage',
    openPreamble,
  ),
  ...each(
    'input include subfile bibliography lstinputlisting verbatiminput includepdf',
    ({scanner, job}) => {
      scanner.skip('[');
      job.note(
        'importing.missingFiles',
        scanner.take(/[\w./-]+/y) ?? scanner.name(),
      );
    },
  ),
};

export const environments = {
  document: (reader) =>
    reader.close(reader.context.isPreamble ? 'preamble' : 'document'),
  frame(reader) {
    const {scanner, draft} = reader;
    startBlock(reader);
    scanner.take(/(?:<[^>\n]{0,20}>|\[[^\]\n]{0,80}\])*/y);
    for (const level of [3, 4]) {
      if (scanner.take(/ *(?=\{)/y) !== null)
        draft.heading(level, reader.runsOf(scanner.argument()));
    }
  },
};
