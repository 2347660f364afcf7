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
  adjustbox: '',
  tikz: '',
  twemojis: '',
  longtable: '',
  ulem: '[normalem]',
  newunicodechar: '',
};

/** Collects what the body needs while it is being written. */
export class Preamble {
  packages = new Set();

  scripts = new Set();

  definitions = new Set();

  constructor(typeface) {
    this.typeface = typeface;
    this.usesXelatex = Boolean(typeface.xelatexLines);
  }

  fontLines() {
    if (this.usesXelatex) return this.typeface.xelatexLines;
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
      '\\setlength{\\emergencystretch}{6em}',
    ].join('\n');
  }
}
