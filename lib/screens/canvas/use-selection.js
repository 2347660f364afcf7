import {useCallback, useMemo, useState} from 'react';
import {findItems} from '../../document';

/** The selected items. While `isPicking`, a tap adds or removes one instead of opening it. */
export function useSelection(items, firstId) {
  const [{ids, isPicking}, setState] = useState({
    ids: firstId ? [firstId] : [],
    isPicking: false,
  });

  const select = useCallback(
    (chosen) =>
      setState((last) => ({
        ids: chosen,
        isPicking: last.isPicking && chosen.some((id) => last.ids.includes(id)),
      })),
    [],
  );

  /** Selects this item alone, unless it is already among those selected. */
  const include = useCallback(
    (id) =>
      setState((last) =>
        last.ids.includes(id) ? last : {ids: [id], isPicking: false},
      ),
    [],
  );

  return useMemo(() => {
    const selected = findItems({items}, ids);
    const present = selected.map(({id}) => id);
    return {
      selected,
      ids: present,
      isPicking: isPicking && selected.length > 0,
      isGroup: selected.length > (isPicking ? 0 : 1),
      only: selected.length === 1 ? selected[0] : null,
      select,
      include,
      toggle: (id) =>
        select(
          present.includes(id)
            ? present.filter((other) => other !== id)
            : [...present, id],
        ),
      startPicking: () => setState({ids, isPicking: true}),
    };
  }, [ids, include, isPicking, items, select]);
}
