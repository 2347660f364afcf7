import {useEffect, useMemo, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {moveItems, overlaps, replaceItem, resizeItem} from '../../../document';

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
    const resize = ({ids, corner}, box) => {
      const item = items.find(({id}) => id === ids[0]);
      return item && resizeItem(item, box, corner);
    };
    const drops = {
      move({ids, box: from}, to) {
        const by = {x: to.x - from.x, y: to.y - from.y};
        edit((document) => moveItems(document, ids, by));
      },
      resize(grab, box) {
        const resized = resize(grab, box);
        if (resized) edit((document) => replaceItem(document, resized));
      },
      marquee: (_, box) =>
        select(items.filter((item) => overlaps(item, box)).map(({id}) => id)),
    };
    return {
      onDrag(grab, box) {
        if (grab.mode === 'move') select(grab.ids);
        setDrag({
          grab,
          resized: grab.mode === 'resize' ? resize(grab, box) : null,
        });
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
