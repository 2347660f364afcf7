import {closingBrace} from '../../latex';
import {findBareMaths} from '../bare-maths';

const BARE_REACH = {before: 60, after: 400};
const BARE_STRETCH = /^(?:[^\n$&%\\]|\\[^\\[( \n])*/;

/** Maths that lacks its dollars, from the command or script mark just read. */
export function readBareMaths(reader, mark) {
  const {scanner, draft} = reader;
  const last = draft.runs.at(-1);
  const before =
    last?.type === 'text' ? last.text.slice(-BARE_REACH.before) : '';
  const [after] = BARE_STRETCH.exec(scanner.ahead(BARE_REACH.after));
  const line = before + mark + withinGroup(after);
  const range = findBareMaths(line).find(
    ({start, end}) => start <= before.length && end > before.length,
  );
  if (!range) {
    reader.job.spend(line.length);
    if (mark.length === 1) draft.text(mark);
    else draft.math(mark);
    return;
  }
  const written = before.slice(range.start);
  if (written) last.text = last.text.slice(0, -written.length);
  scanner.at += Math.max(0, range.end - before.length - mark.length);
  const rest = line.slice(range.start + written.length, range.end);
  // What was already read is plain text again.
  reader.read(`\\(${written.replace(/[%#&$]/g, '\\$&')}${rest} \\)`);
}

function withinGroup(text) {
  const end = closingBrace(`{${text}`, 0);
  return end < 0 ? text : text.slice(0, end - 1);
}
