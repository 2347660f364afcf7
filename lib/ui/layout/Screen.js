import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SaveNotice} from '../feedback/SaveNotice';
import {colors, space} from '../theme';

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.board},
  header: {zIndex: 1, backgroundColor: colors.paper},
  fill: {flex: 1},
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.paper,
  },
  footerContent: {paddingHorizontal: space.lg, paddingVertical: space.md},
});

/** The tab bar takes the bottom inset of the screens that it belongs to. */
export const TAB_EDGES = ['top', 'left', 'right'];
const ALL_EDGES = [...TAB_EDGES, 'bottom'];

export function Screen({header, footer, edges = ALL_EDGES, style, children}) {
  const insets = useSafeAreaInsets();
  const inset = (edge) => (edges.includes(edge) ? insets[edge] : 0);
  const sides = {paddingLeft: inset('left'), paddingRight: inset('right')};
  const bottom = {paddingBottom: inset('bottom')};
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so that inset isn't kept above it.
      keyboardVerticalOffset={-inset('bottom')}
      style={styles.screen}>
      <View
        role="banner"
        style={[styles.header, sides, {paddingTop: inset('top')}]}>
        {header}
        {edges.includes('top') && <SaveNotice />}
      </View>
      <View role="main" style={[styles.fill, sides, !footer && bottom]}>
        <View style={[styles.fill, style]}>{children}</View>
      </View>
      {footer && (
        <View role="contentinfo" style={[styles.footer, sides, bottom]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
