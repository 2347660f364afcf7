import {Image} from 'react-native';
import {Refusal} from '../../work';
import {capturePng} from './Backstage';

// About 400 pixels to the inch across the column.
const LONGEST_SIDE = 2048;

/** Any picture that the system can show, such as a WebP or a GIF, as a PNG file. */
export async function redrawnAsPng({uri, width, height}) {
  if (!(width > 0 && height > 0)) throw new Refusal('store.imageUnreadable');
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  return capturePng({
    width: Math.ceil(width * scale),
    height: Math.ceil(height * scale),
    background: 'transparent',
    element: ({onReady, ...size}, onError) => (
      <Image
        testID="redrawn"
        source={{uri}}
        style={size}
        resizeMode="contain"
        fadeDuration={0}
        onLoad={onReady}
        onError={onError}
      />
    ),
  }).catch(() => {
    throw new Refusal('store.imageUnreadable');
  });
}
