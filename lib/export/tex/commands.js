import {tokenize} from '../../latex';

const COMMANDS_BY_PACKAGE = {
  mathtools: `Colonapprox Coloneq Coloneqq Colonsim Eqcolon Eqqcolon approxcolon colonapprox coloneq
    coloneqq colonsim dblcolon eqcolon eqqcolon lparen rparen mathclap mathllap mathrlap clap
    ordinarycolon overbracket underbracket simcolon vcentcolon xLeftarrow xLeftrightarrow xRightarrow
    xhookleftarrow xhookrightarrow xleftharpoondown xleftharpoonup xleftrightarrow xleftrightharpoons
    xmapsto xrightharpoondown xrightharpoonup xrightleftharpoons`,
  mathrsfs: 'mathscr',
  bm: 'bm',
  braket: 'bra ket braket set Bra Ket Braket Set',
  cancel: 'cancel bcancel xcancel',
  xcolor: 'color textcolor colorbox fcolorbox',
  ulem: 'sout',
};

const PACKAGE_OF = new Map(
  Object.entries(COMMANDS_BY_PACKAGE).flatMap(([name, commands]) =>
    commands.split(/\s+/).map((command) => [command, name]),
  ),
);

const labelledArrow = (arrow) =>
  `[2][]{\\mathrel{\\underset{#1}{\\overset{#2}{${arrow}}}}}`;
const markAbove = (mark) => `[1]{\\overset{${mark}}{#1}}`;
const markBelow = (mark) => `[1]{\\underset{${mark}}{#1}}`;

// What KaTeX draws and no common package defines.
const DEFINITIONS = new Map(
  Object.entries({
    oiint: '{\\mathop{{\\bigcirc}\\mkern-21mu{\\iint}}\\nolimits}',
    oiiint: '{\\mathop{{\\bigcirc}\\mkern-25mu{\\iiint}}\\nolimits}',
    llbracket: '{[\\![}',
    rrbracket: '{]\\!]}',
    lBrace: '{\\{\\!|}',
    rBrace: '{|\\!\\}}',
    imageof: '{\\mathrel{{\\bullet}\\!{-}\\!{\\circ}}}',
    origof: '{\\mathrel{{\\circ}\\!{-}\\!{\\bullet}}}',
    minuso: '{\\ominus}',
    colonequals: '{\\mathrel{:=}}',
    equalscolon: '{\\mathrel{=:}}',
    coloncolon: '{\\mathrel{::}}',
    coloncolonequals: '{\\mathrel{::=}}',
    hdashline: '{\\hline}',
    mathsfit: '{\\mathsf}',
    KaTeX: '{\\text{KaTeX}}',
    phase: '[1]{\\angle\\underline{#1}}',
    angl: '[1]{\\overline{\\text{#1}}|}',
    angln: '{\\overline{\\text{n}}|}',
    widecheck: '{\\check}',
    Overrightarrow: markAbove('\\Longrightarrow'),
    overgroup: markAbove('\\frown'),
    overleftharpoon: markAbove('\\leftharpoonup'),
    overrightharpoon: markAbove('\\rightharpoonup'),
    overlinesegment: '{\\overline}',
    underlinesegment: '{\\underline}',
    undergroup: markBelow('\\smile'),
    utilde: markBelow('\\sim'),
    xlongequal: labelledArrow('=\\joinrel='),
    xtofrom: labelledArrow('\\rightleftarrows'),
    xrightleftarrows: labelledArrow('\\rightleftarrows'),
    xleftequilibrium: labelledArrow('\\rightleftharpoons'),
    xrightequilibrium: labelledArrow('\\rightleftharpoons'),
    xtwoheadleftarrow: labelledArrow('\\twoheadleftarrow'),
    xtwoheadrightarrow: labelledArrow('\\twoheadrightarrow'),
  }),
);

/**
 * Only a formula that we can typeset is written as maths, which rules out every
 * command that reads, writes or runs anything. These we can typeset, but they
 * define commands, carry unread arguments, or mean nothing to LaTeX.
 */
const UNEXPORTABLE = new Set(
  `def gdef edef xdef let futurelet global long newcommand renewcommand providecommand noexpand
  expandafter TextOrMath char verb url href includegraphics htmlClass htmlData htmlId htmlStyle
  message errmessage show begingroup endgroup bgroup egroup @ varcoppa varvdots sixptsize
  approxcoloncolon coloncolonapprox coloncolonminus coloncolonsim colonminus equalscoloncolon
  minuscolon minuscoloncolon simcoloncolon`.split(/\s+/),
);
const COLOUR_SHORTHAND =
  /^(blue|gold|gray|green|maroon|mint|orange|pink|purple|red|teal|kaBlue|kaGreen)[A-I]?$/;

const commandsIn = (latex) =>
  tokenize(latex, {comments: false})
    .filter(({type}) => type === 'command')
    .map(({text}) => text.slice(1));

export const hasOnlyExportableCommands = (latex) =>
  !commandsIn(latex).some(
    (name) => UNEXPORTABLE.has(name) || COLOUR_SHORTHAND.test(name),
  );

/** Adds the packages and definitions that a formula's commands need. */
export function provideCommands(latex, preamble) {
  preamble.packages.add('amsmath').add('amssymb');
  for (const name of commandsIn(latex)) {
    if (PACKAGE_OF.has(name)) preamble.packages.add(PACKAGE_OF.get(name));
    if (DEFINITIONS.has(name))
      preamble.definitions.add(
        `\\providecommand{\\${name}}${DEFINITIONS.get(name)}`,
      );
  }
}
