import {readdirSync, readFileSync} from 'node:fs';
import {chromium} from '@playwright/test';

import {documentFromBlocks} from '../../lib/document';
import {paginate, writeHtmlPages, writePdf, writeTex} from '../../lib/export';
import {finish} from '../../lib/work';
import {readSource} from '../../lib/import';
import {parseMarkdown} from '../../lib/markdown';
import {typesetFormula} from '../../lib/typeset';
import playwrightConfig from '../../playwright.config';
import {casesDir, compileTex, hasCases, readPdf} from './programs';

const folder = `${casesDir}/latex/documents`;
const names = hasCases
  ? readdirSync(folder).filter((name) => name !== 'counts.json')
  : ['the sample documents'];

const childrenOf = (node) =>
  typeof node === 'object' && node ? Object.values(node) : [];
const nodesIn = (node) => [node, ...childrenOf(node).flatMap(nodesIn)];

/** The words of the prose. Each Chinese character counts as one. */
const wordsOf = (blocks) =>
  nodesIn(
    blocks.map(({markdown, caption}) =>
      parseMarkdown(markdown ?? caption ?? ''),
    ),
  )
    .filter((node) => node?.type === 'text')
    .flatMap(
      ({text}) =>
        text.match(/\p{sc=Han}|[\p{sc=Latin}\p{sc=Cyrillic}]{3,}/gu) ?? [],
    );

// LaTeX needs braces in some places where KaTeX does without.
const formulasOf = (blocks) =>
  blocks
    .filter(
      ({kind, latex}) =>
        kind === 'formula' && typesetFormula(latex).errors.length === 0,
    )
    .map(({latex}) => latex.replace(/[\s{}]/g, ''));

(hasCases ? describe : describe.skip)('exports', () => {
  let browser;
  beforeAll(async () => {
    browser = await chromium.launch(playwrightConfig.use.launchOptions);
  });
  afterAll(() => browser.close());

  // The paper that the phone asks for.
  async function printHtmlPages(document) {
    const page = await browser.newPage();
    await page.setContent(await writeHtmlPages(document));
    const bytes = await page.pdf({
      width: `${595 / 72}in`,
      height: `${841 / 72}in`,
    });
    await page.close();
    return bytes;
  }

  describe.each(names)('of %s', (name) => {
    let source;
    let document;
    beforeAll(() => {
      source = readSource(readFileSync(`${folder}/${name}`, 'utf8'));
      document = documentFromBlocks({...source, title: source.title ?? name});
    });

    test('the .tex compiles', async () => {
      expect(compileTex(await writeTex(document)).faults).toEqual([]);
    });

    test('the .tex imports as the same formulas and words', async () => {
      const {blocks} = readSource((await writeTex(document)).text, {
        liftInline: false,
      });
      expect(formulasOf(blocks)).toEqual(formulasOf(source.blocks));
      expect(wordsOf(blocks)).toEqual(wordsOf(source.blocks));
    });

    test.each([
      ['browser', writePdf],
      ['phone', printHtmlPages],
    ])(
      "the %s's PDF has the previewed pages and the prose",
      async (_, write) => {
        const {pages, text} = readPdf(await write(document));
        const joined = text.replace(/\s/g, '');
        expect(pages).toBe(finish(paginate(document)).length);
        expect(
          wordsOf(source.blocks).filter((word) => !joined.includes(word)),
        ).toEqual([]);
      },
    );
  });
});
