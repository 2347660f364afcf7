import {STYLE, plainTextOf, withStyle} from '../../draft';
import {NUMERALS, NUMERAL_COMMANDS} from '../counters';
import {each} from '../../rows';

// A list's format is its first label: '(a)' goes on as (b), (c).
const FORMATS = ['1.', '(a)', 'i.', 'A.'];
const LABEL_OPTION = /label\*? ?= ?([^,]{1,80})/;
const SHORT_LABEL = /^(?![A-Z]?[a-z]{3,}$)[^:]{1,6}$/;
// Plain TeX writes \item{a)}.
const BRACED_LABEL = /\{\(?(?:\d{1,3}|[a-zA-Z]|[ivx]{2,4})[.)]\}/y;
const BULLET_SIGN = /^(?:[-–—*•·]|\\(?:bullet|circ|cdot|ast|diamond))$/;

function labelFrom(format, value) {
  const found = /^(.*?)(1|\b[aAiI])(\W*)$/.exec(format);
  return found ? found[1] + NUMERALS[found[2]](value) + found[3] : format;
}

/** The format in enumitem's [label=(\alph*)], or in the short [(a)]. */
function formatIn(options, reader) {
  const written =
    LABEL_OPTION.exec(options)?.[1] ??
    (/=|^[a-z, ]{3}/.test(options) ? '' : options.slice(0, 80));
  const first = written.replace(
    /\\([a-zA-Z]+) ?(?:\*|\{enum\w+\})/g,
    (found, name) => NUMERAL_COMMANDS[name] ?? found,
  );
  return plainTextOf(reader.runsOf(first).filter((run) => run.type === 'text'));
}

export function openList(reader, list) {
  const {draft} = reader;
  draft.endItem();
  const outerDepth = draft.depth++;
  reader.within({list, table: null});
  reader.atClose(() => {
    draft.endItem();
    draft.depth = outerDepth;
  });
}

export const numberedList = (usualFormat, ownCounter) => (reader) => {
  const {scanner, job, context} = reader;
  const level = (context.numberedLists ?? 0) + 1;
  const counter = ownCounter ?? `enum${NUMERALS.i(level)}`;
  const options = scanner.option() ?? '';
  scanner.take(/\(\d\)/y);
  const format =
    formatIn(options, reader) ||
    formatIn(job.macros.get(`\\label${counter}`)?.body ?? '', reader) ||
    (usualFormat ?? FORMATS[(level - 1) % FORMATS.length]);
  const start = Number(/start ?= ?(\d+)/.exec(options)?.[1] ?? 1);
  if (!options.includes('resume')) job.counters.set(counter, start - 1);
  openList(reader, {
    format,
    counter,
    labelMacro: job.macros.get(`\\label${counter}`),
  });
  reader.within({numberedLists: level});
};

const bulletList = (signature) => (reader) => {
  reader.scanner.skip(signature);
  openList(reader, {format: '•'});
};

/** pandoc defines \labelenumi inside each list, for that list alone. */
function adoptLabelMacro(reader, list) {
  const {macros} = reader.job;
  const name = `\\label${list.counter}`;
  if (macros.get(name) === list.labelMacro) return;
  list.format = formatIn(macros.get(name)?.body ?? '', reader) || list.format;
  macros.set(name, list.labelMacro);
}

export function nextItem(reader) {
  const {job, draft} = reader;
  if (!reader.context.list) openList(reader, {format: '•'});
  const {list} = reader.context;
  if (list.counter) {
    adoptLabelMacro(reader, list);
    job.counters.step(list.counter);
  }
  const label = labelFrom(list.format, job.counters.value(list.counter));
  if (list.counter) job.currentNumber = label.replace(/[().]/g, '');
  draft.item(label);
}

function item(reader) {
  const {scanner, draft} = reader;
  scanner.take(/<[\d+|,@a-z -]{1,20}>/y);
  const written = scanner.option() ?? scanner.take(BRACED_LABEL);
  if (written === null) {
    nextItem(reader);
    return;
  }
  const runs = reader.runsOf(written);
  const label = plainTextOf(runs);
  draft.endItem();
  const isShort =
    SHORT_LABEL.test(label) && runs.every((run) => run.type === 'text');
  if (BULLET_SIGN.test(label)) draft.item('•');
  else if (isShort) draft.item(label);
  else draft.lead(withStyle(runs, STYLE.strong));
}

/** enumitem's label for a level of every list is what \labelenumi says. */
function setList({scanner, job}) {
  scanner.accept('*');
  const lists = scanner.option() ?? '';
  const body = LABEL_OPTION.exec(scanner.argument())?.[1];
  if (!body || !lists.includes('enumerate')) return;
  const level = NUMERALS.i(Number(/\d/.exec(lists) ?? 1));
  job.macros.set(`\\labelenum${level}`, {parameters: [], body});
}

export const commands = {...each('item task', item), setlist: setList};

export const environments = {
  ...each('enumerate compactenum inparaenum asparaenum', numberedList()),
  ...each(
    'itemize compactitem inparaitem description trivlist',
    bulletList('['),
  ),
  list: bulletList('{{'),
  tasks: numberedList('a)'),
};
