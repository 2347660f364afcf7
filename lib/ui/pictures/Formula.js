import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {typesetFormula} from '../../typeset';
import {useLayoutSize} from '../layout/sizes';
import {spokenFormula} from '../speech/formula';
import {LargePicture} from './LargePicture';

const styles = StyleSheet.create({
  frame: {maxWidth: '100%', overflow: 'hidden'},
  left: {alignItems: 'flex-start'},
  center: {alignItems: 'center'},
  right: {alignItems: 'flex-end'},
});

// Layout rounds widths, and a frame that hugs its formula mustn't shrink it.
const ROUNDING = 1;
// One line reads better than two, until it has to be smaller than this.
const BREAKS_BELOW = 0.85;

/** A typeset formula. Too wide, it breaks, shrinks as far as `minScale`, then scrolls. */
export function Formula({
  latex,
  size = 18,
  color,
  align = 'left',
  minScale = 0.6,
  style,
}) {
  const {t} = useTranslation();
  const [frame, onLayout] = useLayoutSize();
  const unbroken = useMemo(
    () => typesetFormula(latex, {fontSize: size, color}),
    [latex, size, color],
  );
  const spoken = useMemo(() => spokenFormula(t, latex), [t, latex]);
  const isTooWide = frame !== null && unbroken.width > frame.width + ROUNDING;
  const maxWidth =
    frame?.width < BREAKS_BELOW * unbroken.width ? frame.width : null;
  const picture = useMemo(
    () =>
      maxWidth
        ? typesetFormula(latex, {fontSize: size, color, maxWidth, minScale: 1})
        : unbroken,
    [latex, size, color, maxWidth, unbroken],
  );
  const scale = isTooWide ? Math.min(1, frame.width / picture.width) : 1;
  return (
    <View onLayout={onLayout} style={[styles.frame, styles[align], style]}>
      {scale < minScale ? (
        <ScrollView horizontal tabIndex={0} style={{width: frame.width}}>
          <LargePicture picture={picture} scale={minScale} label={spoken} />
        </ScrollView>
      ) : (
        <LargePicture picture={picture} scale={scale} label={spoken} />
      )}
      {/* Asks for the full width, so that the formula grows back when it can. */}
      {isTooWide && <View style={{width: unbroken.width}} />}
    </View>
  );
}
