import {strFromU8} from 'fflate';

// By number of channels: how an ICC profile names its colours, and how a PDF does.
const SPACES = {
  1: {signature: 'GRAY', device: '/DeviceGray'},
  3: {signature: 'RGB ', device: '/DeviceRGB'},
  4: {signature: 'CMYK', device: '/DeviceCMYK'},
};

// Screens show inks that have no profile as R = (1 - C)(1 - K), and so on.
const INKS_TO_LIGHT = `{1 exch sub ${'4 -1 roll 1 exch sub 1 index mul exch '.repeat(3)}pop}`;

function plainInks(file) {
  const conversion = file.addText(
    INKS_TO_LIGHT,
    '/FunctionType 4/Domain[0 1 0 1 0 1 0 1]/Range[0 1 0 1 0 1]',
  );
  return `[/DeviceN[/C/M/Y/K]/DeviceRGB ${conversion}]`;
}

/** Work that gives the colour space in which an image looks as it does on the canvas. */
export function* colourSpace(file, channels, profile) {
  const {signature, device} = SPACES[channels];
  if (profile && strFromU8(profile.subarray(16, 20), true) === signature)
    return `[/ICCBased ${yield* file.addBytes(profile, `/N ${channels}`)}]`;
  return signature === 'CMYK' ? plainInks(file) : device;
}

export const imageEntries = ({widthPx, heightPx, depth = 8}, space) =>
  `/Subtype/Image/Width ${widthPx}/Height ${heightPx}/BitsPerComponent ${depth}/Intent/Perceptual/ColorSpace${space}`;
