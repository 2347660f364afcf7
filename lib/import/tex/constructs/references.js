import {each} from '../../rows';
import {stepCounter} from '../numbering';
import {openList} from './lists';

const mentions = ({scanner, job}, prefix = '') =>
  scanner
    .name()
    .split(',')
    .map((key) => job.references.mention(prefix + key.trim(), key.trim()))
    .join(', ');

const address = ({scanner}) =>
  scanner
    .argument(false)
    .replace(/\\(?=[%#&_])/g, '')
    .trim();

function cite(reader) {
  const {scanner, draft} = reader;
  scanner.accept('*');
  const remarks = [scanner.option(), scanner.option()].filter(Boolean);
  draft.text(`[${mentions(reader, 'cite:')}`);
  remarks.forEach((remark) => reader.read(`, ${remark}`));
  draft.text(']');
}

function footnoteRuns(reader) {
  reader.scanner.skip('[');
  return reader.runsOf(`\\normalfont ${reader.scanner.argument()}`);
}

export const commands = {
  label: ({scanner, job}) =>
    job.references.define(scanner.name(), job.currentNumber),
  ...each('ref autoref cref Cref vref pageref nameref', (reader) => {
    reader.scanner.accept('*');
    reader.draft.text(mentions(reader));
  }),
  eqref: (reader) => reader.draft.text(`(${mentions(reader)})`),
  ...each('cite citep citet parencite textcite autocite footcite', cite),
  bibitem(reader) {
    const {scanner, job, draft} = reader;
    const number = scanner.option() ?? stepCounter(reader, 'bibitem');
    job.references.define(`cite:${scanner.name()}`, number);
    draft.item(`[${number}]`);
  },
  ...each('footnote thanks marginpar', (reader) =>
    reader.draft.text(reader.job.addFootnote(footnoteRuns(reader)).mark),
  ),
  footnotemark({scanner, job, draft}) {
    scanner.take(/\[\d+\]/y);
    draft.text(job.addFootnote().mark);
  },
  footnotetext(reader) {
    const {job} = reader;
    const marked = job.footnotes.at(-1);
    const runs = footnoteRuns(reader);
    if (marked?.runs.length === 0) marked.runs = runs;
    else job.footnotes.push({mark: '', runs});
  },
  ...each('url nolinkurl', (reader) => reader.draft.text(address(reader))),
  href(reader) {
    const href = address(reader);
    reader.openArgument();
    reader.draft.href = href;
  },
};

export const environments = {
  thebibliography(reader) {
    reader.scanner.skip('{');
    reader.draft.add({type: 'rule'});
    openList(reader, {format: '•'});
  },
};
