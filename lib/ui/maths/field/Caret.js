import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme';

const WIDTH = 2;
const BLINK_MS = 530;

const styles = StyleSheet.create({
  caret: {
    position: 'absolute',
    width: WIDTH,
    marginLeft: -WIDTH / 4,
    borderRadius: WIDTH / 2,
    backgroundColor: colors.red,
  },
});

/** It blinks only while it rests. */
export function Caret({box}) {
  const [hiddenAt, setHiddenAt] = useState(null);
  useEffect(() => {
    const blink = () => setHiddenAt((last) => (last === box ? null : box));
    const timer = setInterval(blink, BLINK_MS);
    return () => clearInterval(timer);
  }, [box]);
  const {x: left, y: top, height} = box;
  const opacity = hiddenAt === box ? 0 : 1;
  return <View style={[styles.caret, {left, top, height, opacity}]} />;
}
