import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useDrop, usePaste} from '../../services';

// A route's params go into its URL, so the source is handed over beside them.
let handedSource = {};

/** Opens Import LaTeX, with `text` or a `file` if there is one already. */
export function openImport(navigation, {documentId, ...source} = {}) {
  handedSource = source;
  navigation.navigate('Import', documentId ? {documentId} : undefined);
}

export function takeHandedSource() {
  const source = handedSource;
  handedSource = {};
  return source;
}

/** While its screen is in front, imports whatever is pasted or dropped there. */
export function useImportOnPasteOrDrop({documentId, enabled = true} = {}) {
  const navigation = useNavigation();
  const isListening = useIsFocused() && enabled;
  usePaste(({text, inField}) => {
    if (inField || !text.trim()) return false;
    openImport(navigation, {documentId, text});
    return true;
  }, isListening);
  useDrop((file) => openImport(navigation, {documentId, file}), isListening);
}
