// What teachers' packages add to formulas: exam, systeme, xlop, polynom, mathtools.
import {each, rows} from './rows';

export const ANSWER_BLANK = '\\underline{\\qquad}';

const ARITHMETIC = rows`
  \opadd => #+#
  \opsub => #-#
  \opmul => #\times#
  \opdiv \opidiv \longdivision \intlongdivision => #\div#
  \polylongdiv => (#)\div(#)
`.map(([name, template]) => [
  name,
  (call) => {
    call.option();
    return template;
  },
]);

const LONG_DIVISION = '\\overline{)#}';

const ENCLOSURES = [
  [/strike/, '\\cancel{#}'],
  [/longdiv/, LONG_DIVISION],
  [/^/, '\\boxed{#}'],
];

export const WORKSHEETS = [
  ...ARITHMETIC,
  ...each('fillin answerline', () => (call) => {
    call.option();
    call.option();
    return ANSWER_BLANK;
  }),
  ...Object.entries({
    // With one argument, as Mathpix writes it, the divisor stands before it.
    '\\longdiv': (call) =>
      call.countGroups(2) === 2 ? '#\\div#' : LONG_DIVISION,
    '\\hrulefill': ANSWER_BLANK,
    '\\systeme': (call) => {
      call.star();
      call.option();
      return `\\begin{cases}${call.raw().replace(/(?<![\\{]),/g, '\\\\ ')}\\end{cases}`;
    },
    '\\Aboxed': (call) => `&\\boxed{${call.raw().replace('&', '')}}`,
    '\\enclose': (call) => {
      const notation = call.raw();
      call.option();
      return ENCLOSURES.find(([names]) => names.test(notation))[1];
    },
  }),
];
