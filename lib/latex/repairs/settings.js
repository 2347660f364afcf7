// Arguments that set how something looks: lengths and colours.
import tinycolor from 'tinycolor2';
import {
  childrenOf,
  commandSet,
  rename,
  replaceNode,
  replaceRange,
} from '../syntax';

const LENGTH =
  /^[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:p[tcx]|[cm]m|e[mx]|mu|in|[bs]p)$/;
const PAGE_LENGTH =
  /\\(?:fill|stretch|jot|[a-z]*(?:width|skip|sep|indent|space))/;

/** A length that depends on the page gets a fixed stand-in. */
function plainLength(written) {
  const length = written
    .replace(/[\s=]|true|(?:plus|minus).*/g, '')
    .replace(',', '.');
  if (LENGTH.test(length)) return length;
  if (!PAGE_LENGTH.test(length)) return null;
  if (length[0] === '-') return '0pt';
  return length.includes('width') ? '6em' : '1em';
}

export const brokenLength = {
  on: [...commandSet('hspace kern mkern hskip mskip raisebox rule \\')],
  mend({node}) {
    const lengths =
      node.name === '\\raisebox' ? [node.args[0]] : childrenOf(node);
    const broken = lengths.find(({text}) => !LENGTH.test(text));
    if (!broken) return null;
    const length = plainLength(broken.text ?? '');
    if (length) return replaceNode(broken, broken.open + length + broken.close);
    return broken === node.option ? replaceNode(broken, '') : rename(node, '');
  },
};

const CHANNEL_SCALES = {RGB: 1, rgb: 255};

function plainColor(model, written) {
  if (model === 'HTML') return `#${written}`;
  if (!Object.hasOwn(CHANNEL_SCALES, model)) return written.split('!')[0];
  const [r, g, b] = written
    .split(',')
    .map((channel) => Math.round(channel * CHANNEL_SCALES[model]));
  return tinycolor({r, g, b}).toHexString();
}

/** KaTeX knows neither xcolor's models nor its mixtures. */
export const colorModel = {
  on: ['\\color', '\\textcolor'],
  mend({node: {option, args}}) {
    const {text, start, end} = args[0];
    if (!text || (!option && !text.includes('!'))) return null;
    return replaceRange(
      option?.start ?? start,
      end,
      `{${plainColor(option?.text, text)}}`,
    );
  },
};
