const {readFileSync} = require('node:fs');
const path = require('node:path');

const FONT_SOURCES = /src:url\((fonts\/[\w-]+\.woff2)\)[^;}]*/g;

/** KaTeX's stylesheet with its fonts inside it. */
exports.inlinedStylesheet = (folder) =>
  readFileSync(path.join(folder, 'katex.min.css'), 'utf8').replace(
    FONT_SOURCES,
    (_, file) =>
      `src:url(data:font/woff2;base64,${readFileSync(path.join(folder, file), 'base64')})`,
  );
