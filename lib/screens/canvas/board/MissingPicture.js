import {StyleSheet, View} from 'react-native';
import {Label, colors, radius} from '../../../ui';

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.faintInk,
    borderRadius: radius.control,
    backgroundColor: colors.control,
  },
});

function Line({text, tone, zoom}) {
  return (
    <Label
      tone={tone}
      numberOfLines={1}
      allowFontScaling={false}
      style={{fontSize: 14 * zoom, lineHeight: 18 * zoom}}>
      {text}
    </Label>
  );
}

/** Marks the place of a picture that isn't there. It is never exported. */
export function MissingPicture({icon: Icon, text, hint, size, zoom}) {
  const frame = {
    width: size.width * zoom,
    height: size.height * zoom,
    paddingHorizontal: 8 * zoom,
    gap: 4 * zoom,
  };
  return (
    <View style={[styles.frame, frame]}>
      <Icon size={24 * zoom} color={colors.softInk} strokeWidth={1.5} />
      {text ? <Line text={text} tone="soft" zoom={zoom} /> : null}
      {hint && <Line text={hint} tone="blue" zoom={zoom} />}
    </View>
  );
}
