// Finds maths that was written with no delimiters. A line is cut into words at
// the blanks outside braces, and each word is prose, sure maths (it has LaTeX
// in it) or possible maths (a letter, a number, a sign).
import {isKnownCommand} from '../latex';
import {isTextOnlyCommand} from './tex/constructs';
import {isMathEnvironment} from './tex/constructs/maths';

const FUNCTION_NAME =
  /^(?:(?:arc|ar|a)?(?:sin|cos|tan|cot|sec|csc)h?|log|ln|lg|exp|lim|det|gcd|lcm|sqrt|abs|mod|max|min)[xyzt]?$/;
const SHORT_WORDS = new Set(
  'am an as at be by do go he if in is it me my no of ok on or so to up us we da de el en es et la le lo ou se si um un zu'.split(
    ' ',
  ),
);
const COMMANDS = /\\begin ?\{[^{}]*\}|\\[a-zA-Z]+|\\[^]/g;
const LETTERS = /[a-zA-ZÀ-ÖØ-öø-ɏ]+/g;
const OTHER_SCRIPT = /[À-ÖØ-öø-ɏ\u0400-\u1fff\u3001-\ud7ff，：；？]|[ά-ώ]{3}/;
const OTHER_MARKUP =
  /[\ufdd4`@]|\*\*|:\/\/|^[#$]|^\W?[_*]+[a-zA-Z]{2}|[a-zA-Z]{2}[_*]+[.,;:]?$|^\*\w\*|^_[a-zA-Z]_\W*$|^\W*__|\]\([\w#.]*[./#]/;
const BOLD_SYMBOL =
  /^\\text(?:bf|it)\{(?:[a-zA-Z]\}|[^{}]*\}\\(?:text\{|math))/;
// Word's matrices, and Symbolab's blanks.
const EDITORS_OWN = /[■█]\(.*[&@]|^[a-z]+\\:/;
const HAN = /[\u3001-\u9fff，：；？]/;
const SCRIPT = /\^|_[{\w\\]|^_$/;
const TYPED_SIGNS = /^[ -~×÷−–·±²³°√π≤≥≠≈⁰-⁹¹ⁿ⁺⁻₀-₉]+$/;
const RELATION = /^[-−]?[\w(|.√π].*?[=<>≤≥≠≈] ?=? ?[-−±]?[\w(|.√π]/;
// A sum, a product, a difference of fractions, a function of something, or a sum to work out.
const EXPRESSION =
  /^-?[\w(].*\+ ?[\w(]|(?:[a-z)]|^\d+\/[1-9]\d*) - [\w(]|[\d)] ?[*×÷·] ?[\w(]|^\d*(?:[a-z]+|[A-Z])'*\([^()]+\)|^[\d(].*[-−–:/].*= ?\??$|^√[\w(]|^\d*[a-z][²³][a-z]/;
const ARITHMETIC = /[\w)] ?[-−–+*×÷·/:] ?[\w(]/;
const QUESTION_LABEL = /^(?:[A-Z][a-z]?\d+[a-h]?|\d+[a-h])[.):] /;
// Text from a PDF has lost its scripts: a2 + b2 = c2 would compute wrongly.
const FLATTENED_SCRIPTS = /[a-zA-Z]\d[^]*[a-zA-Z]\d/;
const LONGEST_PLAIN = 200;
const LONGEST_JUDGED = 20000;

const isMathCommand = (command) =>
  command.startsWith('\\begin')
    ? isMathEnvironment(command.slice(command.indexOf('{') + 1, -1))
    : !isTextOnlyCommand(command);

/** `outer` is what a word has outside its braces and commands. */
function kindOfWord(text, outer) {
  if (EDITORS_OWN.test(text)) return 'sure';
  if (OTHER_MARKUP.test(outer) || OTHER_SCRIPT.test(outer)) return 'prose';
  const commands = text.match(COMMANDS) ?? [];
  const isPath = /^[A-Z]:\\/.test(text) && !isKnownCommand(commands[0] ?? '');
  if (isPath) return 'prose';
  if (BOLD_SYMBOL.test(text)) return 'sure';
  if (text[0] === '\\' && commands.length > 0 && !isMathCommand(commands[0]))
    return 'prose';
  if (commands.some((command) => command.length > 2 && isMathCommand(command)))
    return 'sure';
  const names = (outer.match(LETTERS) ?? []).filter(
    (name) => !FUNCTION_NAME.test(name),
  );
  const longest =
    /[=+^]|_(?:\{|\w\b)|\w\(\w+\)/.test(text) && !text.includes('(s)') ? 4 : 2;
  if (names.some((name) => name.length > longest)) return 'prose';
  if (SCRIPT.test(outer)) return 'sure';
  const isShortWord =
    names.length === 1 &&
    !/[\d=+]/.test(outer) &&
    SHORT_WORDS.has(names[0].toLowerCase());
  return isShortWord ? 'short' : 'possible';
}

const NESTING = new Map([
  ['{', 1],
  ['}', -1],
  ['\\begin', 1],
  ['\\end', -1],
]);
const WORD_PARTS =
  /\\[a-zA-Z]+|\\[^]?|[{}]|\s+|[\u3001-\u9fff，：；？]+|[^\\{}\s\u3001-\u9fff，：；？]+/g;

function wordsOf(line) {
  const words = [];
  let [start, at, depth, outer] = [0, 0, 0, ''];
  const endWord = (next) => {
    const text = line.slice(start, at);
    if (text) words.push({start, end: at, text, kind: kindOfWord(text, outer)});
    [start, outer] = [next, ''];
  };
  for (const part of line.match(WORD_PARTS) ?? []) {
    const isHan = depth === 0 && HAN.test(part);
    if (isHan) endWord(at);
    if (depth === 0 && part[0] <= ' ') endWord(at + part.length);
    else if (depth === 0) outer += part[0] === '\\' ? '{' : part;
    depth = Math.max(0, depth + (NESTING.get(part) ?? 0));
    at += part.length;
    if (isHan) endWord(at);
  }
  endWord(at);
  if (QUESTION_LABEL.test(line)) words[0].kind = 'prose';
  return withOperands(withLabels(words));
}

const NEXT_LABEL = /^(?:[b-hB-H2-9]\)|\([b-hB-H]\)|[B-H]\.)$/;
const ENDS_ANSWER = /[\d)}=?;]$/;
const STARTS_ANSWER = /^(?:[\w(\\√]|[-−]\S)/;

/** The labels of "a) x+1=2 b) x-1=3" part two formulas. */
function withLabels(words) {
  let unclosed = 0;
  words.forEach((word, at) => {
    const {text} = word;
    word.isLabel =
      unclosed === 0 &&
      at > 0 &&
      NEXT_LABEL.test(text) &&
      (/^.\)/.test(text) || ENDS_ANSWER.test(words[at - 1].text)) &&
      STARTS_ANSWER.test(words[at + 1]?.text ?? '');
    if (word.isLabel) word.kind = 'prose';
    else if (/[()[\]]/.test(text))
      unclosed = Math.max(
        0,
        unclosed + text.split(/[([]/).length - text.split(/[)\]]/).length,
      );
  });
  return words;
}

const isSure = (word) => word.kind === 'sure';
const isProse = (word) => word.kind === 'prose';

const SIGN = /^(?:[=+]|\\times|\\cdot)$/;

/**
 * Beside a sign, a few letters are a product (E = mgh), and amid LaTeX even a
 * word is a name (Area = \pi r^2).
 */
function withOperands(words) {
  const hasLatex = words.some(isSure);
  words.forEach((word, at) => {
    if (word.kind !== 'short' && !isProse(word)) return;
    const [before = {text: ''}, after = {text: ''}] = [
      words[at - 1],
      words[at + 1],
    ];
    const isProduct =
      word.kind === 'short' || /^\d*[a-zA-Z]{3}[.,]?$/.test(word.text);
    const isName =
      hasLatex &&
      /^[a-zA-Z]+$/.test(word.text) &&
      !isProse(before) &&
      !isProse(after);
    const isBesideSign =
      SIGN.test(before.text) ||
      /[=+]$|\\,$/.test(before.text) ||
      SIGN.test(after.text);
    word.kind = (isProduct || isName) && isBesideSign ? 'possible' : 'prose';
  });
  return words;
}

/** Whether text with no LaTeX in it is typed maths of this `shape`. */
const isTyped = (shape, text) =>
  text.length < LONGEST_PLAIN &&
  TYPED_SIGNS.test(text) &&
  shape.test(text) &&
  !FLATTENED_SCRIPTS.test(text);

/** Whether the next line carries on the formula that this one began. */
const RUNS_ON = /(?:\\\\|[=+&([{-]) *\n|\n *(?:[=+&]|\\right|\\begin)/;

// As Wikipedia's formulas are copied.
const SPELLED_THEN_TEX = /^[^\\^_]*[^\s\\^_=+-]\s+\{\\(?:display|text)style /;

/** Whether a whole source is one formula with no delimiters. */
export function isBareFormula(whole) {
  const source = whole.slice(0, LONGEST_JUDGED);
  if (whole.includes('\n\n')) return false;
  if (SPELLED_THEN_TEX.test(source)) return false;
  if (/^(?:[a-z]+|[A-Z]{3})$/.test(source)) return true;
  if (
    /\n *\n|^(?:\(?[a-mA\d]\)|\d+\.) +[^\s=+^_-]|^\[\n|^%.*\n|^:*<[a-z:]+[ >]/.test(
      source,
    )
  )
    return false;
  const words = wordsOf(source).filter(({text}) => !/^[、。，；]$/.test(text));
  const onOneLine = words.every((word, at) => {
    const next = words[at + 1];
    if (!next || !source.slice(word.end, next.start).includes('\n'))
      return true;
    return RUNS_ON.test(
      source.slice(Math.max(0, word.end - 2), next.start + 6),
    );
  });
  const isDelimited = words.some(({text}) =>
    /^[^{]*(?:\$|(?:^|[^\\])\\[[(])/.test(text),
  );
  if (words.length === 0 || !onOneLine || isDelimited || words.some(isProse))
    return false;
  return (
    words.some(isSure) ||
    !FLATTENED_SCRIPTS.test(source.slice(0, LONGEST_PLAIN))
  );
}

const isConvincing = ({text, kind}) =>
  kind === 'sure' &&
  (SCRIPT.test(text) ||
    text
      .match(COMMANDS)
      .some((name) => name.endsWith('}') || isKnownCommand(name)));

const isLoose = (word, neighbour) =>
  /^(?:[aAIeoy]|[-–—:>|*]|\d+[.)]|\(?[a-z]\))$/.test(word.text) &&
  !/^[-=+<>^_/]|[-−–=+<>/×÷·≤≥≠≈±]$|^\\(?:[lgn]eq?|in|cdot|times|to)$/.test(
    neighbour.text,
  );

/** The range of a stretch of words, without the sentence's own words and signs. */
function rangeInSentence(line, stretch, isItem) {
  let [first, last] = [0, stretch.length - 1];
  while (first < last && isLoose(stretch[first], stretch[first + 1])) first++;
  while (first < last && isLoose(stretch[last], stretch[last - 1])) last--;
  let {start} = stretch[first];
  let {end} = stretch[last];
  while (
    end > start &&
    '.,;:?'.includes(line[end - 1]) &&
    !line.endsWith('\\right.', end)
  )
    end--;
  const text = line.slice(start, end);
  const unclosed = text.split('(').length - text.split(')').length;
  // As in \alpha-decay.
  end -= /-[a-z]{4,}$/.exec(text.slice(-30))?.[0].length ?? 0;
  if (text.startsWith('\\$')) start += 2;
  if (unclosed > 0 && text.startsWith('(')) start++;
  if (unclosed < 0 && text.endsWith(')')) end--;
  const isMaths =
    stretch.some(isConvincing) ||
    isTyped(RELATION, text) ||
    (isItem && isTyped(ARITHMETIC, text));
  return isMaths ? [{start, end}] : [];
}

/** The ranges of a line that are maths. */
export function findBareMaths(line) {
  const words = wordsOf(line);
  if (
    (words.some(isConvincing) || isTyped(EXPRESSION, line)) &&
    !words.some(isProse)
  ) {
    return [{start: words[0].start, end: words.at(-1).end}];
  }
  const stretches = [[]];
  for (const word of words) {
    // "80 = 12" is no part of "15% of 80 = 12".
    if (line.endsWith('% of ', word.start) && !isSure(word))
      word.kind = 'prose';
    if (!isProse(word)) stretches.at(-1).push(word);
    if (isProse(word) || /[^\\][.:;?]$/.test(word.text)) stretches.push([]);
  }
  const areItems = words.some(({isLabel}) => isLabel);
  return stretches.flatMap((stretch) =>
    stretch.length > 0 ? rangeInSentence(line, stretch, areItems) : [],
  );
}
