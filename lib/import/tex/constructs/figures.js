import {closingBrace} from '../../../latex';
import {STYLE, withStyle} from '../../draft';
import {each} from '../../rows';
import {stepCounter} from '../numbering';
import {startBlock} from './layout';

// In a drawing that we exported, such a node holds one of the document's items.
const ITEM_NODE = /\\node ?\[item\b[^\]]{0,200}\] at \([^()]*\) ?(?=\{)/;

export function readDrawing(reader, name) {
  const ending = `\\end{${name}}`;
  const [start, ...nodes] = reader.scanner.until(ending).split(ITEM_NODE);
  const rests = nodes.map((node) => {
    const end = closingBrace(node, 0) + 1;
    reader.read(`${node.slice(0, end)}\\par`);
    return node.slice(end + ';'.length);
  });
  reader.draft.figure({
    source: `\\begin{${name}}${start}${rests.join('')}${ending}`,
  });
}

function picture({scanner, draft}, command) {
  scanner.accept('*');
  const options = scanner.option();
  const name = scanner.argument(false).trim();
  draft.figure({
    name,
    source: `${command}${options ? `[${options}]` : ''}{${name}}`,
  });
}

const float = (counter, signature) => (reader) => {
  reader.scanner.skip(signature);
  startBlock(reader);
  reader.within({float: {counter, start: reader.draft.pieces.length}});
};

/** A caption goes with the figure just before it, or else stands where it is. */
function caption(reader, counter = reader.context.float?.counter ?? 'figure') {
  const {scanner, job, draft, context} = reader;
  if (!scanner.accept('*')) job.currentNumber = stepCounter(reader, counter);
  scanner.skip('[');
  const runs = reader.runsOf(scanner.argument());
  draft.endParagraph();
  const last =
    draft.pieces.length > (context.float?.start ?? 0) && draft.pieces.at(-1);
  if (last.type === 'figure' && last.runs.length === 0) last.runs = runs;
  else draft.add({type: 'paragraph', runs: withStyle(runs, STYLE.emphasis)});
}

export const commands = {
  ...each('includegraphics includesvg epsfbox epsfig', picture),
  ...each('xymatrix tikz chemfig', ({scanner, draft}, name) => {
    const settings = scanner.take(/[^{;\n]{0,200}/y);
    const code = settings.includes('\\')
      ? `${scanner.until(';')};`
      : `{${scanner.argument()}}`;
    draft.figure({source: name + settings + code});
  }),
  ...each('caption subcaption', (reader) => caption(reader)),
  captionof: (reader) => caption(reader, reader.scanner.name()),
};

export const environments = {
  ...each(
    'tikzpicture tikzcd circuitikz pgfpicture picture pspicture asy axis diagram forest xy venndiagram2sets venndiagram3sets',
    readDrawing,
  ),
  ...each('figure marginfigure', float('figure', '[')),
  table: float('table', '['),
  algorithm: float('algorithm', '['),
  wrapfigure: float('figure', '[{[{'),
  wraptable: float('table', '[{[{'),
};
