import {each, rowsFrom} from '../../rows';

// Commands that show nothing, by their arguments.
const SILENT = {
  ...each(
    `noindent indent centering raggedright raggedleft tiny scriptsize footnotesize small
    normalsize large Large LARGE huge Huge sf sc sffamily scshape rmfamily selectfont boldmath
    unboldmath nobreak goodbreak allowbreak leavevmode strut null sloppy fussy frenchspacing
    makeatletter makeatother tableofcontents listoffigures listoftables frontmatter
    mainmatter backmatter makeindex printindex onehalfspacing doublespacing singlespacing
    raggedbottom raggedcolumns onecolumn FloatBarrier phantomsection tightlist thepage today
    arraybackslash endlastfoot hline hdashline qedhere bye endinput
    nopagenumbers textwidth linewidth columnwidth fill hss vss vline center newblock
    offinterlineskip heiti songti kaishu fangsong beginR endR beginL endL`,
    '',
  ),
  ...each(
    'pause nopagebreak nolinebreak allowdisplaybreaks printbibliography toprule midrule bottomrule addlinespace',
    '[',
  ),
  ...each(
    `pagestyle thispagestyle pagenumbering geometry newgeometry hypersetup graphicspath
    usetikzlibrary usepgfplotslibrary tcbuselibrary tikzset pgfplotsset psset lstset sisetup tcbset
    linespread setstretch theoremstyle bibliographystyle selectlanguage hyphenation nocite
    everymath everydisplay noalign cline hhline extracolsep newlength newboolean newtoggle
    newbool urlstyle vphantom enlargethispage needspace AtBeginDocument AtEndDocument
    addbibresource defaultfontfeatures titlegraphic logo zihao sethlcolor setulcolor CJKfamily
    ctexset excludecomment includecomment pgfkeys pgfmathparse`,
    '{',
  ),
  ...each(
    `column color pagecolor rowcolor cellcolor arrayrulecolor index todo fancyhf fancyhead fancyfoot lhead
    chead rhead lfoot cfoot rfoot captionsetup usetheme usecolortheme usefonttheme
    useinnertheme useoutertheme AtBeginSection setmainlanguage setotherlanguages`,
    '[{',
  ),
  ...each(
    'setmainfont setsansfont setmonofont setmathfont setCJKmainfont',
    '[{[',
  ),
  ...each(
    `setlength addtolength settowidth fontsize markboth extramarks newunicodechar fancypagestyle
    DeclareUnicodeCharacter PassOptionsToPackage setbeamercolor setbeamerfont newfontfamily`,
    '{{',
  ),
  ...each('definecolor addcontentsline newlist crefname', '{{{'),
  ...each(
    'colorlet algrenewcommand pgfmathsetmacro pgfmathtruncatemacro',
    '{{',
  ),
  ...each('ProvidesPackage ProvidesClass NeedsTeXFormat', '{['),
  newtheoremstyle: '{{{{{{{{{',
  titleformat: '{[{{{{[',
  titlespacing: '*{{{{',
  cmidrule: '[({',
  onslide: '<',
  // The exam classes
  ...each(
    'noprintanswers pointsinmargin pointsinrightmargin bracketedpoints droppoints headrule runningheadrule secret',
    '',
  ),
  ...each('gradetable pointtable', '[['),
  ...each('examsetup qformat pointname', '{'),
  ...each(
    'header footer firstpageheader runningheader firstpagefooter runningfooter',
    '{{{',
  ),
  ...each('uplevel fullwidth', ''),
};

export const commands = rowsFrom(
  SILENT,
  (signature) =>
    ({scanner}) =>
      scanner.skip(signature),
);
