import {bisectRight, cumsum} from 'd3-array';
import {
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useIsRoomy, useLayoutSize} from '../../layout/sizes';
import {space} from '../../theme';
import {useDeferredMount} from '../../use-deferred-mount';
import {KEY_GAP, Key} from './Key';
import {createKeyTouches} from './key-touches';

const ROW_HEIGHTS = {short: 40, tall: 54};
const UNMEASURED = {width: 320, height: 270};

const styles = StyleSheet.create({
  grid: {flexGrow: 1, flexShrink: 1, margin: space.sm - KEY_GAP / 2},
  row: {flex: 1, flexDirection: 'row'},
});

// A click on a key leaves the focus in the field.
const KEEPS_FOCUS = Platform.select({
  web: {onMouseDown: (event) => event.preventDefault()},
});

const edgesOf = (row) => cumsum(row, ({span = 1}) => span);
const idOf = ({name, word, text, label}) => name ?? word ?? text ?? label;

function keyAt(rows, {width, height}, {x, y}) {
  const row = rows[Math.floor((y / height) * rows.length)] ?? [];
  const edges = edgesOf(row);
  return row[bisectRight(edges, (x / width) * edges[row.length - 1])];
}

/** Rows of keys, as keys.js describes them. `onPress` gets the key. */
export function KeyGrid({rows, onPress, style}) {
  const height = rows.length * ROW_HEIGHTS[useIsRoomy() ? 'tall' : 'short'];
  const [measured, onLayout] = useLayoutSize();
  const size = measured ?? UNMEASURED;
  const drawnSize = useDeferredValue(size);
  const hasKeys = useDeferredMount();
  const [pressed, setPressed] = useState([]);
  const [touches] = useState(() => createKeyTouches(setPressed));
  useLayoutEffect(() =>
    touches.follow({onPress, keyAt: (point) => keyAt(rows, size, point)}),
  );
  useEffect(() => touches.liftAll, [touches]);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .withTestId('keys')
        .onTouchesDown(touches.land)
        .onTouchesUp(touches.lift)
        .onFinalize(touches.liftAll),
    [touches],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        onLayout={onLayout}
        {...KEEPS_FOCUS}
        style={[styles.grid, {height}, style]}>
        {hasKeys &&
          rows.map((row) => (
            <View key={idOf(row[0])} style={styles.row}>
              {row.map((key) => (
                <Key
                  key={idOf(key)}
                  spec={key}
                  width={drawnSize.width / row.length}
                  height={drawnSize.height / rows.length}
                  isPressed={pressed.includes(key)}
                  onPress={touches.activate}
                />
              ))}
            </View>
          ))}
      </View>
    </GestureDetector>
  );
}
