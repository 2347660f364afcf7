import {execFileSync, spawnSync} from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

export const casesDir = process.env.QUADRILLE_CASES ?? '../shared/cases';
export const hasCases = existsSync(casesDir);

const scratch = mkdtempSync(path.join(tmpdir(), 'quadrille-'));
afterAll(() => rmSync(scratch, {recursive: true}));

/** Writes `{name, bytes}` files into a new folder, and gives its path. */
export function folderWith(files) {
  const folder = mkdtempSync(path.join(scratch, 'job-'));
  for (const {name, bytes} of files) {
    mkdirSync(path.dirname(path.join(folder, name)), {recursive: true});
    writeFileSync(path.join(folder, name), bytes);
  }
  return folder;
}

/** A PDF's text and number of pages. Throws if qpdf finds a fault in it. */
export function readPdf(bytes) {
  const cwd = folderWith([{name: 'file.pdf', bytes}]);
  const run = (program, ...args) =>
    execFileSync(program, args, {cwd, encoding: 'utf8', maxBuffer: 2 ** 26});
  run('qpdf', '--check', 'file.pdf');
  return {
    pages: Number(run('qpdf', '--show-npages', 'file.pdf')),
    text: run('pdftotext', 'file.pdf', '-'),
  };
}

/** A PDF's first page as a PNG, with one pixel for each unit of the canvas. */
export const pictureOfPdf = (bytes) =>
  execFileSync('pdftoppm', ['-png', '-r', '96', '-singlefile', '-'], {
    input: bytes,
  });

/** Compiles what `writeTex` gave, with the engine that it names. */
export function compileTex({text, files}) {
  const cwd = folderWith([{name: 'file.tex', bytes: text}, ...files]);
  const engine = text.startsWith('% !TeX program = xelatex')
    ? 'xelatex'
    : 'pdflatex';
  const {error} = spawnSync(
    engine,
    ['-interaction=batchmode', '-no-shell-escape', 'file.tex'],
    {cwd},
  );
  if (error) throw error;
  const log = readFileSync(path.join(cwd, 'file.log'), 'utf8');
  const faults =
    log.match(/^! [^]*?^l\.\d+.*|^! .*|^Missing character.*/gm) ?? [];
  const overflows = [...log.matchAll(/^Overfull .[hv]box \((\d+)/gm)];
  return {
    faults,
    // In points: how far the worst line or page runs into the margin.
    overflow: Math.max(0, ...overflows.map(([, points]) => Number(points))),
    text:
      faults.length > 0
        ? ''
        : readPdf(readFileSync(path.join(cwd, 'file.pdf'))).text,
  };
}
