import {isLetterCode} from './tokens';

export const replaceRange = (start, end, text) => ({start, end, text});
export const replaceNode = ({start, end}, text) => ({start, end, text});
export const insertAt = (at, text) => ({start: at, end: at, text});

/** Replaces a command's name and leaves its arguments. */
export const rename = ({start, name}, text) =>
  replaceRange(start, start + name.length, text);

export const surround = ({start, end}, before, after) => [
  insertAt(start, before),
  insertAt(end, after),
];

function endsInCommandWord(text) {
  let wordAt = text.length;
  while (isLetterCode(text.charCodeAt(wordAt - 1))) wordAt--;
  if (wordAt === text.length) return false;
  let slashAt = wordAt;
  while (text[slashAt - 1] === '\\') slashAt--;
  return (wordAt - slashAt) % 2 === 1;
}

/**
 * The edited text as pieces `{start, end, text, isKept}`, each with the range
 * of the source that it stands for. An edit inside an earlier one is left out,
 * and a blank keeps a letter from running into a command.
 */
export function editedPieces(source, edits) {
  const pieces = [];
  let previous = '';
  const add = (start, end, text, isKept) => {
    if (text === '') return;
    if (isLetterCode(text.charCodeAt(0)) && endsInCommandWord(previous)) {
      pieces.push({start, end: start, text: ' ', isKept: false});
    }
    pieces.push({start, end, text, isKept});
    previous = text;
  };
  const isWide = (edit) => Number(edit.end > edit.start);
  let at = 0;
  [...edits]
    .sort((a, b) => a.start - b.start || isWide(a) - isWide(b))
    .forEach(({start, end, text}) => {
      if (start < at) return;
      add(at, start, source.slice(at, start), true);
      add(start, end, text, false);
      at = end;
    });
  add(at, source.length, source.slice(at), true);
  return pieces;
}

export const joinPieces = (pieces) => pieces.map(({text}) => text).join('');

export const applyEdits = (source, edits) =>
  joinPieces(editedPieces(source, edits));
