import {strToU8} from 'fflate';

import {usedFiles} from '../../document';
import {
  fileName,
  packTex,
  scriptName,
  writeMatlab,
  pngSize,
  writeBoardSvg,
  writeHtmlPages,
  writePdf,
  writeTex,
} from '../../export';
import {BoardCapture} from './BoardCapture';

/**
 * `file(document)` is the file's name and MIME type, and `write` gives its
 * bytes. A format that is text has a `source`, which the sheet previews, and
 * a `note` in place of options.
 */
export const FORMATS = {
  pdf: {
    label: 'PDF',
    file: (document) => ({
      name: fileName(document.title, 'pdf'),
      mime: 'application/pdf',
    }),
    write: (document, options, platform) =>
      platform.makePdf({
        page: options.page,
        html: () => writeHtmlPages(document, options),
        pdf: ({drawCharacter}) =>
          writePdf(document, {...options, drawCharacter}),
      }),
  },

  tex: {
    label: 'LaTeX',
    note: 'exporting.texNote',
    file: (document) =>
      usedFiles(document).length > 0
        ? {name: fileName(document.title, 'zip'), mime: 'application/zip'}
        : {name: fileName(document.title, 'tex'), mime: 'text/x-tex'},
    source: async (document, options) =>
      (await writeTex(document, options)).text,
    write: async (document, options) =>
      packTex(document.title, await writeTex(document, options)),
  },

  png: {
    label: 'PNG',
    file: (document) => ({
      name: fileName(document.title, 'png'),
      mime: 'image/png',
    }),
    write(document, options, platform) {
      const {width, height} = pngSize(document, options.scale);
      return platform.capturePng({
        width,
        height,
        svg: () => writeBoardSvg(document, options),
        element: ({onReady, ...size}) => (
          <BoardCapture document={document} size={size} onReady={onReady} />
        ),
      });
    },
  },

  matlab: {
    label: 'MATLAB',
    note: 'exporting.matlabNote',
    file: (document) => ({
      name: scriptName(document.title),
      mime: 'text/x-matlab',
    }),
    source: writeMatlab,
    write: async (document, options) =>
      strToU8(await writeMatlab(document, options)),
  },
};
