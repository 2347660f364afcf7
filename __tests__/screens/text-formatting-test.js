import {FORMATS} from '../../lib/screens/editors/text/formatting';

// ‹ and › mark the selection.
const toField = (marked) => ({
  text: marked.replace(/[‹›]/g, ''),
  start: marked.indexOf('‹'),
  end: marked.indexOf('›') - 1,
});

test.each([
  ['bold', 'a ‹word› b', 'a **‹word›** b'],
  ['bold', 'a‹ word ›b', 'a **‹word›** b'],
  ['bold', 'a **‹word›** b', 'a ‹word› b'],
  ['bold', '***‹word›***', '*‹word›*'],
  ['italic', '**‹word›**', '***‹word›***'],
  ['italic', '***‹word›***', '**‹word›**'],
  ['maths', 'Let ‹›', 'Let $‹›$'],
  ['heading', '‹›', '# ‹›'],
  ['heading', 'one\ntw‹›o\nthree', 'one\n# two‹›\nthree'],
  ['heading', '# ‹›one', 'one‹›'],
  ['bullets', '‹one\ntwo\n›three', '‹- one\n- two›\nthree'],
  ['bullets', '  - one‹›', '  one‹›'],
  ['numbers', '‹- one\n- two›', '‹1. one\n2. two›'],
  ['numbers', '1. one\ntwo‹›', '1. one\n2. two‹›'],
  ['numbers', '1. one\n2. two‹›', '1. one\ntwo‹›'],
  [
    'table',
    'o‹›ne\ntwo',
    'one\n\n| ‹A› | B |\n| --- | --- |\n| 1 | 2 |\n\ntwo',
  ],
])('%s turns %j into %j', (format, before, after) => {
  expect(FORMATS[format](toField(before))).toEqual(toField(after));
});
