import {useNavigation, useRoute} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {
  addBelow,
  addInView,
  createItem,
  findItem,
  newId,
  removeItems,
  reviseItem,
} from '../../document';
import {hasEditor} from '../editors';
import {isGraph, openGraph} from '../graph';

/**
 * Which item's editor is open, as `target`: {id, kind, item, point}. A new
 * item has no `item` until it is saved; `point` is where the item was tapped.
 * A kind that is edited on the board itself has one of `openers` instead.
 */
export function useEditing({edit, select, viewport, openers}) {
  const [target, setTarget] = useState(null);
  const editorRef = useRef(null);
  const navigation = useNavigation();
  const {documentId} = useRoute().params;
  const {clearBox} = viewport;

  // Beside the canvas, another item can be chosen while one is being edited.
  const switchTo = useCallback(
    async (next) => {
      const editor = editorRef.current;
      if (editor && editor.id !== next.id && !(await editor.mayLeave())) return;
      select([next.id]);
      setTarget(hasEditor(next.kind) ? next : null);
      openers[next.kind]?.(next.item);
      if (isGraph(next.kind))
        openGraph(navigation, {...next, documentId, view: clearBox()});
    },
    [clearBox, documentId, navigation, openers, select],
  );

  const open = useCallback(
    (item, point) => switchTo({id: item.id, kind: item.kind, item, point}),
    [switchTo],
  );

  function withDraft(document, draft) {
    const {id, kind} = target;
    if (!draft) return removeItems(document, [id]);
    return findItem(document, id)
      ? reviseItem(document, id, draft)
      : addInView(
          document,
          {...createItem(kind, draft), id},
          viewport.clearBox(),
        );
  }

  return {
    target,
    editorRef,
    open,
    add: (kind) => switchTo({id: newId(), kind}),
    close: () => setTarget(null),
    /**
     * No draft removes the item. `derived`, an item or several, goes below it.
     * `awaitedId` is of an item that is to be selected once it has been placed.
     */
    save(draft, derived = [], awaitedId = null) {
      const below = [derived].flat();
      edit((document) =>
        below.reduceRight(
          (saved, item) => addBelow(saved, target.id, item),
          withDraft(document, draft),
        ),
      );
      const answer = below.find(({kind}) => kind === 'formula') ?? below[0];
      select([awaitedId ?? (answer ?? target).id]);
      setTarget(null);
    },
  };
}
