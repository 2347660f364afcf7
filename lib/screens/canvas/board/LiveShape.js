import {useSyncExternalStore} from 'react';
import {StyleSheet} from 'react-native';
import {itemPicture} from '../../../document';
import {PictureView} from '../../../ui';

const styles = StyleSheet.create({
  placed: {position: 'absolute'},
});

/** The shape under the pen. Nothing else renders while it grows. */
export function LiveShape({pen, zoom}) {
  const shape = useSyncExternalStore(pen.subscribe, pen.shape);
  if (!shape) return null;
  // A frame of whole pixels keeps the ink still as the frame grows around it.
  const left = Math.floor(shape.x * zoom);
  const top = Math.floor(shape.y * zoom);
  const clip = {
    x: left / zoom - shape.x,
    y: top / zoom - shape.y,
    width: Math.ceil(shape.width * zoom + 1) / zoom,
    height: Math.ceil(shape.height * zoom + 1) / zoom,
  };
  return (
    <PictureView
      picture={itemPicture(shape)}
      scale={zoom}
      clip={clip}
      style={[styles.placed, {left, top}]}
    />
  );
}
