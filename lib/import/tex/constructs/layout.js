import {each, rowsFrom} from '../../rows';
import {POINTS, pointsOf} from '../lengths';
import {ANSWER_BLANK} from './styles';

const BARE_LENGTH =
  / *(?:= *)?-?(?:[\d.]+ ?(?:true)?(?:pt|bp|mm|cm|in|em|ex|pc|fill?|\\[a-z]+)?|\\[a-z]+(?:skip|width|amount|sep|indent))(?: (?:plus|minus) ?[\d.]+ ?[a-z]+)*/y;
// Less than this is typography; more is room for an answer.
const SMALLEST_GAP = 24;
export const ANSWER_ROOM = POINTS['\\fill'];

export function leaveRoom({draft}, length) {
  const points = pointsOf(length);
  if (points >= SMALLEST_GAP) draft.gap(points);
}

// Environments that only arrange what they hold, by their arguments.
const WRAPPERS = {
  ...each(
    `center flushleft flushright raggedright titlepage landscape Form samepage sloppypar
    tiny scriptsize footnotesize small normalsize large Large LARGE huge Huge singlespace
    doublespace onehalfspace framed shaded fleqn appendices widetext frontmatter coverpages`,
    '',
  ),
  columns: '[',
  ...each('spacing otherlanguage adjustbox', '{'),
  ...each('column subfigure subtable varwidth', '[{'),
  ...each('adjustwidth CJK', '{{'),
  ...each('onlyenv overprint', '<['),
  minipage: '[[[{',
};

function lineBreak(reader) {
  const {scanner, draft, context} = reader;
  scanner.take(/\*/y);
  const length = scanner.take(/ ?\[ *-?[\d.\\][^\]\n]{0,24}[a-z] *\]/y);
  if (context.table) {
    context.table.endCell();
    context.table.endRow();
  } else {
    draft.lineBreak();
    leaveRoom(reader, length);
  }
}

function rule({draft}, isWide) {
  const standsAlone = draft.runs.every((run) => !run.text.trim());
  if (isWide && standsAlone && !draft.isInline) draft.add({type: 'rule'});
  else draft.text(ANSWER_BLANK);
}

export const commands = {
  ...each(
    'par smallskip medskip bigskip smallbreak medbreak bigbreak newpage clearpage cleardoublepage columnbreak eject tcblower',
    ({draft}) => draft.blankLine(),
  ),
  ...each('\\ tabularnewline cr', lineBreak),
  ...each('newline linebreak break pagebreak', ({scanner, draft}) => {
    scanner.take(/\[\d\]/y);
    draft.lineBreak();
  }),
  ...each('hspace phantom hphantom', ({scanner, draft}) => {
    scanner.skip('*{');
    draft.text(' ');
  }),
  ...each(
    `hskip kern raise lower parindent parskip itemsep baselineskip tabcolsep arraycolsep topmargin
    oddsidemargin evensidemargin textheight hsize vsize hoffset voffset hangindent leftskip
    unitlength magnification penalty`,
    ({scanner, draft}) => {
      scanner.take(BARE_LENGTH);
      draft.text(' ');
    },
  ),
  ...each('centerline leftline rightline', (reader) => {
    reader.draft.endParagraph();
    reader.read(reader.scanner.argument());
    reader.draft.endParagraph();
  }),
  vspace(reader) {
    reader.scanner.accept('*');
    leaveRoom(reader, reader.scanner.name());
  },
  vskip: (reader) => leaveRoom(reader, reader.scanner.take(BARE_LENGTH)),
  vfill: ({draft, context}) => draft.gap(context.list ? ANSWER_ROOM : 0),
  hrule({scanner, draft}) {
    scanner.take(/(?: *(?:height|width|depth) ?[\d.]* ?\\?[a-z]+)+/y);
    if (!draft.isInline) draft.add({type: 'rule'});
  },
  ...each('hrulefill dotfill', (reader) => rule(reader, true)),
  rule(reader) {
    const {scanner} = reader;
    scanner.skip('[');
    const [width] = [scanner.name(), scanner.name()].map(pointsOf);
    if (width > 0) rule(reader, width > POINTS['\\textwidth'] / 3);
  },
};

export function startBlock(reader) {
  reader.draft.blankLine();
  reader.within({table: null});
  reader.atClose(() => reader.draft.endParagraph());
}

export const environments = {
  ...rowsFrom(WRAPPERS, (signature) => (reader) => {
    reader.scanner.skip(signature);
    startBlock(reader);
  }),
  multicols(reader) {
    reader.scanner.skip('{');
    startBlock(reader);
    if (reader.scanner.peek() === '[')
      reader.read(`${reader.scanner.option() ?? ''}\\par`);
  },
  ...each('quote quotation verse displayquote', (reader) => {
    startBlock(reader);
    reader.draft.quoted = true;
  }),
};
