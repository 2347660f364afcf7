import {useRef} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../controls/Icon';
import {Label} from '../controls/Label';
import {Touchable} from '../controls/Touchable';
import {TARGET, colors, radius, shadows, space} from '../theme';
import {Overlay} from './Overlay';

const WIDTH = 224;

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    width: WIDTH,
    borderRadius: radius.control,
    backgroundColor: colors.paper,
    boxShadow: shadows.overlay,
  },
  items: {paddingVertical: space.xs},
  item: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  label: {flex: 1},
});

/** Where a length starts: after the point if it fits there, else before it. */
function besidePoint(point, length, min, max) {
  const start = point + length <= max ? point : Math.min(point, max) - length;
  return Math.max(min, start);
}

function usePlacement(anchor, itemCount) {
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  if (!anchor) return null;
  const right = width - insets.right - space.sm;
  const bottom = height - insets.bottom - space.sm;
  const menuHeight = itemCount * TARGET + 2 * space.xs;
  const left = besidePoint(anchor.x, WIDTH, insets.left + space.sm, right);
  const top = besidePoint(anchor.y, menuHeight, insets.top + space.sm, bottom);
  return {left, top, maxHeight: bottom - top};
}

/** Open while `anchor`, a point in the window, is set. */
export function Menu({anchor, label, items, onClose}) {
  const placement = usePlacement(anchor, items.length);
  const chosen = useRef(null);

  // iOS can't present a dialog or a picker while the menu is still leaving.
  const runChosen = () => {
    const item = chosen.current;
    chosen.current = null;
    item?.onPress();
  };

  return (
    <Overlay
      undimmed
      visible={Boolean(anchor)}
      label={label}
      onClose={onClose}
      onClosed={runChosen}>
      <ScrollView
        role="menu"
        aria-label={label}
        style={[styles.menu, placement]}
        contentContainerStyle={styles.items}>
        {items.map((item) => {
          const tone = item.destructive ? 'red' : 'ink';
          return (
            <Touchable
              key={item.label}
              role="menuitem"
              disabled={item.disabled}
              onPress={() => {
                chosen.current = item;
                onClose();
              }}
              style={styles.item}>
              {item.icon && <Icon icon={item.icon} tone={tone} size={20} />}
              <Label tone={tone} style={styles.label}>
                {item.label}
              </Label>
            </Touchable>
          );
        })}
      </ScrollView>
    </Overlay>
  );
}
