import speak from 'katex/contrib/render-a11y-string';
import {parseStandard, printSyntax, tableOf, walkSyntax} from '../../latex';
import {excerpt} from './faults';
import {expansionLimit} from './katex-tree';
import {limitPassed} from './read';

const spokenRow = (cells, at) =>
  `\\text{row ${at + 1}}${cells.map((nodes) => nodes.map(printSyntax).join('')).join(',')}`;

const contents = ({args}) => printSyntax(args[0]);
const stacked =
  (word) =>
  ({args: [note, base]}) =>
    `${printSyntax(base)}\\text{${word}}${printSyntax(note)}`;

// What KaTeX has no words for, by command or by type of node, as LaTeX that it can speak.
const PARAPHRASES = {
  environment: ({body}) => tableOf(body).map(spokenRow).join(''),
  '\\boldsymbol': contents,
  '\\bm': contents,
  '\\substack': contents,
  '\\underset': stacked('over'),
  '\\overset': stacked('under'),
  '\\stackrel': stacked('under'),
  '\\xrightarrow': (node) => `\\rightarrow ${contents(node)}`,
  '\\xleftarrow': (node) => `\\leftarrow ${contents(node)}`,
  '\\tag': (node) => `\\text{equation}\\text ${contents(node)}`,
  '\\label': () => '',
  '\\mathstrut': () => '',
};

function paraphrase(latex) {
  const root = parseStandard(latex);
  const nodes = [];
  walkSyntax(root, (node) => {
    nodes.push(node);
  });
  for (const node of nodes.reverse()) {
    const text = (PARAPHRASES[node.type] ?? PARAPHRASES[node.name])?.(node);
    if (text !== undefined) {
      Object.assign(node, {type: 'text', open: '{', close: '}', text});
    }
  }
  return printSyntax(root);
}

/** The formula in English words, for screen readers; its LaTeX if it can't be read. */
export function spokenFormula(latex) {
  if (limitPassed(latex)) {
    return excerpt(latex);
  }
  try {
    const settings = {
      displayMode: true,
      strict: false,
      maxExpand: expansionLimit(latex),
    };
    return speak(paraphrase(latex), settings).replace(
      /start text, (.*?), end text/g,
      (_, letters) =>
        letters
          .split(', ')
          .map((letter) => (letter === 'space' ? ' ' : letter))
          .join(''),
    );
  } catch {
    return latex;
  }
}
