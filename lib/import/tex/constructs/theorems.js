import {STYLE, textRun, withStyle} from '../../draft';
import {each} from '../../rows';
import {stepCounter} from '../numbering';
import {startBlock} from './layout';

const SETTING =
  /^\s*(?:-?(?:[\d.]+ ?)?(?:pt|mm|cm|in|em|ex|\\[a-z]*(?:width|height))|[htbpH!]+)\s*$|^\s*[a-z][a-z /-]+=/;

/** Whether an argument is a length or a list of options, and so not words. */
export const isSetting = (argument) =>
  argument !== 'in' && SETTING.test(argument);

const capitalised = (name) =>
  name.charAt(0).toUpperCase() + name.slice(1).replace('*', '');

// The words that LaTeX's own blocks get from babel.
const TITLES = {
  spanish: {proof: 'Demostración', solution: 'Solución', abstract: 'Resumen'},
  french: {proof: 'Démonstration', abstract: 'Résumé'},
  italian: {
    proof: 'Dimostrazione',
    solution: 'Soluzione',
    abstract: 'Sommario',
  },
  russian: {
    proof: 'Доказательство',
    solution: 'Решение',
    abstract: 'Аннотация',
  },
  ...each('german ngerman', {
    proof: 'Beweis',
    solution: 'Lösung',
    abstract: 'Zusammenfassung',
  }),
  ...each('portuguese brazil brazilian', {
    proof: 'Demonstração',
    solution: 'Solução',
    abstract: 'Resumo',
  }),
};

function usualTitle(name, {loaded, macros}) {
  const titles =
    TITLES[Object.keys(TITLES).find((language) => loaded.has(language))] ?? {};
  return (
    macros.get(`\\${name}name`)?.body ??
    (Object.hasOwn(titles, name) ? titles[name] : capitalised(name))
  );
}

/** The arguments that touch \begin{…}. */
function readRemarks(reader) {
  const {scanner} = reader;
  const remarks = [scanner.option()];
  while (scanner.peek() === '{' && /[}\]]/.test(scanner.source[scanner.at - 1]))
    remarks.push(scanner.argument());
  return remarks;
}

const isWords = (remark) => remark?.trim() && !isSetting(remark);

/** Starts a labelled block: "Theorem 2 (Rolle)." */
export function readTheorem(
  reader,
  {
    name,
    title = usualTitle(name, reader.job),
    counter,
    keyPrefix,
    takesRemarks = true,
  },
) {
  const {job, draft} = reader;
  startBlock(reader);
  if (counter) job.currentNumber = stepCounter(reader, counter);
  const written = takesRemarks ? readRemarks(reader) : [];
  // tcolorbox's theorems end their arguments with a key to refer to them by.
  if (keyPrefix !== undefined)
    job.references.define(`${keyPrefix}:${written.pop()}`, job.currentNumber);
  const remarks = written
    .filter(isWords)
    .map((remark) => (/^[\d(][\w.()]*$/.test(remark) ? remark : `(${remark})`));
  const words = [title, counter && job.currentNumber, ...remarks]
    .filter(Boolean)
    .join('{} ');
  const runs = reader.runsOf(words);
  const stop = /[.:!?]$/.test(runs.at(-1)?.text ?? '.') ? [] : [textRun('.')];
  draft.lead(withStyle([...runs, ...stop], STYLE.strong));
}

function newTheorem({scanner, job}) {
  const isNumbered = !scanner.accept('*');
  const [, name, shared, title, parent] = [
    scanner.option(),
    scanner.name(),
    scanner.option(),
    scanner.name(),
    scanner.option(),
  ];
  if (parent) job.counters.numberWithin(name, parent);
  job.theorems.set(name, {
    title,
    counter: isNumbered ? (shared ?? name) : null,
  });
}

export const commands = {
  ...each('newtheorem newmdtheoremenv', newTheorem),
  newtcbtheorem({scanner, job}) {
    const parent = /number within ?= ?(\w+)/.exec(scanner.option())?.[1];
    const [name, title] = [scanner.name(), scanner.name()];
    scanner.skip('{');
    if (parent) job.counters.numberWithin(name, parent);
    job.theorems.set(name, {title, counter: name, keyPrefix: scanner.name()});
  },
  declaretheorem({scanner, job}) {
    const [before, name, after] = [
      scanner.option(),
      scanner.name(),
      scanner.option(),
    ];
    const title = /(?:name|title) ?= ?([^,]+)/.exec(before ?? after)?.[1];
    job.theorems.set(name, {name, title, counter: name});
  },
  ...each('qed qedsymbol', ({draft}) => draft.text(' □')),
};

export const environments = {
  ...each('abstract solution', (reader, name) => readTheorem(reader, {name})),
  proof: (reader, name) =>
    readTheorem(reader, {name, title: reader.scanner.option() ?? undefined}),
  ...each('tcolorbox mdframed', (reader) => {
    const title =
      /(?:^|,)\s*(?:frame|adjusted )?title ?= ?(\{.*?\}(?=\s*,|$)|[^,]*)/.exec(
        reader.scanner.option(),
      )?.[1];
    readTheorem(reader, {title: title ?? '', takesRemarks: false});
  }),
  ...each('block alertblock exampleblock', (reader) => {
    reader.scanner.skip('<');
    readTheorem(reader, {title: reader.scanner.name()});
  }),
};
