// Program text, and the pseudocode of algorithmic and algpseudocode.
import {STYLE, textRun} from '../../draft';
import {each, rowsFrom} from '../../rows';
import {startBlock} from './layout';

const VERBATIM = {
  ...each('verbatim alltt', ''),
  ...each('Verbatim lstlisting', '['),
  minted: '[{',
};
// What may stand between the command and its code.
const INLINE_CODE = {
  verb: /\*/y,
  lstinline: /\[[^\]\n]*\]/y,
  mintinline: /(?:\[[^\]\n]*\])?\{[\w+#-]+\}/y,
};
const ALLTT_ESCAPE = /\\textbackslash(?:\{\})?|\\[{}]/g;

const STATEMENTS = {
  State: {},
  Statex: {},
  Require: {words: 'Require:'},
  Ensure: {words: 'Ensure:'},
  If: {words: 'if', closing: 'then', opens: true},
  ElsIf: {words: 'else if', closing: 'then', opens: true, closes: true},
  Else: {words: 'else', opens: true, closes: true},
  For: {words: 'for', closing: 'do', opens: true},
  ForAll: {words: 'for all', closing: 'do', opens: true},
  While: {words: 'while', closing: 'do', opens: true},
  Repeat: {words: 'repeat', opens: true},
  Until: {words: 'until', closes: true},
  Function: {words: 'function', isCall: true, opens: true},
  Procedure: {words: 'procedure', isCall: true, opens: true},
  ...rowsFrom(
    each('EndIf EndFor EndWhile EndFunction EndProcedure'),
    (_, name) => ({words: `end ${name.slice(3).toLowerCase()}`, closes: true}),
  ),
};

const statement =
  ({words = '', closing, isCall, opens, closes}) =>
  (reader) => {
    const {scanner, draft} = reader;
    draft.endParagraph();
    if (closes && draft.depth > 0) draft.depth--;
    reader.read(`\\textbf{${words}} `);
    if (isCall) reader.read(`${scanner.argument()}(${scanner.argument()})`);
    if (closing) reader.read(`${scanner.argument()} \\textbf{${closing}}`);
    if (!opens) return;
    draft.endParagraph();
    draft.depth++;
  };

const statements = Object.entries(rowsFrom(STATEMENTS, statement));

export const commands = {
  ...Object.fromEntries(
    statements.flatMap(([name, row]) => [
      [name, row],
      [name.toUpperCase(), row],
    ]),
  ),
  ...each('Return RETURN', (reader) => reader.read('\\textbf{return} ')),
  ...each('Comment COMMENT', ({draft}) => draft.text(' ▷ ')),
  ...rowsFrom(INLINE_CODE, (settings) => ({scanner, draft}) => {
    scanner.take(settings);
    const delimiter = scanner.take(/[^{]/y);
    const code = delimiter ? scanner.until(delimiter) : scanner.argument(false);
    draft.append([textRun(code, STYLE.code)]);
  }),
};

export const environments = {
  ...rowsFrom(VERBATIM, (signature) => ({scanner, draft}, name) => {
    if (scanner.peek() !== '\n') scanner.skip(signature);
    const code = scanner.until(`\\end{${name}}`).replace(/^ *\n/, '').trimEnd();
    const text =
      name === 'alltt'
        ? code.replace(ALLTT_ESCAPE, (found) =>
            found.length > 2 ? '\\' : found[1],
          )
        : code;
    draft.add({type: 'codeBlock', text});
  }),
  ...each('comment filecontents', ({scanner}, name) =>
    scanner.until(`\\end{${name}}`),
  ),
  algorithmic(reader) {
    const {scanner, draft} = reader;
    const {depth} = draft;
    scanner.skip('[');
    reader.read('\\providecommand\\Call[2]{\\text{#1}(#2)}');
    reader.atClose(() => Object.assign(draft, {depth}));
    startBlock(reader);
  },
};
