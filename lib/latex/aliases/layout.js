import {each} from './rows';

/** An alias that stands for the command with all its arguments. */
const whole = (latex) => (call) => {
  call.at = call.node.end;
  return latex;
};

/** An alias whose options and first arguments only set a size. */
const afterSettings = (count, template) => (call) => {
  call.option();
  call.option();
  for (let skipped = 0; skipped < count; skipped++) call.raw();
  return template;
};

const RULE_SIZES = /(?:\s*(?:height|depth|width) ?-?[\d.]+ ?[a-z]{2})*/y;

const columnsOf = (call) => Number(/^\d\d?$/.exec(call.raw())) || 1;

// These place things on a page, and have no work to do in a lone formula.
const IGNORED = each(
  `nonumber notag qedhere pause protect boldmath unboldmath displaybreak
  allowdisplaybreaks noindent centering smallskip medskip bigskip newpage
  pagebreak linebreak nolinebreak par strut xspace hfil hss vspace vskip noalign
  tabcolsep arraycolsep raise lower displaylimits mathlarger mathsmaller
  numberthis adjustlimits nobreakdash cramped null begingroup endgroup funcapply`,
  () => whole(''),
);

export const LAYOUT = [
  ...IGNORED,
  ...each('toprule midrule bottomrule cline', () => whole('\\hline')),
  ...each('require leftroot uproot skew class style cssId tikzmark', () =>
    afterSettings(1, ''),
  ),
  ...Object.entries({
    '\\hfill': '\\quad',
    '\\mspace': (call) => `\\mkern${/^-?[\d.]+mu$/.exec(call.raw()) ?? '3mu'} `,
    // With a height of its own it is a strut or a dash, and no bar.
    '\\vrule': (call) =>
      /height|depth/.test(call.take(RULE_SIZES)) ? '' : '\\vert',
    '\\dotfill': '\\ldots',
    '\\scalebox': afterSettings(1, '\\text'),
    '\\resizebox': afterSettings(2, '\\text'),
    '\\makebox': (call) => {
      const width = call.option();
      call.option();
      return width && call.take(/\{\s*\}/y) ? `\\hspace{${width}}` : '\\text';
    },
    '\\parbox': afterSettings(1, '\\text'),
    '\\mathmakebox': afterSettings(0, ''),
    '\\smashoperator': afterSettings(0, '#'),
    '\\MoveEqLeft': afterSettings(0, '&'),
    '\\vdotswithin': afterSettings(1, '\\vdots'),
    '\\framebox': afterSettings(0, '\\boxed{\\text{#}}'),
    '\\bbox': afterSettings(0, '\\boxed{#}'),
    '\\setlength': afterSettings(2, ''),
    '\\hdotsfor': (call) => Array(columnsOf(call)).fill('\\cdots').join('&'),
    '\\multicolumn': (call) => {
      const columns = columnsOf(call);
      call.raw();
      return `#${'&'.repeat(columns - 1)}`;
    },
  }),
];
