import {COMMAND_LETTERS} from '../../expression';
import {commandSet, wordsOf} from '../../syntax';

const {raw} = String;

// Kind of piece → what it stands for → the characters and commands that spell it.
const SPELLINGS = {
  sign: {'+': '+', '-': '-', pm: raw`\pm`, mp: raw`\mp`},
  times: {
    times: raw`\times`,
    cdot: raw`\cdot * \ast \bullet \cdotp \centerdot`,
  },
  divide: {'/': '/', div: raw`\div`, ':': raw`: \colon`, mod: raw`\bmod`},
  raise: {raise: '**'},
  relation: {
    '=': raw`= \coloneqq \triangleq`,
    '<': raw`< \lt`,
    '>': raw`> \gt`,
    '<=': raw`\le \leq \leqslant \leqq`,
    '>=': raw`\ge \geq \geqslant \geqq`,
    '!=': raw`\ne \neq`,
    approx: raw`\approx \simeq \doteq \fallingdotseq \approxeq \thickapprox`,
  },
  separator: {
    ',': ',',
    ';': '; 、 。',
    and: raw`\land \because`,
    or: raw`\lor \vee`,
    then: raw`\therefore \Rightarrow \Longrightarrow \implies \Leftrightarrow
      \Longleftrightarrow \iff`,
    to: raw`\to \rightarrow \longrightarrow`,
  },
  open: {
    '(': raw`( \lparen \lgroup`,
    '[': raw`[ \lbrack`,
    '{': raw`\{ \lbrace`,
    abs: raw`\lvert`,
    norm: raw`\lVert`,
    floor: raw`\lfloor`,
    ceil: raw`\lceil`,
    vector: raw`\langle`,
  },
  close: {
    '(': raw`) \rparen \rgroup`,
    '[': raw`] \rbrack`,
    '{': raw`\} \rbrace`,
    abs: raw`\rvert`,
    norm: raw`\rVert`,
    floor: raw`\rfloor`,
    ceil: raw`\rceil`,
    vector: raw`\rangle`,
  },
  bar: {abs: raw`| \vert \mid`, norm: raw`\| \Vert`},
  postfix: {'!': '!', '%': raw`\% %`},
  point: {'.': '.'},
  operator: {
    sum: raw`\sum`,
    product: raw`\prod`,
    integral: raw`\int \intop`,
    limit: raw`\lim`,
  },
  fraction: {div: raw`\frac \dfrac \tfrac \cfrac`},
  binomial: {binom: raw`\binom \dbinom \tbinom`},
  root: {root: raw`\sqrt`},
  accent: {
    bar: raw`\bar \overline`,
    vec: raw`\vec \overrightarrow \overrightharpoon`,
    hat: raw`\hat \widehat`,
    tilde: raw`\tilde \widetilde`,
    dot: raw`\dot`,
    ddot: raw`\ddot`,
    check: raw`\check`,
    breve: raw`\breve`,
    underline: raw`\underline`,
    mathbb: raw`\mathbb \Bbb`,
    mathcal: raw`\mathcal`,
    mathscr: raw`\mathscr`,
    mathfrak: raw`\mathfrak \frak`,
  },
  angle: {angle: raw`\angle \measuredangle`},
  figure: {triangle: raw`\triangle \bigtriangleup`, odot: raw`\odot`},
  claim: {
    in: raw`\in`,
    perpendicular: raw`\perp \bot`,
    parallel: raw`\parallel`,
    muchLess: raw`\ll`,
    muchGreater: raw`\gg`,
  },
  quantifier: {quantifier: raw`\forall \exists`},
  setOperator: {union: raw`\cup`, intersection: raw`\cap`},
  emptySet: {empty: raw`\emptyset \varnothing`},
  partial: {partial: raw`\partial`},
  blank: {blank: raw`? \square \Box \_`},
  dots: {dots: raw`\dots \ldots \cdots`},
};

/** Character or command → `{kind, text}`. */
export const VOCABULARY = new Map([
  ...Object.entries(SPELLINGS).flatMap(([kind, meanings]) =>
    Object.entries(meanings).flatMap(([text, names]) =>
      wordsOf(names).map((name) => [name, {kind, text}]),
    ),
  ),
  ...[...'0123456789'].map((text) => [text, {kind: 'number', text}]),
  ...[...'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ'].map((text) => [
    text,
    {kind: 'letter', text},
  ]),
  ...[...COMMAND_LETTERS].map((text) => [`\\${text}`, {kind: 'letter', text}]),
  [raw`\imath`, {kind: 'letter', text: 'i'}],
  [raw`\jmath`, {kind: 'letter', text: 'j'}],
]);

/** Widths in eighteenths of an em. */
export const SPACES = new Map([
  ['\\,', 3],
  ['\\thinspace', 3],
  ['\\:', 4],
  ['\\>', 4],
  ['\\medspace', 4],
  ['\\;', 5],
  ['\\thickspace', 5],
  ['\\ ', 6],
  ['\\\n', 6],
  ['\\space', 6],
  ['~', 6],
  ['\\enspace', 9],
  ['\\quad', 18],
  ['\\hspace', 18],
  ['\\hskip', 18],
  ['\\hfill', 18],

  ['\\qquad', 36],
]);

/** A gap this wide may part two statements. */
export const WIDE_GAP = 10;

export const QUAD = SPACES.get('\\quad');

export const IGNORED = commandSet(`! negthinspace negmedspace negthickspace
  limits nolimits displaystyle textstyle scriptstyle scriptscriptstyle tiny
  small footnotesize scriptsize normalsize large Large LARGE huge Huge bf it sf
  tt color label tag nonumber notag phantom hphantom vphantom mathstrut strut
  kern mkern mskip hline hdashline allowbreak nobreak relax checkmark $`);

/** Commands that only change how their last argument looks. */
export const WRAPPERS = commandSet(`mathit mathbf mathsf mathtt mathnormal
  boldsymbol bm bold pmb mathop mathbin mathrel mathord mathopen mathclose
  mathpunct mathinner boxed underbrace overbrace
  textcolor smash big Big bigg Bigg bigl Bigl biggl
  Biggl bigr Bigr biggr Biggr bigm Bigm biggm Biggm middle right`);

export const STRIKES = commandSet('cancel bcancel xcancel');

export const TEXT_COMMANDS = commandSet(`text textrm textit textbf textsf texttt
  textup textnormal emph mbox hbox`);

const LINKS = {
  or: 'or oder ou или 或 或者 または',
  and: `and und et where with when if for given so then thus hence since let
    solve at of si para donde con für mit wenn falls avec pour при если где 且 和 当 时`,
  otherwise: 'otherwise else elsewhere sonst sinon иначе 其他',
};

/** Words that stand between statements → how they join them. */
export const LINK_WORDS = new Map(
  Object.entries(LINKS).flatMap(([link, words]) =>
    wordsOf(words).map((word) => [word, link]),
  ),
);
