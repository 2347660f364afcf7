// What a missing preamble or package would have defined. The contents are kept.
import {readDrawing} from './figures';
import {numberedList} from './lists';
import {isSetting, readTheorem} from './theorems';

const CODE_LINE =
  /^\s*(?:[\w.]+\(.*\);?|\w+ = .*|\\(?:draw|node|path|fill|put|ps[a-z]+|addplot)\b.*)\s*$/;

function openArguments(reader) {
  const {scanner, draft} = reader;
  const option = scanner.peek() === '[' && scanner.option();
  if (option && !isSetting(option)) reader.read(`${option} `);
  const [, short] = /^\{([^{}]*)\}/.exec(scanner.ahead(80)) ?? [];
  if (short && isSetting(short)) scanner.argument();
  if (scanner.peek() !== '{') return;
  reader.openArgument();
  reader.atClose(() => {
    if (scanner.peek() === '{') draft.text(' ');
  });
}

export function readUnknownCommand(reader, name) {
  if (!/[a-z]/i.test(name)) {
    reader.draft.text(name.slice(1));
    return;
  }
  if (!reader.context.isPreamble)
    reader.job.note('importing.unknownCommands', name);
  reader.scanner.take(/\*|=-?[\d.]+[a-z]*/y);
  openArguments(reader);
}

function holdsCode({scanner}) {
  const lines = scanner
    .ahead(400)
    .split('\\end', 1)[0]
    .split('\n')
    .slice(1, -1)
    .filter(Boolean);
  return (
    lines.length > 2 &&
    lines.filter((line) => CODE_LINE.test(line)).length > 0.7 * lines.length
  );
}

export function readUnknownEnvironment(reader, name) {
  if (holdsCode(reader)) readDrawing(reader, name);
  else if (/^(?:\[[^\]]*\])?\s*\\item\b/.test(reader.scanner.ahead(120)))
    numberedList()(reader);
  else readTheorem(reader, {name});
}
