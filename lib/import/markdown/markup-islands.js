// What note-taking apps, converters and recognisers add to Markdown.
import {finish} from '../../work';
import {isBareFormula} from '../bare-maths';
import {isTex} from '../dialect';
import {STYLE, scriptLatex, textRun} from '../draft';
import {display} from './maths-islands';

const SOURCE_LANGUAGES = new Set([
  'latex',
  'tex',
  'katex',
  'markdown',
  'md',
  'mmd',
]);
const UNNAMED_LANGUAGES = new Set(['', 'text', 'txt', 'plaintext']);
const SURE_LATEX =
  /\\(?:begin\{|frac|sqrt|int|sum|documentclass|section|[[(])|\$\$|[\^_]\{/;

function fence(page, {0: opening, 1: indent, 2: marks, 3: name, index}) {
  const {source} = page;
  const start = index + opening.length;
  const closing = new RegExp(`(?<!${marks[0]})${marks}+[ \\t]*$`, 'gm');
  closing.lastIndex = start;
  const close = closing.exec(source)?.index ?? source.length;
  const text = `\n${source.slice(start, close)}`
    .replaceAll(`\n${indent}`, '\n')
    .slice(1)
    .trimEnd();
  const language = name.toLowerCase();
  const isSource =
    SOURCE_LANGUAGES.has(language) ||
    (UNNAMED_LANGUAGES.has(language) && SURE_LATEX.test(text));
  function* write(reader) {
    const {draft} = reader;
    draft.endParagraph();
    if (language === 'math' || (isSource && isBareFormula(text)))
      yield* display(text)(reader);
    else if (!isSource) draft.add({type: 'codeBlock', language, text});
    else if (isTex(text)) yield* reader.tex(text, true);
    else yield* reader.markdown(text);
    draft.endParagraph();
  }
  return {end: closing.lastIndex || source.length, write, isBlock: true};
}

function codeSpan(page, {0: marks, index}) {
  const close = page.findNearby(marks, index + marks.length);
  const code = close < 0 ? '' : page.source.slice(index + marks.length, close);
  // TeX's ``quotes'' open no code.
  if (!code || (marks === '``' && code.includes("''")))
    return {text: marks.replaceAll('`', '\\`')};
  const end = close + marks.length;
  const fillsLine = [index - 1, end].every(
    (at) => (page.source[at] ?? '\n') === '\n',
  );
  if (fillsLine && SURE_LATEX.test(code))
    return {end, write: (reader) => reader.inlineMarkdown(code)};
  return {
    end,
    write: ({draft}) =>
      draft.append([textRun(code.trim(), draft.style | STYLE.code)]),
  };
}

const dropped = () => ({text: ''});

const missing =
  (code) =>
  ({job}, [, name]) => {
    job.note(code, name ?? '?');
    return {text: '\n\n'};
  };

const figure = (page, [source, name]) => ({
  write: ({draft}) => draft.figure({name, source}),
});

const script =
  (mark) =>
  (page, [, words]) => ({
    write: ({draft}) => draft.math(scriptLatex(mark, words)),
  });

function footnoteFor({job}, key) {
  if (!job.namedFootnotes.has(key))
    job.namedFootnotes.set(key, job.addFootnote());
  return job.namedFootnotes.get(key);
}

const footnoteText = (page, [, key, words]) => ({
  write(reader) {
    footnoteFor(page, key).runs = reader.draft.capture(() =>
      finish(reader.markdown(words)),
    );
  },
});

const inlineFootnote = ({job}, [, words]) => ({
  write: (reader) =>
    job.draft.text(
      job.addFootnote(job.draft.capture(() => finish(reader.markdown(words))))
        .mark,
    ),
});

export const MARKUP_ISLANDS = [
  {
    starts: '`~',
    opening:
      /(?<=^([ \t>]{0,12}))(```+|~~~+(?!~))(?=[^`\n]*\n) *([\w+#-]*).*\n/my,
    find: fence,
  },
  {starts: '`', opening: /`+/y, find: codeSpan},
  // A picture that is written into the page shows as a placeholder, like any other.
  {
    starts: ':',
    opening: /(?<=data):image\/[\w+.-]+;base64,[\w+/=]+/y,
    find: () => ({text: ':image/png;'}),
  },
  // Nougat, Docling and DeepSeek-OCR
  {
    starts: '[',
    opening: /\[MISSING_PAGE_[A-Z]+(?::(\d+))?\]/y,
    find: missing('importing.missingPages'),
  },
  {
    starts: '<',
    opening: /<!-- formula-not-decoded -->/y,
    find: missing('importing.missingFormulas'),
  },
  {starts: '<', opening: /<!-- image -->/y, find: figure},
  {
    starts: '<',
    opening:
      /<\|(ref|det)\|>[^<\n]*(?:<\|\/\1\|>)?|<[|｜][^<>\n]{1,30}[|｜]>|<--- Page Split --->|<loc_\d+>/y,
    find: dropped,
  },
  // The marks that chat apps leave where they cited something
  {
    starts: '\ue200:[【',
    opening:
      /\ue200cite[^\ue200\ue201]{1,200}\ue201|:contentReference\[oaicite:\d+\]\{index=\d+\}|\[cite(?:_start|: ?\d[\d, -]{0,80})\]|【[\d:]+†[^【】]{1,80}】/y,
    find: dropped,
  },
  // pandoc
  {
    starts: '[',
    opening: /^\[\^([\w-]+)\]:(.*(?:\n+ {4}.*)*)/my,
    find: footnoteText,
  },
  {
    starts: '[',
    opening: /\[\^([\w-]+)\]/y,
    find: (page, [, key]) => ({
      write: ({draft}) => draft.text(footnoteFor(page, key).mark),
    }),
  },
  {starts: '^', opening: /\^\[([^[\]\n]{4,})\]/y, find: inlineFootnote},
  {starts: '^', opening: /(?<=\w)\^(\w{1,8})\^(?![\w{])/y, find: script('^')},
  {starts: '~', opening: /(?<=[A-Za-z])~(\d{1,3})~(?!~)/y, find: script('_')},
  {starts: ':', opening: /^:{3,}.*|^:+(?= ?<math)/my, find: dropped},
  {
    starts: '{',
    opening:
      /\{(?:[#.][a-z][\w:.-]+|(?:width|height|reference-type)=)[^{}]{0,200}\}/y,
    find: dropped,
  },
  // Obsidian and wikis
  {
    starts: '!',
    opening: /!\[\[([^[\]|\n]+)(?:\|[^[\]\n]*)?\]\]/y,
    find: figure,
  },
  {
    starts: '[',
    opening: /\[\[(?:[^[\]|\n]+\|)?([a-zA-Z][^[\],\n]{2,})\]\]/y,
    find: (page, [, words]) => ({text: words}),
  },
  {
    starts: '[',
    opening: /(?<=> ?)\[!([a-zA-Z])([a-zA-Z]+)\][+-]?/y,
    find: (page, [, first, rest]) => ({
      text: `**${first.toUpperCase()}${rest.toLowerCase()}.**`,
    }),
  },
  {
    starts: '%',
    opening: /(?<![\d%])%%[^%\n]+%%(?!%)|^%%\n[^%]+\n%%$/my,
    find: dropped,
  },
  {
    starts: '=',
    opening: /^(={2,5}) ([^=\n]+) \1 *$/my,
    find: (page, [, marks, words]) => ({
      text: `${'#'.repeat(marks.length)} ${words}`,
    }),
  },
  {
    starts: '=',
    opening: /(?<![\w=])==([^\s=][^=\n]*)==(?!\w)/y,
    find: (page, [, words]) => ({
      write: (reader) => reader.inlineMarkdown(`**${words}**`),
    }),
  },
  {
    starts: "'",
    opening: /(?<![\w'])('{2,3})(\w[^'\n]{0,200})\1(?![\w'])/y,
    find: (page, [, marks, words]) => ({
      write: (reader) =>
        reader.inlineMarkdown(marks.length > 2 ? `**${words}**` : `*${words}*`),
    }),
  },
  // A heading that lacks its blank
  {
    starts: '#',
    opening: /^(#{2,6})([A-Z][^#\n$\\]{0,200})(?:#+ *)?$/my,
    find: (page, [, marks, words]) => ({text: `${marks} ${words}`}),
  },
];
