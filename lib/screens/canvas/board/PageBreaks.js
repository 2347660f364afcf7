import {pairs} from 'd3-array';
import {useCallback, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {SHEET, isOnSheet} from '../../../document';
import {paginate} from '../../../export';
import {useComputed} from '../../../services';
import {colors} from '../../../ui';

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    height: 1,
    backgroundColor: colors.blue,
    opacity: 0.3,
  },
});

const NO_ITEMS = [];

// Breaks are found a long stretch at a time, so that scrolling seldom asks for more.
const STRETCH = 10000;

function* breaksOf(items, downTo) {
  const pages = (yield* paginate({items}, {downTo})).filter(({pieces}) =>
    pieces.some(({item}) => isOnSheet(item)),
  );
  return pairs(pages, (page, next) => (page.bottom + next.top) / 2);
}

/** Faint lines where the PDF's pages part. They are drawn after the items are. */
export function PageBreaks({items, zoom, area}) {
  const settledItems = useDeferredValue(items, NO_ITEMS);
  const downTo = Math.ceil((area.y + area.height) / STRETCH) * STRETCH;
  const {latest: breaks = []} = useComputed(
    useCallback(() => breaksOf(settledItems, downTo), [settledItems, downTo]),
  );
  return breaks
    .filter((y) => y > area.y && y < area.y + area.height)
    .map((y) => (
      <View
        key={y}
        style={[styles.line, {top: y * zoom, width: SHEET.width * zoom}]}
      />
    ));
}
