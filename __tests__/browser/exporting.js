import {readFile} from 'node:fs/promises';

import {button, pick} from './helpers';

/** Exports from the canvas with these choices, and gives the file that is downloaded. */
export async function exportAs(page, ...choices) {
  await button(page, 'Export').click();
  for (const name of choices) await pick(page, name);
  const downloading = page.waitForEvent('download');
  await button(page, 'Download').click();
  const download = await downloading;
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}
