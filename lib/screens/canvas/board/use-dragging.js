import {useEffect, useMemo, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {
  endsOf,
  moveItems,
  overlaps,
  replaceItem,
  resizeItem,
  reviseShape,
} from '../../../document';
import {aimLine} from '../drawing';

/** The item once each sort of handle has been pulled to `box`. */
const RESHAPES = {
  resize: (item, {corner}, box) => resizeItem(item, box, corner),
  end(item, {index, zoom}, box) {
    const ends = endsOf(item);
    ends[index] = aimLine(ends[1 - index], box, zoom);
    return reviseShape(item, {points: ends.flatMap(({x, y}) => [x, y])});
  },
};

/**
 * The JavaScript side of a drag. `live` is the dragged box, which the UI thread
 * moves; `resized` is the item as its handle now has it. A drop is one edit.
 */
export function useDragging({items, edit, select}) {
  const live = useSharedValue(null);
  const [drag, setDrag] = useState(null);

  // Only once the dropped items are drawn in their new place.
  useEffect(() => {
    if (!drag) live.set(null);
  }, [drag, live]);

  const handlers = useMemo(() => {
    const reshape = (grab, box) => {
      const item = grab.reshapes && items.find(({id}) => id === grab.ids[0]);
      return item ? RESHAPES[grab.mode](item, grab, box) : null;
    };
    const dropHandle = (grab, box) => {
      const resized = reshape(grab, box);
      if (resized) edit((document) => replaceItem(document, resized));
    };
    const drops = {
      move({ids, box: from}, to) {
        const by = {x: to.x - from.x, y: to.y - from.y};
        edit((document) => moveItems(document, ids, by));
      },
      resize: dropHandle,
      end: dropHandle,
      marquee: (_, box) =>
        select(items.filter((item) => overlaps(item, box)).map(({id}) => id)),
    };
    return {
      onDrag(grab, box) {
        if (grab.mode === 'move') select(grab.ids);
        setDrag({grab, resized: reshape(grab, box)});
      },
      onDrop(grab, box) {
        drops[grab.mode](grab, box);
        setDrag(null);
      },
      onCancel: () => setDrag(null),
    };
  }, [edit, items, select]);

  return {live, grab: drag?.grab, resized: drag?.resized, handlers};
}
