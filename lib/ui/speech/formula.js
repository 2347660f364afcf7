import {
  commandSet,
  contentOf,
  mathsInText,
  parseSyntax,
  printSyntax,
  standardLatex,
  tableOf,
} from '../../latex';
import {SIGNS} from './signs';

// A longer formula is beyond listening to, and is not worth the time to read.
const MOST_CHARACTERS = 2000;
const PAUSE = ', ';
const DIGIT = /^[\d.]$/;

const LAYOUT = commandSet(`, ; : ! > quad qquad enspace thinspace space hspace
  vspace kern mkern hskip mskip displaystyle textstyle scriptstyle
  scriptscriptstyle limits nolimits mathstrut strut phantom hphantom vphantom
  label nonumber notag hline cline rule color rm bf it cal sf tt tiny small
  normalsize large Large LARGE huge Huge allowbreak`);
const UPRIGHT = commandSet('operatorname mathrm');
const BLANKS = new Set(['~', '&', '\\ ', '\\\\']);

const POWERS = new Map([
  ['2', 'speech.squared'],
  ['3', 'speech.cubed'],
  ['\\circ', 'speech.signs.degrees'],
  ['\\prime', 'speech.signs.prime'],
]);
const WITH_LIMITS = commandSet('int iint iiint oint sum prod bigcup bigcap');

const sourceOf = (argument) => contentOf(argument).map(printSyntax).join('');
const joined = (words) => words.filter(Boolean).join(PAUSE);

function row(t, nodes) {
  const words = [];
  let isInNumber = false;
  for (const node of nodes) {
    const isDigit = DIGIT.test((node.base ?? node).name ?? '');
    const before = isDigit && isInNumber ? words.pop() : '';
    words.push(before + say(t, node));
    isInNumber = isDigit && node.type === 'char';
  }
  return joined(words);
}

/** A phrase such as a fraction's, with each of its blanks spoken. */
const phrase = (t, key, parts) =>
  t(key, {replace: parts.map((part) => say(t, part) || t('speech.blank'))});

const fraction = (t, {args}) => phrase(t, 'speech.fraction', args.slice(-2));
const binomial = (t, {args}) => phrase(t, 'speech.binomial', args);
const above = (t, {args}) => phrase(t, 'speech.above', args);

const COMMANDS = {
  '\\frac': fraction,
  '\\dfrac': fraction,
  '\\tfrac': fraction,
  '\\cfrac': fraction,
  '\\genfrac': fraction,
  '\\binom': binomial,
  '\\dbinom': binomial,
  '\\tbinom': binomial,
  '\\overset': above,
  '\\stackrel': above,
  '\\underset': (t, {args}) => phrase(t, 'speech.below', args),
  '\\sqrt': (t, {option, args: [radicand]}) =>
    option
      ? phrase(t, 'speech.root', [option, radicand])
      : phrase(t, 'speech.squareRoot', [radicand]),
};

/** What has no word of ours, such as a Greek letter, goes by its own name. */
function sign(t, name) {
  if (SIGNS.has(name)) return t(SIGNS.get(name));
  return BLANKS.has(name) ? '' : name.replace(/^\\(var)?/, '');
}

function command(t, node) {
  const {name, args} = node;
  if (LAYOUT.has(name)) return '';
  if (COMMANDS[name]) return COMMANDS[name](t, node);
  if (args.length === 0) return sign(t, name);
  // Arguments before the last are settings, such as a colour.
  const last = args.at(-1);
  if (UPRIGHT.has(name) && /^[a-z]+$/i.test(sourceOf(last)))
    return sign(t, `\\${sourceOf(last)}`);
  return joined([SIGNS.has(name) && sign(t, name), say(t, last)]);
}

function scripts(t, {base, sub, sup, primes}) {
  const hasLimits = WITH_LIMITS.has(base?.name);
  const power = !hasLimits && POWERS.get(sourceOf(sup));
  const [lower, upper] = hasLimits
    ? ['speech.from', 'speech.to']
    : ['speech.subscript', 'speech.superscript'];
  return joined([
    base && say(t, base),
    ...Array(primes).fill(primes && t('speech.signs.prime')),
    sub && phrase(t, lower, [sub]),
    sup && (power ? t(power) : phrase(t, upper, [sup])),
  ]);
}

function text(t, {text: source}) {
  const words = [];
  let at = 0;
  for (const {start, end, open} of mathsInText(source)) {
    const maths = source.slice(start + open.length, end - open.length);
    words.push(source.slice(at, start).trim(), row(t, parseSyntax(maths).body));
    at = end;
  }
  return joined([...words, source.slice(at).trim()]);
}

function table(t, {name, body}) {
  const rows = tableOf(body).map((cells) =>
    joined(cells.map((nodes) => row(t, nodes))),
  );
  const numbered = rows.map((words, at) =>
    joined([rows.length > 1 && t('speech.row', {number: at + 1}), words]),
  );
  const kind = /^vmatrix/.test(name)
    ? 'speech.signs.determinant'
    : name.includes('matrix') && 'speech.matrix';
  return joined([kind && t(kind), ...numbered]);
}

const delimiter = (t, name) => name !== '.' && sign(t, name);

const NODES = {
  char: (t, {name}) => sign(t, name),
  group: (t, {body}) => row(t, body),
  fence: (t, {open, body, close}) =>
    joined([delimiter(t, open), row(t, body), delimiter(t, close)]),
  environment: table,
  command,
  scripts,
  text,
};

function say(t, node) {
  return NODES[node.type]?.(t, node) ?? '';
}

/** A formula in the words of the app's language, for screen readers. */
export function spokenFormula(t, latex) {
  const {body} = parseSyntax(standardLatex(latex.slice(0, MOST_CHARACTERS)));
  return joined([
    row(t, body),
    latex.length > MOST_CHARACTERS && t('speech.more'),
  ]);
}
