import {range} from 'd3-array';
import {View} from 'react-native';
import {PictureView} from './PictureView';

// On Android an Svg is one bitmap, and a very tall one can't be drawn.
const STRIP_HEIGHT = 1024;

/** A picture of any height, such as a long text. */
export function TallPicture({picture, label}) {
  const {width, height} = picture;
  if (height <= STRIP_HEIGHT)
    return <PictureView picture={picture} label={label} />;
  return (
    <View accessible role="img" aria-label={label}>
      {range(0, height, STRIP_HEIGHT).map((y) => (
        <PictureView
          key={y}
          picture={picture}
          clip={{x: 0, y, width, height: Math.min(STRIP_HEIGHT, height - y)}}
        />
      ))}
    </View>
  );
}
