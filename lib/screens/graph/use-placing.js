import {useNavigation, useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {createItem, findItem, reviseItem} from '../../document';
import {useWork} from '../../services';
import {toastError, useLeaveGuard} from '../../ui';
import {addGraph} from './opening';

/**
 * How a graph leaves its screen: placed, saved, exported, or dropped after a
 * question. `makePayload({signal, onProgress})` promises it with its snapshot.
 */
export function usePlacing({kind, session, isDirty, makePayload}) {
  const navigation = useNavigation();
  const {params} = useRoute();
  const {documentId, itemId: id} = params;
  const [isNew] = useState(() => !findItem(session.document, id));
  const leave = useLeaveGuard(isDirty);
  const work = useWork();

  // After a reload the canvas isn't beneath this screen, so it is asked for by name.
  const goBack = () => navigation.popTo('Canvas', {documentId});
  const finished = () => work.run(makePayload).catch(toastError);
  const itemOf = (payload) => ({...createItem(kind, payload), id});

  return {
    isNew,
    work,
    goBack,
    async place() {
      const payload = await finished();
      if (!payload) return;
      session.edit((document) =>
        findItem(document, id)
          ? reviseItem(document, id, payload)
          : addGraph(document, itemOf(payload), params),
      );
      leave(goBack);
    },
    /** Promises a document of this graph alone, or nothing if that was stopped. */
    async alone() {
      const payload = await finished();
      const empty = {...session.document, items: []};
      return payload && addGraph(empty, itemOf(payload), {});
    },
  };
}
