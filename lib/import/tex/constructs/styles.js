import {STYLE, plainTextOf, scriptLatex} from '../../draft';
import {each, rowsFrom} from '../../rows';

export const ANSWER_BLANK = '________';

const adding = (flag) => (style) => style | flag;
const removing = (flags) => (style) => style & ~flags;
const emphasising = (style) => style ^ STYLE.emphasis;

const SWITCHES = {
  ...each('bf bfseries', adding(STYLE.strong)),
  ...each('it itshape sl slshape', adding(STYLE.emphasis)),
  ...each('tt ttfamily', adding(STYLE.code)),
  ...each('rm normalfont', () => 0),
  em: emphasising,
  upshape: removing(STYLE.emphasis),
  mdseries: removing(STYLE.strong),
};

const STYLED_ARGUMENTS = {
  ...each('textbf alert structure', adding(STYLE.strong)),
  ...each('textit textsl', adding(STYLE.emphasis)),
  ...each('sout st xout', adding(STYLE.strike)),
  texttt: adding(STYLE.code),
  emph: emphasising,
  textup: removing(STYLE.emphasis),
  textnormal: () => 0,
};

// Commands whose last argument is read as it stands, by the arguments before it.
const WRAPPERS = {
  ...each(
    `text textrm textsf textsc textmd mbox fbox hl MakeUppercase MakeLowercase uppercase
    lowercase textcyrillic textgreek textlatin smash rlap llap ovalbox shadowbox doublebox pandocbounded marginnote`,
    '',
  ),
  ...each('only uncover visible invisible', '<'),
  ...each('textcolor colorbox foreignlanguage rotatebox', '[{'),
  ...each('makebox framebox', '([['),
  ...each('adjustbox hypertarget hyperlink', '{'),
  hyperref: '[',
  fcolorbox: '[{{',
  parbox: '[[[{',
  raisebox: '{[[',
  resizebox: '*{{',
  scalebox: '{[',
};

function underline(reader) {
  const {draft} = reader;
  const runs = reader.runsOf(`\\itshape{}${reader.scanner.argument()}`);
  if (runs.length > 0) draft.append(runs);
  else draft.text(ANSWER_BLANK);
}

const script = (mark) => (reader) =>
  reader.draft.math(
    scriptLatex(mark, plainTextOf(reader.runsOf(reader.scanner.argument()))),
  );

export const commands = {
  ...rowsFrom(SWITCHES, (restyle) => ({scanner, draft}) => {
    draft.style = restyle(draft.style);
    scanner.skipBlanks();
  }),
  ...rowsFrom(STYLED_ARGUMENTS, (restyle) => (reader) => {
    reader.scanner.skip('<');
    reader.openArgument();
    reader.draft.style = restyle(reader.draft.style);
  }),
  ...rowsFrom(WRAPPERS, (signature) => (reader) => {
    reader.scanner.skip(signature);
    reader.openArgument();
    reader.within({table: null});
  }),
  ...each('hbox vbox vtop', ({scanner}) =>
    scanner.take(/ ?to ?[^{}\n]{1,30}(?=\{)/y),
  ),
  ...each(
    'underline uline ul uuline uwave CJKunderline CJKunderdot',
    underline,
  ),
  ...each('bgroup begingroup', (reader) => reader.open('{')),
  ...each('egroup endgroup', (reader) => reader.closeGroup()),
  ...each('texorpdfstring alt', (reader) => {
    reader.scanner.skip('<');
    reader.openArgument();
    reader.atClose(() => reader.scanner.skip('{'));
  }),
  enquote(reader) {
    reader.draft.text('“');
    reader.openArgument();
    reader.atClose(() => reader.draft.text('”'));
  },
  ...each('textsuperscript up', script('^')),
  textsubscript: script('_'),
};

export const environments = rowsFrom(SWITCHES, (_, name) => commands[name]);
