import {useCallback, useState} from 'react';
import {useWindowDimensions} from 'react-native';

const WIDE_FROM = 900;
const LOW_BELOW = 500;
const ROOMY_FROM = 700;
const NARROW_BELOW = 360;

/** A large phone on its side has the width for a panel, but not the height. */
export function useIsWide() {
  const {width, height} = useWindowDimensions();
  return width >= WIDE_FROM && height >= LOW_BELOW;
}

/** A phone on its side, where a keyboard goes beside its field. */
export function useIsSideways() {
  const {width, height} = useWindowDimensions();
  return height < LOW_BELOW && width > height;
}

/** Whether a sheet has the width for two columns. */
export const useIsBroad = () => [useIsWide(), useIsSideways()].includes(true);

/** Whether the window has height to spare, as a small phone has not. */
export const useIsRoomy = () => useWindowDimensions().height >= ROOMY_FROM;

/** A small phone, or a larger one with large text. */
export function useIsNarrow() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < NARROW_BELOW;
}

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
