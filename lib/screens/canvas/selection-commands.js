import {
  bringToFront,
  duplicateItems,
  moveItems,
  removeItems,
  sendToBack,
} from '../../document';

/** What menus, buttons and keys do to the selection. */
export function selectionCommands({document, edit}, {ids, select}) {
  const onSelection = (change) => edit((current) => change(current, ids));
  return {
    selectAll: () => select(document.items.map(({id}) => id)),
    deselect: () => select([]),
    bringToFront: () => onSelection(bringToFront),
    sendToBack: () => onSelection(sendToBack),
    remove: () => onSelection(removeItems),
    nudge: (by) => edit((current) => moveItems(current, ids, by)),
    duplicate() {
      const {items} = onSelection(duplicateItems);
      select(items.slice(-ids.length).map(({id}) => id));
    },
  };
}
