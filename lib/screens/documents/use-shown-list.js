import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useDocumentList} from '../../services';

/** The list of documents. It holds still under another screen, whose every edit would redraw a card. */
export function useShownList() {
  const {reload, status, documents} = useDocumentList();
  const isFocused = useIsFocused();
  const [shown, setShown] = useState({status, documents});
  if (isFocused && (shown.status !== status || shown.documents !== documents))
    setShown({status, documents});
  return {...shown, reload};
}
