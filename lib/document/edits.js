// Each edit takes a document and gives another, or the same one if nothing
// changed. Items stay in paint order, with `z` rising.

const among = (ids) => {
  const wanted = new Set(ids);
  return (item) => wanted.has(item.id);
};

const stackedFrom = (items, lowest) =>
  items.map((item, index) => ({...item, z: lowest + index}));

export const findItem = (document, id) =>
  document.items.find((item) => item.id === id) ?? null;

export const findItems = (document, ids) => document.items.filter(among(ids));

/** Adds items where they say they are, in front of the rest. */
export function addItems(document, items) {
  if (items.length === 0) return document;
  const front = document.items.at(-1)?.z ?? -1;
  return {
    ...document,
    items: [...document.items, ...stackedFrom(items, front + 1)],
  };
}

export function removeItems(document, ids) {
  const isRemoved = among(ids);
  const items = document.items.filter((item) => !isRemoved(item));
  return items.length < document.items.length ? {...document, items} : document;
}

export function moveItems(document, ids, by) {
  if (ids.length === 0 || (by.x === 0 && by.y === 0)) return document;
  const isMoved = among(ids);
  return {
    ...document,
    items: document.items.map((item) =>
      isMoved(item) ? {...item, x: item.x + by.x, y: item.y + by.y} : item,
    ),
  };
}

export const bringToFront = (document, ids) =>
  addItems(removeItems(document, ids), findItems(document, ids));

export function sendToBack(document, ids) {
  const sent = findItems(document, ids);
  const {items} = removeItems(document, ids);
  const back = items[0]?.z ?? 0;
  return {
    ...document,
    items: [...stackedFrom(sent, back - sent.length), ...items],
  };
}
