import {memo, useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {overlaps, readingOrder} from '../../../document';
import {itemName} from '../item-names';
import {placedAt} from './views';

const styles = StyleSheet.create({
  // The selection's frame shows where the focus is.
  target: {
    position: 'absolute',
    cursor: 'pointer',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // The box of a ring mustn't cover what it goes round.
  beneath: {zIndex: -1},
});

const Target = memo(({item, zoom, hasFocus, t, onOpen, onMenu, onFocus}) => {
  const ref = useRef(null);
  const name = useMemo(() => itemName(t, item), [t, item]);
  useEffect(() => {
    if (hasFocus) ref.current.focus({preventScroll: true});
  }, [hasFocus]);

  // Pointers are the board's to handle; these two are for keys.
  const openByKey = ({nativeEvent: {detail, pointerType}}) => {
    if (!detail && !pointerType) onOpen(item);
  };
  const focusByKey = ({target}) => {
    if (!hasFocus && (target.matches?.(':focus-visible') ?? true))
      onFocus(item);
  };

  return (
    <View
      ref={ref}
      accessible
      role="button"
      testID={`item-${item.kind}`}
      aria-label={name}
      accessibilityActions={[
        {name: 'activate'},
        {name: 'longpress', label: t('canvas.itemMenu')},
      ]}
      onAccessibilityAction={({nativeEvent}) =>
        nativeEvent.actionName === 'activate' ? onOpen(item) : onMenu(item)
      }
      onClick={openByKey}
      onFocus={focusByKey}
      style={[
        styles.target,
        item.kind === 'shape' && styles.beneath,
        placedAt(item, zoom),
      ]}
    />
  );
});
Target.displayName = 'Target';

/**
 * Unseen buttons over the items, in reading order, for screen readers and Tab.
 * One more is mounted at each end, so that they can cross any gap.
 */
export function ItemTargets({
  items,
  currentId,
  isEditing,
  zoom,
  area,
  onOpen,
  onMenu,
  onFocus,
}) {
  const {t} = useTranslation();
  const ordered = useMemo(() => readingOrder(items), [items]);
  const isNear = ordered.map(
    (item) => item.id === currentId || overlaps(item, area),
  );
  return ordered
    .filter(
      (_, index) => isNear[index - 1] || isNear[index] || isNear[index + 1],
    )
    .map((item) => (
      <Target
        key={item.id}
        item={item}
        zoom={zoom}
        hasFocus={item.id === currentId && !isEditing}
        t={t}
        onOpen={onOpen}
        onMenu={onMenu}
        onFocus={onFocus}
      />
    ));
}
