import {createElement, memo, useMemo} from 'react';
import {View} from 'react-native';
import Svg, {G, Image, Path, Text} from 'react-native-svg';
import {overlaps} from '../../document';
import {markBounds, svgShapes} from '../../typeset';

function shapeElement(
  {element, attributes, text, name},
  imageUri,
  onImageLoad,
) {
  if (element === 'path') return <Path {...attributes} />;
  if (element === 'text') return <Text {...attributes}>{text}</Text>;
  const uri = imageUri?.(name);
  return uri ? <Image {...attributes} href={uri} onLoad={onImageLoad} /> : null;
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
