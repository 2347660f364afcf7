import {usedFiles} from '../../document';
import {
  packTex,
  pngSize,
  writeBoardSvg,
  writeHtmlPages,
  writePdf,
  writeTex,
} from '../../export';
import {BoardCapture} from './BoardCapture';

/**
 * `fileType(document)` is the file's ending and MIME type, and `write` gives its
 * bytes. A format that is text has a `source`, which the sheet previews.
 */
export const FORMATS = {
  pdf: {
    label: 'PDF',
    fileType: () => ({ending: 'pdf', mime: 'application/pdf'}),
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
    fileType: (document) =>
      usedFiles(document).length > 0
        ? {ending: 'zip', mime: 'application/zip'}
        : {ending: 'tex', mime: 'text/x-tex'},
    source: async (document, options) =>
      (await writeTex(document, options)).text,
    write: async (document, options) =>
      packTex(document.title, await writeTex(document, options)),
  },

  png: {
    label: 'PNG',
    fileType: () => ({ending: 'png', mime: 'image/png'}),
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
};
