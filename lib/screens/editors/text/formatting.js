import {listLabelAt} from '../../../markdown';

// A format takes a field, {text, start, end}, and gives it back changed.
// Using one a second time takes it off.

const runOf = (sign, characters) => {
  const other = characters.findIndex((character) => character !== sign);
  return other < 0 ? characters.length : other;
};

const around = (mark) => (field) => {
  const {text} = field;
  // Markdown ignores a mark that has a blank on its inner side.
  const chosen = text.slice(field.start, field.end);
  const inner = chosen.trim();
  const start = field.start + chosen.length - chosen.trimStart().length;
  const end = start + inner.length;
  const [before, after] = [text.slice(0, start), text.slice(end)];

  // One star is italic, two are bold, and three are both.
  const run = Math.min(
    runOf(mark[0], [...before.slice(-3)].reverse()),
    runOf(mark[0], [...after.slice(0, 3)]),
  );
  const size = mark.length;
  return run === size || run === 3
    ? {
        text: before.slice(0, -size) + inner + after.slice(size),
        start: start - size,
        end: end - size,
      }
    : {
        text: before + mark + inner + mark + after,
        start: start + size,
        end: end + size,
      };
};

const prefixOf = (line) =>
  /^#+(?= )/.exec(line)?.[0] ?? listLabelAt(line) ?? '';

const beforeLines =
  (prefixFor) =>
  ({text, start, end}) => {
    const from = text.slice(0, start).lastIndexOf('\n') + 1;
    const to = `${text}\n`.indexOf('\n', Math.max(start, end - 1));
    const lines = text.slice(from, to).split('\n');
    const above = prefixOf(text.slice(0, from).split('\n').at(-2) ?? '');
    const isOn = prefixOf(lines[0].trimStart()) === prefixFor(0, above);
    const changed = lines
      .map((line, index) => {
        const rest = line.trimStart();
        const indent = line.slice(0, line.length - rest.length);
        const words = rest.slice(prefixOf(rest).length).trimStart();
        return indent + (isOn ? words : `${prefixFor(index, above)} ${words}`);
      })
      .join('\n');
    const caret = from + changed.length;
    return {
      text: text.slice(0, from) + changed + text.slice(to),
      start: start === end ? caret : from,
      end: caret,
    };
  };

const TABLE = '| A | B |\n| --- | --- |\n| 1 | 2 |\n';

function table({text, end}) {
  const lineEnd = `${text}\n`.indexOf('\n', end);
  const above = text.slice(0, lineEnd).trimEnd();
  const before = above && `${above}\n\n`;
  const firstCell = before.length + TABLE.indexOf('A');
  return {
    text: before + TABLE + text.slice(lineEnd),
    start: firstCell,
    end: firstCell + 1,
  };
}

export const FORMATS = {
  heading: beforeLines(() => '#'),
  bold: around('**'),
  italic: around('*'),
  maths: around('$'),
  bullets: beforeLines(() => '-'),
  numbers: beforeLines(
    (index, above) => `${(parseInt(above, 10) || 0) + index + 1}.`,
  ),
  table,
};
