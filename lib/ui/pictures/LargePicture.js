import {cross, range} from 'd3-array';
import {StyleSheet, View} from 'react-native';
import {PictureView} from './PictureView';

// On a phone an Svg is one bitmap, and a very large one can't be drawn.
const TILE = 1024;

const styles = StyleSheet.create({
  tile: {position: 'absolute'},
});

/** A picture of any size, such as a long text or a number of many digits. */
export function LargePicture({picture, scale = 1, label}) {
  const width = picture.width * scale;
  const height = picture.height * scale;
  if (width <= TILE && height <= TILE)
    return <PictureView picture={picture} scale={scale} label={label} />;
  return (
    <View accessible role="img" aria-label={label} style={{width, height}}>
      {cross(range(0, height, TILE), range(0, width, TILE), (top, left) => (
        <PictureView
          key={`${left} ${top}`}
          picture={picture}
          scale={scale}
          clip={{
            x: left / scale,
            y: top / scale,
            width: Math.min(TILE, width - left) / scale,
            height: Math.min(TILE, height - top) / scale,
          }}
          style={[styles.tile, {left, top}]}
        />
      ))}
    </View>
  );
}
