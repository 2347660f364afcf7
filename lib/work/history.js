const UNDO_STEPS = 50;

export const startHistory = (present) => ({past: [], present, future: []});

/** Makes `value` the present, as one step. An edit that changed nothing is no step. */
export function record(history, value) {
  if (value === history.present) return history;
  return {
    past: [...history.past, history.present].slice(-UNDO_STEPS),
    present: value,
    future: [],
  };
}

export function undo(history) {
  const {past, present, future} = history;
  if (past.length === 0) return history;
  return {
    past: past.slice(0, -1),
    present: past.at(-1),
    future: [present, ...future],
  };
}

export function redo(history) {
  const {past, present, future} = history;
  if (future.length === 0) return history;
  return {
    past: [...past, present],
    present: future[0],
    future: future.slice(1),
  };
}
