// The exam and exam-zh classes.
import {each} from '../../rows';
import {ANSWER_ROOM, leaveRoom} from './layout';
import {nextItem, numberedList, openList} from './lists';
import {heading} from './structure';
import {ANSWER_BLANK} from './styles';
import {readTheorem} from './theorems';

/** Adds to a total that the paper's cover may already have quoted. */
function addToTotal({counters, references}, name, amount) {
  counters.set(name, counters.value(name) + amount);
  references.define(name, String(counters.value(name)));
}

function awardMarks({job, draft}, points) {
  if (!points) return;
  draft.marks = `[${points.replace('\\half', '½').trim()}]`;
  addToTotal(
    job,
    '\\numpoints',
    job.switches.has('noaddpoints')
      ? 0
      : parseFloat(points.replace('\\half', '.5')) || 0,
  );
}

function markedItem(reader) {
  nextItem(reader);
  awardMarks(reader, reader.scanner.option());
}

function question(reader, name) {
  const title = name === '\\titledquestion' ? reader.scanner.argument() : null;
  addToTotal(reader.job, '\\numquestions', 1);
  markedItem(reader);
  if (title) reader.read(`\\textbf{${title}} `);
}

const answerSlot = (before, empty, after) => (reader) => {
  const {scanner, draft} = reader;
  const answer = scanner.peek() === '[' && scanner.option();
  if (scanner.peek() === '[') scanner.option();
  draft.text(before);
  if (answer) reader.read(answer);
  else draft.text(empty);
  draft.text(after);
};

export const commands = {
  addpoints: ({job}) => job.switches.delete('noaddpoints'),
  noaddpoints: ({job}) => job.switches.add('noaddpoints'),
  ...each('question bonusquestion titledquestion', question),
  ...each('subpart subsubpart bonuspart', markedItem),
  part: (reader) =>
    reader.context.list ? markedItem(reader) : heading(1)(reader),
  choice: nextItem,
  ...each('CorrectChoice correctchoice', (reader) => {
    nextItem(reader);
    if (reader.job.loaded.has('answers')) reader.draft.marks = '✓';
  }),
  printanswers: ({job}) => job.loaded.add('answers'),
  ...each('numquestions numpoints numpages', ({job, draft}, name) =>
    draft.text(job.references.mention(name, '…')),
  ),
  ...each(
    'fillwithlines fillwithdottedlines fillwithgrid makeemptybox',
    (reader) => leaveRoom(reader, reader.scanner.name()),
  ),
  ...each('fillin answerline', answerSlot('__', ANSWER_BLANK.slice(4), '__')),
  paren: answerSlot('(', '\u2003', ')'),
};

export const environments = {
  questions: numberedList('1.', 'question'),
  parts: numberedList('(a)', 'partno'),
  subparts: numberedList('i.', 'subpart'),
  subsubparts: numberedList('a)', 'subsubpart'),
  ...each('choices oneparchoices', numberedList('A.', 'choice')),
  ...each('checkboxes oneparcheckboxes', numberedList('•', 'choice')),
  ...each(
    'solutionorbox solutionorlines solutionordottedlines solutionorgrid',
    (reader) => {
      readTheorem(reader, {name: 'solution'});
      reader.atClose(() => reader.draft.gap(ANSWER_ROOM));
    },
  ),
  ...each('question problem', (reader, name) => {
    if (!reader.job.loaded.has('exam-zh')) {
      readTheorem(reader, {name});
      return;
    }
    openList(reader, {format: '1.', counter: 'question'});
    reader.within({numberedLists: 1});
    nextItem(reader);
    awardMarks(reader, /points ?= ?(\d+)/.exec(reader.scanner.option())?.[1]);
  }),
};
