import {basename} from 'node:path';
import {fileURLToPath} from 'node:url';
import {PixelRatio, Platform} from 'react-native';
import {CACHES, TEMPORARY, disk, failure} from './disk';

const isIos = Platform.OS === 'ios';

/** What has left the app: `shared` files, and the options of `printed` PDFs. */
export const outputs = {
  reset: () =>
    Object.assign(outputs, {
      shared: [],
      printed: [],
      cancelsSharing: false,
      laidOut: null,
    }),
};

export const RNShare = {
  getConstants: () => ({}),
  isBase64File: async (url) => url.startsWith('data:'),

  async open({url, urls = [url], type}) {
    const path = fileURLToPath(urls[0]);
    const isServed = isIos || path.startsWith(CACHES);
    if (!isServed || !disk.files.has(path)) throw failure('error');
    if (outputs.cancelsSharing) return {success: false, message: ''};
    outputs.shared.push({
      name: basename(path),
      mime: type,
      bytes: disk.files.get(path),
    });
    return {success: true, message: ''};
  },
};

let printJob = null;

export const HtmlToPdf = {
  async convert(options) {
    if (printJob && !isIos) throw failure('CONVERSION_IN_PROGRESS');
    printJob = options;
    await new Promise((resolve) => {
      // On iOS a second job takes over, and the first is never answered.
      setTimeout(() => printJob === options && resolve(), 5);
    });
    printJob = null;
    outputs.printed.push(options);
    const name = `${options.fileName}${isIos ? '' : outputs.printed.length}.pdf`;
    return {
      filePath: disk.put(`${TEMPORARY}/${name}`, `%PDF-1.4\n${options.html}`),
      numberOfPages: '1',
    };
  },
};

/** As much of a PNG as states its size. */
function pngHeader(width, height) {
  const header = Buffer.alloc(33);
  header.write('89504e470d0a1a0a0000000d49484452', 'hex');
  header.writeUInt32BE(Math.round(width), 16);
  header.writeUInt32BE(Math.round(height), 20);
  return header;
}

/** Stands in for all of view-shot, since views in a test tree have no native handle. */
export async function captureRef(view, options) {
  if (view.current?.props.collapsable !== false || !outputs.laidOut) {
    throw failure('E_UNABLE_TO_SNAPSHOT');
  }
  // A given size is in points on iOS, and in pixels on Android.
  const {width, height} = options.width ? options : outputs.laidOut;
  const scale = options.width && !isIos ? 1 : PixelRatio.get();
  outputs.laidOut = null;
  return pngHeader(width * scale, height * scale).toString(options.result);
}
