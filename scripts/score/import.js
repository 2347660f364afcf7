import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {readFile, readSource} from '../../lib/import';
import {parseMarkdown} from '../../lib/markdown';
import {typesetFormula} from '../../lib/typeset';
import {readJsonLines} from '../cases';

const SCAFFOLDING =
  /\\[a-zA-Z]{2,}|\\[[\]()]|\$\$|<\/?[a-z]+>|<\||\*\*|[\ufdd0-\ufdef]/;
// Four words in a row, with no markup touching them, are prose in any dialect.
const PHRASE = /(?<= )\p{L}{2,}(?: \p{L}{2,}){3}(?= )|\p{sc=Han}{4,}/gu;

const leavesOf = (nodes) =>
  nodes.flatMap((node) => {
    const inner =
      node.children ??
      node.blocks ??
      node.items ??
      (node.rows && [node.header, ...node.rows].flat(2));
    return inner ? leavesOf(inner) : [node];
  });

/** What a reader sees of some blocks: their prose, their code and every formula. */
function shownIn(blocks) {
  const leaves = blocks.flatMap((block) =>
    block.kind === 'formula'
      ? [block]
      : leavesOf(parseMarkdown(block.markdown ?? block.caption)),
  );
  const textOf = (type) =>
    leaves
      .filter((leaf) => leaf.type === type)
      .map(({text}) => text)
      .join(' ');
  return {
    prose: textOf('text'),
    code: textOf('codeBlock'),
    formulas: leaves.flatMap(({latex}) => latex ?? []),
  };
}

const typesets = (latex) => typesetFormula(latex).errors.length === 0;
const countOf = (blocks, kind) =>
  blocks.filter((block) => block.kind === kind).length;
const withoutBlanks = (text) => text.replace(/\s/g, '');

/** The names of a pitfall's checks that fail. */
export function failedChecks({input, check}) {
  const {blocks, notes} = readSource(input);
  const {prose, formulas} = shownIn(blocks);
  const inLatex = (part) =>
    withoutBlanks(formulas.join('\n')).includes(withoutBlanks(part));
  const checks = {
    formulas: (count) => countOf(blocks, 'formula') === count,
    texts: (count) => countOf(blocks, 'text') === count,
    textIncludes: (parts) => parts.every((part) => prose.includes(part)),
    textExcludes: (parts) => !parts.some((part) => prose.includes(part)),
    latexIncludes: (parts) => parts.every(inLatex),
    latexExcludes: (parts) => !parts.some(inLatex),
    maxLatexLength: (most) => formulas.every((latex) => latex.length <= most),
    renders: () => formulas.every(typesets),
    warns: () =>
      [
        notes,
        ...blocks.flatMap(({repairs, doubts}) => [repairs, doubts]),
      ].flat().length > 0,
  };
  return Object.keys(checks).filter(
    (name) => name in check && !checks[name](check[name]),
  );
}

function row(name, total, failures, share = 1) {
  const passed = total - failures.length;
  return {
    name,
    figure: `${passed} of ${total} (${((100 * passed) / total).toFixed(1)}%)`,
    target: share === 1 ? 'all' : `${100 * share}%`,
    met: passed >= share * total,
    failures,
  };
}

function lostPhrases({name, text, blocks, shown}) {
  const body = name.endsWith('.tex')
    ? text
        .slice(Math.max(0, text.indexOf('\\begin{document}')))
        .replace(
          /(?<!\\)%.*|\\begin\{comment\}[^]*?\\end\{comment\}|\\todo\b[^}]*|\\index\b.*/g,
          '',
        )
    : text;
  const kept = withoutBlanks(
    [
      shown.prose,
      shown.code,
      ...shown.formulas,
      ...blocks.map(({source}) => source),
    ].join(''),
  );
  return (body.normalize().match(PHRASE) ?? []).filter(
    (phrase) => !kept.includes(withoutBlanks(phrase)),
  );
}

function documentRows(folder) {
  const counts = JSON.parse(readFileSync(path.join(folder, 'counts.json')));
  const documents = readdirSync(folder)
    .filter((name) => name !== 'counts.json')
    .map((name) => {
      const {text} = readFile({
        name,
        bytes: readFileSync(path.join(folder, name)),
      });
      const {blocks} = readSource(text, {liftInline: false});
      return {name, text, blocks, shown: shownIn(blocks)};
    });
  const faultRow = (title, faultOf, among = documents) =>
    row(
      title,
      among.length,
      among.filter(faultOf).map((each) => `${each.name}: ${faultOf(each)}`),
    );
  const formulas = documents.flatMap(({shown}) => shown.formulas);
  return [
    faultRow(
      'Documents with an item for each display formula',
      ({name, blocks}) =>
        Math.max(0, counts[name].displayFormulas - countOf(blocks, 'formula')),
      documents.filter(({name}) => counts[name]),
    ),
    faultRow('Documents that keep their prose', (document) =>
      lostPhrases(document).join(' | '),
    ),
    faultRow(
      'Documents with no scaffolding as text',
      ({shown}) => SCAFFOLDING.exec(shown.prose)?.[0],
    ),
    row(
      'Formulas of the documents that typeset',
      formulas.length,
      formulas.filter((latex) => !typesets(latex)),
      0.99,
    ),
  ];
}

function isOneFormula(latex) {
  const {blocks} = readSource(latex);
  return (
    blocks.length === 1 &&
    blocks[0].kind === 'formula' &&
    blocks[0].label !== '•'
  );
}

export function score(casesDir) {
  const pitfalls = readJsonLines(path.join(casesDir, 'pitfalls.jsonl')).filter(
    ({area}) => area === 'import',
  );
  const bare = readJsonLines(path.join(casesDir, 'latex/formulas.jsonl')).map(
    ({latex}) => latex,
  );
  const failed = pitfalls.filter((pitfall) => failedChecks(pitfall).length > 0);
  return [
    ...documentRows(path.join(casesDir, 'latex/documents')),
    row(
      'Import pitfalls',
      pitfalls.length,
      failed.map((pitfall) => `${pitfall.kind}: ${failedChecks(pitfall)}`),
    ),
    row(
      'Bare formulas read as one formula',
      bare.length,
      bare.filter((latex) => !isOneFormula(latex)),
    ),
  ];
}
