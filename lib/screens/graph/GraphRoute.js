import {useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {findItem} from '../../document';
import {graphFor} from '../../plot';
import {useDocument} from '../../services';
import {UnopenedDocument, useDeferredMount} from '../../ui';

function openingOf(document, {itemId, sourceId}) {
  const item = findItem(document, itemId);
  if (item) return {start: item.payload, isNew: false};
  const latex = findItem(document, sourceId)?.payload.latex;
  const start = latex ? graphFor(latex, document.variables).payload : null;
  return {start, isNew: true};
}

function Opened({Editor, session, params}) {
  const [opening] = useState(() => openingOf(session.document, params));
  return <Editor session={session} {...opening} />;
}

/** Opens the route's document, and mounts `Editor` with the payload to `start` from, if any. */
export function GraphRoute({title, Editor}) {
  const {params} = useRoute();
  const session = useDocument(params.documentId);
  const {status, problem} = session;
  const isReady = useDeferredMount(status === 'ready');

  if (isReady)
    return <Opened key={params.itemId} {...{Editor, session, params}} />;
  return <UnopenedDocument title={title} problem={problem} />;
}
