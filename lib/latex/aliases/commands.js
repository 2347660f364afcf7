import {degrees} from './characters';
import {CHEMISTRY} from './chemistry';
import {LAYOUT} from './layout';
import {PHYSICS} from './physics';
import {PLAIN_TEX} from './plain-tex';
import {each, rows} from './rows';
import {SIUNITX} from './siunitx';
import {WORKSHEETS} from './worksheets';

const SETS = rows`
  \R \RR \IR \Reals \reals \Real \bbR \mdr \MdR => \mathbb{R}
  \N \NN \IN \natnums \Nat \bbN \mdn \MdN => \mathbb{N}
  \Z \ZZ \Integers \bbZ \mdz \MdZ => \mathbb{Z}
  \Q \QQ \Rationals \bbQ \mdq \MdQ => \mathbb{Q}
  \C \CC \Complex \cnums \bbC \mdc \MdC => \mathbb{C}
  \FF => \mathbb{F}
  \KK => \mathbb{K}
  \PP => \mathbb{P}
  \EE => \mathbb{E}
`;

const FUNCTION_NAMES = each(
  `sen senh arcsen tg tgh arctg cotg ctg arcctg arccotg cosec cossec sh ch th
  cth sech csch arccot arcsec arccsc arsinh arcosh artanh arcoth arcsinh arccosh
  arctanh Arcsin Arccos Arctan cotan asin acos atan sgn sign lcm mcd mcm ggT kgV rank rk rg tr Tr
  diag adj span Span im id ord grad rot curl erf erfc sinc cis Arg Log Ln Res
  Var Cov Corr Hom End Aut Ker Dom dom supp proj card dist`,
  (name) => `\\operatorname{${name}}`,
);

const UPRIGHT_GREEK = each(
  `upalpha upbeta upgamma updelta upepsilon upvarepsilon upzeta upeta uptheta
  upiota upkappa uplambda upmu upnu upxi uppi uprho upsigma uptau upphi
  upvarphi upchi uppsi upomega`,
  (name) => `\\${name.slice(2)}`,
);

// Shorthands, and the names that only KaTeX, MathJax or MediaWiki know.
const SYMBOLS = rows`
  \Alpha => A
  \Beta => B
  \Epsilon => E
  \Zeta => Z
  \Eta => H
  \Iota => I
  \Kappa => K
  \Mu => M
  \Nu => N
  \Omicron => O
  \omicron => o
  \Rho => P
  \Tau => T
  \Chi => X
  \eps \veps => \varepsilon
  \vphi => \varphi
  \thetasym => \vartheta
  \Updelta \increment => \Delta
  \Upomega \ohm \textohm => \Omega
  \micro \textmu => \mu
  \lt \textless => <
  \gt \textgreater => >
  \slash \fracslash \divslash => /
  \minus \textminus => -
  \lparen => (
  \rparen => )
  \mleft => \left
  \mright => \right
  \sp => ^
  \sb \below => _
  \cr \newline \tabularnewline => \\
  \infin \infinity => \infty
  \plusmn \textpm => \pm
  \sdot \vdot \dotproduct => \cdot
  \cross \crossproduct \texttimes => \times
  \divide \textdiv => \div
  \bull => \bullet
  \hdots \dotsx \mathellipsis => \ldots
  \empty => \emptyset
  \exist => \exists
  \isin => \in
  \sub => \subset
  \sube => \subseteq
  \supe => \supseteq
  \alef \alefsym => \aleph
  \real => \Re
  \image => \Im
  \lang => \langle
  \rang => \rangle
  \rarr \textrightarrow => \rightarrow
  \larr => \leftarrow
  \harr \lrarr => \leftrightarrow
  \uarr => \uparrow
  \darr => \downarrow
  \Rarr \rArr \Ra => \Rightarrow
  \Larr \lArr => \Leftarrow
  \Harr \hArr \Lrarr \lrArr \gdw => \Leftrightarrow
  \Uarr \uArr => \Uparrow
  \Darr \dArr => \Downarrow
  \Dagger => \ddagger
  \clubs => \clubsuit
  \diamonds => \diamondsuit
  \hearts => \heartsuit
  \spades => \spadesuit
  \sect => \S
  \weierp => \wp
  \notni => \not\ni
  \nsubset => \not\subset
  \nsupset => \not\supset
  \nequiv => \not\equiv
  \napprox => \not\approx
  \notimplies => \nRightarrow
  \centernot => \not
  \hateq \corresponds \entspricht \wedgeq => \mathrel{\hat{=}}
  \questeq => \overset{?}{=}
  \indep \Perp \Vbar => \perp\!\!\!\perp
  \diameter => \varnothing
  \Square \boxempty => \square
  \bigcdot => \cdot
  \bigtimes => \mathop{\times}\limits
  \iiiint => \int\!\!\!\iiint
  \idotsint => \int\cdots\int
  \iddots \adots \udots \rddots => \mathinner{\raisebox{0.1em}{.}\mkern2mu\raisebox{0.4em}{.}\mkern2mu\raisebox{0.7em}{.}}
  \longrightleftharpoons => \rightleftharpoons
  \divides => \mid
  \ndivides => \nmid
  \mapsfrom => \leftarrow\!\shortmid
  \bigO => \mathcal{O}
  \mathdollar => \$
  \ratio => :
  \defeq => :=
  \eqdef => \overset{\mathrm{def}}{=}
  \plim => \operatorname*{plim}
  \qed \qedsymbol => \square
  \percent => \%
  \AA \angstrom \Angstrom => \mathring{\mathrm{A}}
  \argmax => \operatorname*{arg\,max}
  \argmin => \operatorname*{arg\,min}
  \exponentialE \eu \ee \rme \me => \mathrm{e}
  \imaginaryI \iu \ii \rmi \mi => \mathrm{i}
  \imaginaryJ => \mathrm{j}
  \differentialD \dif \diff \ud \rmd => \mathrm{d}
  \capitalDifferentialD => \mathrm{D}
  \doubleprime \dprime => \prime\prime
`;

const STYLES = rows`
  \mbox \hbox \textsc \ref => \text
  \emph \textsl => \textit
  \sl \mit \em \itshape => \it
  \sc \normalfont \upshape \rmfamily => \rm
  \bfseries => \bf
  \bm \mathbfit \symbf \mathbold => \boldsymbol
  \bold => \mathbf
  \Bbb \mathds \mathbbm \bb \symbb => \mathbb
  \frak => \mathfrak
  \mathup \symup => \mathrm
  \nicefrac \sfrac \flatfrac \slfrac => \frac
  \overarrow => \overrightarrow
  \Vec => \vec
  \Hat => \hat
  \Bar => \bar
  \Tilde => \tilde
  \Dot => \dot
  \Ddot => \ddot
  \widering => \mathring
  \accentset \stackbin => \overset
  \underaccent => \underset
  \circled => \textcircled
  \overbar \widebar => \overline
  \ul \uline \uwave \uuline => \underline
  \operatornamewithlimits => \operatorname*
`;

const WITH_ARGUMENTS = rows`
  \abs \absolutevalue => \left|#\right|
  \norm => \left\|#\right\|
  \floor => \left\lfloor#\right\rfloor
  \ceil => \left\lceil#\right\rceil
  \paren => \left(#\right)
  \set \Set => \left\{#\right\}
  \cbrt => \sqrt[3]{#}
  \wideparen \overarc \overparen \arc => \overset{\frown}{#}
  \cancelto => \overset{#}{\cancel{#}}
  \textsuperscript => ^{\mathrm{#}}
  \textsubscript => _{\mathrm{#}}
  \slashed => \not{#}
  \prescript => {}^{#}_{#}{#}
  \ensuremath \lefteqn \shoveleft \shoveright => {#}
  \fbox => \boxed{\text{#}}
  \eqref => \text{(#)}
  \intertext \shortintertext => &\text{#}\\
  \matrix \bordermatrix => \begin{matrix}#\end{matrix}
  \pmatrix => \begin{pmatrix}#\end{pmatrix}
  \splitfrac \splitdfrac => {#}{#}
  \eqalign \eqalignno => \begin{aligned}#\end{aligned}
  \displaylines => \begin{gathered}#\end{gathered}
`;

const REARRANGED = Object.entries({
  '\\sideset': (call) => {
    const [left, right, operator] = [call.raw(), call.raw(), call.raw()];
    const before = left && `{\\vphantom{${operator}}}${left}`;
    return `\\mathop{${before}{${operator}}${right}}\\limits`;
  },
  '\\vv': (call) =>
    call.take(/\*/y) ? '\\overrightarrow{#}_{#}' : '\\overrightarrow',
});

const BEFORE_LARGE_SIGN = /(?=[\s{]*\\(?:frac|i*int|sum|prod|lim))/y;

const EDITORS = Object.entries({
  '\\placeholder': (call) => {
    call.option();
    return call.raw() || '\\square';
  },
  '\\unicode': (call) => {
    const written = call.raw();
    const code = Number(written.replace(/^[x"]/, '0x'));
    const isCharacter =
      Number.isInteger(code) && code > 127 && code <= 0x10ffff;
    return isCharacter ? String.fromCodePoint(code) : `\\text{${written}}`;
  },
});

/**
 * Each command that is not standard, with what it stands for: a template in
 * which every # takes the next argument, or a function from the call to one.
 */
export const COMMAND_ALIASES = new Map([
  ...SETS,
  ...FUNCTION_NAMES,
  ...UPRIGHT_GREEK,
  ...SYMBOLS,
  ...STYLES,
  ...WITH_ARGUMENTS,
  ...LAYOUT,
  ...REARRANGED,
  ...EDITORS,
  ...PLAIN_TEX,
  ...WORKSHEETS,
  ...each('dx dy dz dt du', (name) => `\\,\\mathrm{d}${name[1]}`),
  // A preamble that isn't here makes \ds either of these.
  ...each(
    'ds',
    () => (call) =>
      call.node.start === 0 || call.take(BEFORE_LARGE_SIGN)
        ? '\\displaystyle'
        : '\\,\\mathrm{d}s',
  ),
  ...each('dj dbar', () => '\\text{đ}'),
  ...each('parallelogram', () => '\\text{▱}'),
  ...each('cent', () => '\\text{¢}'),
  ...each('lightning', () => '\\text{↯}'),
  ...each('degree textdegree', () => degrees('')),
  ...each('celsius degreeCelsius textcelsius', () => degrees('\\mathrm{C}')),
  ...each('permil textperthousand', () => '\\text{‰}'),
  ...each('euro texteuro', () => '\\text{€}'),
  ...PHYSICS,
  ...SIUNITX,
  ...CHEMISTRY,
]);
