import {useCallback, useState} from 'react';
import {useWindowDimensions} from 'react-native';

const WIDE_FROM = 900;

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;

/** A view's size (null until it has one), and the `onLayout` that finds it. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(({nativeEvent}) => {
    const {width, height} = nativeEvent.layout;
    // A browser reports no size for a screen that another one covers.
    if (width === 0 && height === 0) return;
    setSize((last) =>
      last?.width === width && last.height === height ? last : {width, height},
    );
  }, []);
  return [size, onLayout];
}
