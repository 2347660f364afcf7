import {useLayoutEffect, useState, useSyncExternalStore} from 'react';
import {runCommand, startEditing} from '../../editor';
import {observable} from '../../work';

function createEditor(initial) {
  const history = observable(startEditing(initial));
  const state = () => history.get().present;
  const fieldUses = observable(0);
  let report;
  return {
    state,
    subscribe: history.subscribe,
    onFieldUse: fieldUses.subscribe,
    /** Runs a command of lib/editor, and tells whether it did anything. */
    run(name, argument) {
      const previous = state();
      history.set(runCommand(history.get(), name, argument));
      if (state().latex !== previous.latex) report(state().latex);
      if (name !== 'setLatex') fieldUses.set(fieldUses.get() + 1);
      return state() !== previous;
    },
    follow(latex, onChange) {
      report = onChange;
      if (latex !== state().latex) history.set(startEditing(latex));
    },
  };
}

/** What a maths field and its keys share. It never changes, so the keys aren't drawn again. */
export function useMathEditor(latex, onChange) {
  const [editor] = useState(() => createEditor(latex));
  useLayoutEffect(() => editor.follow(latex, onChange));
  return editor;
}

export const useEditorState = (editor, select = (state) => state) =>
  useSyncExternalStore(editor.subscribe, () => select(editor.state()));
