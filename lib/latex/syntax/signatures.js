/**
 * What follows a command, one letter for each argument:
 *
 *   *  a star, if there is one       m  maths
 *   o  [maths], if it is there       t  raw text
 *   p  [raw text], if it is there    d  a delimiter
 *   s  [a length], if it is there    l  a length, with or without braces
 *   a  [t], [b] or the like, if it is there
 */
const COMMANDS = {
  m: `acute bar breve check dot ddot dddot ddddot grave hat mathring tilde vec
    widecheck widehat widetilde utilde overline underline underbar overbrace
    underbrace overbracket underbracket overgroup undergroup overleftarrow
    overrightarrow Overrightarrow overleftrightarrow underleftarrow
    underrightarrow underleftrightarrow overleftharpoon overrightharpoon
    overlinesegment underlinesegment mathrm mathit mathbf mathsf mathtt mathcal
    mathscr mathfrak mathbb mathnormal mathsfit boldsymbol bm bold pmb Bbb frak
    mathop mathbin mathrel mathord mathopen mathclose mathpunct mathinner boxed
    cancel bcancel xcancel sout phase phantom hphantom vphantom mathllap
    mathrlap mathclap substack pmod pod mod vcenter bra ket braket Bra Ket
    Braket set Set`,
  mm: 'frac dfrac tfrac binom dbinom tbinom overset underset stackrel',
  amm: 'cfrac',
  mmmm: 'mathchoice',
  ttttmm: 'genfrac',
  om: `sqrt xrightarrow xleftarrow xRightarrow xLeftarrow xleftrightarrow
    xLeftrightarrow xmapsto xlongequal xhookrightarrow xhookleftarrow
    xrightleftharpoons`,
  am: 'smash',
  '*m': 'operatorname',
  t: `text textrm textit textbf textsf texttt textup textmd textnormal textsc
    textsl emph mbox hbox fbox rlap llap clap label ref eqref begin end
    intertext shortintertext textcircled cline noalign url`,
  '*t': 'tag hspace vspace',
  pt: 'color',
  ptm: 'textcolor',
  tt: 'colorbox raisebox',
  ttt: 'fcolorbox',
  ttm: 'multicolumn',
  ptt: 'rule',
  l: 'kern mkern hskip mskip vskip raise lower tabcolsep arraycolsep',
  d: `left right middle big Big bigg Bigg bigl Bigl biggl Biggl bigr Bigr biggr
    Biggr bigm Bigm biggm Biggm`,
  s: '\\',
};

const ENVIRONMENTS = {
  pt: 'array darray tabular subarray alignat alignat* alignedat',
  a: `aligned gathered matrix* pmatrix* bmatrix* Bmatrix* vmatrix* Vmatrix*
    matrix pmatrix bmatrix`,
};

/** The words of a list that is written with blanks between them. */
export const wordsOf = (list) => list.trim().split(/\s+/);

/** The commands of such a list, each with its backslash. */
export const commandSet = (list) =>
  new Set(wordsOf(list).map((word) => `\\${word}`));

const byName = (table, prefix) =>
  new Map(
    Object.entries(table).flatMap(([signature, names]) =>
      wordsOf(names).map((name) => [prefix + name, signature]),
    ),
  );

export const COMMAND_SIGNATURES = byName(COMMANDS, '\\');
export const ENVIRONMENT_SIGNATURES = byName(ENVIRONMENTS, '');
