import {addAtEnd, addBelow, addInView, newId} from '../../document';
import {graphFor} from '../../plot';

// A route's params are text, so that a reload in a browser keeps them.

const ROUTES = {graph2d: 'Graph2D', graph3d: 'Graph3D'};

export const isGraph = (kind) => kind in ROUTES;

/** Opens a graph's screen. If it is new, it will be placed in `view`, a box of the canvas. */
export function openGraph(navigation, {documentId, id, kind, item, view}) {
  const near = [view.x, view.y, view.width, view.height]
    .map(Math.round)
    .join('_');
  navigation.navigate(ROUTES[kind], {
    documentId,
    itemId: id,
    ...(!item && {near}),
  });
}

/** Saves the formula that is being edited, and opens a graph of it that will go below it. */
export function graphFormula({latex, document, itemId, navigation, save}) {
  const graphId = newId();
  save([], graphId);
  navigation.navigate(ROUTES[graphFor(latex, document.variables).kind], {
    documentId: document.id,
    itemId: graphId,
    sourceId: itemId,
  });
}

/** Adds a new graph where its route's params say. */
export function addGraph(document, item, {sourceId, near}) {
  if (sourceId) return addBelow(document, sourceId, item);
  const [x, y, width, height] = String(near).split('_').map(Number);
  return Number.isFinite(x + y + width + height)
    ? addInView(document, item, {x, y, width, height})
    : addAtEnd(document, item);
}
