import {createElement, memo, useId, useMemo} from 'react';
import {Platform, View} from 'react-native';
import Svg, {G, Image, Path, Text} from 'react-native-svg';
import {overlaps} from '../../document';
import {markBounds, svgShapes} from '../../typeset';

// Android reports no load for an image that it already holds in memory, so one
// that is awaited gets an address of its own.
function AwaitedImage({href, ...imageProps}) {
  const id = useId();
  const address = Platform.OS === 'android' ? `${href}#${id}` : href;
  return <Image {...imageProps} href={address} />;
}

function shapeElement(
  {element, attributes, text, name},
  imageUri,
  onImageLoad,
) {
  if (element === 'path') return <Path {...attributes} />;
  if (element === 'text') return <Text {...attributes}>{text}</Text>;
  const uri = imageUri?.(name);
  if (!uri) return null;
  if (!onImageLoad) return <Image {...attributes} href={uri} />;
  return <AwaitedImage {...attributes} href={uri} onLoad={onImageLoad} />;
}

/** A picture's marks, as the children of an Svg. */
export const Marks = memo(({marks, imageUri, onImageLoad}) =>
  // Shapes have no identity beyond their order, so they go in without keys.
  createElement(
    G,
    null,
    ...svgShapes(marks).map((shape) =>
      shapeElement(shape, imageUri, onImageLoad),
    ),
  ),
);
Marks.displayName = 'Marks';

/** Draws a picture, or only the part of it inside the box `clip`. */
export function PictureView({
  picture,
  scale = 1,
  clip,
  imageUri,
  label,
  style,
}) {
  const {x = 0, y = 0, width, height} = clip ?? picture;
  const isClipped = Boolean(clip);
  const marks = useMemo(
    () =>
      isClipped
        ? picture.marks.filter((mark) =>
            overlaps(markBounds(mark), {x, y, width, height}),
          )
        : picture.marks,
    [picture, isClipped, x, y, width, height],
  );
  const size = {width: width * scale, height: height * scale};
  const naming = label
    ? {accessible: true, role: 'img', 'aria-label': label}
    : {'aria-hidden': true};
  return (
    <View style={[size, style]} {...naming}>
      {marks.length > 0 && (
        <Svg {...size} viewBox={`${x} ${y} ${width} ${height}`}>
          <Marks marks={marks} imageUri={imageUri} />
        </Svg>
      )}
    </View>
  );
}
