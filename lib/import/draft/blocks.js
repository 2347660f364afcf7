import {LIMITS} from '../../document';
import {repairFormula} from '../../latex';
import {listLabelAt, writeMarkdown} from '../../markdown';
import {distinctMessages, message} from '../../work';
import {isLoneSymbol} from './lone-symbol';
import {inlinesOf, runsOf, textRun, tidyRuns} from './runs';
import {isOverlong, splitLatex, splitPiece} from './split';

/** A repaired formula. The same few symbols come up again and again. */
function repaired(source, job) {
  let formula = job.formulas.get(source);
  if (!formula) {
    const original = job.references.resolve(source).trim();
    formula = {...repairFormula(original), original};
    job.formulas.set(source, formula);
  }
  return formula;
}

function paragraphNode({label, innerLabel, runs}, inlines) {
  if (!label) return {type: 'paragraph', children: inlines(runs)};
  if (listLabelAt(label) !== label) {
    return paragraphNode(
      {runs: [textRun(`${label} ${innerLabel ?? ''} `), ...runs]},
      inlines,
    );
  }
  const blocks = [paragraphNode({label: innerLabel, runs}, inlines)];
  return {type: 'list', items: [{label, blocks}]};
}

function tableNode({align, header, rows}, inlines, job) {
  const length = rows.reduce(
    (most, row) => Math.max(most, row.length),
    header.length,
  );
  job.spend(length * rows.length);
  const filled = (row) =>
    Array.from({length}, (_, column) => inlines(row[column] ?? []));
  return {
    type: 'table',
    align: Array.from({length}, (_, column) => align[column] ?? null),
    header: filled(header),
    rows: rows.map(filled),
  };
}

const NODES = {
  paragraph: paragraphNode,
  table: tableNode,
  heading: ({level, runs}, inlines) => ({
    type: 'heading',
    level,
    children: inlines(
      runs.map((run) => (run.type === 'break' ? textRun(' ') : run)),
    ),
  }),
  figure: ({runs}, inlines) => paragraphNode({runs}, inlines),
  codeBlock: ({language = '', text}) => ({type: 'codeBlock', language, text}),
  rule: () => ({type: 'rule'}),
};

/** A piece's Markdown, with each formula as its `version`: 'latex' or 'original'. */
function writePiece(piece, job, version) {
  const formulas = [];
  const latexOf = (run) => {
    const formula = repaired(run.text, job);
    formulas.push(formula);
    // In a sentence there is no margin for a number to move to.
    const keepsNumber = formula.label && version === 'latex';
    return keepsNumber
      ? `${formula.latex}\\quad\\text{${formula.label}}`
      : formula[version];
  };
  const inlines = (runs) => inlinesOf(tidyRuns(runs, job.references), latexOf);
  const node = NODES[piece.type](piece, inlines, job);
  const isQuote = piece.quoted && piece.type === 'paragraph';
  const markdown = writeMarkdown([
    isQuote ? {type: 'quote', blocks: [node]} : node,
  ]);
  return {markdown: markdown.trimEnd(), formulas};
}

function formulaBlocks(piece, job) {
  const {latex, original, repairs, doubts, label} = repaired(piece.latex, job);
  const isTooLong = latex.length > LIMITS.latex;
  const cut = isTooLong
    ? [message('importing.formulaSplit', {limit: LIMITS.latex})]
    : [];
  const parts = isTooLong ? splitLatex(latex) : [latex || original];
  return parts.map((part, at) => ({
    kind: 'formula',
    latex: part,
    original: isTooLong ? part : original,
    number: at === parts.length - 1 ? (label ?? piece.number ?? null) : null,
    label: at === 0 ? piece.label : null,
    depth: piece.depth,
    gap: at === parts.length - 1 ? piece.gap : 0,
    repairs: piece.repair ? [piece.repair, ...repairs] : repairs,
    doubts: doubts.concat(piece.doubt ?? [], cut),
  }));
}

function figureBlocks(piece, job) {
  const {name, source, label, depth, gap} = piece;
  const {markdown: caption, formulas} = writePiece(piece, job, 'latex');
  const changes = changesOf(piece, job, caption, formulas);
  return [
    {kind: 'figure', name, caption, source, label, depth, gap, ...changes},
  ];
}

function changesOf(piece, job, markdown, formulas) {
  const repairs = distinctMessages(
    formulas.flatMap((formula) => formula.repairs),
  );
  return {
    original:
      repairs.length > 0
        ? writePiece(piece, job, 'original').markdown
        : markdown,
    repairs,
    doubts: distinctMessages(formulas.flatMap((formula) => formula.doubts)),
  };
}

/** Copies a text's formulas into blocks after it, and moves its gap past them. */
function withLiftedFormulas(block, formulas, job) {
  const lifted = [...new Set(formulas)]
    .filter(({latex}) => !isLoneSymbol(latex))
    .flatMap(({original}) =>
      formulaBlocks(
        {latex: original, label: null, depth: block.depth, gap: 0},
        job,
      ),
    );
  const blocks = [{...block, gap: 0}, ...lifted];
  blocks.at(-1).gap = block.gap;
  return blocks;
}

function overlongBlocks(piece, job, liftInline) {
  const parts = splitPiece(piece);
  if (parts.length > 0)
    return parts.flatMap((part) => textBlocks(part, job, liftInline));
  const [run] = piece.runs;
  return run.type === 'math'
    ? formulaBlocks({...piece, latex: run.text}, job)
    : textBlocks({...piece, label: null, runs: [textRun(run.text)]}, job);
}

function textBlocks(piece, job, liftInline) {
  const {markdown, formulas} = writePiece(piece, job, 'latex');
  if (!markdown) return [];
  if (markdown.length > LIMITS.markdown)
    return overlongBlocks(piece, job, liftInline);
  const block = {
    kind: 'text',
    markdown,
    label: null,
    opensItem: piece.label !== null,
    depth: piece.type === 'heading' ? 0 : piece.depth,
    gap: piece.gap,
    ...changesOf(piece, job, markdown, formulas),
  };
  return liftInline ? withLiftedFormulas(block, formulas, job) : [block];
}

const BLOCKS = {formula: formulaBlocks, figure: figureBlocks};

const RUNS_PER_STEP = 100;

/** Yields the finished blocks of one piece of a draft, a list of them at each step. */
export function* blocksInSteps(piece, job, liftInline) {
  const parts = isOverlong(piece) ? splitPiece(piece) : [];
  if (parts.length > 0) {
    yield [];
    for (const part of parts) yield* blocksInSteps(part, job, liftInline);
    return;
  }
  const runs = runsOf(piece);
  // Repairs are remembered, so those of a long text can be made ahead, in steps.
  for (let at = RUNS_PER_STEP; at < runs.length; at++) {
    if (runs[at].type === 'math') repaired(runs[at].text, job);
    if (at % RUNS_PER_STEP === 0) yield [];
  }
  yield (BLOCKS[piece.type] ?? textBlocks)(piece, job, liftInline);
}
