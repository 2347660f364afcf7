import {newId} from '../document';

// Unsaved edits as data, so that they can be laid over a version that another
// tab stored meanwhile, or over the stored one after a reload.

const RIVAL_OFFSET = 24;

const isSame = (one, other) =>
  one === other || JSON.stringify(one) === JSON.stringify(other);

const byId = (items) => new Map(items.map((item) => [item.id, item]));

const fieldsOf = ({title, updatedAt, variables}) => ({
  title,
  updatedAt,
  variables,
});

/** Each change is `{before, after}`; a new or removed item lacks one of them. */
export function changesBetween(base, edited) {
  const unseen = byId(base.items);
  const items = [];
  edited.items.forEach((after) => {
    const before = unseen.get(after.id);
    unseen.delete(after.id);
    if (!isSame(before, after)) items.push({before, after});
  });
  unseen.forEach((before) => items.push({before}));
  return {fields: {before: fieldsOf(base), after: fieldsOf(edited)}, items};
}

/** `theirs`, with every field that differs between `before` and `after`. */
function mergeFields(theirs, before, after) {
  const merged = {...theirs};
  Object.keys({...before, ...after})
    .filter((key) => !isSame(before[key], after[key]))
    .forEach((key) => {
      if (after[key] === undefined) delete merged[key];
      else merged[key] = after[key];
    });
  return merged;
}

/** What becomes of one item. Content that either side wrote is always kept. */
function mergeItem(theirs, {before, after}) {
  if (!theirs)
    return after && !isSame(before?.payload, after.payload) ? [after] : [];
  if (!before) return [theirs];
  const theyRewrote = !isSame(before.payload, theirs.payload);
  if (!after) return theyRewrote ? [theirs] : [];
  const areRivals =
    theyRewrote &&
    !isSame(after.payload, before.payload) &&
    !isSame(after.payload, theirs.payload);
  if (!areRivals) return [mergeFields(theirs, before, after)];
  const x = theirs.x + theirs.width + RIVAL_OFFSET;
  return [theirs, {...after, id: newId(), x, y: theirs.y}];
}

function applyChanges(document, {fields: {before, after}, items}) {
  const merged = byId(document.items);
  items.forEach((change) => {
    const {id} = change.before ?? change.after;
    const outcome = mergeItem(merged.get(id), change);
    if (outcome.length === 0) merged.delete(id);
    outcome.forEach((item) => merged.set(item.id, item));
  });
  return {
    ...mergeFields(document, before, after),
    variables: mergeFields(
      document.variables,
      before.variables,
      after.variables,
    ),
    items: [...merged.values()].sort((one, other) => one.z - other.z),
  };
}

/** A version's document, with those `{stamp, changes}` steps that it lacks. */
export function replay(version, steps) {
  const lastStored = steps.findIndex(({stamp}) => stamp === version.stamp);
  return steps
    .slice(lastStored + 1)
    .map(({changes}) => changes)
    .reduce(applyChanges, version.document);
}
