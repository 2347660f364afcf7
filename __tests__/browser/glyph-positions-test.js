// KaTeX's layout tree is private, so our reading of it is held to Chromium's.
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {expect, test} from '@playwright/test';
import katex from 'katex';
import {typesetFormula} from '../../lib/typeset';
import {FORMULAS} from '../typeset/formulas';

const FONT_SIZE = 200;
const TOLERANCE_IN_EMS = 0.02;

const stylesheetFile = require.resolve('katex/dist/katex.min.css');

const stylesheet = readFileSync(stylesheetFile, 'utf8').replace(
  /url\((fonts\/[\w-]+\.woff2)\)/g,
  (_, file) =>
    `url(data:font/woff2;base64,${readFileSync(path.join(stylesheetFile, '..', file), 'base64')})`,
);

/** Runs in the page: the left edge and baseline of each visible character. */
async function measureGlyphs(html) {
  document.body.innerHTML = html;
  await Promise.all([...document.fonts].map((font) => font.load()));
  const canvas = document.createElement('canvas').getContext('2d');
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const glyphs = [];
  while (texts.nextNode()) {
    const node = texts.currentNode;
    const {color, font} = getComputedStyle(node.parentElement);
    canvas.font = font;
    const ascent = canvas.measureText('x').fontBoundingBoxAscent;
    for (const {0: char, index} of node.data.matchAll(/[^\s\u200b]/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + char.length);
      const {left, top} = range.getBoundingClientRect();
      if (color !== 'rgba(0, 0, 0, 0)') {
        glyphs.push({char, x: left, y: top + ascent});
      }
    }
  }
  return glyphs;
}

const fromFirst = (glyphs) =>
  glyphs.map(({char, x, y}) => ({
    char,
    x: (x - glyphs[0].x) / FONT_SIZE,
    y: (y - glyphs[0].y) / FONT_SIZE,
  }));

for (const display of [true, false]) {
  test(`glyphs stand where Chromium puts KaTeX's, ${display ? 'in a display' : 'in a sentence'}`, async ({
    page,
  }) => {
    await page.setContent(
      `<!doctype html><style>${stylesheet} .katex {font-size: ${FONT_SIZE}px; white-space: nowrap}</style>`,
    );
    for (const latex of FORMULAS) {
      const html = katex.renderToString(latex, {
        displayMode: display,
        output: 'html',
        strict: false,
      });
      const theirs = fromFirst(await page.evaluate(measureGlyphs, html));
      const {marks} = typesetFormula(latex, {fontSize: FONT_SIZE, display});
      const ours = fromFirst(marks.filter(({char}) => char?.trim()));

      expect(
        ours.map(({char}) => char),
        latex,
      ).toEqual(theirs.map(({char}) => char));
      const misplaced = ours
        .map(({char, x, y}, at) => ({
          char,
          x: x - theirs[at].x,
          y: y - theirs[at].y,
        }))
        .filter(({x, y}) => Math.hypot(x, y) > TOLERANCE_IN_EMS);
      expect.soft(misplaced, latex).toEqual([]);
    }
  });
}
