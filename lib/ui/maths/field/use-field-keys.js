import {commandOfKey, hasSelection, selectedLatex} from '../../../editor';
import {useKeys, usePaste, usePlatform} from '../../../services';
import {toastError} from '../../feedback/errors';

// These work whichever control has the focus. Any other key goes to the formula.
const KEYS_OF_FOCUS = new Set(['Enter', ' ', 'Tab']);

/** The hardware keyboard and the clipboard. */
export function useFieldKeys(editor, {active, hasFocus, inDialog, onSubmit}) {
  const {clipboard} = usePlatform();

  function copy() {
    const state = editor.state();
    clipboard.write(selectedLatex(state) || state.latex).catch(toastError);
  }

  function cut() {
    copy();
    if (hasSelection(editor.state())) editor.run('delete');
  }

  function actionOf({key, command}) {
    if (command) return {c: copy, x: cut}[key];
    return key === 'Enter' && !editor.state().raw ? onSubmit : undefined;
  }

  const isElsewhere = (event) =>
    event.inField || Boolean(event.inDialog) !== inDialog;

  useKeys((event) => {
    if (isElsewhere(event)) return false;
    if (KEYS_OF_FOCUS.has(event.key) && !hasFocus) return false;
    // On a Mac, Option types signs such as [ and |. With any other key it is the browser's.
    if (event.alt && /^\w/.test(event.key)) return false;
    const action = actionOf(event);
    action?.();
    const command = commandOfKey(event);
    return Boolean(action || (command && editor.run(...command)));
  }, active);

  usePaste(
    (event) => !isElsewhere(event) && editor.run('paste', event.text),
    active,
  );
}
