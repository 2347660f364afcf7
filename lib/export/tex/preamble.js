// In the order of loading. Only those that the body asks for are written.
const PACKAGES = {
  amsmath: '',
  amssymb: '',
  mathtools: '',
  amscd: '',
  mathrsfs: '',
  bm: '',
  braket: '',
  cancel: '',
  graphicx: '',
  xcolor: '',
  tikz: '',
  longtable: '',
  ulem: '[normalem]',
  newunicodechar: '',
};

const XELATEX_FONTS = [
  '\\usepackage[no-math]{fontspec}',
  '\\setmainfont{Noto Serif CJK SC}[AutoFakeSlant]',
  '\\setsansfont{Noto Sans CJK SC}[AutoFakeSlant]',
  '\\setmonofont{Noto Sans Mono CJK SC}[AutoFakeSlant]',
  '\\XeTeXlinebreaklocale "zh"',
  '\\XeTeXlinebreakskip = 0pt plus 1pt',
];

/** Collects what the body needs while it is being written. */
export class Preamble {
  packages = new Set();

  scripts = new Set();

  definitions = new Set();

  constructor({usesXelatex}) {
    this.usesXelatex = usesXelatex;
  }

  fontLines() {
    if (this.usesXelatex) return XELATEX_FONTS;
    const hasGreek = this.scripts.has('greek');
    const encodings = [
      hasGreek && 'LGR',
      this.scripts.has('cyrillic') && 'T2A',
      'T1',
    ];
    return [
      `\\usepackage[${encodings.filter(Boolean).join(',')}]{fontenc}`,
      ...(hasGreek ? ['\\usepackage{textalpha}'] : []),
    ];
  }

  toString() {
    return [
      ...(this.usesXelatex ? ['% !TeX program = xelatex'] : []),
      '\\documentclass[12pt,a4paper]{article}',
      ...this.fontLines(),
      ...Object.entries(PACKAGES)
        .filter(([name]) => this.packages.has(name))
        .map(([name, options]) => `\\usepackage${options}{${name}}`),
      ...this.definitions,
      '\\setlength{\\parindent}{0pt}',
      '\\setlength{\\parskip}{0.6em}',
    ].join('\n');
  }
}
